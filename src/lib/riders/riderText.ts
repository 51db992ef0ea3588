import { formatAge } from '@/utils/duration';
import { type Coordinate, computeDistanceM } from '@/utils/geodesy';
import {
  formatMeasurement,
  joinMeasurement,
  type Quantity,
  type UnitPreferences,
} from '@/utils/units';

import { type AssistanceStatus, computeAgeS, type Rider } from './rider';

export const ASSISTANCE_LABELS: Record<AssistanceStatus, string> = {
  needs_help: 'Needs help',
  needs_pickup: 'Needs a pickup',
};

/** "52 km/h". */
export function formatCompactValue(
  quantity: Quantity,
  siValue: number | null,
  preferences: UnitPreferences,
): string {
  return joinMeasurement(formatMeasurement(quantity, siValue, preferences, { isCompact: true }));
}

/** "1.2 km away", or null when the viewer's position is unknown. */
export function formatDistanceAway(
  ownPosition: Coordinate | null,
  rider: Coordinate,
  preferences: UnitPreferences,
): string | null {
  if (!ownPosition) return null;
  return `${formatCompactValue('range', computeDistanceM(ownPosition, rider), preferences)} away`;
}

// "1 min" would not tell a rider just past the online limit from one twice as old.
const MAX_EXACT_AGE_S = 119;

/** "Last seen 90 s ago" or "Last seen 4 min ago". */
export function formatLastSeen(rider: Rider, nowMs: number): string {
  const ageS = Math.floor(computeAgeS(rider, nowMs));
  return `Last seen ${ageS <= MAX_EXACT_AGE_S ? `${ageS} s` : formatAge(ageS)} ago`;
}

/** Joins the parts that are present. */
export function joinDetails(parts: (string | null | false)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
