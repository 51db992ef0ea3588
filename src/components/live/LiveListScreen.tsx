import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LiveSort } from '@/api/generated';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ErrorView } from '@/components/common/ErrorView';
import { OptionSheet } from '@/components/common/OptionSheet';
import { RefreshFailureBanner } from '@/components/common/RefreshFailureBanner';
import { RescueButton } from '@/components/common/RescueButton';
import { Screen } from '@/components/common/Screen';
import { SkeletonList } from '@/components/common/Skeleton';
import { StateView } from '@/components/common/StateView';
import { spacing } from '@/constants/theme';
import { useAssistanceRequests } from '@/hooks/useAssistanceRequests';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useOpenRider } from '@/hooks/useOpenRider';
import { LIVE_POLL_INTERVAL_MS } from '@/hooks/usePolling';
import { useRecentOwnFix } from '@/hooks/useRecentOwnFix';
import { useRiderList } from '@/hooks/useRiderList';
import { formatOrigin } from '@/lib/riders/liveQuery';
import { isOffline } from '@/lib/riders/rider';
import { LIVE_SORTS, orderRiders } from '@/lib/riders/riderOrder';
import type { RiderList } from '@/store/ridersApi';
import { formatCount } from '@/utils/text';
import { formatNumber } from '@/utils/units';

import { AccountGate } from './AccountGate';
import { AssistanceAlerts } from './AssistanceAlerts';
import { OwnPositionBanner } from './OwnPositionBanner';
import { RiderRow } from './RiderRow';

const HEADER = { title: 'Live List', navigation: 'menu' } as const;
const RIDER_LIMIT = 100;
const DEFAULT_SORT = 'speed';
const SORT_OPTIONS = (Object.keys(LIVE_SORTS) as LiveSort[]).map((sort) => ({
  value: sort,
  label: LIVE_SORTS[sort].label,
}));

export function LiveListScreen() {
  return (
    <AccountGate {...HEADER}>
      <Screen {...HEADER} actions={<RescueButton variant="plain" />}>
        <LiveList />
      </Screen>
    </AccountGate>
  );
}

function describeCount({ riders, totalCount }: RiderList, nowMs: number): string {
  if (totalCount > riders.length) {
    return `Top ${riders.length} of ${formatNumber(totalCount)} riders`;
  }
  const offlineCount = riders.filter((rider) => isOffline(rider, nowMs)).length;
  const liveCount = riders.length - offlineCount;
  return offlineCount > 0
    ? `${liveCount} live · ${offlineCount} offline`
    : `${formatCount(liveCount, 'rider')} live`;
}

function LiveList() {
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const openRider = useOpenRider();
  const ownFix = useRecentOwnFix();
  const nowMs = useCurrentTime(LIVE_POLL_INTERVAL_MS);
  const [selectedSort, setSelectedSort] = useState<LiveSort>(DEFAULT_SORT);
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);

  const isOriginMissing = selectedSort === 'proximity' && !ownFix;
  const sort = isOriginMissing ? DEFAULT_SORT : selectedSort;
  const origin = sort === 'proximity' && ownFix ? formatOrigin(ownFix) : undefined;
  const { list, error, refetch } = useRiderList({ sort, origin, limit: RIDER_LIMIT });
  const assistanceRequests = useAssistanceRequests(list?.riders);

  if (!list) {
    return error ? (
      <ErrorView error={error} subject="live riders" onRetry={refetch} />
    ) : (
      <SkeletonList />
    );
  }

  return (
    <>
      <AssistanceAlerts riders={assistanceRequests} ownPosition={ownFix} />
      <RefreshFailureBanner error={error} onRetry={refetch} />
      {list.riders.length === 0 ? (
        <StateView
          icon="radio-outline"
          title="No one is live right now."
          message="Riders appear here as soon as they switch Live on. Be the first one out."
        >
          <Button label="Go to Track" onPress={() => router.navigate('/')} />
        </StateView>
      ) : (
        <>
          <View style={styles.toolbar}>
            <AppText variant="caption" color="secondaryText" style={styles.count}>
              {describeCount(list, nowMs)}
            </AppText>
            <Chip
              icon="swap-vertical"
              label={`Sort: ${LIVE_SORTS[sort].label}`}
              isSelected
              onPress={() => setIsSortSheetVisible(true)}
            />
          </View>
          {isOriginMissing && <OwnPositionBanner purpose="sort by distance from you" />}
          <FlashList
            key={sort}
            data={orderRiders(list.riders, sort, ownFix, nowMs)}
            keyExtractor={(rider) => rider.userId}
            // Rows change rank on each refresh; the list must not scroll after one of them.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
              paddingHorizontal: spacing.lg,
              paddingBottom: insets.bottom + spacing.lg,
            }}
            renderItem={({ item }) => (
              <RiderRow
                rider={item}
                sort={sort}
                ownPosition={ownFix}
                nowMs={nowMs}
                onPress={openRider}
              />
            )}
          />
        </>
      )}
      <OptionSheet
        isVisible={isSortSheetVisible}
        title="Sort riders by"
        options={SORT_OPTIONS}
        selectedValue={sort}
        onSelect={setSelectedSort}
        onClose={() => setIsSortSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  count: { flexGrow: 1 },
});
