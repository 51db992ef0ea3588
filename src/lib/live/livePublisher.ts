import { ApiError } from '@/api/apiError';
import type { RiderStatus, SetRiderStatusRequest } from '@/api/generated';
import type { Clock } from '@/device/deviceServices';
import { ObservableValue, type ReadonlyObservable } from '@/utils/observableValue';

import { getLastActivityMs, type Recording } from '../recording/recording';
import type { RequestQueue, RequestType } from '../requests/requestQueue';
import { createLiveSession, type LiveSession, type StatusDelivery } from './liveSession';
import { LiveSessionStore, type LiveSessionStoreDependencies } from './liveSessionStore';
import { createRetryableError, type LiveEnd, type LiveTransport } from './liveTransport';
import {
  createPositionSnapshot,
  getSequenceNumber,
  type PositionSnapshot,
} from './positionSnapshot';

export const LIVE_RESOURCE = 'live';
const STATUS_REPEAT_INTERVAL_MS = 60_000;

/** `connecting` until the first position has been attempted. */
export type LiveConnection = 'connecting' | 'connected' | 'paused';

interface EndRequest extends LiveEnd {
  /** An earlier process may have published points that a full disk kept it from storing. */
  mayBeBehindServer?: boolean;
}

interface LivePublisherDependencies extends LiveSessionStoreDependencies {
  clock: Clock;
  requestQueue: RequestQueue;
  transport: LiveTransport;
  recording: ReadonlyObservable<Recording | null>;
}

/**
 * Publishes the running session. Positions are never queued: only the newest is sent. The rider
 * status and the end of live go through the request queue, since they must arrive.
 */
export class LivePublisher {
  readonly state: ReadonlyObservable<LiveSession | null>;
  readonly connection = new ObservableValue<LiveConnection>('connecting');
  private readonly statusRequest: RequestType<SetRiderStatusRequest>;
  private readonly endRequest: RequestType<EndRequest>;
  private readonly store: LiveSessionStore;
  private statusRepeatedAtMs = -Infinity;
  private restoredSessionId: string | null = null;
  /** An end of live that the request queue could not store. */
  private unqueuedEnd: { ownerId: string; end: EndRequest } | null = null;

  constructor(private readonly dependencies: LivePublisherDependencies) {
    this.store = new LiveSessionStore(dependencies);
    this.state = this.store.state;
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

  /** Call after the recorder has restored its state. */
  async restoreState(): Promise<void> {
    await this.store.restoreState();
    const liveSession = this.state.get();
    this.restoredSessionId = liveSession?.sessionId ?? null;
    if (!liveSession || !(await this.store.hasLostDisable())) return;

    const { ownerId, sessionId } = liveSession;
    const recording = this.dependencies.recording.get();
    const isRunning = recording?.session.id === sessionId;
    const end = isRunning ? this.createEndRequest(recording) : { sessionId };
    const estimatedEndTimeMs = isRunning
      ? getLastActivityMs(recording)
      : this.dependencies.clock.getTimeMs();
    // No final position, since the last stored point may be from after Live was switched off.
    await this.enqueueEnd(ownerId, end, { finalPosition: null, estimatedEndTimeMs });
  }

  /** Assigns a session with no owner to `userId`. Rejects for another account's session. */
  async enableLive(userId: string): Promise<void> {
    const sessionId = this.dependencies.recording.get()?.session.id;
    if (!sessionId) return;
    await this.store.storeChanges();
    const previous = this.store.findSession(sessionId) ?? createLiveSession(userId, sessionId);
    if (previous.isReplaced) return;

    await this.store.enableSession(userId, previous);
    this.connection.set('connecting');
    void this.publishNewestPosition();
  }

  /** Publishing stops at once, whatever the state of the network and the storage. */
  async disableLive(): Promise<void> {
    const recording = this.dependencies.recording.get();
    const liveSession = recording && this.store.findSession(recording.session.id);
    if (!recording || !liveSession?.isEnabled) return;

    const { ownerId, riderStatus } = liveSession;
    const finalPosition = riderStatus === 'ok' ? null : createPositionSnapshot(recording);
    await this.enqueueEnd(ownerId, this.createEndRequest(recording), { finalPosition });
    await this.sendUnqueuedEnd();
  }

  /** After the end of live, `ok` also removes the position that friends still see. */
  async setRiderStatus(riderStatus: RiderStatus): Promise<void> {
    const liveSession = this.state.get();
    if (!liveSession) return;

    const { ownerId, sessionId } = liveSession;
    const request = { sessionId, riderStatus };
    const finalPosition = riderStatus === 'ok' ? null : liveSession.finalPosition;
    const isQueued = await this.store.applyChanges(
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
    await this.store.applyChanges(sessionId, { riderStatus: 'ok', finalPosition: null });
    await this.dependencies.database.runTransaction(async (transaction) => {
      const request = { sessionId, riderStatus: 'ok' as const };
      await this.statusRequest.enqueue(ownerId, LIVE_RESOURCE, request, transaction);
      await this.endRequest.enqueue(ownerId, LIVE_RESOURCE, end, transaction);
    });
  }

  deleteOwnerData(ownerId: string): Promise<void> {
    return this.store.deleteOwnerData(ownerId);
  }

  /** Does nothing while a live request is in flight. Never rejects. */
  async publishNewestPosition(): Promise<void> {
    const { transport, recording, reportFailure } = this.dependencies;
    const liveSession = this.state.get();
    if (!liveSession?.isEnabled || recording.get()?.isInterrupted || transport.isBusy()) return;
    try {
      await this.sendNewestPosition(liveSession.ownerId, liveSession.sessionId);
      await this.repeatRiderStatus();
    } catch (error) {
      reportFailure(error);
    }
  }

  /** Retries the changes that a full disk rejected. */
  storeChanges(): Promise<void> {
    return this.store.storeChanges();
  }

  /** Does nothing unless a full disk kept the end of live out of the request queue. */
  async sendUnqueuedEnd(): Promise<void> {
    const { unqueuedEnd } = this;
    if (!unqueuedEnd) return;
    await this.sendEnd(unqueuedEnd.ownerId, unqueuedEnd.end);
    if (this.unqueuedEnd === unqueuedEnd) this.unqueuedEnd = null;
  }

  private createEndRequest(recording: Recording): EndRequest {
    const sessionId = recording.session.id;
    const mayBeBehindServer = sessionId === this.restoredSessionId;
    return { sessionId, sequenceNumber: getSequenceNumber(recording), mayBeBehindServer };
  }

  private async enqueueEnd(
    ownerId: string,
    end: EndRequest,
    changes: Partial<LiveSession>,
  ): Promise<void> {
    const isQueued = await this.store.applyChanges(
      end.sessionId,
      { ...changes, isEnabled: false },
      (transaction) => this.endRequest.enqueue(ownerId, LIVE_RESOURCE, end, transaction),
    );
    if (!isQueued) this.unqueuedEnd = { ownerId, end };
  }

  private getNewestPosition(sessionId: string): PositionSnapshot | null {
    const liveSession = this.store.findSession(sessionId);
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
        await this.store.applyChanges(sessionId, {
          ...initial,
          isEnabled: false,
          isReplaced: true,
        });
      }
      // A refused position must not take the status or the end that follows it along.
      if (!(error instanceof ApiError && error.isRefusal)) throw error;
    }
  }

