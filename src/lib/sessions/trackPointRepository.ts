import type { TrackPoint } from '@/utils/trackPoint';

import type { SqlExecutor } from '../storage/database';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_INSERT = 500;

const SELECT_POINTS = `
  SELECT timestamp_ms AS timestampMs, lat, lon, alt_m AS altM, accuracy_m AS accuracyM,
    speed_ms AS speedMs
  FROM track_points`;

/** A point whose timestamp the session already has is ignored. */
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

/** In time order, without the points that a trim excludes. */
export function listTrackPoints(executor: SqlExecutor, sessionId: string): Promise<TrackPoint[]> {
  return executor.getAll(
    `${SELECT_POINTS} JOIN sessions ON sessions.id = session_id
     WHERE session_id = ?
       AND (recorded_started_at_ms IS NULL OR timestamp_ms BETWEEN started_at_ms AND ended_at_ms)
     ORDER BY timestamp_ms`,
    [sessionId],
  );
}

/** In time order, whether or not the session is trimmed. */
export function listRecordedPoints(
  executor: SqlExecutor,
  sessionId: string,
): Promise<TrackPoint[]> {
  return executor.getAll(`${SELECT_POINTS} WHERE session_id = ? ORDER BY timestamp_ms`, [
    sessionId,
  ]);
}
