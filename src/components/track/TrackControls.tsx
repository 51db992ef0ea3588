import { StyleSheet, View } from 'react-native';

import { radii, spacing, touchTargets } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { CameraButton } from '../photos/CameraButton';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { RescueButton } from '../common/RescueButton';
import { Touchable } from '../common/Touchable';
import { useWindowSize } from './useWindowSize';

const MAIN_BUTTONS = {
  start: { label: 'Start', icon: 'play', background: 'accent', content: 'onAccent' },
  stop: { label: 'Stop', icon: 'stop', background: 'text', content: 'card' },
} as const;

interface TrackControlsProps {
  isRecording: boolean;
  onStart(): void;
  onStop(): void;
}

export function TrackControls({ isRecording, onStart, onStop }: TrackControlsProps) {
  const { colors } = useTheme();
  const sizePt = useWindowSize() === 'short' ? 84 : 100;
  const { label, icon, background, content } = MAIN_BUTTONS[isRecording ? 'stop' : 'start'];
  return (
    <View style={styles.row}>
      <CameraButton />
      <Touchable
        aria-label={label}
        onPress={() => (isRecording ? onStop() : onStart())}
        style={[
          styles.main,
          { width: sizePt, height: sizePt, backgroundColor: colors[background] },
        ]}
      >
        <Icon name={icon} size={30} color={content} />
        <AppText variant="numeralTiny" color={content} style={styles.mainLabel}>
          {label}
        </AppText>
      </Touchable>
      <RescueButton size={touchTargets.large} hasCaption />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xxl,
  },
  main: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  mainLabel: { letterSpacing: 1.2, textTransform: 'uppercase' },
});
