import type { Session, Sport } from '@/api/generated';
import { ObservableValue } from '@/utils/observableValue';

import { getPhotoFileName } from '../photos/localPhoto';
import { clearOrphanedPhotoId, listOrphanedPhotoIds } from '../photos/photoRepository';
import type { RequestType } from '../requests/requestQueue';
import { computeStatistics } from '../statistics/statisticsAccumulator';
import { isStorageFullError, type SqlExecutor } from '../storage/database';
import { canTrim, type LocalSession } from './localSession';
import { getSessionResource, type SessionContext } from './sessionContext';
import { pickStatistics } from './sessionConversion';
import {
  assignGuestSessions,
  deleteOwnedSessions,
  deleteSession,
  getSession,
  getVisibleSession,
  updateSession,
} from './sessionRepository';
import { createThumbnailPolyline } from './thumbnailPolyline';
import { deleteTombstones, insertTombstone } from './tombstoneRepository';
import {
  listRecordedPoints,
  listTrackPoints,
  listUnpackedSessionIds,
  storePackedTrack,
} from './trackPointRepository';

/** Each scope includes the ones before it: photo rows, session rows, then track points too. */
export type ChangeScope = 'photos' | 'sessions' | 'all';

type SessionChange = (session: LocalSession, transaction: SqlExecutor) => Promise<void>;

interface SessionEdit {
  sessionId: string;
  changes: { title?: string; sport?: Sport };
}

/** The owner, if an upload has been started and the server may therefore hold the session. */
function getRemoteOwnerId(session: LocalSession): string | null {
  return session.status === 'saved' ? null : session.ownerId;
}

async function recomputeSummary(executor: SqlExecutor, session: LocalSession): Promise<void> {
  const points = await listTrackPoints(executor, session);
  if (session.needsDownload && points.length === 0) return;
  await updateSession(executor, session.id, {
    ...computeStatistics(points, session.sport),
    thumbnailPolyline: createThumbnailPolyline(points),
  });
}

/** Changes finished sessions on the phone at once, and queues the same change for the server. */
export class SessionLibrary {
  readonly lastChange = new ObservableValue<{ scope: ChangeScope }>({ scope: 'all' });
  private readonly editRequest: RequestType<SessionEdit>;
  private readonly deleteRequest: RequestType<{ sessionId: string }>;

  constructor(private readonly context: SessionContext) {
    this.editRequest = context.requestQueue.defineRequest({
      kind: 'edit_session',
      send: (edit, ownerId) => this.sendEdit(edit, ownerId),
    });
    this.deleteRequest = context.requestQueue.defineRequest({
      kind: 'delete_session',
      send: async ({ sessionId }, ownerId) => {
        const request = { method: 'DELETE', url: `/sessions/${sessionId}` };
        await context.account.sendRequest(ownerId, request);
      },
    });
  }

  /** Makes screens read the database again. */
  notifyChanged(scope: ChangeScope = 'all'): void {
    this.lastChange.set({ scope });
  }

  /** Null if the session is deleted, still recording or another account's. */
  getSession(id: string, executor: SqlExecutor = this.context.database) {
    return getVisibleSession(executor, this.context.account.getUserId(), id);
  }

  async editSession(id: string, { title, sport }: { title: string; sport: Sport }): Promise<void> {
    await this.changeSession(id, async (session, transaction) => {
      // Only changed fields are sent, so that another phone's edit of the other field survives.
      const changes = {
        ...(title !== session.title && { title }),
        ...(sport !== session.sport && { sport }),
      };
      if (Object.keys(changes).length === 0) return;
      await updateSession(transaction, id, changes);
      if (changes.sport) await recomputeSummary(transaction, { ...session, sport });

      const ownerId = getRemoteOwnerId(session);
      if (ownerId === null) return;
      const edit = { sessionId: id, changes };
      await this.editRequest.enqueue(ownerId, getSessionResource(id), edit, transaction);
    });
  }

