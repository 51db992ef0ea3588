import { View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { TRACK_COLORS, type ColorScale } from '@/lib/analysis/colorScale';
import { METRICS } from '@/constants/metrics';
import { formatMeasurement, joinMeasurement } from '@/utils/units';

import { AppText } from '../common/AppText';

/** What the track's colours mean. */
export function TrackLegend({ scale }: { scale: ColorScale }) {
  const styles = useStyles();
  const preferences = useUnitPreferences();
  const { label, quantity } = METRICS[scale.metric];
  const formatLimit = (valueMs: number) =>
    formatMeasurement(quantity, valueMs, preferences, { isCompact: true });
  const minText = formatLimit(scale.minMs).value;
  const maxText = joinMeasurement(formatLimit(scale.maxMs));

  return (
    <View
      accessible
      aria-label={`Track colours: ${label} from ${minText} to ${maxText}`}
      style={styles.legend}
    >
      <AppText variant="unit" color="secondaryText" maxFontSizeMultiplier={1.2}>
        {scale.metric === 'climbMs' ? `${label} ${minText}` : minText}
      </AppText>
      <View style={styles.bar}>
        {TRACK_COLORS.map((color) => (
          <View key={color} style={[styles.swatch, { backgroundColor: color }]} />
        ))}
      </View>
      <AppText variant="unit" color="secondaryText" maxFontSizeMultiplier={1.2}>
        {maxText}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
  bar: { flexDirection: 'row', overflow: 'hidden', borderRadius: radii.full },
  swatch: { width: 8, height: 6 },
}));
