import type { DatePickerProps, DatePickerService } from '@/lib/device/types';
import { format, isValid, parse } from 'date-fns';
import type { ReactNode } from 'react';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function BrowserDatePicker({ value, mode, label, onChange }: DatePickerProps): ReactNode {
  function handleChange(text: string): void {
    const dateText = mode === 'date' ? text : format(value, PATTERNS.date);
    const timeText = mode === 'time' ? text : format(value, PATTERNS.time);
    const date = parse(`${dateText} ${timeText}`, `${PATTERNS.date} ${PATTERNS.time}`, value);
    if (isValid(date)) onChange(date);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={format(value, PATTERNS[mode])}
      onChange={(event) => handleChange(event.target.value)}
      style={{ padding: 12, font: '20px sans-serif' }}
    />
  );
}

export const browserDatePicker: DatePickerService = {
  presentation: 'inline',
  View: BrowserDatePicker,
};