  /** Keeps [`startMs`, `endMs`], clamped to the recording. No point or photo is deleted. */
  async trimSession(id: string, startMs: number, endMs: number): Promise<void> {
    await this.changeSession(id, async (session, transaction) => {
      if (!canTrim(session)) throw new Error(`Cannot trim a session with status=${session.status}`);
      const recordedStartedAtMs = session.recordedStartedAtMs ?? session.startedAtMs;
      const recordedEndedAtMs = session.recordedEndedAtMs ?? session.endedAtMs;
      const startedAtMs = Math.max(recordedStartedAtMs, Math.floor(startMs));
      const endedAtMs = Math.min(recordedEndedAtMs, Math.ceil(endMs));
      if (!(startedAtMs <= endedAtMs)) {
        throw new RangeError(`startMs=${startMs} and endMs=${endMs} select no part of the session`);
      }

      const isWhole = startedAtMs === recordedStartedAtMs && endedAtMs === recordedEndedAtMs;
      const bounds = {
        startedAtMs,
        endedAtMs,
        recordedStartedAtMs: isWhole ? null : recordedStartedAtMs,
        recordedEndedAtMs: isWhole ? null : recordedEndedAtMs,
      };
      await updateSession(transaction, id, bounds);
      await recomputeSummary(transaction, { ...session, ...bounds });
    });
  }

  undoTrim(id: string): Promise<void> {
    return this.trimSession(id, -Infinity, Infinity);
  }

  async deleteSession(id: string): Promise<void> {
    await this.runSessionTransaction(id, async (session, transaction) => {
      await deleteSession(transaction, id);
      const ownerId = getRemoteOwnerId(session);
      if (ownerId === null) return;
      const resource = getSessionResource(id);
      await insertTombstone(transaction, ownerId, id);
      await this.context.requestQueue.cancelRequests(ownerId, resource, transaction);
      await this.deleteRequest.enqueue(ownerId, resource, { sessionId: id }, transaction);
    });
    await this.deleteOrphanedPhotoFiles();
    // Last, so that the session's screen can close before it would show the session as missing.
    this.notifyChanged();
  }

  /** A recording in progress has never been uploaded, so the server is not told. */
  async discardRecording(id: string): Promise<void> {
    await deleteSession(this.context.database, id);
    await this.deleteOrphanedPhotoFiles();
  }

  /** Gives the finished guest sessions to the signed-in user. It uploads nothing. */
  async adoptGuestSessions(): Promise<void> {
    const ownerId = this.context.account.getUserId();
    if (ownerId === null) return;
    await assignGuestSessions(this.context.database, ownerId);
    this.notifyChanged('sessions');
  }

  /** Removes an account's sessions and photo files from this phone only. */
  async deleteOwnerData(ownerId: string): Promise<void> {
    await this.context.database.runTransaction(async (transaction) => {
      await deleteOwnedSessions(transaction, ownerId);
      await deleteTombstones(transaction, ownerId);
    });
    this.notifyChanged();
    await this.deleteOrphanedPhotoFiles();
  }

  /** Deletes the files of deleted photo rows. Never rejects; the next call finishes the work. */
  async deleteOrphanedPhotoFiles(): Promise<void> {
    const { database, device } = this.context;
    try {
      for (const photoId of await listOrphanedPhotoIds(database)) {
        await device.files.deleteFile(getPhotoFileName(photoId));
        await clearOrphanedPhotoId(database, photoId);
      }
    } catch (error) {
      device.crashReporter.reportError(error);
    }
  }

  /**
   * Packs the tracks of `sessionIds`, by default all that are unpacked. Never rejects: a track that
   * cannot be packed stays readable, and the next call tries again.
   */
  async packFinishedTracks(sessionIds?: string[]): Promise<void> {
    const { database, device } = this.context;
    try {
      for (const id of sessionIds ?? (await listUnpackedSessionIds(database))) {
        await database.runTransaction(async (transaction) => {
          await storePackedTrack(transaction, id, await listRecordedPoints(transaction, id));
        });
      }
    } catch (error) {
      if (!isStorageFullError(error)) device.crashReporter.reportError(error);
    }
  }

  /** For a change that deletes no points. Does nothing if the session is not visible. */
  async changeSession(id: string, change: SessionChange): Promise<void> {
    await this.runSessionTransaction(id, change);
    this.notifyChanged('sessions');
  }

  private runSessionTransaction(id: string, change: SessionChange): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      const session = await this.getSession(id, transaction);
      if (session) await change(session, transaction);
    });
  }

  private async sendEdit({ sessionId, changes }: SessionEdit, ownerId: string): Promise<void> {
    const { account, database } = this.context;
    const request = { method: 'PATCH', url: `/sessions/${sessionId}`, data: changes };
    const { data } = await account.sendRequest<Session>(ownerId, request);
    // A phone without the points cannot recompute the statistics for a new sport.
    await database.runTransaction(async (transaction) => {
      const session = await getSession(transaction, sessionId);
      if (session?.sport !== data.sport) return;
      await updateSession(transaction, sessionId, pickStatistics(data));
    });
    this.notifyChanged('sessions');
  }
}
