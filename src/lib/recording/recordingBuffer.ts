import type { TrackPoint } from '@/utils/trackPoint';

import { StatisticsAccumulator } from '../statistics/statisticsAccumulator';
import { EMPTY_DISPLAY_TRACK, extendDisplayTrack } from './displayTrack';
import type { Recording } from './recording';

/** What the recorder keeps in memory about the running session. All of it follows from SQLite. */
export class RecordingBuffer {
  isInterrupted = false;
  unsavedPoints: TrackPoint[] = [];
  private readonly accumulator: StatisticsAccumulator;
  private track = EMPTY_DISPLAY_TRACK;

  constructor(
    readonly session: Recording['session'],
    points: readonly TrackPoint[],
  ) {
    this.accumulator = new StatisticsAccumulator(session.sport);
    this.addPoints(points);
  }

  addPoints(points: readonly TrackPoint[]): void {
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
      track: this.track,
      isInterrupted: this.isInterrupted,
      hasUnsavedPoints: this.unsavedPoints.length > 0,
    };
  }
}
