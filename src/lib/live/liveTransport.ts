import { Mutex } from 'async-mutex';
import type { AxiosRequestConfig } from 'axios';

import { ApiError } from '@/api/apiError';
import type { LiveRiderDetail, SetRiderStatusRequest } from '@/api/generated';
import type { Clock } from '@/device/deviceServices';
import type { ReadonlyObservable } from '@/utils/observableValue';

import type { Account } from '../account/account';
import type { SettingsService } from '../settings/settingsService';
import { LAST_POSITION_LIFETIME_MS } from './liveSession';
import { createPublishRequest, type PositionSnapshot } from './positionSnapshot';

/** Shorter than the interval between points, so that a request never delays the next one. */
const REQUEST_TIMEOUT_MS = 4000;

export interface LiveEnd {
  sessionId: string;
  /** Without it, the session cannot go live again. */
  sequenceNumber?: number;
}

export interface LiveTransportDependencies {
  clock: Clock;
  account: Account;
  settings: Pick<SettingsService, 'hasPendingRestriction'>;
  isOnline: ReadonlyObservable<boolean>;
  batteryLevelPct: ReadonlyObservable<number | null>;
}

/** An error that makes the request queue try again later. */
export const createRetryableError = () => new ApiError({ status: null, code: 'no_connection' });

/** The live routes, with at most one request in flight. Every method rejects with an ApiError. */
export class LiveTransport {
  private readonly mutex = new Mutex();
  private acknowledged: PositionSnapshot | null = null;

  constructor(private readonly dependencies: LiveTransportDependencies) {}

  isBusy(): boolean {
    return this.mutex.isLocked();
  }

  /**
   * Returns whether the server has the position. `getPosition` is called right before sending, so
   * that the newest point goes out, and none does if Live was switched off meanwhile.
   */
  sendPosition(ownerId: string, getPosition: () => PositionSnapshot | null): Promise<boolean> {
    const { clock, settings, batteryLevelPct } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const isRestricted = await settings.hasPendingRestriction();
      const position = getPosition();
      // Nobody would see an expired position, but it could replace another phone's live session.
      if (!position || this.isExpired(position)) return false;
      if (this.isAcknowledged(position)) return true;
      if (isRestricted) throw createRetryableError();

      const data = createPublishRequest(position, clock.getTimeMs(), batteryLevelPct.get());
      await this.sendRequest(ownerId, { method: 'PUT', url: '/live', data });
      this.acknowledged = position;
      return true;
    });
  }

  sendRiderStatus(ownerId: string, data: SetRiderStatusRequest): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.sendRequest(ownerId, { method: 'PUT', url: '/live/rider-status', data }),
    );
  }

  sendEnd(ownerId: string, params: LiveEnd): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.sendRequest(ownerId, { method: 'DELETE', url: '/live', params }),
    );
  }

  /** The latest sequence number that the server holds for the session, or null if it holds none. */
  fetchSequenceNumber(
    ownerId: string,
    { sessionId, sequenceNumber }: LiveEnd,
  ): Promise<number | null> {
    const params = { sessionId, afterSequenceNumber: sequenceNumber };
    return this.mutex.runExclusive(async () => {
      try {
        const request = { method: 'GET', url: `/live/${ownerId}`, params };
        const { position } = await this.sendRequest<LiveRiderDetail>(ownerId, request);
        return position.sessionId === sessionId ? position.sequenceNumber : null;
      } catch (error) {
        if (error instanceof ApiError && error.isRefusal) return null;
        throw error;
      }
    });
  }

  private isExpired({ timestampMs }: PositionSnapshot): boolean {
    return this.dependencies.clock.getTimeMs() - timestampMs >= LAST_POSITION_LIFETIME_MS;
  }

  private isAcknowledged({ sessionId, sequenceNumber }: PositionSnapshot): boolean {
    const { acknowledged } = this;
    return acknowledged?.sessionId === sessionId && acknowledged.sequenceNumber === sequenceNumber;
  }

  private async sendRequest<Reply = void>(
    ownerId: string,
    request: AxiosRequestConfig,
  ): Promise<Reply> {
    const { account, isOnline } = this.dependencies;
    if (!isOnline.get()) throw createRetryableError();
    const reply = await account.sendRequest<Reply>(ownerId, {
      ...request,
      timeout: REQUEST_TIMEOUT_MS,
    });
    return reply.data;
  }
}
