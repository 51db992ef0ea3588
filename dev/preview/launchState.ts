import type { AuthResponse, Sport } from '@/api/generated';

/** What a browser test stores before the first launch, to skip the screens that would set it. */
export interface LaunchState {
  account?: AuthResponse | 'guest';
  sport?: Sport;
}

export const LAUNCH_STATE_STORAGE_KEY = 'preview.launchState';
