import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import type { ColorRole } from '@/constants/theme';

export const LOW_BATTERY_PCT = 20;
const FULL_ICON_PCT = 75;

interface BatteryLevelProps {
  levelPct: number | null;
  /** For a coloured background. */
  color?: ColorRole;
}

/** A friend's battery level, beside a name. */
export function BatteryLevel({ levelPct, color: fixedColor }: BatteryLevelProps) {
  if (levelPct === null) return null;
  const isLow = levelPct <= LOW_BATTERY_PCT;
  const color = fixedColor ?? (isLow ? 'warning' : 'secondaryText');
  const chargedIcon = levelPct >= FULL_ICON_PCT ? 'battery-full' : 'battery-half';
  return (
    <View style={styles.row}>
      <Icon name={isLow ? 'battery-dead' : chargedIcon} size={15} color={color} />
      <AppText variant="unit" color={color} maxFontSizeMultiplier={1}>
        {levelPct} %
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 3 } });
