import { ApiError } from '@/api/apiError';
import type { Session } from '@/api/generated';

import { isAwaitingUpload } from '../photos/localPhoto';
import { getPhoto, listPhotos, updatePhoto } from '../photos/photoRepository';
import type { RequestType } from '../requests/requestQueue';
import type { LocalSession } from '../sessions/localSession';
import {
  getSessionResource,
  PHOTOS_RESOURCE,
  type SessionContext,
} from '../sessions/sessionContext';
import { toSessionBody } from '../sessions/sessionConversion';
import type { SessionLibrary } from '../sessions/sessionLibrary';
import { deleteSession, getSession, updateSession } from '../sessions/sessionRepository';
import { listTrackPoints } from '../sessions/trackPointRepository';
import type { SqlExecutor } from '../storage/database';
import { PhotoTransfer } from './photoTransfer';
import { UploadAttempts } from './uploadAttempts';
import { isTooLongToUpload, isTooShortToUpload, refreshUploadStatus } from './uploadStatus';

/** The server's own limit: enough for a 10-hour track at about 30 kbit/s. */
const SESSION_TIMEOUT_MS = 300_000;

export type UploadStartResult = 'started' | 'too_short' | 'too_long' | 'sign_in_required';

/** Uploads a session with its points, then its photos. Every step can be repeated safely. */
export class SessionUploader {
  private readonly attempts: UploadAttempts;
  private readonly sessionRequest: RequestType<{ sessionId: string }>;
  private readonly photoRequest: RequestType<{ photoId: string }>;

  constructor(
    private readonly context: SessionContext,
    private readonly library: SessionLibrary,
  ) {
    this.attempts = new UploadAttempts(context);
    this.sessionRequest = context.requestQueue.defineRequest({
      kind: 'upload_session',
      send: ({ sessionId }, ownerId) => this.uploadSession(sessionId, ownerId),
    });
    this.photoRequest = context.requestQueue.defineRequest({
      kind: 'upload_photo',
      send: ({ photoId }, ownerId) => this.uploadPhoto(photoId, ownerId),
    });
  }

  /** Upload and Retry: queues whatever the server lacks. A guest session joins the account. */
  async startUpload(sessionId: string): Promise<UploadStartResult> {
    const ownerId = this.context.account.getUserId();
    const current = await this.library.getSession(sessionId);
    if (current && isTooShortToUpload(current)) return 'too_short';
    if (current && isTooLongToUpload(current)) return 'too_long';
    if (ownerId === null) return 'sign_in_required';

    await this.library.changeSession(sessionId, async (session, transaction) => {
      if (session.isOnServer) {
        await this.queuePhotos(transaction, sessionId, ownerId, 'error');
      } else if (session.status !== 'uploading') {
        const changes = { ownerId, status: 'uploading', uploadErrorCode: null } as const;
        await updateSession(transaction, sessionId, changes);
        const resource = getSessionResource(sessionId);
        await this.sessionRequest.enqueue(ownerId, resource, { sessionId }, transaction);
      }
    });
    return 'started';
  }

  private async uploadSession(sessionId: string, ownerId: string): Promise<void> {
    const { database } = this.context;
    const session = await getSession(database, sessionId);
    if (session?.status !== 'uploading' || session.isOnServer) return;

    const uploadErrorCode = await this.attempts.runAttempt(sessionId, () =>
      this.sendSession(session, ownerId),
    );
    await this.commitResult(sessionId, async (transaction) => {
      if (uploadErrorCode) {
        await updateSession(transaction, sessionId, { status: 'failed', uploadErrorCode });
      } else {
        await updateSession(transaction, sessionId, { isOnServer: true });
        await this.queuePhotos(transaction, sessionId, ownerId, 'queued');
      }
    });
  }

  private async sendSession(session: LocalSession, ownerId: string): Promise<void> {
    const { account, database } = this.context;
    const data = toSessionBody(session, await listTrackPoints(database, session));
    try {
      const request = { method: 'POST', url: '/sessions', data, timeout: SESSION_TIMEOUT_MS };
      const reply = await account.sendRequest<Session>(ownerId, request);
      // A captive portal can answer 200 too.
      if (reply.data.id !== session.id) {
        throw new ApiError({ status: reply.status, code: 'unexpected_reply' });
      }
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'session_deleted')) throw error;
      // An earlier attempt arrived, and the user then deleted the session on another phone.
      await deleteSession(database, session.id);
      await this.library.deleteOrphanedPhotoFiles();
    }
  }

  private async queuePhotos(
    transaction: SqlExecutor,
    sessionId: string,
    ownerId: string,
    fromState: 'queued' | 'error',
  ): Promise<void> {
    for (const { id, uploadState } of await listPhotos(transaction, sessionId)) {
      if (uploadState !== fromState) continue;
      await updatePhoto(transaction, id, { uploadState: 'queued', uploadErrorCode: null });
      await this.photoRequest.enqueue(ownerId, PHOTOS_RESOURCE, { photoId: id }, transaction);
    }
    await refreshUploadStatus(transaction, sessionId);
  }

  private async uploadPhoto(photoId: string, ownerId: string): Promise<void> {
    const photo = await getPhoto(this.context.database, photoId);
    if (!photo || !isAwaitingUpload(photo)) return;

    const uploadErrorCode = await this.attempts.runAttempt(photoId, () =>
      new PhotoTransfer(this.context, ownerId, photo).sendRemainingChunks(() => {
        this.attempts.resetFailureCount(photoId);
        this.library.notifyChanged('photos');
      }),
    );
    await this.commitResult(photo.sessionId, async (transaction) => {
      const uploadState = uploadErrorCode ? 'error' : 'done';
      await updatePhoto(transaction, photoId, { uploadState, uploadErrorCode });
      await refreshUploadStatus(transaction, photo.sessionId);
    });
  }

  private async commitResult(
    sessionId: string,
    writeResult: (transaction: SqlExecutor) => Promise<void>,
  ): Promise<void> {
    const { database, device } = this.context;
    await database.runTransaction(writeResult);
    this.library.notifyChanged('sessions');
    const session = await getSession(database, sessionId);
    if (session?.status === 'uploaded') device.system.playHaptic('success');
  }
}
