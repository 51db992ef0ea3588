import { type ReactNode, useEffect, useState } from 'react';
import { type LayoutChangeEvent, Pressable, View } from 'react-native';
import { Gesture, GestureDetector, ScrollView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AllValues, SummaryValues } from './PanelValues';

// Used until each state has been laid out once.
const ESTIMATED_CLOSED_HEIGHT_PT = 48;
const ESTIMATED_OPEN_HEIGHT_PT = 294;
const SETTLE_DURATION_MS = 220;
const SWIPE_THRESHOLD_PT = 24;
/** An animation's last frames move less than a pixel, so its last layout precedes its end. */
const SETTLED_FRACTION_TOLERANCE = 0.01;

interface StatusPanelProps {
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
  /** Called when the panel has come to rest at a new height. */
  onHeightChange(heightPt: number): void;
  onLock?(): void;
  notices: ReactNode;
  controls: ReactNode;
}

/** Track's bottom panel. A tap or a swipe switches between three values and all nine. */
export function StatusPanel({
  isOpen,
  onOpenChange,
  onHeightChange,
  onLock,
  notices,
  controls,
}: StatusPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isDragging, setIsDragging] = useState(false);
  const [viewportHeightPt, setViewportHeightPt] = useState(0);
  const [contentHeightPt, setContentHeightPt] = useState(0);
  const openFraction = useSharedValue(Number(isOpen));
  const closedHeightPt = useSharedValue(ESTIMATED_CLOSED_HEIGHT_PT);
  const openHeightPt = useSharedValue(ESTIMATED_OPEN_HEIGHT_PT);
  const showsAllValues = isOpen || isDragging;

  useEffect(() => {
    if (!isDragging) openFraction.set(withTiming(Number(isOpen), { duration: SETTLE_DURATION_MS }));
  }, [isOpen, isDragging, openFraction]);

  const finishDrag = (translationYPt: number) => {
    if (Math.abs(translationYPt) > SWIPE_THRESHOLD_PT) onOpenChange(translationYPt < 0);
    setIsDragging(false);
  };
  const dragGesture = Gesture.Pan()
    .withTestId('status-panel-drag')
    .activeOffsetY([-12, 12])
    .onStart(() => scheduleOnRN(setIsDragging, true))
    .onChange(({ changeY }) => {
      const travelPt = openHeightPt.get() - closedHeightPt.get();
      openFraction.set(clamp(openFraction.get() - changeY / travelPt, 0, 1));
    })
    .onEnd(({ translationY }) => scheduleOnRN(finishDrag, translationY));

  const valuesStyle = useAnimatedStyle(() => ({
    height: interpolate(openFraction.get(), [0, 1], [closedHeightPt.get(), openHeightPt.get()]),
  }));
  const measureValues = ({ nativeEvent }: LayoutChangeEvent) =>
    (showsAllValues ? openHeightPt : closedHeightPt).set(nativeEvent.layout.height);
  const measurePanel = ({ nativeEvent }: LayoutChangeEvent) => {
    const remainingFraction = Math.min(openFraction.get(), 1 - openFraction.get());
    if (remainingFraction < SETTLED_FRACTION_TOLERANCE) onHeightChange(nativeEvent.layout.height);
  };
  const togglePanel = () => onOpenChange(!isOpen);

  return (
    <View
      onLayout={measurePanel}
      style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.body}>
          <Pressable
            role="button"
            aria-label="Status panel"
            aria-expanded={isOpen}
            hitSlop={spacing.md}
            onPress={togglePanel}
            style={styles.handleArea}
          >
            <View style={styles.handle} />
          </Pressable>
          {/* It scrolls only with large text or several notices; otherwise a swipe moves it. */}
          <ScrollView
            scrollEnabled={contentHeightPt > viewportHeightPt + 1}
            onLayout={({ nativeEvent }) => setViewportHeightPt(nativeEvent.layout.height)}
            onContentSizeChange={(_, heightPt) => setContentHeightPt(heightPt)}
            contentContainerStyle={styles.content}
          >
            {notices}
            <Animated.View style={[styles.valuesWindow, valuesStyle]}>
              <Pressable
                key={String(showsAllValues)}
                accessible={false}
                focusable={false}
                onPress={togglePanel}
                onLayout={measureValues}
                style={styles.values}
              >
                {showsAllValues ? <AllValues onLock={onLock} /> : <SummaryValues />}
              </Pressable>
            </Animated.View>
          </ScrollView>
        </View>
      </GestureDetector>
      {controls}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    gap: spacing.md,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.card,
  },
  body: { flexShrink: 1 },
  handleArea: { height: 24, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 40, height: 5, borderRadius: radii.full, backgroundColor: colors.border },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  valuesWindow: { overflow: 'hidden', marginTop: spacing.xs },
  values: { position: 'absolute', left: 0, right: 0 },
}));
