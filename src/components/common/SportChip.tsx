import { useState } from 'react';
import { View } from 'react-native';

import { SPORTS } from '@/constants/sports';
import { radii, spacing, touchTargets } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { SportIcon } from './Icon';
import { Sheet } from './Sheet';
import { SportGrid } from './SportGrid';
import { Touchable } from './Touchable';

/** Shows the current sport and opens the sport picker. */
export function SportChip() {
  const styles = useStyles();
  const { preferences, runDetached } = useServices();
  const sport = useAppSelector((state) => state.services.preferences.sport);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`Sport: ${SPORTS[sport].label}`}
        accessibilityHint="Opens the sport picker"
        onPress={() => setIsPickerVisible(true)}
        style={styles.target}
      >
        <View style={styles.chip}>
          <SportIcon sport={sport} color="accent" />
          <AppText variant="captionStrong" maxFontSizeMultiplier={1.2}>
            {SPORTS[sport].label}
          </AppText>
        </View>
      </Touchable>
      <Sheet
        isVisible={isPickerVisible}
        title="Choose your sport"
        onClose={() => setIsPickerVisible(false)}
      >
        <SportGrid
          selectedSport={sport}
          onSelect={(selectedSport) => {
            setIsPickerVisible(false);
            runDetached(preferences.update({ sport: selectedSport }));
          }}
        />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: touchTargets.regular, justifyContent: 'center' },
  chip: {
    height: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.raised,
  },
}));
