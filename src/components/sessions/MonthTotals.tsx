import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { StyleSheet, View } from 'react-native';

import { MAX_NUMERAL_FONT_SCALE, spacing } from '@/constants/theme';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import type { SessionMonth } from '@/lib/sessions/sessionMonths';
import type { SessionTotals } from '@/lib/sessions/sessionRepository';
import { formatCount } from '@/utils/text';
import { formatMeasurement, formatNumber, joinMeasurement, type Measurement } from '@/utils/units';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

function useFormattedTotals({ distanceM, durationS }: SessionTotals) {
  const minutes = Math.round(durationS / 60);
  const hoursAndMinutes = `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
  return {
    distance: formatMeasurement('distance', distanceM, useUnitPreferences(), { isCompact: true }),
    time: { value: hoursAndMinutes, unit: 'h' },
  };
}

export function MonthSummaryCard({ totals }: { totals: SessionTotals }) {
  const { distance, time } = useFormattedTotals(totals);
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label" color="secondaryText">
        This month
      </AppText>
      <View style={styles.tiles}>
        <TotalTile label="Sessions" value={formatNumber(totals.sessionCount)} unit="" />
        <TotalTile label="Distance" {...distance} />
        <TotalTile label="Time" {...time} />
      </View>
    </Card>
  );
}

function TotalTile({ label, value, unit }: Measurement & { label: string }) {
  return (
    <View
      accessible
      aria-label={`${label} this month: ${joinMeasurement({ value, unit })}`}
      style={styles.tile}
    >
      <AppText variant="numeralMedium">
        {value}
        <AppText
          variant="unit"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_NUMERAL_FONT_SCALE}
        >
          {` ${unit}`}
        </AppText>
      </AppText>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

/** The current month's totals are in the summary card, so its header leaves them out. */
export function MonthHeader({ month, todayMs }: { month: SessionMonth; todayMs: number }) {
  const { startMs, totals } = month;
  const { distance, time } = useFormattedTotals(totals);
  const summary = [
    formatCount(totals.sessionCount, 'session'),
    joinMeasurement(distance),
    joinMeasurement(time),
  ].join(' · ');
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="label" color="secondaryText">
        {format(startMs, isSameYear(startMs, todayMs) ? 'MMMM' : 'MMMM yyyy')}
      </AppText>
      {!isSameMonth(startMs, todayMs) && (
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
          {summary}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
