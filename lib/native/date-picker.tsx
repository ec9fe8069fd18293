import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { DatePickerProps, DatePickerService } from '@/lib/device/types';

function NativeDatePicker({ value, mode, onChange, onDismiss }: DatePickerProps): ReactNode {
  const { i18n } = useTranslation();
  const theme = useTheme();

  const iosDisplay = mode === 'date' ? 'inline' : 'spinner';
  return (
    <DateTimePicker
      value={value}
      mode={mode}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      locale={i18n.language}
      themeVariant={theme.dark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
      onDismiss={onDismiss}
    />
  );
}

export const nativeDatePicker: DatePickerService = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  View: NativeDatePicker,
};
