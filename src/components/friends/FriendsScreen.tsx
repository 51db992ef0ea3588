import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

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
import { useListFollowsQuery, useSearchUsersQuery } from '@/store/ridersApi';

import { LiveFriends } from './LiveFriends';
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
      {query ? <SearchResults query={query} /> : <FollowLists />}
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

function FollowLists() {
  const userId = useUserId();
  const [tab, setTab] = useState<'following' | 'followers' | null>(null);
  const follows = useListFollowsQuery(undefined, { refetchOnReconnect: false });
  const live = useRiderList(FOLLOWED_RIDERS_REQUEST);
  usePolling(follows.refetch, FOLLOWS_POLL_INTERVAL_MS, useIsScreenActive());

  const retry = () => {
    void follows.refetch();
    void live.refetch();
  };

  if (!follows.data) {
    return follows.error ? (
      <ErrorView error={follows.error} subject="your friends" onRetry={retry} />
    ) : (
      <SkeletonList />
    );
  }

  const { following, followers } = follows.data;
  const refreshBanner = (
    <RefreshFailureBanner error={live.error ?? follows.error} onRetry={retry} />
  );
  if (following.length + followers.length === 0) {
    return (
      <>
        {refreshBanner}
        <StateView
          icon="people-outline"
          title="Ride with friends"
          message="Search for a name above. When you follow each other you’re friends, and can find each other if one of you needs help."
        />
      </>
    );
  }

  const shownTab = tab ?? (following.length > 0 ? 'following' : 'followers');
  const liveRiders = live.list?.riders.filter((rider) => rider.userId !== userId) ?? [];
  return (
    <>
      {refreshBanner}
      <UserList
        users={follows.data[shownTab]}
        isFollowerList={shownTab === 'followers'}
        emptyMessage={
          shownTab === 'followers'
            ? 'No one follows you yet.'
            : 'You don’t follow anyone yet. Search for a name above.'
        }
        header={
          <>
            <LiveFriends riders={liveRiders} />
            <View style={styles.tabs}>
              <Chip
                label={`Following · ${following.length}`}
                isSelected={shownTab === 'following'}
                onPress={() => setTab('following')}
              />
              <Chip
                label={`Followers · ${followers.length}`}
                isSelected={shownTab === 'followers'}
                onPress={() => setTab('followers')}
              />
            </View>
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  tabs: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
});
