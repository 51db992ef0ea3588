import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPORTS } from '@/constants/sports';
import { spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useRecordingValues } from '@/hooks/useRecordingValues';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { SportIcon } from '../common/Icon';
import { MetricGrid } from '../common/MetricGrid';
import { GpsPill } from './GpsPill';
import { HoldButton } from './HoldButton';
import { getMetricLayout } from './trackMetrics';
import { TrackMetricTile } from './TrackMetricTile';
import { TrackNotices } from './TrackNotices';
import { useWindowSize } from './useWindowSize';

const NUMERAL_VARIANTS = {
  regular: { primary: 'numeralGiant', secondary: 'numeralDisplay' },
  short: { primary: 'numeralHero', secondary: 'numeralLarge' },
} as const;

function useBlockedBackButton(): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
      return () => subscription.remove();
    }, []),
  );
}

/** Replaces Track with very large values and two buttons that react only to a hold. */
export function TouchLock({ onUnlock }: { onUnlock(): void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const sport = useAppSelector((state) => state.services.preferences.sport);
  const values = useRecordingValues();
  const variants = NUMERAL_VARIANTS[useWindowSize()];
  const { primary, secondary } = getMetricLayout(sport);
  useBlockedBackButton();

  const padding = {
    paddingTop: insets.top + spacing.md,
    paddingBottom: insets.bottom + spacing.md,
  };
  return (
    <View style={[styles.screen, padding]}>
      <View style={styles.header}>
        <GpsPill />
        <View style={styles.sport}>
          <SportIcon sport={sport} color="accent" />
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.2}>
            {SPORTS[sport].label}
          </AppText>
        </View>
      </View>
      <View style={styles.content}>
        <TrackNotices />
        <View style={styles.values}>
          {primary.map((metric) => (
            <TrackMetricTile
              key={metric}
              metric={metric}
              values={values}
              variant={variants.primary}
            />
          ))}
          <MetricGrid columnCount={secondary.length}>
            {secondary.map((metric) => (
              <TrackMetricTile
                key={metric}
                metric={metric}
                values={values}
                variant={variants.secondary}
              />
            ))}
          </MetricGrid>
        </View>
      </View>
      <HoldButton label="Hold to unlock" icon="lock-open-outline" color="text" onHold={onUnlock} />
      <HoldButton
        label="Hold for Rescue"
        icon="help-buoy-outline"
        color="danger"
        onHold={() => router.navigate('/rescue')}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.canvas,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  sport: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  content: { flex: 1, gap: spacing.sm, overflow: 'hidden' },
  values: { flexGrow: 1, justifyContent: 'space-evenly' },
}));
