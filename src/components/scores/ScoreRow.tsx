import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import type { HighScoreEntry } from '@/api/generated';
import { DISCIPLINES } from '@/constants/disciplines';
import { METRICS } from '@/constants/metrics';
import { SPORTS } from '@/constants/sports';
import { spacing, type ColorRole } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { useUserId } from '@/hooks/useUserId';
import { formatMeasurement, formatNumber, joinMeasurement } from '@/utils/units';

import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { SportIcon } from '../common/Icon';
import { MeasurementText } from '../common/MeasurementText';
import { Touchable } from '../common/Touchable';

const MEDAL_COLORS: Record<number, ColorRole> = { 1: 'warning', 2: 'text', 3: 'bronze' };

interface ScoreRowProps {
  entry: HighScoreEntry;
  /** The user's best, pinned below the list. */
  isPinned?: boolean;
  onPress(entry: HighScoreEntry): void;
}

export function ScoreRow({ entry, isPinned = false, onPress }: ScoreRowProps) {
  const isOwn = useUserId() === entry.userId;
  const { quantity } = METRICS[DISCIPLINES[entry.discipline].metric];
  const value = joinMeasurement(formatMeasurement(quantity, entry.value, useUnitPreferences()));
  const isNarrow = useIsNarrowWindow();
  const name = isOwn ? 'You' : entry.displayName;
  // The server stops counting at 10,000.
  const rank = entry.rank === null ? '10k+' : formatNumber(entry.rank);
  const date = format(entry.achievedAt, 'd MMM yyyy');
  const spokenRank = `${isPinned ? 'Your best, rank' : 'Rank'} ${rank}`;

  return (
    <Touchable
      aria-label={[spokenRank, name, value, SPORTS[entry.sport].label, date].join(', ')}
      onPress={() => onPress(entry)}
      style={styles.row}
    >
      <AppText
        variant="numeralSmall"
        color={MEDAL_COLORS[entry.rank ?? 0] ?? 'secondaryText'}
        style={styles.rank}
      >
        {rank}
      </AppText>
      {!isNarrow && <Avatar name={entry.displayName} />}
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={isOwn ? 'accent' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {isPinned ? 'Your best' : name}
        </AppText>
        <View style={styles.detail}>
          <SportIcon sport={entry.sport} size={15} color="secondaryText" />
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            style={styles.text}
          >
            {date}
          </AppText>
        </View>
      </View>
      <MeasurementText quantity={quantity} value={entry.value} color={isOwn ? 'accent' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  rank: { minWidth: 26, textAlign: 'center' },
  text: { flex: 1 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
