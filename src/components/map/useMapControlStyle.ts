import type { ViewStyle } from 'react-native';

import { radii } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

/** The surface of a control over the map. The usual raised one is too close to the land's colour. */
export function useMapControlStyle(): ViewStyle {
  return useStyles().surface;
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
}));
