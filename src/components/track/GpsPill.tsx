import { StyleSheet } from 'react-native';

import { useAppSelector } from '@/hooks/useAppStore';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useHasExpired } from '@/hooks/useHasExpired';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { useFreshFix } from '@/hooks/useRecordingValues';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { MAX_ACCURACY_M } from '@/lib/statistics/pointFilter';
import { selectRecording } from '@/store/trackingSelectors';
import { formatAge } from '@/utils/duration';
import { formatMeasurement, joinMeasurement } from '@/utils/units';

import { Pill } from '../common/Pill';

/** Whether the receiver is good enough to record, before and during a session. */
export function GpsPill() {
  const { problem } = useLocationAccess();
  const unitPreferences = useUnitPreferences();
  const recording = useAppSelector(selectRecording);
  const fix = useFreshFix(useAppSelector((state) => state.services.ownFix));
  const isPointOverdue = useHasExpired(recording?.valuesExpireAtMs ?? 0);

  const appendAccuracy = (label: string, accuracyM: number | null) =>
    accuracyM === null
      ? label
      : `${label} · ±${joinMeasurement(formatMeasurement('range', accuracyM, unitPreferences))}`;

  if (recording?.isInterrupted) {
    return <Pill icon="pause" color="warning" label="Interrupted" style={styles.pill} />;
  }
  if (problem) return <Pill icon="location-outline" label="No location" style={styles.pill} />;
  if (recording?.lastPoint && !isPointOverdue) {
    const label = appendAccuracy('Recording', recording.lastPoint.accuracyM);
    return <Pill icon="radio-button-on" color="accent" label={label} style={styles.pill} />;
  }
  if (fix && (fix.accuracyM ?? 0) > MAX_ACCURACY_M) {
    const label = appendAccuracy('Weak GPS', fix.accuracyM);
    return <Pill icon="warning-outline" color="warning" label={label} style={styles.pill} />;
  }
  // Also with a good fix on screen: the task that records can stall by itself.
  if (recording?.lastPoint) return <LostSignalPill sinceMs={recording.lastPoint.timestampMs} />;
  if (!fix) return <Pill icon="locate-outline" label="Searching for GPS…" style={styles.pill} />;

  const label = appendAccuracy(recording ? 'Recording' : 'GPS ready', fix.accuracyM);
  const icon = recording ? 'radio-button-on' : 'locate-outline';
  return <Pill icon={icon} color="accent" label={label} style={styles.pill} />;
}

function LostSignalPill({ sinceMs }: { sinceMs: number }) {
  const label = `No GPS for ${formatAge((useCurrentTime() - sinceMs) / 1000)}`;
  return <Pill icon="warning-outline" color="warning" label={label} style={styles.pill} />;
}

const styles = StyleSheet.create({ pill: { flexShrink: 1 } });
