import { useMemo } from 'react';

import { analyseSession } from '@/lib/analysis/sessionAnalysis';
import { selectTrimmedPoints, type LocalSession } from '@/lib/sessions/localSession';
import { useGetRecordedTrackQuery } from '@/store/sessionApi';

/** `points` and `analysis` are undefined while the track loads, and after that failed. */
export function useSessionAnalysis(session: LocalSession) {
  const { id, sport, startedAtMs, endedAtMs, recordedStartedAtMs } = session;
  const { currentData: track, isFetching, error, refetch } = useGetRecordedTrackQuery(id);
  // The trim is applied here, so that no render pairs a trimmed session with its untrimmed points.
  const points = useMemo(
    () => track && selectTrimmedPoints(track, { startedAtMs, endedAtMs, recordedStartedAtMs }),
    [track, startedAtMs, endedAtMs, recordedStartedAtMs],
  );
  const analysis = useMemo(() => points && analyseSession(points, sport), [points, sport]);
  return { points, analysis, error: isFetching ? undefined : error, refetch };
}
