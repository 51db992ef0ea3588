import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';

const ENTRY_OFFSET_PT = 240;
const ENTRY_DURATION_MS = 220;
const DISMISS_DRAG_PT = 80;

export interface SheetFrameProps {
  title: string;
  /** Shown at the right of the title. */
  accessory?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** The scrim and the sliding, scrolling, keyboard-aware surface of a sheet. */
export function SheetFrame({ title, accessory, onClose, children }: SheetFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetPt = useSharedValue(ENTRY_OFFSET_PT);

  useEffect(() => offsetPt.set(withTiming(0, { duration: ENTRY_DURATION_MS })), [offsetPt]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate((event) => offsetPt.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DRAG_PT) scheduleOnRN(onClose);
      offsetPt.set(withTiming(0));
    });
  const surfaceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetPt.get() }] }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={styles.root}
      accessibilityViewIsModal
      onAccessibilityEscape={() => onClose()}
    >
      <Pressable role="button" aria-label="Close" onPress={() => onClose()} style={styles.scrim} />
      <Animated.View style={[styles.surface, { marginTop: insets.top + spacing.lg }, surfaceStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <AppText role="heading" variant="title" style={styles.title}>
                {title}
              </AppText>
              {accessory}
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, justifyContent: 'flex-end' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  surface: {
    flexShrink: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.card,
  },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  titleRow: {
    minHeight: 40,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
