import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Sport } from '@/api/generated';
import type { SessionStatistics } from '@/lib/statistics/statisticsAccumulator';

import { replayFile, STATISTIC_NAMES } from './replayFile';
import { runCommand } from './runCommand';

type ExpectedResults = Record<string, SessionStatistics & { sport: Sport }>;

const RELATIVE_TOLERANCE = 0.001;
const ABSOLUTE_TOLERANCE = 0.01;

function isWithinTolerance(actual: number | null, expected: number | null): boolean {
  if (actual === null || expected === null) return actual === expected;
  const tolerance = Math.max(ABSOLUTE_TOLERANCE, Math.abs(expected) * RELATIVE_TOLERANCE);
  return Math.abs(actual - expected) <= tolerance;
}

runCommand(async () => {
  const directory = process.env.TRACKS_DIRECTORY ?? '../shared/tracks';
  const json = await readFile(join(directory, 'expected.json'), 'utf8');

  for (const [fileName, expected] of Object.entries(JSON.parse(json) as ExpectedResults)) {
    const actual = await replayFile(join(directory, fileName), expected.sport);
    const mismatches = STATISTIC_NAMES.filter(
      (name) => !isWithinTolerance(actual[name], expected[name]),
    ).map((name) => `\n  ${name}: expected ${expected[name]}, actual ${actual[name]}`);

    console.log(`${mismatches.length === 0 ? 'ok  ' : 'FAIL'} ${fileName}${mismatches.join('')}`);
    if (mismatches.length > 0) process.exitCode = 1;
  }
});
