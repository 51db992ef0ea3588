import { getLastActivityMs } from '@/lib/recording/recording';
import { selectRecording } from '@/store/trackingSelectors';

import { useAppSelector } from './useAppStore';
import { useCurrentTime } from './useCurrentTime';

/**
 * The running session's duration in seconds; an interrupted one ends at its last point.
 * It re-renders the caller every second.
 */
export function useElapsedTime(): number {
  const timeMs = useCurrentTime();
  const recording = useAppSelector(selectRecording);
  if (!recording) return 0;
  const endTimeMs = recording.isInterrupted ? getLastActivityMs(recording) : timeMs;
  return Math.max(0, (endTimeMs - recording.session.startedAtMs) / 1000);
}
