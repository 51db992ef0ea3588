import type { Sport } from '@/api/generated';
import { SPORTS } from '@/constants/sports';

const ACTIVITY_NAMES: Partial<Record<Sport, string>> = {
  wind: 'windsurf',
  paragliding: 'flight',
  hang_gliding: 'flight',
  bike: 'ride',
  other: 'session',
};

function getPartOfDay(hour: number): string {
  if (hour < 5 || hour >= 22) return 'Night';
  if (hour < 12) return 'Morning';
  return hour < 17 ? 'Afternoon' : 'Evening';
}

/** "Evening kite", from the start time in the phone's time zone. */
export function createDefaultTitle(sport: Sport, startedAtMs: number): string {
  const activityName = ACTIVITY_NAMES[sport] ?? SPORTS[sport].label.toLowerCase();
  return `${getPartOfDay(new Date(startedAtMs).getHours())} ${activityName}`;
}
