import type { Fix } from '@/utils/trackPoint';

import { hasValidCoordinate, MAX_ACCURACY_M } from '../statistics/pointFilter';

const MAX_FIX_AGE_MS = 30_000;

/** The fix to tag a photo with. No position is better than an old or inaccurate one. */
export function selectPhotoFix(fix: Fix | null, timeMs: number): Fix | null {
  if (!fix || !hasValidCoordinate(fix)) return null;
  const isCurrent = timeMs - fix.timestampMs <= MAX_FIX_AGE_MS;
  return isCurrent && (fix.accuracyM ?? 0) <= MAX_ACCURACY_M ? fix : null;
}
