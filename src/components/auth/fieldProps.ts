import type { TextFieldProps } from '../common/TextField';

// The keyboard, autofill and wording of each account field, wherever it appears.

export const EMAIL_PROPS = {
  label: 'E-mail',
  placeholder: 'you@example.com',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

export const CURRENT_PASSWORD_PROPS = {
  label: 'Password',
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

export const NEW_PASSWORD_PROPS = {
  ...CURRENT_PASSWORD_PROPS,
  label: 'New password',
  hint: 'At least 8 characters.',
  autoComplete: 'new-password',
} satisfies TextFieldProps;

export const DISPLAY_NAME_PROPS = {
  label: 'Display name',
  hint: 'Other riders see this name. 3 to 24 characters.',
  autoCapitalize: 'words',
  autoCorrect: false,
} satisfies TextFieldProps;

export const createNextKeyProps = (focusNextField: () => void) =>
  ({ enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField }) as const;
