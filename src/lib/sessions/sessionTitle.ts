import { z } from 'zod';

import { countCharacters } from '@/utils/text';

export const MAX_TITLE_LENGTH = 60;

/** A pasted line break or tab becomes a space, because the server refuses control characters. */
export const sessionTitleSchema = z
  .string()
  .transform((title) => title.replace(/[\u0000-\u001f\u007f-\u009f]+/g, ' ').trim())
  .refine((title) => title !== '', 'Enter a title.')
  .refine(
    (title) => countCharacters(title) <= MAX_TITLE_LENGTH,
    `Use at most ${MAX_TITLE_LENGTH} characters.`,
  );
