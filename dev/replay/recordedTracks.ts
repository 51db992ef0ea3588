import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Sport } from '@/api/generated';
import type { SessionStatistics } from '@/lib/statistics/statisticsAccumulator';

type ExpectedResults = Record<string, SessionStatistics & { sport: Sport }>;

/** The tracks that `expected.json` lists in `TRACKS_DIRECTORY`. See docs/statistics.md. */
export function listRecordedTracks() {
  const directory = process.env.TRACKS_DIRECTORY ?? '../shared/tracks';
  const results: ExpectedResults = JSON.parse(
    readFileSync(path.join(directory, 'expected.json'), 'utf8'),
  );
  return Object.entries(results).map(([fileName, expected]) => ({
    fileName,
    filePath: path.join(directory, fileName),
    expected,
  }));
}
