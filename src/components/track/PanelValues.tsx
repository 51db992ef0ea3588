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

/** All nine values. `onLock` is absent while nothing is being recorded. */
export function AllValues({ onLock }: { onLock?(): void }) {
  const sport = useAppSelector((state) => state.services.preferences.sport);
  const values = useRecordingValues();
  const variants = NUMERAL_VARIANTS[useWindowSize()];
  const { primary, remaining } = getMetricLayout(sport);
  // Two large values need the whole row, so the button moves to the grid's free corner.
  const isPaired = primary.length > 1;
  const lockButton = onLock && (
    <IconButton icon="lock-closed-outline" label="Lock" hasCaption={!isPaired} onPress={onLock} />
  );
  return (
    <View style={styles.values}>
      <View style={styles.primaryRow}>
        {primary.map((metric) => (
          <TrackMetricTile
            key={metric}
            metric={metric}
            values={values}
            variant={isPaired ? variants.paired : variants.single}
            style={styles.primaryTile}
          />
        ))}
        {!isPaired && lockButton}
      </View>
      <MetricGrid>
        {remaining.map((metric) => (
          <TrackMetricTile key={metric} metric={metric} values={values} variant={variants.grid} />
        ))}
      </MetricGrid>
      {isPaired && <View style={styles.corner}>{lockButton}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  values: { gap: spacing.md },
  primaryRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  primaryTile: { flex: 1 },
  corner: { position: 'absolute', right: 0, bottom: 0 },
});
