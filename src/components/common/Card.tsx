import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

export function Card({ style, ...props }: ViewProps) {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
