import type { TrackPoint } from '@/utils/trackPoint';

export const MAX_ACCURACY_M = 30;
/** 5 s sampling, with tolerance for jitter. */
export const MIN_POINT_INTERVAL_MS = 4500;

export function hasValidCoordinate({ lat, lon }: TrackPoint): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && !(lat === 0 && lon === 0);
}

/** Whether `fix` becomes the next point of a session whose latest point is `lastPoint`. */
function shouldKeepFix(
  fix: TrackPoint,
  lastPoint: TrackPoint | null,
  startedAtMs: number,
): boolean {
  const earliestTimeMs = lastPoint ? lastPoint.timestampMs + MIN_POINT_INTERVAL_MS : startedAtMs;
  const isAccurate = fix.accuracyM === null || fix.accuracyM <= MAX_ACCURACY_M;
  return fix.timestampMs >= earliestTimeMs && isAccurate && hasValidCoordinate(fix);
}

/** The fixes of a batch, in any order, that become the session's next points. */
export function selectPoints(
  fixes: readonly TrackPoint[],
  lastPoint: TrackPoint | null,
  startedAtMs: number,
): TrackPoint[] {
  const points: TrackPoint[] = [];
  for (const fix of [...fixes].sort((a, b) => a.timestampMs - b.timestampMs)) {
    if (!shouldKeepFix(fix, points.at(-1) ?? lastPoint, startedAtMs)) continue;
    const { timestampMs, lat, lon, altM, accuracyM, speedMs } = fix;
    points.push({ timestampMs, lat, lon, altM, accuracyM, speedMs });
  }
  return points;
}
