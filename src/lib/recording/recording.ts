import type { TrackPoint } from '@/utils/trackPoint';

import type { LocalSession } from '../sessions/localSession';
import type { CurrentValues, SessionStatistics } from '../statistics/statisticsAccumulator';
import type { DisplayTrack } from './displayTrack';

/** The running session, as screens and the live publisher see it. */
export interface Recording {
  session: Pick<LocalSession, 'id' | 'sport' | 'startedAtMs'>;
  statistics: SessionStatistics;
  /** As of `lastPoint`. */
  currentValues: CurrentValues;
  lastPoint: TrackPoint | null;
  /** The phone's time after which the current speed and climb are unknown. */
  valuesExpireAtMs: number;
  track: DisplayTrack;
  /** Had no fix for a long time. Nothing is recorded or published until the user continues it. */
  isInterrupted: boolean;
  /** A write failed, as on a full disk. The newest points exist only in memory. */
  hasUnsavedPoints: boolean;
}

export function getLastActivityMs({ lastPoint, session }: Recording): number {
  return lastPoint?.timestampMs ?? session.startedAtMs;
}
