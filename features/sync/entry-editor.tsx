import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { type FieldValues, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/button';
import { ChoiceGroup } from '@/components/choice-group';
import { DateField } from '@/components/date-field';
import { FormField } from '@/components/form';
import { ErrorText } from '@/components/notice';
import { RecordField } from '@/components/record-field';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import { getCollectionOptions } from '@/lib/database/collections';
import type { FieldDescriptor } from '@/lib/database/options';
import type { OutboxEntry } from '@/lib/database/tables/device';
import { formatNumberForInput } from '@/lib/numbers';
import { type RejectedGroup, retryRejectedGroup } from '@/lib/sync/rejected';
import { buildNumberSchema } from '@/lib/validation';

// A picker can also fill in a value that was left out, which may be why the entry was rejected.
const PICKED_KINDS = ['reference', 'date', 'instant', 'boolean'];
const TYPED_KINDS = ['line', 'paragraph', 'number'];

interface EditableField {
  name: string;
  descriptor: FieldDescriptor;
}

export function listEditableFields(entry: OutboxEntry): EditableField[] {
  return Object.entries(getCollectionOptions(entry.collection).fields).flatMap(
    ([name, descriptor]) => {
      const value = entry.payload[name];
      if (!descriptor || value === undefined || Array.isArray(value)) return [];
      const editableKinds = value === null ? PICKED_KINDS : [...PICKED_KINDS, ...TYPED_KINDS];
      return editableKinds.includes(descriptor.kind) ? [{ name, descriptor }] : [];
    },
  );
}

interface ValueInputProps {
  descriptor: FieldDescriptor;
  value: unknown;
  onChange: (value: unknown) => void;
  error: string | undefined;
}

function ValueInput({ descriptor, value, onChange, error }: ValueInputProps): ReactNode {
  const { t } = useTranslation();

  const props = { label: t(descriptor.labelKey), value: value as string | null, error };
  switch (descriptor.kind) {
    case 'reference':
      return <RecordField {...props} collection={descriptor.collection} onChange={onChange} />;
    case 'date':
    case 'instant':
      return <DateField {...props} hasTime={descriptor.kind === 'instant'} onChange={onChange} />;
    case 'boolean': {
      const options = [
        { value: true, label: t('common.yes') },
        { value: false, label: t('common.no') },
      ];
      return <ChoiceGroup {...props} options={options} value={value} onChange={onChange} />;
    }
    case 'line':
    case 'paragraph':
    case 'number':
      return (
        <TextField
          {...props}
          value={String(value)}
          variant={descriptor.kind}
          onChangeText={onChange}
        />
      );
    default:
      return null;
  }
}

/** Edits the payload of a rejected entry, whatever its collection, and queues it again. */
export function EntryEditor({
  group,
  onClose,
}: {
  group: RejectedGroup;
  onClose: () => void;
}): ReactNode {
  const { t, i18n } = useTranslation();
  const workspace = useWorkspace();

  const fields = listEditableFields(group.entry);
  const shape: Record<string, z.ZodType> = {};
  const defaultValues: FieldValues = {};
  for (const { name, descriptor } of fields) {
    const value = group.entry.payload[name];
    const isNumber = descriptor.kind === 'number';
    shape[name] = isNumber ? buildNumberSchema(i18n.language) : z.unknown();
    defaultValues[name] = isNumber ? formatNumberForInput(Number(value), i18n.language) : value;
  }
  const form = useForm<FieldValues>({ resolver: zodResolver(z.object(shape)), defaultValues });
  const submit = useAction(() =>
    form.handleSubmit((values) => retryRejectedGroup(workspace, group, values))(),
  );

  const footer = (
    <>
      <ErrorText message={submit.errorMessage} />
      <Button
        variant="primary"
        icon="send"
        label={t('sync.sendAgain')}
        onPress={() => void submit.run()}
      />
    </>
  );
  return (
    <Sheet title={t('sync.editTitle')} onClose={onClose} footer={footer}>
      {fields.map(({ name, descriptor }) => (
        <FormField
          key={name}
          control={form.control}
          name={name}
          render={(field) => <ValueInput descriptor={descriptor} {...field} />}
        />
      ))}
    </Sheet>
  );
}
