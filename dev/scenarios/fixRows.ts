import { z } from 'zod';

import type { Fix } from '@/utils/trackPoint';

const numberCell = z.string().min(1).transform(Number).pipe(z.number());
const optionalNumberCell = z.union([z.literal('').transform(() => null), numberCell]).default(null);

const rowSchema = z.object({
  t: z.iso.datetime({ offset: true }).transform((text) => Date.parse(text)),
  lat: numberCell,
  lon: numberCell,
  altM: optionalNumberCell,
  accuracyM: optionalNumberCell,
  speedMs: optionalNumberCell,
});

export const CSV_OPTIONS = { columns: true, bom: true, trim: true, skip_empty_lines: true };

/** Converts rows parsed with `CSV_OPTIONS`, by csv-parse's Node build or its browser build. */
export function convertRowsToFixes(rows: unknown[]): Fix[] {
  return rows.map((row, index) => {
    const result = rowSchema.safeParse(row);
    if (!result.success) {
      const columns = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
      throw new Error(`Fixes CSV: data row ${index + 1} has a missing or invalid ${columns}`);
    }
    const { t: timestampMs, ...values } = result.data;
    return { timestampMs, ...values, courseDeg: null };
  });
}
