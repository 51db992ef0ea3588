import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import type { ListScoresApiArg, ScorePeriod } from '@/api/generated';
import { DISCIPLINE_IDS, DISCIPLINES } from '@/constants/disciplines';
import { SPORT_IDS, SPORTS } from '@/constants/sports';
import { spacing, touchTargets } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import type { Option } from '../common/OptionList';
import { OptionSheet } from '../common/OptionSheet';
import { Touchable } from '../common/Touchable';

const PERIOD_OPTIONS: Option<ScorePeriod | undefined>[] = [
  { value: undefined, label: 'All time' },
  { value: 'year', label: 'Past year' },
  { value: 'month', label: 'Past month' },
  { value: 'day', label: 'Past 24 hours' },
];

interface ScoreFiltersProps {
  filters: ListScoresApiArg;
  onChange(changes: Partial<ListScoresApiArg>): void;
}

export function ScoreFilters({ filters, onChange }: ScoreFiltersProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  // The sport that the screen opened with comes first, so that it is in view.
  const [sports] = useState(() => [undefined, ...new Set([filters.sport ?? 'kite', ...SPORT_IDS])]);
  const periodLabel = PERIOD_OPTIONS.find(({ value }) => value === filters.period)?.label ?? '';

  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View style={styles.chips}>
          {sports.map((sport) => (
            <Chip
              key={sport ?? 'all'}
              label={sport ? SPORTS[sport].label : 'All'}
              isSelected={sport === filters.sport}
              onPress={() => onChange({ sport })}
            />
          ))}
        </View>
      </ScrollView>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {DISCIPLINE_IDS.map((discipline) => {
          const isSelected = discipline === filters.discipline;
          return (
            <Touchable
              key={discipline}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange({ discipline })}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <AppText
                variant={isNarrow ? 'captionStrong' : 'bodyStrong'}
                color={isSelected ? 'text' : 'secondaryText'}
                maxFontSizeMultiplier={1.3}
              >
                {DISCIPLINES[discipline].label}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
      <View style={styles.chips}>
        <Chip
          label={periodLabel}
          icon="calendar-outline"
          isSelected={filters.period !== undefined}
          onPress={() => setIsChoosingPeriod(true)}
        />
        <Chip
          label="Following"
          icon="people-outline"
          isSelected={filters.scope !== undefined}
          onPress={() => onChange({ scope: filters.scope ? undefined : 'following' })}
        />
      </View>
      <OptionSheet
        isVisible={isChoosingPeriod}
        title="Period"
        options={PERIOD_OPTIONS}
        selectedValue={filters.period}
        onSelect={(period) => onChange({ period })}
        onClose={() => setIsChoosingPeriod(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chips: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  tabs: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tab: {
    minHeight: touchTargets.regular,
    minWidth: touchTargets.regular,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.accent },
}));
