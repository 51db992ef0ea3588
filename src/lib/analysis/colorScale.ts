import type { Sport } from '@/api/generated';
import { SPORTS } from '@/constants/sports';
import { SPEED_COLORS } from '@/constants/theme';

/** The values, in m/s, at the two ends of the track colours. */
export interface ColorScale {
  metric: 'speedMs' | 'climbMs';
  minMs: number;
  maxMs: number;
}

const MIN_SCALE_LIMIT_MS = 1;
/** Wider than this, ordinary thermals would all get the middle colour. */
const MAX_CLIMB_SCALE_LIMIT_MS = 3;

function mixColors(first: string, second: string): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string) => parseInt(color.slice(offset, offset + 2), 16);
    const mean = Math.round((readChannel(first) + readChannel(second)) / 2);
    return mean.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** The theme's colours with one intermediate step between each pair. */
export const TRACK_COLORS: readonly string[] = SPEED_COLORS.flatMap((color, index) => {
  const nextColor = SPEED_COLORS[index + 1];
  return nextColor ? [color, mixColors(color, nextColor)] : [color];
});

/** Climb rate for a flight that has altitudes, otherwise speed. */
export function createColorScale(
  sport: Sport,
  maxima: { maxSpeedMs: number; maxClimbMs: number; maxAltM: number | null },
): ColorScale {
  if (SPORTS[sport].terrain === 'air' && maxima.maxAltM !== null) {
    const limitMs = Math.min(
      MAX_CLIMB_SCALE_LIMIT_MS,
      Math.max(MIN_SCALE_LIMIT_MS, Math.ceil(maxima.maxClimbMs)),
    );
    return { metric: 'climbMs', minMs: -limitMs, maxMs: limitMs };
  }
  return { metric: 'speedMs', minMs: 0, maxMs: Math.max(MIN_SCALE_LIMIT_MS, maxima.maxSpeedMs) };
}

/** `fraction` is the position on the scale; it is clamped to [0, 1]. */
export function getTrackColor(fraction: number): string {
  const index = Math.floor(fraction * TRACK_COLORS.length);
  return TRACK_COLORS[Math.max(0, Math.min(TRACK_COLORS.length - 1, index))] ?? SPEED_COLORS[0];
}
