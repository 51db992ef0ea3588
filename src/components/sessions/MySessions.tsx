import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { usePendingSessionChangeCount } from '@/hooks/usePendingSessionChangeCount';
import { useSessionRefresh, type SessionRefresh } from '@/hooks/useSessionRefresh';
import { useUserId } from '@/hooks/useUserId';
import { useGetSessionPageQuery } from '@/store/sessionApi';
import { formatCount } from '@/utils/text';

import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ErrorView } from '../common/ErrorView';
import { RefreshFailureBanner } from '../common/RefreshFailureBanner';
import { Skeleton } from '../common/Skeleton';
import { StateView } from '../common/StateView';
import { SessionList } from './SessionList';

/** Only this many are read when the screen opens, however many there are. */
const FIRST_PAGE_SIZE = 20;

export function MySessions() {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const { data: page, error, isFetching, refetch } = useGetSessionPageQuery(limit);
  const sessionRefresh = useSessionRefresh();

  if (!page) {
    return error ? (
      <ErrorView error={error} subject="your sessions" onRetry={refetch} />
    ) : (
      <SessionListSkeleton />
    );
  }
  if (page.months.length === 0) return <NoSessions {...sessionRefresh} />;
  return (
    <>
      <SyncBanner {...sessionRefresh} />
      <SessionList
        months={page.months}
        isRefreshing={sessionRefresh.isRefreshing}
        onRefresh={sessionRefresh.refresh}
        onEndReached={() => page.hasMore && !isFetching && setLimit(limit * 2)}
      />
    </>
  );
}

/** An account may have sessions on the server, so the list is empty only once that is known. */
function NoSessions({ hasSettled, isRefreshing, error, refresh }: SessionRefresh) {
  const router = useRouter();
  const isGuest = useUserId() === null;
  if (!isGuest && (!hasSettled || isRefreshing)) return <SessionListSkeleton />;
  if (error) return <ErrorView error={error} subject="your uploaded sessions" onRetry={refresh} />;
  return (
    <StateView
      icon="analytics-outline"
      title="No sessions yet – tap Start."
      message="Each session you save appears here with its track, statistics and photos."
    >
      <Button label="Go to Track" onPress={() => router.navigate('/')} />
    </StateView>
  );
}

function SyncBanner({ error, refresh }: SessionRefresh) {
  const isOnline = useAppSelector((state) => state.services.isOnline);
  const pendingCount = usePendingSessionChangeCount();
  if (pendingCount === 0 || (isOnline && !error)) {
    return <RefreshFailureBanner error={error} onRetry={refresh} />;
  }
  return (
    <Banner
      icon="cloud-offline-outline"
      title={isOnline ? 'Couldn’t refresh' : 'No connection'}
      message={`${formatCount(pendingCount, 'change')} waiting to be sent`}
      style={styles.banner}
    />
  );
}

function SessionListSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.loading}>
      {[1, 0.75, 0.55, 0.35, 0.2].map((opacity) => (
        <Card key={opacity} style={[styles.placeholder, { opacity }]}>
          <Skeleton width={72} height={72} />
          <View style={styles.placeholderLines}>
            <Skeleton width="55%" height={14} />
            <Skeleton width="70%" height={10} />
            <Skeleton width="40%" height={20} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  loading: {
    flex: 1,
    overflow: 'hidden',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  placeholder: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  placeholderLines: { flex: 1, gap: spacing.sm },
});
