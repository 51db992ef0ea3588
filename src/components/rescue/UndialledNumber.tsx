import { View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';

const MAX_SHORT_NUMBER_LENGTH = 4;

/** Shows a number that the dialler did not open for, large enough to read to someone else. */
export function UndialledNumber({ phoneNumber }: { phoneNumber: string | null }) {
  const styles = useStyles();
  if (phoneNumber === null) return null;
  return (
    <View role="alert" aria-live="assertive" style={styles.panel}>
      <AppText variant="bodyStrong" color="danger" style={styles.text}>
        The dialler did not open. Dial this number on any phone:
      </AppText>
      <AppText
        variant={phoneNumber.length > MAX_SHORT_NUMBER_LENGTH ? 'numeralLarge' : 'numeralHero'}
        selectable
        style={styles.text}
      >
        {phoneNumber}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.dangerSurface,
  },
  text: { textAlign: 'center' },
}));
