import { Platform, type TextInputProps } from 'react-native';

/** The decimal keypad has no minus sign, which a temperature or a vacuum needs. */
export const SIGNED_NUMBER_PROPS = {
  variant: 'number',
  inputMode: undefined,
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
} satisfies TextInputProps & { variant: 'number' };
