import type { FileService } from '@/device/deviceServices';
import { ObservableValue } from '@/utils/observableValue';

import { getSession, updateSession } from '../sessions/sessionRepository';
import type { Database, SqlExecutor } from '../storage/database';
import {
  deleteLiveSession,
  type LiveSession,
  readLiveSession,
  writeLiveSession,
} from './liveSession';

/** Deleted to record a Live-off that SQLite rejects: a full disk still allows a deletion. */
const MARKER_FILE_NAME = 'live-enabled';

type EnqueueRequest = (transaction: SqlExecutor) => Promise<void>;

export interface LiveSessionStoreDependencies {
  database: Database;
  files: Pick<FileService, 'writeBytes' | 'hasFile' | 'deleteFile'>;
  reportFailure(error: unknown): void;
}

/** Holds the live session in memory, and keeps SQLite as current as free storage allows. */
export class LiveSessionStore {
  readonly state = new ObservableValue<LiveSession | null>(null);
  /** One entry per change to `state` that SQLite has not accepted yet. */
  private readonly unstoredChanges: { enqueueRequest?: EnqueueRequest }[] = [];

  constructor(private readonly dependencies: LiveSessionStoreDependencies) {}

  async restoreState(): Promise<void> {
    const { database, reportFailure } = this.dependencies;
    const liveSession = await readLiveSession(database);
    this.state.set(liveSession);
    if (liveSession?.isEnabled && !liveSession.usesMarkerFile) {
      await this.writeMarkerFile()
        .then(() => this.applyChanges(liveSession.sessionId, { usesMarkerFile: true }))
        .catch(reportFailure);
    }
  }

  /** Whether the restored session was switched off while SQLite could not store that. */
  async hasLostDisable(): Promise<boolean> {
    const liveSession = this.state.get();
    if (!liveSession?.isEnabled || !liveSession.usesMarkerFile) return false;
    return !(await this.dependencies.files.hasFile(MARKER_FILE_NAME));
  }

  findSession(sessionId: string): LiveSession | null {
    const liveSession = this.state.get();
    return liveSession?.sessionId === sessionId ? liveSession : null;
  }

  /** Assigns a recording with no owner to `ownerId`. Rejects for another account's recording. */
  async enableSession(ownerId: string, previous: LiveSession): Promise<void> {
    const { database } = this.dependencies;
    const { sessionId } = previous;
    const liveSession = {
      ...previous,
      isEnabled: true,
      usesMarkerFile: true,
      finalPosition: null,
      estimatedEndTimeMs: undefined,
    };
    await database.runTransaction(async (transaction) => {
      const session = await getSession(transaction, sessionId);
      if (session?.status !== 'recording' || (session.ownerId ?? ownerId) !== ownerId) {
        throw new Error(`Session id=${sessionId} is not a recording of the signed-in user`);
      }
      await updateSession(transaction, sessionId, { ownerId, wasLive: true });
      await writeLiveSession(transaction, liveSession);
      await this.writeMarkerFile();
    });
    this.state.set(liveSession);
  }

  /**
   * Applies `changes` at once, then stores them atomically with the request that announces them.
   * Returns false if storing failed, as on a full disk; the caller then sends without the queue.
   */
  async applyChanges(
    sessionId: string,
    changes: Partial<LiveSession>,
    enqueueRequest?: EnqueueRequest,
  ): Promise<boolean> {
    const { files, reportFailure } = this.dependencies;
    const current = this.findSession(sessionId);
    if (!current) return false;
    this.state.set({ ...current, ...changes });
    this.unstoredChanges.push({ enqueueRequest });
    try {
      await this.storeChanges();
      return true;
    } catch (error) {
      reportFailure(error);
      if (changes.isEnabled === false)
        await files.deleteFile(MARKER_FILE_NAME).catch(reportFailure);
      return false;
    }
  }

  /** Stores the state with the requests that announce it. After a failure the next call retries. */
  async storeChanges(): Promise<void> {
    const changes = this.unstoredChanges.splice(0);
    const liveSession = this.state.get();
    if (!liveSession || changes.length === 0) return;
    try {
      await this.dependencies.database.runTransaction(async (transaction) => {
        await writeLiveSession(transaction, liveSession);
        for (const { enqueueRequest } of changes) await enqueueRequest?.(transaction);
      });
    } catch (error) {
      this.unstoredChanges.unshift(...changes);
      throw error;
    }
  }

  async deleteOwnerData(ownerId: string): Promise<void> {
    if (this.state.get()?.ownerId !== ownerId) return;
    this.state.set(null);
    await deleteLiveSession(this.dependencies.database);
  }

  private writeMarkerFile(): Promise<void> {
    return this.dependencies.files.writeBytes(MARKER_FILE_NAME, Uint8Array.of(1));
  }
}
