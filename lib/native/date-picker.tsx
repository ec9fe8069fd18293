import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { DatePickerProps, DatePickerService } from '@/lib/device/types';

const MONDAY = 1;

/** Like the rest of the app, it has a 24-hour clock and weeks that start on Monday. */
function NativeDatePicker({ value, mode, onChange, onDismiss }: DatePickerProps): ReactNode {
  const { i18n } = useTranslation();
  const theme = useTheme();

  const sharedProps = {
    value,
    mode,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
    onDismiss,
  };
  if (Platform.OS === 'android') {
    return <DateTimePicker {...sharedProps} is24Hour firstDayOfWeek={MONDAY} />;
  }
  return (
    <DateTimePicker
      {...sharedProps}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={i18n.language === 'fr' ? 'fr-FR' : 'en-GB'}
      themeVariant={theme.dark ? 'dark' : 'light'}
      style={styles.inline}
    />
  );
}

export const nativeDatePicker: DatePickerService = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  View: NativeDatePicker,
};

const styles = StyleSheet.create({
  inline: { alignSelf: 'center' },
});
