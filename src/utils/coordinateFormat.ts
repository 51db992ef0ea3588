import type { Coordinate } from './geodesy';

/** "46.44912, 9.79271": five decimals are about one metre. */
export function formatDecimalCoordinate({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

function formatDegreesMinutes(degrees: number, positive: string, negative: string): string {
  // Rounding first carries 59.9996′ into the next degree.
  const thousandthsOfMinute = Math.round(Math.abs(degrees) * 60_000);
  const wholeDegrees = Math.floor(thousandthsOfMinute / 60_000);
  const minutes = ((thousandthsOfMinute % 60_000) / 1000).toFixed(3).padStart(6, '0');
  return `${wholeDegrees}°${minutes}′ ${degrees < 0 ? negative : positive}`;
}

/** "46°26.947′ N 9°47.563′ E", the format of sea and air rescue services. */
export function formatDegreeMinuteCoordinate({ lat, lon }: Coordinate): string {
  return `${formatDegreesMinutes(lat, 'N', 'S')} ${formatDegreesMinutes(lon, 'E', 'W')}`;
}

/** For display: a wider gap between the axes keeps "N" from reading as part of the longitude. */
export function formatDegreeMinuteLabel(coordinate: Coordinate): string {
  return formatDegreeMinuteCoordinate(coordinate).replaceAll('′ ', '′\u00A0').replace(' ', '    ');
}
