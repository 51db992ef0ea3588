import {
  type CurrentValues,
  EMPTY_STATISTICS,
  type SessionStatistics,
} from '@/lib/statistics/statisticsAccumulator';
import { selectRecording } from '@/store/trackingSelectors';
import type { Fix } from '@/utils/trackPoint';

import { useAppSelector } from './useAppStore';
import { useHasExpired } from './useHasExpired';

const FIX_LIFETIME_MS = 15_000;

export type RecordingValues = SessionStatistics & CurrentValues;

/** `fix` while it describes the present, then null. */
export function useFreshFix(fix: Fix | null): Fix | null {
  return useHasExpired(fix ? fix.timestampMs + FIX_LIFETIME_MS : 0) ? null : fix;
}

/** The running session's values. Before Start, speed and altitude are the receiver's. */
export function useRecordingValues(): RecordingValues {
  const recording = useAppSelector(selectRecording);
  const idleFix = useFreshFix(
    useAppSelector((state) => (recording ? null : state.services.ownFix)),
  );
  const haveValuesExpired = useHasExpired(recording?.valuesExpireAtMs ?? 0);

  if (!recording) {
    const { speedMs = null, altM = null } = idleFix ?? {};
    return { ...EMPTY_STATISTICS, speedMs, altM, climbMs: null };
  }
  const values = { ...recording.statistics, ...recording.currentValues };
  return haveValuesExpired ? { ...values, speedMs: null, climbMs: null } : values;
}
