import type { TrackPoint } from '@/utils/trackPoint';

import { StatisticsAccumulator } from '../statistics/statisticsAccumulator';
import { EMPTY_DISPLAY_TRACK, extendDisplayTrack } from './displayTrack';
import type { Recording } from './recording';

const CURRENT_VALUE_LIFETIME_MS = 15_000;

/** What the recorder keeps in memory about the running session. All of it follows from SQLite. */
export class RecordingBuffer {
  isInterrupted = false;
  unsavedPoints: TrackPoint[] = [];
  private readonly accumulator: StatisticsAccumulator;
  private valuesExpireAtMs = 0;
  private track = EMPTY_DISPLAY_TRACK;

  constructor(
    readonly session: Recording['session'],
    points: readonly TrackPoint[],
  ) {
    this.accumulator = new StatisticsAccumulator(session.sport);
    this.addPoints(points, points.at(-1)?.timestampMs ?? -Infinity);
  }

  /** `receivedAtMs` is on the phone's clock, which can differ from the points' GPS time. */
  addPoints(points: readonly TrackPoint[], receivedAtMs: number): void {
    this.valuesExpireAtMs = receivedAtMs + CURRENT_VALUE_LIFETIME_MS;
    points.forEach((point) => this.accumulator.addPoint(point));
    this.track = extendDisplayTrack(this.track, points);
  }

  getLastPoint(): TrackPoint | null {
    return this.track.recentPoints.at(-1) ?? null;
  }

  createSnapshot(): Recording {
    return {
      session: this.session,
      statistics: this.accumulator.getStatistics(),
      currentValues: this.accumulator.getCurrentValues(),
      lastPoint: this.getLastPoint(),
      valuesExpireAtMs: this.valuesExpireAtMs,
      track: this.track,
      isInterrupted: this.isInterrupted,
      hasUnsavedPoints: this.unsavedPoints.length > 0,
    };
  }
}
