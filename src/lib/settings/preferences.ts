import type { Sport } from '@/api/generated';

/** Choices that belong to this phone and not to an account. */
export interface Preferences {
  sport: Sport;
  /** The user who was last told who sees a live position. */
  liveNoticeUserId: string | null;
  wereNotificationsOffered: boolean;
  /** The user has signed in and not yet said whether to add the guest sessions to the account. */
  isAdoptionOfferPending: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  sport: 'kite',
  liveNoticeUserId: null,
  wereNotificationsOffered: false,
  isAdoptionOfferPending: false,
};
