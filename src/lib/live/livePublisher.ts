import { ApiError } from '@/api/apiError';
import type { RiderStatus, SetRiderStatusRequest } from '@/api/generated';
import { ObservableValue, type ReadonlyObservable } from '@/utils/observableValue';

import type { Recording } from '../recording/recording';
import type { RequestQueue, RequestType } from '../requests/requestQueue';
import { getSession, updateSession } from '../sessions/sessionRepository';
import type { Database, SqlExecutor } from '../storage/database';
import {
  createLiveSession,
  deleteLiveSession,
  type LiveSession,
  readLiveSession,
  type StatusDelivery,
  writeLiveSession,
} from './liveSession';
import { createRetryableError, type LiveEnd, type LiveTransport } from './liveTransport';
import {
  createPositionSnapshot,
  getSequenceNumber,
  type PositionSnapshot,
} from './positionSnapshot';

export const LIVE_RESOURCE = 'live';

/** `connecting` until the first position has been attempted. */
export type LiveConnection = 'connecting' | 'connected' | 'paused';

type EnqueueRequest = (transaction: SqlExecutor) => Promise<void>;

interface LivePublisherDependencies {
  database: Database;
  requestQueue: RequestQueue;
  transport: LiveTransport;
  recording: ReadonlyObservable<Recording | null>;
  reportFailure(error: unknown): void;
}

/**
 * Publishes the running session. Positions are never queued: only the newest is sent. The rider
 * status and the end of live go through the request queue, since they must arrive.
 */
export class LivePublisher {
  readonly state = new ObservableValue<LiveSession | null>(null);
  readonly connection = new ObservableValue<LiveConnection>('connecting');
  private readonly statusRequest: RequestType<SetRiderStatusRequest>;
  private readonly endRequest: RequestType<LiveEnd>;
  /** One entry per change to `state` that SQLite has not accepted yet. */
  private readonly unstoredChanges: { enqueueRequest?: EnqueueRequest }[] = [];

  constructor(private readonly dependencies: LivePublisherDependencies) {
    this.statusRequest = dependencies.requestQueue.defineRequest({
      kind: 'set_rider_status',
      isUrgent: true,
      send: (request, ownerId) => this.sendRiderStatus(ownerId, request),
    });
    this.endRequest = dependencies.requestQueue.defineRequest({
      kind: 'end_live',
      isUrgent: true,
      send: (end, ownerId) => this.sendEnd(ownerId, end),
    });
  }

  async restoreState(): Promise<void> {
    this.state.set(await readLiveSession(this.dependencies.database));
  }

  /** Assigns a session with no owner to `userId`. Rejects for another account's session. */
  async enableLive(userId: string): Promise<void> {
    const sessionId = this.dependencies.recording.get()?.session.id;
    if (!sessionId) return;
    await this.storeChanges();
    const previous = this.findLiveSession(sessionId) ?? createLiveSession(userId, sessionId);
    if (previous.isReplaced) return;

    const liveSession = { ...previous, isEnabled: true, finalPosition: null };
    await this.dependencies.database.runTransaction(async (transaction) => {
      const session = await getSession(transaction, sessionId);
      if (session?.status !== 'recording' || (session.ownerId ?? userId) !== userId) {
        throw new Error(`Session id=${sessionId} is not a recording of the signed-in user`);
      }
      await updateSession(transaction, sessionId, { ownerId: userId, wasLive: true });
      await writeLiveSession(transaction, liveSession);
    });
    this.connection.set('connecting');
    this.state.set(liveSession);
    void this.publishNewestPosition();
  }

  /** Publishing stops at once, whatever the state of the network and the storage. */
  async disableLive(): Promise<void> {
    const recording = this.dependencies.recording.get();
    const liveSession = recording && this.findLiveSession(recording.session.id);
    if (!recording || !liveSession?.isEnabled) return;

    const { ownerId, sessionId, riderStatus } = liveSession;
    const end = { sessionId, sequenceNumber: getSequenceNumber(recording) };
    const finalPosition = riderStatus === 'ok' ? null : createPositionSnapshot(recording);
    const isQueued = await this.updateLiveSession(
      sessionId,
      { isEnabled: false, finalPosition },
      (transaction) => this.endRequest.enqueue(ownerId, LIVE_RESOURCE, end, transaction),
    );
    if (!isQueued) await this.sendEnd(ownerId, end);
  }

  /** After the end of live, `ok` also removes the position that friends still see. */
  async setRiderStatus(riderStatus: RiderStatus): Promise<void> {
    const liveSession = this.state.get();
    if (!liveSession) return;

    const { ownerId, sessionId } = liveSession;
    const request = { sessionId, riderStatus };
    const finalPosition = riderStatus === 'ok' ? null : liveSession.finalPosition;
    const isQueued = await this.updateLiveSession(
      sessionId,
      { riderStatus, statusDelivery: 'pending', finalPosition },
      (transaction) => this.statusRequest.enqueue(ownerId, LIVE_RESOURCE, request, transaction),
    );
    if (isQueued) return;
    await this.sendRiderStatus(ownerId, request).catch(() => this.setDelivery(request, 'failed'));
  }

