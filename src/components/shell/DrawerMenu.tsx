import { useRouter } from 'expo-router';
import { useDrawerStatus, type DrawerContentComponentProps } from 'expo-router/drawer';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { AccountSummary } from '../settings/AccountSummary';

const ENTRIES: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Track', icon: 'speedometer-outline' },
  { routeName: 'live-map', label: 'Live Map', icon: 'map-outline' },
  { routeName: 'live-list', label: 'Live List', icon: 'radio-outline' },
  { routeName: 'friends', label: 'Friends', icon: 'people-outline' },
  { routeName: 'sessions', label: 'My Sessions', icon: 'albums-outline' },
  { routeName: 'high-scores', label: 'High Scores', icon: 'trophy-outline' },
  { routeName: 'settings', label: 'Settings', icon: 'settings-outline' },
];

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const isSignedIn = useAppSelector(({ services }) => services.account.user !== null);
  const isClosed = useDrawerStatus() === 'closed';
  const currentRouteName = state.routes[state.index]?.name;

  return (
    <ScrollView
      aria-hidden={isClosed}
      alwaysBounceVertical={false}
      style={{ marginTop: insets.top }}
      contentContainerStyle={[styles.menu, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <AppText variant="numeralLarge" style={styles.brand}>
        Gustline
      </AppText>
      {ENTRIES.map(({ routeName, label, icon }) => {
        const isCurrent = routeName === currentRouteName;
        return (
          <Touchable
            key={routeName}
            role="link"
            aria-label={label}
            aria-selected={isCurrent}
            onPress={() => {
              navigation.navigate(routeName);
              navigation.closeDrawer();
            }}
            style={[styles.entry, isCurrent && styles.currentEntry]}
          >
            <Icon name={icon} color={isCurrent ? 'accent' : 'secondaryText'} />
            <AppText variant="heading" color={isCurrent ? 'accent' : 'text'} style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
      <View style={styles.spacer} />
      <View style={styles.footer}>
        <AccountSummary />
        {!isSignedIn && (
          <Button
            label="Sign in"
            onPress={() => {
              navigation.closeDrawer();
              router.push('/sign-in');
            }}
          />
        )}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  menu: { flexGrow: 1, gap: 2, paddingTop: spacing.lg, paddingHorizontal: spacing.md },
  brand: { marginBottom: spacing.lg, paddingHorizontal: spacing.lg },
  entry: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
  },
  currentEntry: { backgroundColor: colors.raised },
  label: { flex: 1 },
  spacer: { flex: 1, minHeight: spacing.lg },
  footer: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
