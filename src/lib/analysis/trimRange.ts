import type { TrackPoint } from '@/utils/trackPoint';

import type { LocalSession } from '../sessions/localSession';
import { MIN_UPLOAD_POINT_COUNT } from '../upload/uploadStatus';
import type { TimeRange } from './chartSeries';

/** The first and last kept point, as indices into all recorded points. */
export interface TrimRange {
  startIndex: number;
  endIndex: number;
}

export type TrimHandle = keyof TrimRange;

/** Whether the handles have room to move. */
export function hasPointsToTrim(pointCount: number): boolean {
  return pointCount > MIN_UPLOAD_POINT_COUNT;
}

export function findCurrentTrim(session: LocalSession, points: readonly TrackPoint[]): TrimRange {
  const countPointsBefore = (timeMs: number) =>
    points.filter(({ timestampMs }) => timestampMs < timeMs).length;
  return {
    startIndex: countPointsBefore(session.startedAtMs),
    endIndex: countPointsBefore(session.endedAtMs + 1) - 1,
  };
}

export function sliceTrim(points: readonly TrackPoint[], range: TrimRange): TrackPoint[] {
  return points.slice(range.startIndex, range.endIndex + 1);
}

/** Moves one handle to `index`, stopping at the track's ends and short of the other handle. */
export function moveTrimHandle(
  range: TrimRange,
  handle: TrimHandle,
  index: number,
  pointCount: number,
): TrimRange {
  const minIndexSpan = MIN_UPLOAD_POINT_COUNT - 1;
  return handle === 'startIndex'
    ? { ...range, startIndex: Math.max(0, Math.min(index, range.endIndex - minIndexSpan)) }
    : {
        ...range,
        endIndex: Math.min(pointCount - 1, Math.max(index, range.startIndex + minIndexSpan)),
      };
}

/** A handle at the track's end keeps the recording's own start or stop time. */
export function toTrimTimes(
  session: LocalSession,
  points: readonly TrackPoint[],
  { startIndex, endIndex }: TrimRange,
): TimeRange {
  const startPoint = startIndex > 0 ? points[startIndex] : undefined;
  const endPoint = endIndex < points.length - 1 ? points[endIndex] : undefined;
  return {
    startMs: startPoint?.timestampMs ?? session.recordedStartedAtMs ?? session.startedAtMs,
    endMs: endPoint?.timestampMs ?? session.recordedEndedAtMs ?? session.endedAtMs,
  };
}
