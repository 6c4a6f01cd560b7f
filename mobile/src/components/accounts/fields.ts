import { Platform, type TextInputProps } from 'react-native';

// The keypads of fields that more than one screen asks for.

export const EMAIL_INPUT: TextInputProps = {
  inputMode: 'email',
  autoCapitalize: 'none',
  // On a shared device the browser would offer each child the others' addresses.
  autoComplete: 'off',
};

export const SHORT_CODE_INPUT: TextInputProps = {
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
};

export const JOIN_CODE_INPUT: TextInputProps = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
};

export const PIN_INPUT: TextInputProps = {
  inputMode: 'numeric',
  autoComplete: 'off',
  maxLength: 4,
  // A browser would offer to remember a password field for whoever uses the device next.
  ...(Platform.OS === 'web' ? { className: 'masked' } : { secureTextEntry: true }),
};
