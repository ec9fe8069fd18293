import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/lib/device/types';

import { nativeDatePicker } from './date-picker';

const IS_IOS = Platform.OS === 'ios';

const mockPicker = jest.fn();

jest.mock('@react-native-community/datetimepicker', () => (props: object) => mockPicker(props));
jest.mock('react-i18next', () => ({ useTranslation: () => ({ i18n: { language: 'en' } }) }));

async function renderPicker(mode: DatePickerProps['mode'] = 'date') {
  const handlers = { onChange: jest.fn(), onDismiss: jest.fn() };
  await render(<nativeDatePicker.View label="Due" mode={mode} value={new Date(0)} {...handlers} />);
  return { ...handlers, pickerProps: mockPicker.mock.lastCall[0] };
}

test('the picker is inline on iOS and a dialog on Android', () => {
  expect(nativeDatePicker.presentation).toBe(IS_IOS ? 'inline' : 'dialog');
});

if (IS_IOS) {
  test.each([
    ['date', 'inline'],
    ['time', 'spinner'],
  ] as const)('the %s picker uses the %s display', async (mode, display) => {
    const { pickerProps } = await renderPicker(mode);

    expect(pickerProps).toMatchObject({ mode, display });
  });
}

test('in English, the picker has a 24-hour clock and weeks that start on Monday', async () => {
  const { pickerProps } = await renderPicker();

  expect(pickerProps).toMatchObject(
    IS_IOS ? { locale: 'en-GB' } : { is24Hour: true, firstDayOfWeek: 1 },
  );
});

test('a chosen date is reported', async () => {
  const { pickerProps, onChange } = await renderPicker();
  const date = new Date('2027-01-12T09:00:00Z');

  pickerProps.onValueChange({ nativeEvent: {} }, date);

  expect(onChange).toHaveBeenCalledWith(date);
});

test('a dismissed picker changes nothing', async () => {
  const { pickerProps, onChange, onDismiss } = await renderPicker();

  pickerProps.onDismiss();

  expect(onDismiss).toHaveBeenCalled();
  expect(onChange).not.toHaveBeenCalled();
});
