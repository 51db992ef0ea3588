import type { Sport } from '@/api/generated';

/** Choices that belong to this phone and not to an account. */
export interface Preferences {
  sport: Sport;
}

export const DEFAULT_PREFERENCES: Preferences = {
  sport: 'kite',
};
