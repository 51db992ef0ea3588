import type { ComponentProps } from 'react';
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
import { useMapControlStyle } from '../map/useMapControlStyle';

/** Whether the receiver is good enough to record, before and during a session. */
export function GpsPill() {
  const { problem } = useLocationAccess();
  const unitPreferences = useUnitPreferences();
  const recording = useAppSelector(selectRecording);
  const fix = useFreshFix(useAppSelector((state) => state.services.ownFix));
  const isPointOverdue = useHasExpired(recording?.valuesExpireAtMs ?? 0);

  function appendAccuracy(label: string, accuracyM: number | null): string {
    if (accuracyM === null) return label;
    const accuracy = joinMeasurement(formatMeasurement('range', accuracyM, unitPreferences));
    return `${label} · ±${preventLineBreaks(accuracy)}`;
  }

  if (recording?.isInterrupted) {
    return <WrappingPill icon="pause" color="warning" label="Interrupted" />;
  }
  if (problem) return <WrappingPill icon="location-outline" label="No location" />;
  if (recording?.lastPoint && !isPointOverdue) {
    const label = appendAccuracy('Recording', recording.lastPoint.accuracyM);
    return <WrappingPill icon="radio-button-on" color="accent" label={label} />;
  }
  if (fix && (fix.accuracyM ?? 0) > MAX_ACCURACY_M) {
    const label = appendAccuracy('Weak GPS', fix.accuracyM);
    return <WrappingPill icon="warning-outline" color="warning" label={label} />;
  }
  // Also with a good fix on screen: the task that records can stall by itself.
  if (recording?.lastPoint) return <LostSignalPill sinceMs={recording.lastPoint.timestampMs} />;
  if (!fix) return <WrappingPill icon="locate-outline" label="Finding GPS…" />;

  const label = appendAccuracy(recording ? 'Recording' : 'GPS ready', fix.accuracyM);
  const icon = recording ? 'radio-button-on' : 'locate-outline';
  return <WrappingPill icon={icon} color="accent" label={label} />;
}

function LostSignalPill({ sinceMs }: { sinceMs: number }) {
  const age = preventLineBreaks(formatAge((useCurrentTime() - sinceMs) / 1000));
  return <WrappingPill icon="warning-outline" color="warning" label={`No GPS for ${age}`} />;
}

/** With large text on a narrow phone, the label needs a second line beside the Live toggle. */
function WrappingPill(props: Pick<ComponentProps<typeof Pill>, 'icon' | 'color' | 'label'>) {
  return <Pill {...props} numberOfLines={2} style={[useMapControlStyle(), styles.pill]} />;
}

const preventLineBreaks = (text: string) => text.replaceAll(' ', '\u00A0');

const styles = StyleSheet.create({ pill: { flexShrink: 1, paddingVertical: 2 } });
