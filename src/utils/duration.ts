const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** "48:12" or "1:05:09". */
export function formatElapsedTime(durationS: number): string {
  const wholeSeconds = Math.max(0, Math.floor(durationS));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = padTwoDigits(wholeSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "3 s", "4 min", "2 h 5 min" or "3 days". */
export function formatAge(ageS: number): string {
  const minutes = Math.floor(ageS / 60);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return `${Math.max(0, Math.floor(ageS))} s`;
  if (hours < 1) return `${minutes} min`;
  if (hours >= 48) return `${Math.floor(hours / 24)} days`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}
