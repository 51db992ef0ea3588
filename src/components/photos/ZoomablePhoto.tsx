import { Image } from 'expo-image';
import { ActivityIndicator, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePhotoUri } from '@/hooks/usePhotoUri';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { Button } from '../common/Button';
import { StateView } from '../common/StateView';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_PT = 60;

interface ZoomablePhotoProps {
  photoId: string;
  /** `step` is 1 for the next photo and -1 for the previous one. */
  onSwipe(step: number): void;
}

/** Pinch or double-tap to zoom. A drag pans a zoomed photo and otherwise changes the photo. */
export function ZoomablePhoto({ photoId, onSwipe }: ZoomablePhotoProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { uri, hasFailed, retry } = usePhotoUri(photoId);
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function moveIntoFrame(targetScale: number) {
    'worklet';
    const limitX = (frame.get().width * (targetScale - 1)) / 2;
    const limitY = (frame.get().height * (targetScale - 1)) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(Math.max(-limitX, Math.min(limitX, offsetX.get()))));
    offsetY.set(withTiming(Math.max(-limitY, Math.min(limitY, offsetY.get()))));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(({ scaleChange }) =>
        scale.set(Math.max(1, Math.min(MAX_SCALE, scale.get() * scaleChange))),
      )
      .onEnd(() => moveIntoFrame(scale.get())),
    Gesture.Pan()
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => {
        offsetX.set(offsetX.get() + changeX);
        if (scale.get() > 1) offsetY.set(offsetY.get() + changeY);
      })
      .onEnd(({ translationX }, isComplete) => {
        const isSwipe = isComplete && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_PT;
        if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
        moveIntoFrame(scale.get());
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onEnd(() => moveIntoFrame(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)),
  );
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  if (hasFailed) {
    return (
      <StateView
        icon="cloud-offline-outline"
        iconColor="warning"
        title="Couldn’t load this photo"
        message="It isn’t on this phone yet. Check your connection."
      >
        <Button label="Try again" variant="secondary" icon="refresh" onPress={retry} />
      </StateView>
    );
  }
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => frame.set(layout)}
        style={styles.frame}
      >
        {uri ? (
          <Animated.View style={[styles.photo, transformStyle]}>
            <Image
              accessible
              accessibilityLabel="Session photo"
              source={{ uri }}
              contentFit="contain"
              allowDownscaling={false}
              cachePolicy="none"
              style={styles.photo}
            />
          </Animated.View>
        ) : (
          <ActivityIndicator aria-label="Loading" color={colors.onPhoto} />
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.photoBackdrop,
  },
  photo: { flex: 1, pointerEvents: 'none' },
}));
