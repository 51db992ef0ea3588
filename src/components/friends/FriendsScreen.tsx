import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FollowList } from '@/api/generated';
import { Chip } from '@/components/common/Chip';
import { ErrorView } from '@/components/common/ErrorView';
import { RefreshFailureBanner } from '@/components/common/RefreshFailureBanner';
import { RescueButton } from '@/components/common/RescueButton';
import { Screen } from '@/components/common/Screen';
import { SkeletonList } from '@/components/common/Skeleton';
import { StateView } from '@/components/common/StateView';
import { TextField } from '@/components/common/TextField';
import { AccountGate } from '@/components/live/AccountGate';
import { spacing } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { usePolling } from '@/hooks/usePolling';
import { FOLLOWED_RIDERS_REQUEST, useRiderList } from '@/hooks/useRiderList';
import { useUserId } from '@/hooks/useUserId';
import type { Rider } from '@/lib/riders/rider';
import { useListFollowsQuery, useSearchUsersQuery } from '@/store/ridersApi';

import { useLiveFriendRows } from './useLiveFriendRows';
import { UserList } from './UserList';

const HEADER = { title: 'Friends', navigation: 'menu' } as const;
const GUEST_PROMPT = {
  icon: 'people-outline',
  title: 'Sign in to ride with friends',
  message: 'Friends see each other live, and can find each other when one needs a pickup.',
} as const;

const SEARCH_DELAY_MS = 300;
const MAX_QUERY_LENGTH = 50;
const FOLLOWS_POLL_INTERVAL_MS = 30_000;

export function FriendsScreen() {
  return (
    <AccountGate {...HEADER} prompt={GUEST_PROMPT}>
      <Screen {...HEADER} actions={<RescueButton variant="plain" />}>
        <Friends />
      </Screen>
    </AccountGate>
  );
}

function Friends() {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  return (
    <>
      <View style={styles.search}>
        <TextField
          label="Find riders"
          placeholder="Search by name"
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_QUERY_LENGTH}
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="always"
        />
      </View>
      {query ? <SearchResults query={query} /> : <Follows />}
    </>
  );
}

function SearchResults({ query }: { query: string }) {
  const { data, error, isFetching, refetch } = useSearchUsersQuery(
    { query },
    { refetchOnReconnect: useIsScreenActive() },
  );
  if (error) return <ErrorView error={error} subject="search results" onRetry={refetch} />;
  if (!data || (data.length === 0 && isFetching)) return <SkeletonList rowCount={3} />;
  return <UserList users={data} emptyMessage={`No rider’s name contains “${query}”.`} />;
}

function Follows() {
  const follows = useListFollowsQuery(undefined, { refetchOnReconnect: false });
  const live = useRiderList(FOLLOWED_RIDERS_REQUEST);
  usePolling(follows.refetch, FOLLOWS_POLL_INTERVAL_MS, useIsScreenActive());

  const retry = () => {
    void follows.refetch();
    void live.refetch();
  };

  if (!follows.data && follows.error) {
    return <ErrorView error={follows.error} subject="your friends" onRetry={retry} />;
  }
  // The live rows go on top, so arriving later they would move a row from under the user's finger.
  if (!follows.data || (!live.list && !live.error)) return <SkeletonList />;

  const { following, followers } = follows.data;
  return (
    <>
      <RefreshFailureBanner error={live.error ?? follows.error} onRetry={retry} />
      {following.length + followers.length === 0 ? (
        <StateView
          icon="people-outline"
          title="Ride with friends"
          message="Search for a name above. When you follow each other you’re friends, and can find each other if one of you needs help."
        />
      ) : (
        <FollowTabs follows={follows.data} riders={live.list?.riders ?? []} />
      )}
    </>
  );
}

/** The followed riders who have a position, then either the followed users or the followers. */
function FollowTabs({ follows, riders }: { follows: FollowList; riders: readonly Rider[] }) {
  const userId = useUserId();
  const liveRows = useLiveFriendRows(riders.filter((rider) => rider.userId !== userId));
  const [selectedTab, setSelectedTab] = useState<keyof FollowList | null>(null);
  const tab = selectedTab ?? (follows.following.length > 0 ? 'following' : 'followers');

  const tabRow = (
    <View key="tabs" style={styles.tabs}>
      <Chip
        label={`Following · ${follows.following.length}`}
        isSelected={tab === 'following'}
        onPress={() => setSelectedTab('following')}
      />
      <Chip
        label={`Followers · ${follows.followers.length}`}
        isSelected={tab === 'followers'}
        onPress={() => setSelectedTab('followers')}
      />
    </View>
  );
  return (
    <UserList
      leadingRows={[...liveRows, tabRow]}
      users={follows[tab]}
      isFollowerList={tab === 'followers'}
      emptyMessage={
        tab === 'followers'
          ? 'No one follows you yet.'
          : 'You don’t follow anyone yet. Search for a name above.'
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  tabs: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
});
