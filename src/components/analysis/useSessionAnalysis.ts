import { useMemo } from 'react';

import { analyseSession } from '@/lib/analysis/sessionAnalysis';
import type { LocalSession } from '@/lib/sessions/localSession';
import { useGetSessionTrackQuery } from '@/store/sessionApi';

/** `points` and `analysis` are undefined while the track loads, and after that failed. */
export function useSessionAnalysis({ id, sport }: LocalSession) {
  const { currentData: points, isFetching, error, refetch } = useGetSessionTrackQuery(id);
  const analysis = useMemo(() => points && analyseSession(points, sport), [points, sport]);
  return { points, analysis, error: isFetching ? undefined : error, refetch };
}
