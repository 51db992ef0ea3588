import { Mutex } from 'async-mutex';

import { ApiError } from '@/api/apiError';
import type { Session, SessionDetail, SessionList } from '@/api/generated';

import { INITIAL_UPLOAD_FIELDS } from '../photos/localPhoto';
import {
  countUploadedPhotos,
  deletePhoto,
  getPhoto,
  insertPhoto,
  listPhotos,
  updatePhoto,
} from '../photos/photoRepository';
import type { SqlExecutor } from '../storage/database';
import { getSessionResource, type SessionContext } from './sessionContext';
import { pickStatistics, toLocalPhoto, toLocalPoint, toLocalSession } from './sessionConversion';
import type { SessionLibrary } from './sessionLibrary';
import {
  deleteSession,
  getSession,
  insertSession,
  listUploadedSummaries,
  type SessionSummary,
  updateSession,
} from './sessionRepository';
import { listTombstones } from './tombstoneRepository';
import { hasTrack, storePackedTrack } from './trackPointRepository';

/** The list is fetched whole, so unprompted refreshes are spaced out to save mobile data. */
const DEFAULT_MAX_AGE_MS = 15 * 60_000;
const PAGE_SIZE = 200;
const DETAIL_TIMEOUT_MS = 60_000;

/** The phone's sessions before the list was requested, by ID. */
type Snapshot = Map<string, SessionSummary>;

type Details = Pick<Session, 'title' | 'sport'>;

const hasSameDetails = (first: Details, second: Details): boolean =>
  first.title === second.title && first.sport === second.sport;

/** Copies the account's uploaded sessions to this phone, where they stay for offline use. */
export class SessionDownloader {
  private readonly refreshMutex = new Mutex();
  private readonly detailMutex = new Mutex();
  private lastRefresh: { ownerId: string; timeMs: number } | null = null;

  constructor(
    private readonly context: SessionContext,
    private readonly library: SessionLibrary,
  ) {}

  /** Applies other phones' uploads, edits and deletions, unless that was done within `maxAgeMs`. */
  refreshSessions(maxAgeMs = DEFAULT_MAX_AGE_MS): Promise<void> {
    return this.refreshMutex.runExclusive(async () => {
      const ownerId = this.context.account.getUserId();
      const timeMs = this.context.device.clock.getTimeMs();
      const { lastRefresh } = this;
      this.lastRefresh = null;
      if (ownerId === null) return;
      if (lastRefresh?.ownerId === ownerId && Math.abs(timeMs - lastRefresh.timeMs) < maxAgeMs) {
        this.lastRefresh = lastRefresh;
        return;
      }
      await this.mergeSessionList(ownerId);
      this.lastRefresh = { ownerId, timeMs };
    });
  }

  /** Stores the session's points and its list of photos. `PhotoStore` fetches the files. */
  downloadDetail(id: string): Promise<void> {
    return this.detailMutex.runExclusive(async () => {
      const session = await this.library.getSession(id);
      if (session?.needsDownload && session.ownerId) await this.mergeDetail(id, session.ownerId);
    });
  }

  private async mergeDetail(id: string, ownerId: string): Promise<void> {
    const { account, database } = this.context;
    const photosBeforeRequest = await listPhotos(database, id);
    const request = { url: `/sessions/${id}`, timeout: DETAIL_TIMEOUT_MS };
    const { data: detail } = await account.sendRequest<SessionDetail>(ownerId, request);

    await database.runTransaction(async (transaction) => {
      if (!(await getSession(transaction, id))) return;
      // The phone that recorded the track keeps its own, which includes what a trim excludes.
      if (!(await hasTrack(transaction, id))) {
        await storePackedTrack(transaction, id, detail.points.map(toLocalPoint));
      }
      const tombstones = await listTombstones(transaction, ownerId);
      for (const photo of detail.photos) {
        if (tombstones.has(photo.id) || (await getPhoto(transaction, photo.id))) continue;
        await insertPhoto(transaction, toLocalPhoto(photo));
      }
      for (const photo of photosBeforeRequest) {
        const isOnServer = detail.photos.some((remotePhoto) => remotePhoto.id === photo.id);
        if (photo.uploadState === 'done' && !isOnServer) await deletePhoto(transaction, photo.id);
      }
      await updateSession(transaction, id, { needsDownload: false });
    });
    this.library.notifyChanged();
    await this.library.deleteOrphanedPhotoFiles();
  }

