import { isAwaitingUpload } from '../photos/localPhoto';
import { listPhotos } from '../photos/photoRepository';
import { getDurationS, type LocalSession } from '../sessions/localSession';
import { updateSession } from '../sessions/sessionRepository';
import type { SqlExecutor } from '../storage/database';

export const MIN_UPLOAD_DURATION_S = 60;
export const MIN_UPLOAD_POINT_COUNT = 3;
/** The server's limit: about 69 hours of recording. */
const MAX_UPLOAD_POINT_COUNT = 50_000;

export function isTooShortToUpload(session: LocalSession): boolean {
  return (
    getDurationS(session) < MIN_UPLOAD_DURATION_S || session.pointCount < MIN_UPLOAD_POINT_COUNT
  );
}

export function isTooLongToUpload(session: LocalSession): boolean {
  return session.pointCount > MAX_UPLOAD_POINT_COUNT;
}

/** Derives the status of a session that is on the server from its photos. */
export async function refreshUploadStatus(executor: SqlExecutor, sessionId: string): Promise<void> {
  const photos = await listPhotos(executor, sessionId);
  const settledStatus = photos.some(({ uploadState }) => uploadState === 'error')
    ? 'failed'
    : 'uploaded';
  const status = photos.some(isAwaitingUpload) ? 'uploading' : settledStatus;
  await updateSession(executor, sessionId, {
    status,
    uploadErrorCode: status === 'failed' ? 'photo_failed' : null,
  });
}
