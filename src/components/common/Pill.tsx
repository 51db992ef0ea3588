import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, type ColorRole } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  color?: ColorRole;
  icon?: IconName;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

/** A status badge. */
export function Pill({
  label,
  color = 'secondaryText',
  icon,
  numberOfLines = 1,
  style,
}: PillProps) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, style]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={numberOfLines}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.raised,
  },
  label: { flexShrink: 1 },
}));
