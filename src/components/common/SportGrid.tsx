import { View } from 'react-native';

import type { Sport } from '@/api/generated';
import { SPORT_IDS, SPORTS } from '@/constants/sports';
import { radii, spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { SportIcon } from './Icon';
import { Touchable } from './Touchable';

interface SportGridProps {
  selectedSport: Sport;
  onSelect(sport: Sport): void;
}

export function SportGrid({ selectedSport, onSelect }: SportGridProps) {
  const styles = useStyles();
  // "Snowboard" must fit its column without breaking.
  const maxFontScale = useIsNarrowWindow() ? 1 : 1.15;
  return (
    <View role="radiogroup" style={styles.grid}>
      {SPORT_IDS.map((sport) => {
        const isSelected = sport === selectedSport;
        return (
          <Touchable
            key={sport}
            role="radio"
            aria-label={SPORTS[sport].label}
            aria-checked={isSelected}
            onPress={() => onSelect(sport)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <SportIcon sport={sport} size={24} color={isSelected ? 'onAccent' : 'accent'} />
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'onAccent' : 'text'}
              maxFontSizeMultiplier={maxFontScale}
              style={styles.label}
            >
              {SPORTS[sport].label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
