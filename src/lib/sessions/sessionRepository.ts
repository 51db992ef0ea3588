import type { SqlValue } from '@/device/deviceServices';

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
  uploadErrorCode: 'upload_error_code',
});

/** Finished sessions of one user (the parameter, null for a guest) and those with no owner. */
export const IS_VISIBLE_SQL = "status != 'recording' AND (owner_id IS NULL OR owner_id = ?)";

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

/** Cascades to points and photo rows. `SessionLibrary.deleteSession` also removes the files. */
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

export function listOwnedSessions(
  executor: SqlExecutor,
  ownerId: string | null,
): Promise<LocalSession[]> {
  return selectSessions(executor, 'WHERE owner_id IS ?', [ownerId]);
}
