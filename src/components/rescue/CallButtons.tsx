import { View } from 'react-native';

import type { RescueContact } from '@/constants/rescueNumbers';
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

/** No-break spaces keep the number on one line, and the dot off the start of a line. */
function describeContact({ label, number }: RescueContact): string {
  return `${label}\u00A0· ${number.replaceAll(' ', '\u00A0')}`;
}

export function CallButtons({
  contacts: { primary, alternatives, instruction },
  onCall,
}: CallButtonsProps) {
  const styles = useStyles();
  const primaryDescription = describeContact(primary);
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
      {alternatives.map((contact) => (
        <Button
          key={contact.number}
          label={describeContact(contact)}
          icon="call-outline"
          variant="secondary"
          onPress={() => onCall(contact.number)}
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
