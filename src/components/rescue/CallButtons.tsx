import { View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import type { RescueContacts } from '@/lib/rescue/rescueContacts';

import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface CallButtonsProps {
  contacts: RescueContacts;
  onCall(phoneNumber: string): void;
}

export function CallButtons({
  contacts: { primary, alternatives, instruction },
  onCall,
}: CallButtonsProps) {
  const styles = useStyles();
  const primaryDescription = `${primary.label} · ${primary.number}`;
  return (
    <>
      <Touchable
        aria-label="Call rescue"
        accessibilityHint={primaryDescription}
        onPress={() => onCall(primary.number)}
        style={styles.primary}
      >
        <Icon name="call" size={28} color="onRescue" />
        <View style={styles.primaryText}>
          <AppText variant="title" color="onRescue" maxFontSizeMultiplier={1.5}>
            Call rescue
          </AppText>
          <AppText variant="captionStrong" color="onRescue">
            {primaryDescription}
          </AppText>
        </View>
      </Touchable>
      {instruction !== null && (
        <Banner tone="info" icon="chatbubble-ellipses-outline" title={instruction} />
      )}
      {alternatives.map(({ label, number }) => (
        <Button
          key={number}
          label={`${label} · ${number}`}
          icon="call-outline"
          variant="secondary"
          onPress={() => onCall(number)}
        />
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  primary: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.rescue,
  },
  primaryText: { flexShrink: 1 },
}));
