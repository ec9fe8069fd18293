import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'fast-deep-equal';
import { useEffect, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useWorkspace } from '@/contexts/workspace';
import type { Database } from '@/lib/database/database';
import { deleteDraft, loadDraft, saveDraft } from '@/lib/database/drafts';
import type { Workspace } from '@/lib/workspace';

import { type Action, useAction } from './use-action';

interface Draft<Input, Base> {
  values: Input;
  base: Base;
}

interface DraftFormOptions<Input extends FieldValues, Output, Base> {
  /** Identifies the form and its record, such as `equipment/new`. */
  draftKey: string;
  schema: z.ZodType<Output, Input>;
  defaultValues: Input;
  /** The record being edited. `save` receives it as it was when the user began typing. */
  base: Base;
  /** Writes through `workspace`, and resolves to the value that `onSaved` receives. */
  save: (workspace: Workspace, values: Output, base: Base) => Promise<string>;
  onSaved: (recordId: string) => void;
}

export interface DraftControls {
  submit: Action<[]>;
  /** True when the form opened with input left from an earlier visit. */
  isRestored: boolean;
  discardDraft: () => void;
}

export interface DraftForm<Input extends FieldValues, Output> extends DraftControls {
  form: UseFormReturn<Input, unknown, Output>;
}

/** The record and the deletion of its draft commit together, so no draft can be saved twice. */
function deleteDraftOnWrite(workspace: Workspace, draftKey: string): Workspace {
  const write: Database['write'] = (callback) =>
    workspace.database.write(async (orm) => {
      await deleteDraft(orm, draftKey);
      return callback(orm);
    });
  return { ...workspace, database: { ...workspace.database, write } };
}

/** A form whose input is stored as it is typed, so leaving it or a dead battery loses nothing. */
export function useDraftForm<Input extends FieldValues, Output extends FieldValues, Base>({
  draftKey,
  schema,
  defaultValues,
  base,
  save,
  onSaved,
}: DraftFormOptions<Input, Output, Base>): DraftForm<Input, Output> {
  const workspace = useWorkspace();
  const { database } = workspace;
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
  });
  const [initial] = useState<Draft<Input, Base>>({ values: defaultValues, base });
  const [isRestored, setIsRestored] = useState(false);
  // Not state: resetting the form stores the draft again before the next render.
  const editBase = useRef(base);

  useEffect(() => {
    void database
      .read((orm) => loadDraft<Draft<Input, Base>>(orm, draftKey))
      .then((draft) => {
        if (!draft) return;
        editBase.current = draft.base;
        setIsRestored(true);
        form.reset({ ...initial.values, ...draft.values });
      });
  }, [database, draftKey, form, initial]);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          const draft = { values, base: editBase.current };
          database
            .write((orm) =>
              isEqual(values, initial.values)
                ? deleteDraft(orm, draftKey)
                : saveDraft(orm, draftKey, draft),
            )
            .catch(() => {
              // The input is still in the form, and saving it reports the storage error.
            });
        },
      }),
    [database, draftKey, form, initial],
  );

  const submit = useAction(async () => {
    let recordId: string | undefined;
    await form.handleSubmit(async (values) => {
      recordId = await save(deleteDraftOnWrite(workspace, draftKey), values, editBase.current);
    })();
    if (recordId !== undefined) onSaved(recordId);
  });

  function discardDraft(): void {
    editBase.current = initial.base;
    setIsRestored(false);
    form.reset(initial.values);
  }

  return { form, submit, isRestored, discardDraft };
}
