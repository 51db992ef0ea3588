import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { MAX_ROW_FONT_SCALE } from '@/components/live/RiderRow';
import { RowAvatar } from '@/components/live/RowAvatar';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

interface UserRowProps {
  name: string;
  description: string;
  onPress?(): void;
  /** The row's own buttons. */
  children: ReactNode;
}

export function UserRow({ name, description, onPress, children }: UserRowProps) {
  const styles = useStyles();
  const identity = (
    <>
      <RowAvatar name={name} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
          {name}
        </AppText>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
          {description}
        </AppText>
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={`${name}, ${description}`}
          onPress={() => onPress()}
          style={styles.identity}
        >
          {identity}
        </Touchable>
      ) : (
        <View style={styles.identity}>{identity}</View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  identity: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  text: { flex: 1 },
}));
