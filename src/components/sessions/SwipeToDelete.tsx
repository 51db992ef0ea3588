import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface SwipeToDeleteProps {
  itemId: string;
  label: string;
  onDelete(): void;
  children: ReactNode;
}

/** Reveals a Delete button when its row is swiped to the left. */
export function SwipeToDelete({ itemId, label, onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);

  // The list recycles rows, and an open one must not pass its state on to another session.
  useEffect(() => swipeable.current?.reset(), [itemId]);

  const renderDeleteButton = () => (
    <View style={styles.actions}>
      <Touchable
        aria-label={label}
        onPress={() => {
          swipeable.current?.close();
          onDelete();
        }}
        style={styles.button}
      >
        <Icon name="trash-outline" color="onRescue" />
        <AppText variant="captionStrong" color="onRescue" maxFontSizeMultiplier={1.3}>
          Delete
        </AppText>
      </Touchable>
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      containerStyle={styles.container}
      childrenContainerStyle={styles.row}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { marginBottom: spacing.md },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.canvas },
  actions: { paddingRight: spacing.lg },
  button: {
    flex: 1,
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.rescue,
  },
}));
