import * as z from 'zod/mini';

import { countCharacters } from '@/utils/text';

// The server enforces the same rules; these give the message beside the field before a request.

const isLengthBetween = (min: number, max: number) => (text: string) =>
  countCharacters(text) >= min && countCharacters(text) <= max;

export const emailField = z
  .string()
  .check(z.trim(), z.regex(/^[^\s@]+@[^\s@]+$/, 'Enter your e-mail address.'));

export const currentPasswordField = z.string().check(z.minLength(1, 'Enter your password.'));

export const newPasswordField = z
  .string()
  .check(z.refine(isLengthBetween(8, 128), 'Use 8 to 128 characters.'));

export const displayNameField = z
  .string()
  .check(
    z.trim(),
    z.refine(isLengthBetween(3, 24), 'Use 3 to 24 characters.'),
    z.regex(/^\P{Cc}*$/u, 'Remove tabs and line breaks.'),
  );

export const resetCodeField = z
  .string()
  .check(z.trim(), z.minLength(1, 'Enter the code from the e-mail.'));
