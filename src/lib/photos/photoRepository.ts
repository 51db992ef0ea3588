import type { SqlExecutor } from '../storage/database';
import { TableMapping } from '../storage/tableMapping';
import type { LocalPhoto } from './localPhoto';

const PHOTOS = new TableMapping<LocalPhoto>('photos', {
  id: 'id',
  sessionId: 'session_id',
  lat: 'lat',
  lon: 'lon',
  takenAtMs: 'taken_at_ms',
  byteCount: 'byte_count',
  hasFile: 'has_file',
  uploadState: 'upload_state',
  uploadId: 'upload_id',
  bytesSent: 'bytes_sent',
  uploadErrorCode: 'upload_error_code',
});

async function selectPhotos(executor: SqlExecutor, clauses: string, id: string) {
  const sql = `SELECT ${PHOTOS.selectList} FROM photos ${clauses}`;
  const rows = await executor.getAll<LocalPhoto>(sql, [id]);
  return rows.map((row): LocalPhoto => ({ ...row, hasFile: Boolean(row.hasFile) }));
}

export function insertPhoto(executor: SqlExecutor, photo: LocalPhoto): Promise<void> {
  return PHOTOS.insertRow(executor, photo);
}

export function updatePhoto(
  executor: SqlExecutor,
  id: string,
  changes: Partial<LocalPhoto>,
): Promise<void> {
  return PHOTOS.updateRow(executor, id, changes);
}

export function deletePhoto(executor: SqlExecutor, id: string): Promise<void> {
  return executor.run('DELETE FROM photos WHERE id = ?', [id]);
}

export async function getPhoto(executor: SqlExecutor, id: string): Promise<LocalPhoto | null> {
  const [photo] = await selectPhotos(executor, 'WHERE id = ?', id);
  return photo ?? null;
}

/** Oldest first. Leaves out photos outside a trim, whose EXIF would disclose a trimmed position. */
export function listPhotos(executor: SqlExecutor, sessionId: string): Promise<LocalPhoto[]> {
  return selectPhotos(
    executor,
    `JOIN sessions ON sessions.id = session_id
     WHERE session_id = ?
       AND (recorded_started_at_ms IS NULL OR taken_at_ms BETWEEN started_at_ms AND ended_at_ms)
     ORDER BY taken_at_ms, photos.rowid`,
    sessionId,
  );
}

export async function countUploadedPhotos(
  executor: SqlExecutor,
  sessionId: string,
): Promise<number> {
  const photos = await listPhotos(executor, sessionId);
  return photos.filter(({ uploadState }) => uploadState === 'done').length;
}

/** A trigger records each deleted photo, so that its file is removed even after a crash. */
export async function listOrphanedPhotoIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getAll<{ photoId: string }>(
    'SELECT photo_id AS photoId FROM orphaned_photo_files',
  );
  return rows.map(({ photoId }) => photoId);
}

export function clearOrphanedPhotoId(executor: SqlExecutor, photoId: string): Promise<void> {
  return executor.run('DELETE FROM orphaned_photo_files WHERE photo_id = ?', [photoId]);
}
