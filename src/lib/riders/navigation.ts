import type { CompassReading } from '@/device/deviceServices';
import { normalizeBearing } from '@/utils/geodesy';
import type { Fix } from '@/utils/trackPoint';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

// A receiver's course is noise when it stands still, and obsolete soon after the fix.
const MIN_COURSE_SPEED_MS = 1;
const MAX_COURSE_AGE_MS = 15_000;

// GPS altitudes of two phones side by side differ by about this much.
const ALTITUDE_TOLERANCE_M = 10;

/** "58° NE". */
export function formatBearing(bearingDeg: number): string {
  const wholeDegrees = normalizeBearing(Math.round(bearingDeg));
  return `${wholeDegrees}° ${COMPASS_POINTS[Math.round(wholeDegrees / 45) % COMPASS_POINTS.length]}`;
}

/** "2 o’clock" for 60° to the right. */
export function formatClockDirection(angleDeg: number): string {
  return `${Math.round(normalizeBearing(angleDeg) / 30) || 12} o’clock`;
}

/** The direction that the top of the screen stands for. */
export interface Orientation {
  source: 'compass' | 'course' | 'north';
  headingDeg: number;
}

export function selectOrientation(
  compassReading: CompassReading | null,
  ownFix: Fix | null,
  nowMs: number,
): Orientation {
  if (compassReading) return { source: 'compass', headingDeg: compassReading.headingDeg };
  if (
    ownFix &&
    ownFix.courseDeg !== null &&
    (ownFix.speedMs ?? 0) >= MIN_COURSE_SPEED_MS &&
    nowMs - ownFix.timestampMs <= MAX_COURSE_AGE_MS
  ) {
    return { source: 'course', headingDeg: ownFix.courseDeg };
  }
  return { source: 'north', headingDeg: 0 };
}

/** Positive when the target is higher, 0 within GPS noise, null when an altitude is unknown. */
export function computeAltitudeDifferenceM(
  ownAltM: number | null,
  targetAltM: number | null,
): number | null {
  if (ownAltM === null || targetAltM === null) return null;
  const differenceM = targetAltM - ownAltM;
  return Math.abs(differenceM) < ALTITUDE_TOLERANCE_M ? 0 : differenceM;
}