  /** Removes a last known position from the server, whichever phone published it. */
  async erasePosition(ownerId: string, end: LiveEnd): Promise<void> {
    const { sessionId } = end;
    await this.updateLiveSession(sessionId, { riderStatus: 'ok', finalPosition: null });
    await this.dependencies.database.runTransaction(async (transaction) => {
      const request = { sessionId, riderStatus: 'ok' as const };
      await this.statusRequest.enqueue(ownerId, LIVE_RESOURCE, request, transaction);
      await this.endRequest.enqueue(ownerId, LIVE_RESOURCE, end, transaction);
    });
  }

  async deleteOwnerData(ownerId: string): Promise<void> {
    if (this.state.get()?.ownerId !== ownerId) return;
    this.state.set(null);
    await deleteLiveSession(this.dependencies.database);
  }

  /** Does nothing while a live request is in flight. Never rejects. */
  async publishNewestPosition(): Promise<void> {
    const { transport, recording, reportFailure } = this.dependencies;
    const liveSession = this.state.get();
    if (!liveSession?.isEnabled || recording.get()?.isInterrupted || transport.isBusy()) return;
    await this.sendNewestPosition(liveSession.ownerId, liveSession.sessionId).catch(reportFailure);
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

  private findLiveSession(sessionId: string): LiveSession | null {
    const liveSession = this.state.get();
    return liveSession?.sessionId === sessionId ? liveSession : null;
  }

  private getNewestPosition(sessionId: string): PositionSnapshot | null {
    const liveSession = this.findLiveSession(sessionId);
    if (!liveSession?.isEnabled) return liveSession?.finalPosition ?? null;
    const recording = this.dependencies.recording.get();
    return recording?.session.id === sessionId ? createPositionSnapshot(recording) : null;
  }

  private async sendNewestPosition(ownerId: string, sessionId: string): Promise<void> {
    try {
      const getPosition = () => this.getNewestPosition(sessionId);
      const isSent = await this.dependencies.transport.sendPosition(ownerId, getPosition);
      if (isSent) this.connection.set('connected');
    } catch (error) {
      this.connection.set('paused');
      if (error instanceof ApiError && error.code === 'live_session_replaced') {
        const initial = createLiveSession(ownerId, sessionId);
        await this.updateLiveSession(sessionId, { ...initial, isEnabled: false, isReplaced: true });
      }
      // A refused position must not take the status or the end that follows it along.
      if (!(error instanceof ApiError && error.isRefusal)) throw error;
    }
  }

  private async sendRiderStatus(ownerId: string, request: SetRiderStatusRequest): Promise<void> {
    const { sessionId, riderStatus } = request;
    const isSuperseded = (this.findLiveSession(sessionId) ?? request).riderStatus !== riderStatus;
    if (isSuperseded) return;

    if (riderStatus !== 'ok') await this.sendNewestPosition(ownerId, sessionId);
    try {
      await this.dependencies.transport.sendRiderStatus(ownerId, request);
      await this.setDelivery(request, 'delivered');
    } catch (error) {
      if (!(error instanceof ApiError && error.isRefusal)) throw error;
      // The server stores a status only with a position, and the next point will bring one.
      const canBecomeLive = error.code === 'not_live' && this.findLiveSession(sessionId)?.isEnabled;
      if (riderStatus !== 'ok' && canBecomeLive) throw createRetryableError();
      await this.setDelivery(request, riderStatus === 'ok' ? 'delivered' : 'failed');
    }
  }

  private async sendEnd(ownerId: string, end: LiveEnd): Promise<void> {
    // For a rider who needs a pickup or help, the landing position is the one that matters.
    if (this.findLiveSession(end.sessionId)?.finalPosition) {
      await this.sendNewestPosition(ownerId, end.sessionId);
    }
    await this.dependencies.transport.sendEnd(ownerId, end);
  }

  private async setDelivery(
    { sessionId, riderStatus }: SetRiderStatusRequest,
    statusDelivery: StatusDelivery,
  ): Promise<void> {
    if (this.findLiveSession(sessionId)?.riderStatus !== riderStatus) return;
    await this.updateLiveSession(sessionId, { statusDelivery });
  }

  /**
   * Applies `changes` at once, then stores them atomically with the request that announces them.
   * Returns false if storing failed, as on a full disk; the caller then sends without the queue.
   */
  private async updateLiveSession(
    sessionId: string,
    changes: Partial<LiveSession>,
    enqueueRequest?: EnqueueRequest,
  ): Promise<boolean> {
    const current = this.findLiveSession(sessionId);
    if (!current) return false;
    this.state.set({ ...current, ...changes });
    this.unstoredChanges.push({ enqueueRequest });
    try {
      await this.storeChanges();
      return true;
    } catch (error) {
      this.dependencies.reportFailure(error);
      return false;
    }
  }
}
