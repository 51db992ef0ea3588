import type { Units } from '@/api/generated';

import { formatElapsedTime } from './duration';

export interface UnitPreferences {
  units: Units;
  speedInKnots: boolean;
}

/** `range` is the distance to something: metres or feet when it is near. */
export type Quantity =
  'speed' | 'distance' | 'range' | 'altitude' | 'climb' | 'signedClimb' | 'duration' | 'percentage';

export interface Measurement {
  value: string;
  unit: string;
}

interface DisplayUnit {
  symbol: string;
  /** The size of one unit in the SI unit. */
  siSize: number;
  decimalCount: number;
}

export const UNKNOWN_VALUE = '–';
export const METRES_PER_NAUTICAL_MILE = 1852;
export const METRES_PER_MILE = 1609.344;
export const METRES_PER_FOOT = 0.3048;

const KNOTS = { symbol: 'kn', siSize: METRES_PER_NAUTICAL_MILE / 3600, decimalCount: 1 };
const PERCENT = { symbol: '%', siSize: 1, decimalCount: 0 };

const UNIT_SYSTEMS = {
  metric: {
    speed: { symbol: 'km/h', siSize: 1000 / 3600, decimalCount: 1 },
    distance: { symbol: 'km', siSize: 1000, decimalCount: 2 },
    altitude: { symbol: 'm', siSize: 1, decimalCount: 0 },
    climb: { symbol: 'm/s', siSize: 1, decimalCount: 1 },
  },
  imperial: {
    speed: { symbol: 'mph', siSize: METRES_PER_MILE / 3600, decimalCount: 1 },
    distance: { symbol: 'mi', siSize: METRES_PER_MILE, decimalCount: 2 },
    altitude: { symbol: 'ft', siSize: METRES_PER_FOOT, decimalCount: 0 },
    climb: { symbol: 'ft/min', siSize: METRES_PER_FOOT / 60, decimalCount: 0 },
  },
} satisfies Record<Units, Record<string, DisplayUnit>>;

function selectUnit(
  quantity: Exclude<Quantity, 'duration'>,
  siValue: number,
  { units, speedInKnots }: UnitPreferences,
): DisplayUnit {
  const system = UNIT_SYSTEMS[units];
  switch (quantity) {
    case 'speed':
      return speedInKnots ? KNOTS : system.speed;
    case 'range':
      return Math.round(siValue / system.altitude.siSize) < 1000
        ? system.altitude
        : system.distance;
    case 'signedClimb':
      return system.climb;
    case 'percentage':
      return PERCENT;
    default:
      return system[quantity];
  }
}

// Construction is slow on Hermes, so each format is created once.
const numberFormats: Intl.NumberFormat[] = [];

export function formatNumber(value: number, decimalCount = 0): string {
  const format = (numberFormats[decimalCount] ??= new Intl.NumberFormat('en-US', {
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  }));
  return format.format(value);
}

/** Converts an SI value for display. `isCompact` drops a decimal, for markers and dense rows. */
export function formatMeasurement(
  quantity: Quantity,
  siValue: number | null,
  preferences: UnitPreferences,
  { isCompact = false } = {},
): Measurement {
  const isKnown = siValue !== null && Number.isFinite(siValue);
  if (quantity === 'duration') {
    return { value: isKnown ? formatElapsedTime(siValue) : UNKNOWN_VALUE, unit: '' };
  }

  const unit = selectUnit(quantity, siValue ?? Infinity, preferences);
  if (!isKnown) return { value: UNKNOWN_VALUE, unit: unit.symbol };

  const isClimb = quantity === 'climb' || quantity === 'signedClimb';
  const decimalCount = Math.max(0, unit.decimalCount - (isCompact && !isClimb ? 1 : 0));
  const rounded = Number((siValue / unit.siSize).toFixed(decimalCount));
  const positiveSign = quantity === 'signedClimb' && rounded > 0 ? '+' : '';
  const sign = rounded < 0 ? '−' : positiveSign;
  return { value: sign + formatNumber(Math.abs(rounded), decimalCount), unit: unit.symbol };
}

/** "47.3 km/h", or the bare dash for an unknown value. */
export function joinMeasurement({ value, unit }: Measurement): string {
  return unit && value !== UNKNOWN_VALUE ? `${value} ${unit}` : value;
}
