import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface DeletableRowProps {
  itemId: string;
  label: string;
  deleteLabel: string;
  onPress(): void;
  onDelete(): void;
  children: ReactNode;
}

/** A card that offers deletion by a swipe to the left, a long press or a screen reader's action. */
export function DeletableRow({
  itemId,
  label,
  deleteLabel,
  onPress,
  onDelete,
  children,
}: DeletableRowProps) {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  // The end of a swipe must not count as a press.
  const isSwiped = useRef(false);

  // The list recycles rows, and an open one must not pass its state on to another session.
  useEffect(() => {
    swipeable.current?.reset();
    isSwiped.current = false;
  }, [itemId]);

  const renderDeleteButton = () => (
    <View style={styles.actions}>
      <Touchable
        aria-label={deleteLabel}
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
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.row}
    >
      <Touchable
        aria-label={label}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={() => onDelete()}
        onPress={() => isSwiped.current || onPress()}
        onLongPress={() => isSwiped.current || onDelete()}
      >
        <Card style={styles.card}>{children}</Card>
      </Touchable>
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { marginBottom: spacing.md },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.canvas },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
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
