import type { Sport } from '@/api/generated';

import type { SessionStatistics } from '../statistics/statisticsAccumulator';

export type SessionStatus = 'recording' | 'saved' | 'uploading' | 'uploaded' | 'failed';

/** A session as the phone stores it. End, statistics and thumbnail are set when it is saved. */
export interface LocalSession extends SessionStatistics {
  id: string;
  /** Null for a session that was recorded as a guest. */
  ownerId: string | null;
  sport: Sport;
  title: string;
  status: SessionStatus;
  wasLive: boolean;
  startedAtMs: number;
  endedAtMs: number;
  /** Google's encoded polyline format, at most 100 points. */
  thumbnailPolyline: string;
}
