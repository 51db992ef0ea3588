import type { Fix } from '@/utils/trackPoint';

import { useCurrentTime } from './useCurrentTime';
import { useOwnFix } from './useOwnFix';

const MAX_FIX_AGE_MS = 5 * 60_000;
const CHECK_INTERVAL_MS = 30_000;

/** The phone's fix, unless it is so old that distances from it would mislead. */
export function useRecentOwnFix(): Fix | null {
  const fix = useOwnFix();
  const nowMs = useCurrentTime(CHECK_INTERVAL_MS);
  return fix && nowMs - fix.timestampMs <= MAX_FIX_AGE_MS ? fix : null;
}
