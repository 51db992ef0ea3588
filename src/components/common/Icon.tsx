import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { Sport } from '@/api/generated';
import { SPORTS } from '@/constants/sports';
import type { ColorRole } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface GlyphProps {
  size?: number;
  color?: ColorRole;
}

export function Icon({ name, size = 22, color = 'text' }: GlyphProps & { name: IconName }) {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}

export function SportIcon({ sport, size = 20, color = 'text' }: GlyphProps & { sport: Sport }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={SPORTS[sport].icon}
      size={size}
      color={colors[color]}
    />
  );
}
