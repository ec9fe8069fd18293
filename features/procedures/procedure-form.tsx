import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { FormScreen, FormTextField } from '@/components/form';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { MAX_LINE_LENGTH } from '@/constants/limits';
import { useServices } from '@/contexts/services';
import { useDraftForm } from '@/hooks/use-draft-form';
import type { Procedure, Step } from '@/lib/database/tables/procedures';
import { hideToast, showToast } from '@/stores/toast';

import { saveProcedure } from './mutations';
import { MAX_STEP_COUNT, procedureSchema, type ProcedureValues } from './rules';
import { StepEditor } from './step-editor';

interface ProcedureFormProps {
  /** Null starts from an empty procedure. */
  procedure: Procedure | null;
  /** Saves a new procedure and leaves `procedure` unchanged. */
  isCopy?: boolean;
}

export function ProcedureForm({ procedure, isCopy = false }: ProcedureFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { crypto } = useServices();

  const createStep = (): Step => ({ id: crypto.createUuid(), text: '', required: true });
  const [defaultValues] = useState((): ProcedureValues => {
    const name = procedure?.name ?? '';
    return {
      name: isCopy ? t('procedures.copyOf', { name }).slice(0, MAX_LINE_LENGTH) : name,
      steps: procedure?.steps.length ? procedure.steps : [createStep()],
    };
  });
  const base = isCopy ? null : procedure;
  const draft = useDraftForm({
    draftKey: `procedures/${base ? 'edit' : 'new'}/${procedure?.id ?? ''}`,
    schema: procedureSchema,
    base,
    defaultValues,
    save: saveProcedure,
    onSaved: (id) =>
      navigation.dispatch(
        base ? StackActions.pop() : StackActions.replace('ProcedureDetail', { id }),
      ),
  });
  const { control, getValues } = draft.form;
  const { fields, append, insert, move, remove } = useFieldArray({
    control,
    name: 'steps',
    keyName: 'key',
  });

  // Undo would do nothing once the form has closed.
  useEffect(() => hideToast, []);

  function removeStep(index: number): void {
    const step = getValues(`steps.${index}`);
    remove(index);
    showToast(t('procedures.stepRemoved'), {
      label: t('common.undo'),
      onPress: () => insert(index, step, { shouldFocus: false }),
    });
  }

  return (
    <FormScreen title={t(base ? 'procedures.edit' : 'procedures.new')} draft={draft}>
      {base && <Notice message={t('procedures.editHint')} />}
      <FormTextField control={control} name="name" label={t('procedures.name')} />
      <Section title={t('procedures.steps')} note={String(fields.length)}>
        {fields.map(({ key }, index) => (
          <StepEditor
            key={key}
            control={control}
            index={index}
            stepCount={fields.length}
            onMove={(newIndex) => move(index, newIndex)}
            onRemove={() => removeStep(index)}
          />
        ))}
      </Section>
      {fields.length < MAX_STEP_COUNT && (
        <Button
          variant="dashed"
          icon="add"
          label={t('procedures.addStep')}
          onPress={() => append(createStep(), { focusName: `steps.${fields.length}.text` })}
        />
      )}
    </FormScreen>
  );
}
