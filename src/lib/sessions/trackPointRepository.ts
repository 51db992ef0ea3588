import type { TrackPoint } from '@/utils/trackPoint';

import type { SqlExecutor } from '../storage/database';
import { selectTrimmedPoints, type LocalSession } from './localSession';
import { packTrack, unpackTrack } from './packedTrack';

// A recording appends one row per point. A finished track is packed into one BLOB, which takes half
// the space and is read without converting each row to JavaScript.

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_INSERT = 500;

/** For a recording in progress. A point whose timestamp the session already has is ignored. */
export async function insertTrackPoints(
  executor: SqlExecutor,
  sessionId: string,
  points: readonly TrackPoint[],
): Promise<void> {
  for (let index = 0; index < points.length; index += MAX_ROWS_PER_INSERT) {
    const batch = points.slice(index, index + MAX_ROWS_PER_INSERT);
    await executor.run(
      `INSERT INTO track_points (session_id, timestamp_ms, lat, lon, alt_m, accuracy_m, speed_ms)
       VALUES ${batch.map(() => '(?, ?, ?, ?, ?, ?, ?)').join(', ')}
       ON CONFLICT DO NOTHING`,
      batch.flatMap(({ timestampMs, lat, lon, altM, accuracyM, speedMs }) => [
        sessionId,
        timestampMs,
        lat,
        lon,
        altM,
        accuracyM,
        speedMs,
      ]),
    );
  }
}

/** Replaces the session's rows with one BLOB. Call it in a transaction. */
export async function storePackedTrack(
  executor: SqlExecutor,
  sessionId: string,
  points: readonly TrackPoint[],
): Promise<void> {
  // expo-sqlite can bind an empty BLOB as NULL.
  if (points.length === 0) return;
  await executor.run('DELETE FROM track_points WHERE session_id = ?', [sessionId]);
  await executor.run('INSERT OR REPLACE INTO packed_tracks (session_id, points) VALUES (?, ?)', [
    sessionId,
    packTrack(points),
  ]);
}

/** The finished sessions whose points are still rows. */
export async function listUnpackedSessionIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getAll<{ id: string }>(
    `SELECT id FROM sessions
     WHERE id IN (SELECT DISTINCT session_id FROM track_points) AND status != 'recording'`,
  );
  return rows.map(({ id }) => id);
}

export async function hasTrack(executor: SqlExecutor, sessionId: string): Promise<boolean> {
  const rows = await executor.getAll(
    `SELECT 1 FROM track_points WHERE session_id = ?
     UNION ALL SELECT 1 FROM packed_tracks WHERE session_id = ?
     LIMIT 1`,
    [sessionId, sessionId],
  );
  return rows.length > 0;
}

/** In time order, whether or not the session is trimmed. */
export async function listRecordedPoints(
  executor: SqlExecutor,
  sessionId: string,
): Promise<TrackPoint[]> {
  // The rows are read first, so that a track that is packed between the statements is not missed.
  const rows = await executor.getAll<TrackPoint>(
    `SELECT timestamp_ms AS timestampMs, lat, lon, alt_m AS altM, accuracy_m AS accuracyM,
       speed_ms AS speedMs
     FROM track_points WHERE session_id = ? ORDER BY timestamp_ms`,
    [sessionId],
  );
  if (rows.length > 0) return rows;
  const [packed] = await executor.getAll<{ points: Uint8Array }>(
    'SELECT points FROM packed_tracks WHERE session_id = ?',
    [sessionId],
  );
  return packed ? unpackTrack(packed.points) : [];
}

/** In time order, without the points that a trim excludes. */
export async function listTrackPoints(
  executor: SqlExecutor,
  session: LocalSession,
): Promise<readonly TrackPoint[]> {
  return selectTrimmedPoints(await listRecordedPoints(executor, session.id), session);
}
