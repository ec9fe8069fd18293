import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DraftControls } from '@/hooks/use-draft-form';

import { Button } from './button';
import { ErrorText, Notice } from './notice';
import { Screen } from './screen';
import { TextField, type TextFieldProps } from './text-field';

/** Schemas give translation keys as their error messages. */
function useErrorText(messageKey: string | undefined): string | undefined {
  const { t } = useTranslation();
  return messageKey && t(messageKey as ParseKeys);
}

interface FormFieldProps<Input extends FieldValues, Output, Name extends FieldPath<Input>> {
  control: Control<Input, unknown, Output>;
  name: Name;
  render: (field: {
    value: FieldPathValue<Input, Name>;
    onChange: (value: FieldPathValue<Input, Name>) => void;
    error: string | undefined;
  }) => ReactNode;
}

/** Connects any input with `value`, `onChange` and `error` props to a form. */
export function FormField<Input extends FieldValues, Output, Name extends FieldPath<Input>>({
  control,
  name,
  render,
}: FormFieldProps<Input, Output, Name>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const error = useErrorText(fieldState.error?.message);
  return render({ value: field.value, onChange: field.onChange, error });
}

interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const error = useErrorText(fieldState.error?.message);
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...props}
    />
  );
}

interface FormScreenProps {
  title: string;
  submitLabel?: string;
  draft: DraftControls;
  /** Pinned above the save button, such as a running total. */
  summary?: ReactNode;
  children: ReactNode;
}

/** The screen around a `useDraftForm` form, with its pinned save button. */
export function FormScreen({
  title,
  submitLabel,
  draft,
  summary,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();

  const footer = (
    <>
      {summary}
      <ErrorText message={draft.submit.errorMessage} />
      <Button
        variant="primary"
        icon="check"
        label={submitLabel ?? t('common.save')}
        isBusy={draft.submit.isPending}
        onPress={() => void draft.submit.run()}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {draft.isRestored && (
        <Notice
          icon="history"
          message={t('common.draftRestored')}
          action={{ label: t('common.discardDraft'), onPress: draft.discardDraft }}
        />
      )}
      {children}
    </Screen>
  );
}
