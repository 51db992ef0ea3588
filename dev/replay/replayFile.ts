import { readFile } from 'node:fs/promises';

import type { Sport } from '@/api/generated';
import { getSession } from '@/lib/sessions/sessionRepository';
import { EMPTY_STATISTICS, type SessionStatistics } from '@/lib/statistics/statisticsAccumulator';

import { parseFixesCsv } from '../scenarios/fixesCsv';
import { createStandaloneRecorder } from './standaloneRecorder';

export const STATISTIC_NAMES = Object.keys(EMPTY_STATISTICS) as (keyof SessionStatistics)[];

/** Records the fixes of a CSV file, starting at the earliest, and returns the saved session. */
export async function replayFile(path: string, sport: Sport) {
  const fixes = parseFixesCsv(await readFile(path, 'utf8'));
  fixes.sort((a, b) => a.timestampMs - b.timestampMs);

  const { recorder, database } = createStandaloneRecorder(fixes[0]?.timestampMs ?? 0);
  await recorder.startRecording(sport, null);
  for (const fix of fixes) await recorder.addFixes([fix]);
  const sessionId = await recorder.saveRecording();

  const session = sessionId && (await getSession(database, sessionId));
  if (!session) throw new Error(`The recorder saved no session for path=${path}`);
  return session;
}
