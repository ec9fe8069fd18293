import { parseISO } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { DatePickerProps } from '@/lib/device/types';

import { Button } from './button';
import { Field, type FieldProps } from './field';
import { Row } from './layout';
import { ClearButton, SelectButton } from './select-field';
import { Sheet } from './sheet';

type PickerMode = DatePickerProps['mode'];

/** Shows the platform's picker, and calls `onChange` once, with the confirmed value. */
function DatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { datePicker } = useServices();
  // Android reopens its dialog whenever a prop changes, so it keeps the first ones.
  const [firstProps] = useState(props);
  const [value, setValue] = useState(props.value);

  if (datePicker.presentation === 'dialog') return <datePicker.View {...firstProps} />;
  return (
    <Sheet
      title={props.label}
      onClose={props.onDismiss}
      footer={
        <Button variant="primary" label={t('common.done')} onPress={() => props.onChange(value)} />
      }
    >
      <datePicker.View {...props} value={value} onChange={setValue} />
    </Sheet>
  );
}

interface DateFieldProps extends FieldProps {
  /** A `YYYY-MM-DD` date or, with `hasTime`, an ISO instant. */
  value: string | null;
  onChange: (value: string) => void;
  hasTime?: boolean;
  /** Where the picker starts while there is no value. It defaults to now. */
  initialValue?: Date;
  /** Makes the value optional. */
  onClear?: () => void;
}

export function DateField({
  value,
  onChange,
  hasTime = false,
  initialValue,
  onClear,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate, formatPattern, formatTime } = useFormatter();
  const hasLargeText = useHasLargeText();
  const [mode, setMode] = useState<PickerMode | null>(null);

  function handleChange(date: Date): void {
    setMode(null);
    const wholeMinute = new Date(date);
    wholeMinute.setSeconds(0, 0);
    onChange(hasTime ? wholeMinute.toISOString() : formatPattern(date, 'yyyy-MM-dd'));
  }

  const { label, error } = fieldProps;
  return (
    <Field {...fieldProps}>
      <Row wraps={hasLargeText}>
        <SelectButton
          label={label}
          icon="event"
          text={value ? formatDate(value) : undefined}
          hasError={!!error}
          onPress={() => setMode('date')}
        />
        {hasTime && value && (
          <SelectButton
            label={t('time.timeOf', { label })}
            text={formatTime(value)}
            hasError={!!error}
            onPress={() => setMode('time')}
          />
        )}
        {onClear && value && <ClearButton label={label} onPress={onClear} />}
      </Row>
      {mode && (
        <DatePicker
          mode={mode}
          label={label}
          value={value ? parseISO(value) : (initialValue ?? clock.now())}
          onChange={handleChange}
          onDismiss={() => setMode(null)}
        />
      )}
    </Field>
  );
}
