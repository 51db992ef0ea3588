import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Sport } from '@/api/generated';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { SportIcon } from '@/components/common/Icon';
import { spacing } from '@/constants/theme';

interface RiderIdentityProps {
  name: string;
  sport?: Sport;
  description: string;
  /** A status badge. */
  children: ReactNode;
}

export function RiderIdentity({ name, sport, description, children }: RiderIdentityProps) {
  return (
    <View style={styles.identity}>
      <Avatar name={name} size={46} />
      <View style={styles.text}>
        <AppText variant="heading" maxFontSizeMultiplier={1.4}>
          {name}
        </AppText>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
          {sport && <SportIcon sport={sport} size={15} color="secondaryText" />}
          {sport && ' '}
          {description}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  // On a narrow screen the badge moves to its own line before the name is squeezed.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
