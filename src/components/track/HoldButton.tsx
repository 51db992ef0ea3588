import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { type ColorRole, radii, spacing, touchTargets } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

const HOLD_DURATION_MS = 2000;

interface HoldButtonProps {
  label: string;
  icon: IconName;
  color: ColorRole;
  onHold(): void;
}

/**
 * Acts after an unbroken hold, which spray and pockets do not produce. Unlike a long press, the
 * hold survives a wet finger that slides.
 */
export function HoldButton({ label, icon, color, onHold }: HoldButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { clock, system } = useServices().device;
  const [isHeld, setIsHeld] = useState(false);

  const completeHold = useEffectEvent(() => {
    setIsHeld(false);
    system.playHaptic('impact');
    onHold();
  });
  useEffect(
    () => (isHeld ? clock.schedule(() => completeHold(), HOLD_DURATION_MS) : undefined),
    [clock, isHeld],
  );

  const fillStyle = useAnimatedStyle(() => {
    const duration = isHeld ? HOLD_DURATION_MS : 150;
    return {
      transform: [{ scaleX: withTiming(Number(isHeld), { duration, easing: Easing.linear }) }],
    };
  });

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onHold()}
      // iOS reports a screen reader's double tap here, and not as the `activate` action.
      onAccessibilityTap={() => onHold()}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, { borderColor: colors[color] }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
      <Icon name={icon} size={24} color={color} />
      <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: touchTargets.large,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderWidth: 1.5,
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
  fill: { ...StyleSheet.absoluteFill, opacity: 0.25, transformOrigin: 'left' },
}));
