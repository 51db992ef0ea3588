import type { Fix, TrackPoint } from '@/utils/trackPoint';

import { updateSession } from '../sessions/sessionRepository';
import { insertTrackPoints, listRecordedPoints } from '../sessions/trackPointRepository';
import type { SqlExecutor } from '../storage/database';
import type { Recording } from './recording';

const MAX_CURRENT_FIX_AGE_MS = 10_000;
/** Larger than `MAX_CURRENT_FIX_AGE_MS`, so that a late batch is never taken for a setback. */
const MIN_SETBACK_MS = 30_000;

/** True if the newest fix agrees with the phone's clock, and both are before `lastPointTimeMs`. */
export function isClockSetBack(
  fixes: readonly Fix[],
  timeMs: number,
  lastPointTimeMs: number,
): boolean {
  const newestTimeMs = fixes.reduce((newest, fix) => Math.max(newest, fix.timestampMs), -Infinity);
  const isCurrent = Math.abs(timeMs - newestTimeMs) <= MAX_CURRENT_FIX_AGE_MS;
  return isCurrent && lastPointTimeMs - newestTimeMs > MIN_SETBACK_MS;
}

/** Adds `offsetMs` to the session's start, points and photos, and returns the shifted points. */
export async function shiftSessionTimes(
  transaction: SqlExecutor,
  { id, startedAtMs }: Recording['session'],
  offsetMs: number,
): Promise<TrackPoint[]> {
  const points = (await listRecordedPoints(transaction, id)).map((point) => ({
    ...point,
    timestampMs: point.timestampMs + offsetMs,
  }));
  // The timestamp is part of the primary key, so an UPDATE could collide with another row.
  await transaction.run('DELETE FROM track_points WHERE session_id = ?', [id]);
  await insertTrackPoints(transaction, id, points);
  await transaction.run('UPDATE photos SET taken_at_ms = taken_at_ms + ? WHERE session_id = ?', [
    offsetMs,
    id,
  ]);
  await updateSession(transaction, id, { startedAtMs: startedAtMs + offsetMs });
  return points;
}
