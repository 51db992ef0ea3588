import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, touchTargets } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  /** Styles the pill. A selected chip keeps its accent. */
  style?: StyleProp<ViewStyle>;
}

/** A filter or menu button. Its touch target is taller than its visible pill. */
export function Chip({ label, onPress, isSelected = false, icon, style }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'secondaryText';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, style, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: touchTargets.regular, justifyContent: 'center', flexShrink: 1 },
  chip: {
    minHeight: 34,
    minWidth: touchTargets.regular,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
