// Replays each recorded track through the recorder and compares its statistics with the expected ones.

import { runCommand } from '../scripts/runCommand';
import { listRecordedTracks } from './recordedTracks';
import { replayFile, STATISTIC_NAMES } from './replayFile';

const RELATIVE_TOLERANCE = 0.001;
const ABSOLUTE_TOLERANCE = 0.01;

function isWithinTolerance(actual: number | null, expected: number | null): boolean {
  if (actual === null || expected === null) return actual === expected;
  const tolerance = Math.max(ABSOLUTE_TOLERANCE, Math.abs(expected) * RELATIVE_TOLERANCE);
  return Math.abs(actual - expected) <= tolerance;
}

runCommand(async () => {
  for (const { fileName, filePath, expected } of listRecordedTracks()) {
    const actual = await replayFile(filePath, expected.sport);
    const mismatches = STATISTIC_NAMES.filter(
      (name) => !isWithinTolerance(actual[name], expected[name]),
    ).map((name) => `\n  ${name}: expected ${expected[name]}, actual ${actual[name]}`);

    console.log(`${mismatches.length === 0 ? 'ok  ' : 'FAIL'} ${fileName}${mismatches.join('')}`);
    if (mismatches.length > 0) process.exitCode = 1;
  }
});
