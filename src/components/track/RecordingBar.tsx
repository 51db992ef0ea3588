import { View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useElapsedTime } from '@/hooks/useElapsedTime';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useRecordingValues } from '@/hooks/useRecordingValues';
import { useReturnToTrack } from '@/hooks/useReturnToTrack';
import { createThemedStyles } from '@/hooks/useTheme';
import type { RootState } from '@/store/store';
import {
  selectIsInterrupted,
  selectIsLive,
  selectIsLivePaused,
  selectIsRecording,
} from '@/store/trackingSelectors';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { MeasurementText } from '../common/MeasurementText';
import { Touchable } from '../common/Touchable';

const APPEARANCES = {
  interrupted: { label: 'Interrupted', icon: 'pause', color: 'warning' },
  livePaused: { label: 'Live paused', icon: 'cloud-offline-outline', color: 'warning' },
  live: { label: 'Live', icon: 'radio-outline', color: 'accent' },
  recording: { label: 'Recording', icon: 'radio-button-on', color: 'accent' },
} as const;

function selectAppearance(state: RootState) {
  if (!selectIsRecording(state)) return null;
  if (selectIsInterrupted(state)) return APPEARANCES.interrupted;
  if (selectIsLivePaused(state)) return APPEARANCES.livePaused;
  return selectIsLive(state) ? APPEARANCES.live : APPEARANCES.recording;
}

/** The running session on other screens: its time and speed, and the way back to Track. */
export function RecordingBar() {
  const styles = useStyles();
  const returnToTrack = useReturnToTrack();
  const isNarrowWindow = useIsNarrowWindow();
  const appearance = useAppSelector(selectAppearance);
  if (!appearance) return null;

  const { label, icon, color } = appearance;
  return (
    <Touchable aria-label={`${label}. Back to Track`} onPress={returnToTrack} style={styles.target}>
      <View style={styles.bar}>
        <Icon name={icon} size={16} color={color} />
        <AppText
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={isNarrowWindow ? 1 : 1.4}
          style={styles.label}
        >
          {label}
        </AppText>
        <ElapsedTime />
        <CurrentSpeed />
        <Icon name="chevron-forward" size={16} color="secondaryText" />
      </View>
    </Touchable>
  );
}

function ElapsedTime() {
  return <MeasurementText quantity="duration" value={useElapsedTime()} variant="numeralTiny" />;
}

function CurrentSpeed() {
  const styles = useStyles();
  const { speedMs } = useRecordingValues();
  return (
    <MeasurementText quantity="speed" value={speedMs} variant="numeralTiny" style={styles.speed} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  bar: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colors.raised,
  },
  label: { flex: 1 },
  speed: { minWidth: 64, textAlign: 'right' },
}));
