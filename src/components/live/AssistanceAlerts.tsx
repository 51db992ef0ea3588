import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useOpenRider } from '@/hooks/useOpenRider';
import { LIVE_POLL_INTERVAL_MS } from '@/hooks/usePolling';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { isOffline, type Rider } from '@/lib/riders/rider';
import { formatDistanceAway, formatLastSeen, joinDetails } from '@/lib/riders/riderText';
import type { Coordinate } from '@/utils/geodesy';

import { AssistanceBanner } from './AssistanceBanner';

const MAX_BANNER_COUNT = 2;

interface AssistanceAlertsProps {
  riders: readonly Rider[];
  ownPosition: Coordinate | null;
}

/** Stays above the map or the list while a friend, wherever they are, asks for assistance. */
export function AssistanceAlerts({ riders, ownPosition }: AssistanceAlertsProps) {
  const router = useRouter();
  const openRider = useOpenRider();
  const preferences = useUnitPreferences();
  const nowMs = useCurrentTime(LIVE_POLL_INTERVAL_MS);
  if (riders.length === 0) return null;

  return (
    <View style={styles.alerts}>
      {riders.slice(0, MAX_BANNER_COUNT).map((rider) => (
        <AssistanceBanner
          key={rider.userId}
          rider={rider}
          detail={joinDetails([
            formatDistanceAway(ownPosition, rider, preferences),
            isOffline(rider, nowMs) ? formatLastSeen(rider, nowMs) : 'Live now',
          ])}
          onPress={() => openRider(rider)}
        />
      ))}
      {riders.length > MAX_BANNER_COUNT && (
        <Banner
          tone="danger"
          title={`${riders.length} friends need you`}
          action={{ label: 'See all', onPress: () => router.navigate('/friends') }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  alerts: { gap: spacing.xs, marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
