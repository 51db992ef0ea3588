import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useRecordingValues } from '@/hooks/useRecordingValues';

import { IconButton } from '../common/IconButton';
import { MetricGrid } from '../common/MetricGrid';
import { getMetricLayout } from './trackMetrics';
import { TrackMetricTile } from './TrackMetricTile';
import { useWindowSize } from './useWindowSize';

const NUMERAL_VARIANTS = {
  regular: { single: 'numeralHero', paired: 'numeralDisplay', grid: 'numeralMedium' },
  short: { single: 'numeralDisplay', paired: 'numeralLarge', grid: 'numeralSmall' },
} as const;

/** The three main values, for the closed panel and the sheets. */
export function SummaryValues() {
  const sport = useAppSelector((state) => state.services.preferences.sport);
  const values = useRecordingValues();
  const { primary, secondary } = getMetricLayout(sport);
  return (
    <MetricGrid>
      {[...primary, ...secondary].map((metric) => (
        <TrackMetricTile key={metric} metric={metric} values={values} />
      ))}
    </MetricGrid>
  );
}

/** All nine values. `onLock` is absent before Start. */
export function AllValues({ onLock }: { onLock?(): void }) {
  const sport = useAppSelector((state) => state.services.preferences.sport);
  const values = useRecordingValues();
  const variants = NUMERAL_VARIANTS[useWindowSize()];
  const { primary, remaining } = getMetricLayout(sport);
  return (
    <View style={styles.values}>
      <View style={styles.primaryRow}>
        {primary.map((metric) => (
          <TrackMetricTile
            key={metric}
            metric={metric}
            values={values}
            variant={primary.length === 1 ? variants.single : variants.paired}
            style={styles.primaryTile}
          />
        ))}
        {onLock && (
          <IconButton icon="lock-closed-outline" label="Lock" hasCaption onPress={onLock} />
        )}
      </View>
      <MetricGrid>
        {remaining.map((metric) => (
          <TrackMetricTile key={metric} metric={metric} values={values} variant={variants.grid} />
        ))}
      </MetricGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  values: { gap: spacing.md },
  primaryRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  primaryTile: { flex: 1 },
});
