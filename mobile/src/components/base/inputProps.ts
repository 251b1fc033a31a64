import { Platform, type TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
} as const satisfies TextInputProps;

export const SERIAL_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  isMonospace: true,
} as const;

export const DECIMAL_INPUT_PROPS = {
  inputMode: 'decimal',
  selectTextOnFocus: true,
  isMonospace: true,
} as const;

/** The decimal keypad of iOS has no minus sign. */
export const SIGNED_DECIMAL_INPUT_PROPS = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  selectTextOnFocus: true,
  isMonospace: true,
} as const;
