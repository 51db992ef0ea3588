import { useNavigation, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT_PT, spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { createThemedStyles } from '@/hooks/useTheme';

import { RecordingBar } from '../track/RecordingBar';
import { UnsentStatusBanner } from '../track/UnsentStatusBanner';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { Banner } from './Banner';
import { IconButton } from './IconButton';
import { SportChip } from './SportChip';

interface ScreenProps {
  title: string;
  /** `menu` on the drawer's screens. */
  navigation?: 'menu' | 'back';
  /** Header buttons before the sport chip, such as `<RescueButton variant="plain" />`. */
  actions?: ReactNode;
  /** Track shows the recording and the rider's status itself. */
  isTrackScreen?: boolean;
  children: ReactNode;
}

/** The root of every screen past sign-in. It reserves the top inset; content keeps the bottom one. */
export function Screen({
  title,
  navigation = 'back',
  actions,
  isTrackScreen = false,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        {navigation === 'menu' ? <MenuButton /> : <BackButton />}
        <AppText
          role="heading"
          variant={isNarrow ? 'heading' : 'title'}
          numberOfLines={isNarrow ? 2 : 1}
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
        <SportChip />
      </View>
      {!isTrackScreen && <RecordingBar />}
      {!isTrackScreen && <UnsentStatusBanner />}
      <SignInAgainBanner />
      {children}
    </View>
  );
}

function MenuButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="menu"
      label="Menu"
      variant="plain"
      onPress={() => navigation.dispatch({ type: 'OPEN_DRAWER' })}
    />
  );
}

function SignInAgainBanner() {
  const styles = useStyles();
  const router = useRouter();
  const isTokenRejected = useAppSelector((state) => state.services.account.isTokenRejected);
  if (!isTokenRejected) return null;
  return (
    <Banner
      icon="key-outline"
      title="Signed out"
      message="your sessions are safe"
      action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
      style={styles.banner}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  header: {
    height: HEADER_HEIGHT_PT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  title: { flex: 1, marginHorizontal: spacing.xs },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
}));
