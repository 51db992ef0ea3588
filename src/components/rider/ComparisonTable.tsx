import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { MeasurementText } from '@/components/common/MeasurementText';
import { METRICS } from '@/constants/metrics';
import { type ColorRole, MAX_NUMERAL_FONT_SCALE, radii, spacing, themes } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { createThemedStyles } from '@/hooks/useTheme';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import type { ComparisonRow } from '@/lib/riders/riderMetrics';
import { joinDetails } from '@/lib/riders/riderText';
import { formatMeasurement, joinMeasurement } from '@/utils/units';

type Side = 'own' | 'other';

export const SIDE_COLORS = { own: 'accent', other: 'warning' } satisfies Record<Side, ColorRole>;

/** Bright in both themes: on the daylight map a track has a dark outline. */
export const SIDE_TRACK_COLORS = {
  own: themes.dark.colors[SIDE_COLORS.own],
  other: themes.dark.colors[SIDE_COLORS.other],
};

interface ComparisonTableProps {
  rows: readonly ComparisonRow[];
  otherName: string;
}

export function ComparisonTable({ rows, otherName }: ComparisonTableProps) {
  const styles = useStyles();
  const countLeads = (side: Side) => rows.filter((row) => row.leader === side).length;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <SideName side="own" name="You" />
        <AppText
          variant="numeralSmall"
          aria-label={`You lead in ${countLeads('own')}, ${otherName} in ${countLeads('other')}`}
        >
          {countLeads('own')} : {countLeads('other')}
        </AppText>
        <SideName side="other" name={otherName} />
      </View>
      {rows.map((row) => (
        <Row key={row.metric} row={row} otherName={otherName} />
      ))}
    </Card>
  );
}

function SideName({ side, name }: { side: Side; name: string }) {
  const styles = useStyles();
  const maxFontScale = useIsNarrowWindow() ? 1 : MAX_NUMERAL_FONT_SCALE;
  return (
    <View style={[styles.side, side === 'other' && styles.reversed]}>
      <View style={[styles.swatch, { backgroundColor: SIDE_TRACK_COLORS[side] }]} />
      <AppText
        variant="captionStrong"
        numberOfLines={2}
        maxFontSizeMultiplier={maxFontScale}
        style={[styles.shrinking, side === 'other' && styles.rightAligned]}
      >
        {name}
      </AppText>
    </View>
  );
}

function Row({ row, otherName }: { row: ComparisonRow; otherName: string }) {
  const styles = useStyles();
  const preferences = useUnitPreferences();
  const { label, quantity } = METRICS[row.metric];
  const formatSide = (side: Side) =>
    joinMeasurement(formatMeasurement(quantity, row[side], preferences));
  const spokenParts = [
    `${label}: you ${formatSide('own')}`,
    `${otherName} ${formatSide('other')}`,
    row.leader && (row.leader === 'own' ? 'you lead' : `${otherName} leads`),
  ];

  const renderSide = (side: Side) => (
    <View style={[styles.side, side === 'other' && styles.reversed]}>
      <MeasurementText
        quantity={quantity}
        value={row[side]}
        variant="numeralSmall"
        color={row.leader === side ? SIDE_COLORS[side] : 'text'}
        style={styles.shrinking}
      />
      {row.leader === side && <Icon name="caret-up" size={12} color={SIDE_COLORS[side]} />}
    </View>
  );

  return (
    <View accessible aria-label={joinDetails(spokenParts, ', ')} style={styles.row}>
      {renderSide('own')}
      <AppText variant="label" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      {renderSide('other')}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: 0, paddingHorizontal: spacing.md },
  header: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  row: {
    minHeight: 42,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  reversed: { flexDirection: 'row-reverse' },
  shrinking: { flexShrink: 1, minWidth: 0 },
  rightAligned: { textAlign: 'right' },
  swatch: {
    width: 16,
    height: 6,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.trackOutline,
  },
  label: { maxWidth: '30%', textAlign: 'center' },
}));
