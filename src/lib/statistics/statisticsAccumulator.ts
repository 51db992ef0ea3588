import type { Sport } from '@/api/generated';
import { SPORTS } from '@/constants/sports';
import { computeDistanceM } from '@/utils/geodesy';
import type { TrackPoint } from '@/utils/trackPoint';

// The rules are in docs/statistics.md. test-vectors/statistics.json pins them to the server's.

/** Speeds are in m/s. */
export interface SessionStatistics {
  pointCount: number;
  distanceM: number;
  movingTimeS: number;
  avgSpeedMs: number;
  maxSpeedMs: number;
  maxAltM: number | null;
  maxClimbMs: number;
  ascentM: number;
  descentM: number;
}

/** Speeds are in m/s. */
export interface CurrentValues {
  speedMs: number | null;
  altM: number | null;
  climbMs: number | null;
}

/** The stretch between two consecutive points. */
export interface Segment {
  start: TrackPoint;
  lengthM: number;
  durationS: number;
  /** In m/s. */
  speedMs: number;
}

interface AltitudeSample {
  timestampMs: number;
  altM: number;
}

export const MAX_CONTINUOUS_INTERVAL_S = 30;
const MIN_MOVING_SPEED_MS = 0.5;
const MAX_SPEED_INCREASE_MS = 6;
const CLIMB_WINDOW_SIZE = 3;
const ALTITUDE_HYSTERESIS_M = 3;
const MIN_PLAUSIBLE_ALTITUDE_M = -500;
const MAX_PLAUSIBLE_ALTITUDE_M = 15_000;

export const EMPTY_STATISTICS: SessionStatistics = {
  pointCount: 0,
  distanceM: 0,
  movingTimeS: 0,
  avgSpeedMs: 0,
  maxSpeedMs: 0,
  maxAltM: null,
  maxClimbMs: 0,
  ascentM: 0,
  descentM: 0,
};

function computeIntervalS(from: { timestampMs: number }, to: { timestampMs: number }): number {
  return (to.timestampMs - from.timestampMs) / 1000;
}

function computeClimbMs(from: AltitudeSample, to: AltitudeSample): number {
  return (to.altM - from.altM) / computeIntervalS(from, to);
}

/** Folds a session's points into its statistics, in constant time per point. */
export class StatisticsAccumulator {
  private readonly totals = { ...EMPTY_STATISTICS };
  private readonly current: CurrentValues = { speedMs: null, altM: null, climbMs: null };
  private movingDistanceM = 0;
  private lastPoint: TrackPoint | null = null;
  private lastSegment: Segment | null = null;
  private altitudeWindow: AltitudeSample[] = [];
  private referenceAltM = 0;

  constructor(private readonly sport: Sport) {}

  /** Returns the segment that ends at `point`: null for the first point or an ignored segment. */
  addPoint(point: TrackPoint): Segment | null {
    const segment = this.lastPoint && this.measureSegment(this.lastPoint, point);
    if (segment) this.addSegment(segment, point);
    if (point.altM !== null) this.addAltitude({ timestampMs: point.timestampMs, altM: point.altM });

    this.current.altM = point.altM;
    this.totals.pointCount += 1;
    this.lastPoint = point;
    this.lastSegment = segment;
    return segment;
  }

  getStatistics(): SessionStatistics {
    return { ...this.totals };
  }

  getCurrentValues(): CurrentValues {
    return { ...this.current, climbMs: this.current.altM === null ? null : this.current.climbMs };
  }

  private measureSegment(start: TrackPoint, end: TrackPoint): Segment | null {
    const { speedLimitMs } = SPORTS[this.sport];
    const lengthM = computeDistanceM(start, end);
    const durationS = computeIntervalS(start, end);
    const impliedSpeedMs = lengthM / durationS;
    if (impliedSpeedMs > speedLimitMs) return null;

    const deviceSpeedMs = end.speedMs;
    const isDeviceSpeedUsable =
      deviceSpeedMs !== null &&
      deviceSpeedMs >= 0 &&
      deviceSpeedMs <= speedLimitMs &&
      durationS <= MAX_CONTINUOUS_INTERVAL_S;
    const speedMs = isDeviceSpeedUsable ? deviceSpeedMs : impliedSpeedMs;
    return { start, lengthM, durationS, speedMs };
  }

  private addSegment(segment: Segment, end: TrackPoint): void {
    const { totals, lastSegment } = this;
    this.current.speedMs = segment.speedMs;
    totals.distanceM += segment.lengthM;

    if (segment.speedMs > MIN_MOVING_SPEED_MS) {
      this.movingDistanceM += segment.lengthM;
      totals.movingTimeS += segment.durationS;
      totals.avgSpeedMs = this.movingDistanceM / totals.movingTimeS;
    }

    if (lastSegment && segment.speedMs > totals.maxSpeedMs) {
      const chordSpeedMs =
        computeDistanceM(lastSegment.start, end) / computeIntervalS(lastSegment.start, end);
      const plausibleSpeedMs = Math.min(lastSegment.speedMs, chordSpeedMs) + MAX_SPEED_INCREASE_MS;
      if (segment.speedMs <= plausibleSpeedMs) totals.maxSpeedMs = segment.speedMs;
    }
  }

  private addAltitude(sample: AltitudeSample): void {
    const { totals } = this;
    const previous = this.altitudeWindow.at(-1);
    const { verticalLimitMs } = SPORTS[this.sport];
    if (!previous || Math.abs(computeClimbMs(previous, sample)) > verticalLimitMs) {
      this.altitudeWindow = [];
      this.referenceAltM = sample.altM;
      this.current.climbMs = null;
    }
    this.altitudeWindow = [...this.altitudeWindow, sample].slice(-CLIMB_WINDOW_SIZE);

    const oldest = this.altitudeWindow.at(-CLIMB_WINDOW_SIZE);
    if (oldest) {
      this.current.climbMs = computeClimbMs(oldest, sample);
      totals.maxClimbMs = Math.max(totals.maxClimbMs, this.current.climbMs);
      if (sample.altM >= MIN_PLAUSIBLE_ALTITUDE_M && sample.altM <= MAX_PLAUSIBLE_ALTITUDE_M) {
        totals.maxAltM = Math.max(totals.maxAltM ?? sample.altM, sample.altM);
      }
    }

    const changeM = sample.altM - this.referenceAltM;
    if (Math.abs(changeM) > ALTITUDE_HYSTERESIS_M) {
      if (changeM > 0) totals.ascentM += changeM;
      else totals.descentM -= changeM;
      this.referenceAltM = sample.altM;
    }
  }
}

export function computeStatistics(points: readonly TrackPoint[], sport: Sport): SessionStatistics {
  const accumulator = new StatisticsAccumulator(sport);
  points.forEach((point) => accumulator.addPoint(point));
  return accumulator.getStatistics();
}