  private async sendRiderStatus(ownerId: string, request: SetRiderStatusRequest): Promise<void> {
    const { sessionId, riderStatus } = request;
    const isSuperseded = (this.store.findSession(sessionId) ?? request).riderStatus !== riderStatus;
    if (isSuperseded) return;

    if (riderStatus !== 'ok') await this.sendNewestPosition(ownerId, sessionId);
    try {
      await this.dependencies.transport.sendRiderStatus(ownerId, request);
      await this.setDelivery(request, 'delivered');
    } catch (error) {
      if (!(error instanceof ApiError && error.isRefusal)) throw error;
      // The server stores a status only with a position, and the next point will bring one.
      const canBecomeLive =
        error.code === 'not_live' && this.store.findSession(sessionId)?.isEnabled;
      if (riderStatus !== 'ok' && canBecomeLive) throw createRetryableError();
      await this.setDelivery(request, riderStatus === 'ok' ? 'delivered' : 'failed');
    }
  }

  /** Erasing the position from another phone resets the status, which this phone cannot see. */
  private async repeatRiderStatus(): Promise<void> {
    const { transport, clock } = this.dependencies;
    const liveSession = this.state.get();
    if (!liveSession?.isEnabled || liveSession.statusDelivery !== 'delivered') return;
    const { ownerId, sessionId, riderStatus } = liveSession;
    const isDue =
      Math.abs(clock.getTimeMs() - this.statusRepeatedAtMs) >= STATUS_REPEAT_INTERVAL_MS;
    if (riderStatus === 'ok' || !isDue) return;

    this.statusRepeatedAtMs = clock.getTimeMs();
    await transport.sendRiderStatus(ownerId, { sessionId, riderStatus });
  }

  private async sendEnd(ownerId: string, end: EndRequest): Promise<void> {
    // For a rider who needs a pickup or help, the landing position is the one that matters.
    if (this.store.findSession(end.sessionId)?.finalPosition) {
      await this.sendNewestPosition(ownerId, end.sessionId);
    }
    const sequenceNumber = await this.resolveEndSequenceNumber(ownerId, end);
    await this.dependencies.transport.sendEnd(ownerId, {
      sessionId: end.sessionId,
      sequenceNumber,
    });
  }

  /** The server ignores an end below its latest sequence number, assuming Live is on again. */
  private async resolveEndSequenceNumber(
    ownerId: string,
    end: EndRequest,
  ): Promise<number | undefined> {
    const { sessionId, sequenceNumber, mayBeBehindServer } = end;
    if (!mayBeBehindServer || sequenceNumber === undefined) return sequenceNumber;
    const serverSequenceNumber = await this.dependencies.transport.fetchSequenceNumber(
      ownerId,
      end,
    );
    const isLiveAgain = this.store.findSession(sessionId)?.isEnabled;
    return isLiveAgain ? sequenceNumber : Math.max(sequenceNumber, serverSequenceNumber ?? 0);
  }

  private async setDelivery(
    { sessionId, riderStatus }: SetRiderStatusRequest,
    statusDelivery: StatusDelivery,
  ): Promise<void> {
    if (this.store.findSession(sessionId)?.riderStatus !== riderStatus) return;
    await this.store.applyChanges(sessionId, { statusDelivery });
  }
}
