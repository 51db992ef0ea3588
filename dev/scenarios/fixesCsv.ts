import { parse } from 'csv-parse/sync';

import type { Fix } from '@/utils/trackPoint';

import { convertRowsToFixes, CSV_OPTIONS } from './fixRows';

/** Parses the columns `t,lat,lon,altM,accuracyM,speedMs`. An empty cell is an unknown value. */
export function parseFixesCsv(text: string): Fix[] {
  return convertRowsToFixes(parse(text, CSV_OPTIONS));
}
