import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

const THUMB_TRAVEL_PT = 18;

/** The picture of a switch. The touchable around it carries the role and the whole touch target. */
export function Toggle({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL_PT : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 46, padding: 3, borderRadius: radii.full, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.full, backgroundColor: colors.secondaryText },
  thumbOn: { backgroundColor: colors.onAccent },
}));
