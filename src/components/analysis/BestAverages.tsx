import { View } from 'react-native';

import { radii, spacing, touchTargets } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { AVERAGE_WINDOW_IDS, type AverageWindowId } from '@/lib/analysis/bestAverages';
import type { SessionAnalysis } from '@/lib/analysis/sessionAnalysis';
import { formatMeasurement, joinMeasurement } from '@/utils/units';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';

const AVERAGE_LABELS: Record<AverageWindowId, { short: string; full: string }> = {
  tenSeconds: { short: '10 s', full: 'Best 10 seconds' },
  fiveHundredMetres: { short: '500 m', full: 'Best 500 m' },
  nauticalMile: { short: 'Naut. mi', full: 'Best nautical mile' },
  hour: { short: '1 hour', full: 'Best hour' },
};

interface BestAveragesProps {
  averages: SessionAnalysis['bestAverages'];
  selectedId?: AverageWindowId;
  /** Pressing the selected average clears the selection. */
  onSelect(id?: AverageWindowId): void;
}

export function BestAverages({ averages, selectedId, onSelect }: BestAveragesProps) {
  const styles = useStyles();
  const preferences = useUnitPreferences();
  const { unit } = formatMeasurement('speed', null, preferences);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="label" color="secondaryText">
          Best average speed
        </AppText>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
          {unit}
        </AppText>
      </View>
      <View style={styles.row}>
        {AVERAGE_WINDOW_IDS.map((id) => {
          const measurement = formatMeasurement(
            'speed',
            averages[id]?.speedMs ?? null,
            preferences,
          );
          const isSelected = id === selectedId;
          return (
            <Touchable
              key={id}
              aria-label={`${AVERAGE_LABELS[id].full}: ${joinMeasurement(measurement)}`}
              aria-selected={isSelected}
              accessibilityHint="Shows this stretch on the map"
              disabled={!averages[id]}
              onPress={() => onSelect(isSelected ? undefined : id)}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              <AppText variant="numeralSmall" color={isSelected ? 'onAccent' : 'text'}>
                {measurement.value}
              </AppText>
              <AppText
                variant="label"
                color={isSelected ? 'onAccent' : 'secondaryText'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.15}
              >
                {AVERAGE_LABELS[id].short}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm, padding: spacing.sm, paddingTop: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  row: { flexDirection: 'row', gap: spacing.xs },
  tile: {
    flex: 1,
    minHeight: touchTargets.regular,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.raised,
  },
  selectedTile: { backgroundColor: colors.accent },
}));
