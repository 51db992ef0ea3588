import { format } from 'date-fns/format';

/** At up to 4 bytes each, the name stays below the usual limit of 255 bytes. */
const MAX_TITLE_CHARACTER_COUNT = 40;

/** "Gustline-2026-06-12-Evening-race.gpx". Letters and digits of any script are kept. */
export function createExportFileName(title: string, timeMs: number, extension: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const slug = [...words.join('-')].slice(0, MAX_TITLE_CHARACTER_COUNT).join('');
  const baseName = `Gustline-${format(timeMs, 'yyyy-MM-dd')}-${slug}`.replace(/-$/, '');
  return `${baseName}.${extension}`;
}
