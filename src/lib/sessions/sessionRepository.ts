import type { Sport } from '@/api/generated';
import type { SqlValue } from '@/device/deviceServices';

import type { SessionStatistics } from '../statistics/statisticsAccumulator';
import type { SqlExecutor } from '../storage/database';
import { TableMapping } from '../storage/tableMapping';
import type { LocalSession } from './localSession';

const SESSIONS = new TableMapping<LocalSession>('sessions', {
  id: 'id',
  ownerId: 'owner_id',
  sport: 'sport',
  title: 'title',
  status: 'status',
  wasLive: 'was_live',
  startedAtMs: 'started_at_ms',
  endedAtMs: 'ended_at_ms',
  recordedStartedAtMs: 'recorded_started_at_ms',
  recordedEndedAtMs: 'recorded_ended_at_ms',
  pointCount: 'point_count',
  distanceM: 'distance_m',
  movingTimeS: 'moving_time_s',
  avgSpeedMs: 'avg_speed_ms',
  maxSpeedMs: 'max_speed_ms',
  maxAltM: 'max_alt_m',
  maxClimbMs: 'max_climb_ms',
  ascentM: 'ascent_m',
  descentM: 'descent_m',
  thumbnailPolyline: 'thumbnail_polyline',
  isOnServer: 'is_on_server',
  needsDownload: 'needs_download',
  uploadErrorCode: 'upload_error_code',
});

/** Finished sessions of one user (the parameter, null for a guest) and those with no owner. */
const IS_VISIBLE_SQL = "status != 'recording' AND (owner_id IS NULL OR owner_id = ?)";

async function selectSessions(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<LocalSession[]> {
  const rows = await executor.getAll<LocalSession>(
    `SELECT ${SESSIONS.selectList} FROM sessions ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    wasLive: Boolean(row.wasLive),
    isOnServer: Boolean(row.isOnServer),
    needsDownload: Boolean(row.needsDownload),
  }));
}

export function insertSession(executor: SqlExecutor, session: LocalSession): Promise<void> {
  return SESSIONS.insertRow(executor, session);
}

export function updateSession(
  executor: SqlExecutor,
  id: string,
  changes: Partial<LocalSession>,
): Promise<void> {
  return SESSIONS.updateRow(executor, id, changes);
}

/** Cascades to points and photo rows; `deleteOrphanedPhotoFiles` then removes the files. */
export function deleteSession(executor: SqlExecutor, id: string): Promise<void> {
  return executor.run('DELETE FROM sessions WHERE id = ?', [id]);
}

export async function getSession(executor: SqlExecutor, id: string): Promise<LocalSession | null> {
  const [session] = await selectSessions(executor, 'WHERE id = ?', [id]);
  return session ?? null;
}

export async function getRecordingSession(executor: SqlExecutor): Promise<LocalSession | null> {
  const [session] = await selectSessions(executor, "WHERE status = 'recording'", []);
  return session ?? null;
}

/** Newest first. A negative `limit` means all. */
export function listVisibleSessions(
  executor: SqlExecutor,
  userId: string | null,
  limit = -1,
): Promise<LocalSession[]> {
  return selectSessions(executor, `WHERE ${IS_VISIBLE_SQL} ORDER BY started_at_ms DESC LIMIT ?`, [
    userId,
    limit,
  ]);
}

export type SessionSummary = Pick<LocalSession, 'id' | 'title' | 'sport'> & { photoCount: number };

/** The sessions of `ownerId` that the server has acknowledged. Counts only uploaded photos. */
export function listUploadedSummaries(
  executor: SqlExecutor,
  ownerId: string,
): Promise<SessionSummary[]> {
  return executor.getAll<SessionSummary>(
    `SELECT id, title, sport,
       (SELECT count(*) FROM photos WHERE session_id = sessions.id AND upload_state = 'done')
         AS photoCount
     FROM sessions WHERE owner_id = ? AND is_on_server`,
    [ownerId],
  );
}

/** Null also for a recording in progress and for another account's session. */
export async function getVisibleSession(
  executor: SqlExecutor,
  userId: string | null,
  id: string,
): Promise<LocalSession | null> {
  const clauses = `WHERE ${IS_VISIBLE_SQL} AND id = ?`;
  const [session] = await selectSessions(executor, clauses, [userId, id]);
  return session ?? null;
}

/** The visible session with the highest `field`. The earlier one wins a tie. */
export async function getBestSession(
  executor: SqlExecutor,
  userId: string | null,
  field: keyof SessionStatistics,
  filter: { sport: Sport; minDurationS: number; minPointCount: number },
): Promise<LocalSession | null> {
  const [session] = await selectSessions(
    executor,
    `WHERE ${IS_VISIBLE_SQL} AND sport = ? AND ended_at_ms - started_at_ms >= ? AND point_count >= ?
     ORDER BY ${field} DESC, started_at_ms LIMIT 1`,
    [userId, filter.sport, filter.minDurationS * 1000, filter.minPointCount],
  );
  return session ?? null;
}

export interface SessionTotals {
  sessionCount: number;
  distanceM: number;
  durationS: number;
}

/** Totals of the visible sessions that started in [`fromMs`, `untilMs`). */
export async function sumVisibleSessions(
  executor: SqlExecutor,
  userId: string | null,
  fromMs: number,
  untilMs: number,
): Promise<SessionTotals> {
  const [totals] = await executor.getAll<SessionTotals>(
    `SELECT count(*) AS sessionCount, total(distance_m) AS distanceM,
       total(ended_at_ms - started_at_ms) / 1000 AS durationS
     FROM sessions WHERE ${IS_VISIBLE_SQL} AND started_at_ms >= ? AND started_at_ms < ?`,
    [userId, fromMs, untilMs],
  );
  return totals ?? { sessionCount: 0, distanceM: 0, durationS: 0 };
}

/** Finished sessions of `ownerId` (null: of no owner) that are not completely on the server. */
export async function countUnsentSessions(
  executor: SqlExecutor,
  ownerId: string | null,
): Promise<number> {
  const [row] = await executor.getAll<{ sessionCount: number }>(
    `SELECT count(*) AS sessionCount FROM sessions
     WHERE owner_id IS ? AND status NOT IN ('recording', 'uploaded')`,
    [ownerId],
  );
  return row?.sessionCount ?? 0;
}

export function assignGuestSessions(executor: SqlExecutor, ownerId: string): Promise<void> {
  return executor.run(
    "UPDATE sessions SET owner_id = ? WHERE owner_id IS NULL AND status != 'recording'",
    [ownerId],
  );
}

export function deleteOwnedSessions(executor: SqlExecutor, ownerId: string): Promise<void> {
  return executor.run('DELETE FROM sessions WHERE owner_id = ?', [ownerId]);
}
