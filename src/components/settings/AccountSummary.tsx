import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';

import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';

export function AccountSummary() {
  const user = useAppSelector((state) => state.services.account.user);
  const displayName = useAppSelector((state) => state.services.settings.displayName);
  const name = user ? displayName : 'Guest';
  return (
    <View style={styles.row}>
      <Avatar name={name} size={48} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {name}
        </AppText>
        <AppText
          variant="caption"
          color="secondaryText"
          numberOfLines={user ? 1 : undefined}
          maxFontSizeMultiplier={1.4}
        >
          {user?.email ?? 'Sessions stay on this phone'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
