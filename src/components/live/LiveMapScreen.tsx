import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LiveScope } from '@/api/generated';
import { Chip } from '@/components/common/Chip';
import { ErrorView } from '@/components/common/ErrorView';
import { IconButton } from '@/components/common/IconButton';
import { Pill } from '@/components/common/Pill';
import { RefreshFailureBanner } from '@/components/common/RefreshFailureBanner';
import { RescueButton } from '@/components/common/RescueButton';
import { Screen } from '@/components/common/Screen';
import { useMapControlStyle } from '@/components/map/useMapControlStyle';
import { spacing } from '@/constants/theme';
import { useAssistanceRequests } from '@/hooks/useAssistanceRequests';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { LIVE_POLL_INTERVAL_MS } from '@/hooks/usePolling';
import { useRecentOwnFix } from '@/hooks/useRecentOwnFix';
import { findNearestRider, frameNeighbourhood } from '@/lib/riders/mapFraming';
import { dedupeRiders, isOffline } from '@/lib/riders/rider';
import type { RiderList } from '@/store/ridersApi';
import { formatNumber } from '@/utils/units';

import { AccountGate } from './AccountGate';
import { AssistanceAlerts } from './AssistanceAlerts';
import { EmptyMapCard } from './EmptyMapCard';
import { LoadingView } from './LoadingView';
import { OwnPositionBanner } from './OwnPositionBanner';
import { RiderMap } from './RiderMap';
import { useLiveMap } from './useLiveMap';

const HEADER = { title: 'Live Map', navigation: 'menu' } as const;
const CONTROL_SIZE_PT = 56;
// The toolbar, and a marker that stands above its position.
const TOP_PADDING_PT = 96;
// Google's logo, at the bottom left of the map, must stay uncovered.
const MAP_LOGO_HEIGHT_PT = 32;

export function LiveMapScreen() {
  return (
    <AccountGate {...HEADER}>
      <LiveMap />
    </AccountGate>
  );
}

function CountPill({ list, nowMs }: { list: RiderList | undefined; nowMs: number }) {
  const style = [useMapControlStyle(), styles.pill];
  if (!list) return <Pill icon="radio-outline" label="Updating…" style={style} />;
  const liveCount = list.riders.filter((rider) => !isOffline(rider, nowMs)).length;
  return (
    <Pill
      icon="radio-outline"
      color={liveCount > 0 ? 'accent' : 'secondaryText'}
      label={`${liveCount} live here`}
      style={style}
    />
  );
}

function LiveMap() {
  const insets = useSafeAreaInsets();
  const controlStyle = useMapControlStyle();
  const ownFix = useRecentOwnFix();
  const nowMs = useCurrentTime(LIVE_POLL_INTERVAL_MS);
  const [scope, setScope] = useState<LiveScope>('all');
  const [isOwnPositionRequested, setIsOwnPositionRequested] = useState(false);
  const { camera, list, overviewRiders, error, refetch, moveTo, handleRegionChange } = useLiveMap(
    scope,
    ownFix,
  );
  const assistanceRequests = useAssistanceRequests(list?.riders);
  const riders = useMemo(
    () => dedupeRiders([...(list?.riders ?? []), ...assistanceRequests]),
    [list, assistanceRequests],
  );
  const padding = useMemo(() => ({ top: TOP_PADDING_PT, bottom: insets.bottom }), [insets.bottom]);

  if (isOwnPositionRequested && ownFix) {
    setIsOwnPositionRequested(false);
    moveTo(frameNeighbourhood(ownFix));
  }

  if (!camera) {
    return (
      <Screen {...HEADER} actions={<RescueButton variant="plain" />}>
        {error ? (
          <ErrorView error={error} subject="live riders" onRetry={refetch} />
        ) : (
          <LoadingView message="Looking for riders…" />
        )}
      </Screen>
    );
  }

  const nearestRider = overviewRiders && findNearestRider(camera.visibleRegion, overviewRiders);
  return (
    <Screen {...HEADER}>
      <View style={styles.body}>
        <RiderMap
          riders={riders}
          region={camera.targetRegion}
          visibleRegion={camera.visibleRegion}
          padding={padding}
          ownPosition={ownFix}
          nowMs={nowMs}
          onZoom={moveTo}
          onRegionChange={handleRegionChange}
        />
        <View style={styles.top}>
          <View style={styles.toolbar}>
            <CountPill list={list} nowMs={nowMs} />
            <View style={styles.scopes}>
              <Chip
                label="All"
                isSelected={scope === 'all'}
                onPress={() => setScope('all')}
                style={controlStyle}
              />
              <Chip
                label="Following"
                isSelected={scope === 'following'}
                onPress={() => setScope('following')}
                style={controlStyle}
              />
            </View>
          </View>
          <AssistanceAlerts riders={assistanceRequests} ownPosition={ownFix} />
          <RefreshFailureBanner error={error} onRetry={refetch} />
          {isOwnPositionRequested && <OwnPositionBanner purpose="see yourself on the map" />}
          {list && list.totalCount > list.riders.length && (
            <Pill
              label={`Showing ${list.riders.length} of ${formatNumber(list.totalCount)} · zoom in for more`}
              style={[controlStyle, styles.limitNotice]}
            />
          )}
        </View>
        <View style={[styles.bottom, { bottom: insets.bottom + MAP_LOGO_HEIGHT_PT }]}>
          {list?.riders.length === 0 && overviewRiders && (
            <EmptyMapCard
              scope={scope}
              onShowNearest={nearestRider && (() => moveTo(frameNeighbourhood(nearestRider)))}
            />
          )}
          <View style={styles.controls}>
            <IconButton
              icon="locate-outline"
              label="Centre on me"
              size={CONTROL_SIZE_PT}
              onPress={() => setIsOwnPositionRequested(!isOwnPositionRequested)}
            />
            <RescueButton size={CONTROL_SIZE_PT} />
          </View>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  top: { position: 'absolute', top: spacing.xs, left: 0, right: 0, pointerEvents: 'box-none' },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  pill: { flexShrink: 1, marginRight: 'auto', minHeight: 34, paddingHorizontal: spacing.sm },
  scopes: { flexDirection: 'row', columnGap: spacing.xs },
  limitNotice: { alignSelf: 'center', maxWidth: '92%', marginTop: spacing.xs },
  bottom: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  controls: { gap: spacing.md },
});
