import type { RiderStatus } from '@/api/generated';

import type { SqlExecutor } from '../storage/database';
import type { PositionSnapshot } from './positionSnapshot';

export type StatusDelivery = 'pending' | 'delivered' | 'failed';

/** The latest session that went live from this phone. It outlasts Stop, as its status does. */
export interface LiveSession {
  ownerId: string;
  sessionId: string;
  isEnabled: boolean;
  /** Absent from the state of app versions that wrote no marker file. */
  usesMarkerFile?: boolean;
  /** Another phone of the account went live later, so this session cannot publish again. */
  isReplaced: boolean;
  riderStatus: RiderStatus;
  statusDelivery: StatusDelivery;
  /** Where Live ended, kept only while `riderStatus` is not `ok`. */
  finalPosition: PositionSnapshot | null;
  /** Estimates the time of `finalPosition` when a full disk lost that position. */
  estimatedEndTimeMs?: number;
}

/** How long friends and the follow link keep a last known position. */
export const LAST_POSITION_LIFETIME_MS = 24 * 3600 * 1000;

export function createLiveSession(ownerId: string, sessionId: string): LiveSession {
  return {
    ownerId,
    sessionId,
    isEnabled: true,
    isReplaced: false,
    riderStatus: 'ok',
    statusDelivery: 'delivered',
    finalPosition: null,
  };
}

export async function readLiveSession(executor: SqlExecutor): Promise<LiveSession | null> {
  const [row] = await executor.getAll<{ state: string }>('SELECT state FROM live_session');
  return row ? (JSON.parse(row.state) as LiveSession) : null;
}

export function writeLiveSession(executor: SqlExecutor, liveSession: LiveSession): Promise<void> {
  return executor.run('INSERT OR REPLACE INTO live_session (id, state) VALUES (1, ?)', [
    JSON.stringify(liveSession),
  ]);
}

export function deleteLiveSession(executor: SqlExecutor): Promise<void> {
  return executor.run('DELETE FROM live_session');
}
