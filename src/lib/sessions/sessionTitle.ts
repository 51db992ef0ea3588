import * as z from 'zod/mini';

import { countCharacters } from '@/utils/text';

export const MAX_TITLE_LENGTH = 60;

/** A pasted line break or tab becomes a space, because the server refuses control characters. */
export const sessionTitleSchema = z.string().check(
  z.overwrite((title) => title.replace(/\p{Cc}+/gu, ' ').trim()),
  z.minLength(1, 'Enter a title.'),
  z.refine(
    (title) => countCharacters(title) <= MAX_TITLE_LENGTH,
    `Use at most ${MAX_TITLE_LENGTH} characters.`,
  ),
);