  private async mergeSessionList(ownerId: string): Promise<void> {
    const { account, database } = this.context;
    const snapshot = await this.takeSnapshot(ownerId);
    const remoteIds = new Set<string>();
    let cursor: string | undefined;
    do {
      const request = { url: '/sessions', params: { cursor, limit: PAGE_SIZE } };
      const { data: page } = await account.sendRequest<SessionList>(ownerId, request);
      await database.runTransaction(async (transaction) => {
        const tombstones = await listTombstones(transaction, ownerId);
        for (const remote of page.sessions) {
          remoteIds.add(remote.id);
          if (tombstones.has(remote.id)) continue;
          await mergeSession(transaction, ownerId, remote, snapshot);
        }
      });
      this.library.notifyChanged('sessions');
      cursor = page.nextCursor ?? undefined;
    } while (cursor);

    for (const id of snapshot.keys()) {
      if (!remoteIds.has(id)) await this.reconcileUnlistedSession(id, ownerId);
    }
  }

  /** Only the user's deletion removes a track. A server restored from a backup has merely lost it. */
  private async reconcileUnlistedSession(id: string, ownerId: string): Promise<void> {
    const { account, database } = this.context;
    try {
      await account.sendRequest(ownerId, { url: `/sessions/${id}`, timeout: DETAIL_TIMEOUT_MS });
    } catch (error) {
      const code = error instanceof ApiError && error.code;
      if (code === 'session_deleted') await deleteSession(database, id);
      else if (code === 'not_found')
        await database.runTransaction((executor) => revertUpload(executor, id));
      else throw error;
      this.library.notifyChanged();
      await this.library.deleteOrphanedPhotoFiles();
    }
  }

  /** Only sessions that the server has acknowledged, with no change still on its way there. */
  private takeSnapshot(ownerId: string): Promise<Snapshot> {
    const { database, requestQueue } = this.context;
    return database.runTransaction(async (transaction) => {
      const pendingResources = await requestQueue.listPendingResources(ownerId, transaction);
      const sessions = await listUploadedSummaries(transaction, ownerId);
      return new Map(
        sessions
          .filter(({ id }) => !pendingResources.has(getSessionResource(id)))
          .map((session) => [session.id, session]),
      );
    });
  }
}

/** Makes whatever this phone holds of the session ready for another Upload. */
async function revertUpload(executor: SqlExecutor, id: string): Promise<void> {
  if (!(await hasTrack(executor, id))) return deleteSession(executor, id);
  await updateSession(executor, id, { status: 'saved', isOnServer: false, needsDownload: false });
  for (const photo of await listPhotos(executor, id)) {
    if (photo.hasFile) await updatePhoto(executor, photo.id, INITIAL_UPLOAD_FIELDS);
    else await deletePhoto(executor, photo.id);
  }
}

async function mergeSession(
  executor: SqlExecutor,
  ownerId: string,
  remote: Session,
  snapshot: Snapshot,
): Promise<void> {
  const { id, title, sport } = remote;
  const before = snapshot.get(id);
  const isUnchanged =
    before && hasSameDetails(before, remote) && before.photoCount === remote.photoCount;
  if (isUnchanged) return;

  const local = await getSession(executor, id);
  if (!local) return insertSession(executor, toLocalSession(remote, ownerId));

  // An edit made since the snapshot is newer than the reply.
  if (!before || !hasSameDetails(before, local)) return;
  if (!hasSameDetails(local, remote)) {
    await updateSession(executor, id, { title, sport, ...pickStatistics(remote) });
  }
  if (!local.needsDownload && remote.photoCount !== (await countUploadedPhotos(executor, id))) {
    await updateSession(executor, id, { needsDownload: true });
  }
}
