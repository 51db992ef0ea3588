import { format } from 'date-fns/format';

import { formatDecimalCoordinate, formatDegreeMinuteCoordinate } from '@/utils/coordinateFormat';
import type { TrackPoint } from '@/utils/trackPoint';
import { formatMeasurement, joinMeasurement, type UnitPreferences } from '@/utils/units';

export interface RescuePosition extends Omit<TrackPoint, 'speedMs'> {
  /** Absent for the user's own position. */
  riderName?: string;
}

/** The optional parameters of the `/rescue` route, which describe another rider. */
export type RescueRouteParameters = Partial<
  Record<'riderName' | 'riderLat' | 'riderLon' | 'riderAltM' | 'riderFixTimeMs', string>
>;

function parseNumber(text: string | undefined, maxMagnitude: number): number | null {
  const value = text ? Number(text) : NaN;
  return Math.abs(value) <= maxMagnitude ? value : null;
}

const MAX_ALTITUDE_M = 100_000;
const MAX_TIMESTAMP_MS = 8.64e15;

/** Null unless the parameters hold a name, a valid coordinate and its time. */
export function parseRiderPosition(parameters: RescueRouteParameters): RescuePosition | null {
  const { riderName } = parameters;
  const lat = parseNumber(parameters.riderLat, 90);
  const lon = parseNumber(parameters.riderLon, 180);
  const altM = parseNumber(parameters.riderAltM, MAX_ALTITUDE_M);
  const timestampMs = parseNumber(parameters.riderFixTimeMs, MAX_TIMESTAMP_MS);
  if (!riderName || lat === null || lon === null || timestampMs === null) return null;
  return { riderName, lat, lon, altM, timestampMs, accuracyM: null };
}

/** "±4 m", or null when unknown. */
export function describeAccuracy(
  { accuracyM }: RescuePosition,
  units: UnitPreferences,
): string | null {
  if (accuracyM === null) return null;
  return `±${joinMeasurement(formatMeasurement('range', Math.max(1, accuracyM), units))}`;
}

export function describeAltitude({ altM }: RescuePosition, units: UnitPreferences): string {
  if (altM === null) return 'Altitude unknown';
  return `${joinMeasurement(formatMeasurement('altitude', altM, units))} above sea level`;
}

/** The message states the fix's time and zone, because it may be delivered much later. */
export function createPositionMessage(position: RescuePosition, units: UnitPreferences): string {
  const decimalCoordinate = formatDecimalCoordinate(position);
  const accuracy = describeAccuracy(position, units);
  const subject = position.riderName ? `Position of ${position.riderName}` : 'My position';
  return [
    `${subject} at ${format(position.timestampMs, "HH:mm 'on' d MMM (O)")}:`,
    accuracy ? `${decimalCoordinate} (${accuracy})` : decimalCoordinate,
    formatDegreeMinuteCoordinate(position),
    describeAltitude(position, units),
    `https://www.google.com/maps?q=${decimalCoordinate.replace(' ', '')}`,
  ].join('\n');
}
