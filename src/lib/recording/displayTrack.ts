import type { TrackPoint } from '@/utils/trackPoint';

/** A bounded view of the running session's track, so that a fix costs the same in any hour. */
export interface DisplayTrack {
  /** The last 15 to 20 minutes, with every point. */
  recentPoints: readonly TrackPoint[];
  /** Every `stride`-th point before `recentPoints`. Its identity changes once per batch. */
  earlierPoints: readonly TrackPoint[];
  earlierPointCount: number;
  stride: number;
}

export const MAX_RECENT_POINT_COUNT = 240;
export const MAX_EARLIER_POINT_COUNT = 2000;
const BATCH_POINT_COUNT = 60;

export const EMPTY_DISPLAY_TRACK: DisplayTrack = {
  recentPoints: [],
  earlierPoints: [],
  earlierPointCount: 0,
  stride: 1,
};

export function extendDisplayTrack(
  track: DisplayTrack,
  newPoints: readonly TrackPoint[],
): DisplayTrack {
  const points = [...track.recentPoints, ...newPoints];
  const excessCount = points.length - MAX_RECENT_POINT_COUNT;
  if (excessCount <= 0) return { ...track, recentPoints: points };

  const movedCount = Math.ceil(excessCount / BATCH_POINT_COUNT) * BATCH_POINT_COUNT;
  let { stride } = track;
  let earlierPoints = track.earlierPoints.concat(
    points
      .slice(0, movedCount)
      .filter((_, index) => (track.earlierPointCount + index) % stride === 0),
  );
  while (earlierPoints.length > MAX_EARLIER_POINT_COUNT) {
    earlierPoints = earlierPoints.filter((_, index) => index % 2 === 0);
    stride *= 2;
  }
  return {
    recentPoints: points.slice(movedCount),
    earlierPoints,
    earlierPointCount: track.earlierPointCount + movedCount,
    stride,
  };
}
