import { useRouter } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ErrorView } from '@/components/common/ErrorView';
import { Pill } from '@/components/common/Pill';
import { RefreshFailureBanner } from '@/components/common/RefreshFailureBanner';
import { RescueButton } from '@/components/common/RescueButton';
import { Screen } from '@/components/common/Screen';
import { StateView } from '@/components/common/StateView';
import { FollowSheet } from '@/components/friends/FollowSheet';
import { RiderActionsSheet } from '@/components/friends/RiderActionsSheet';
import { AccountGate } from '@/components/live/AccountGate';
import { LoadingView } from '@/components/live/LoadingView';
import { spacing } from '@/constants/theme';
import { useUserId } from '@/hooks/useUserId';
import { useWatchedRider } from '@/hooks/useWatchedRider';
import { describeRelation } from '@/lib/riders/relation';
import { useGetUserProfileQuery } from '@/store/ridersApi';

import { BarButton, ButtonBar } from './ButtonBar';
import { LiveSummary } from './LiveSummary';
import { createRescueParameters } from './rescueParameters';
import { RiderHistory } from './RiderHistory';
import { RiderIdentity } from './RiderIdentity';
import { RiderTrackMap } from './RiderTrackMap';

export function RiderDetailScreen({ userId }: { userId: string }) {
  return (
    <AccountGate title="Rider">
      <RiderDetail userId={userId} />
    </AccountGate>
  );
}

function RiderDetail({ userId }: { userId: string }) {
  const router = useRouter();
  const isOwn = useUserId() === userId;
  const { watched, error, refetch } = useWatchedRider(userId);
  const profileQuery = useGetUserProfileQuery({ userId });
  const [openSheet, setOpenSheet] = useState<'follow' | 'actions' | null>(null);

  const profile = profileQuery.currentData;
  const rider = watched?.isAvailable ? watched.rider : null;
  const name = rider?.displayName ?? profile?.displayName;
  const isUnknownUser =
    profileQuery.error && 'status' in profileQuery.error && profileQuery.error.status === 404;
  const closeSheet = () => setOpenSheet(null);
  const leaveScreen = () => (router.canGoBack() ? router.back() : router.replace('/'));
  const retry = () => {
    void refetch();
    void profileQuery.refetch();
  };

  if (isUnknownUser || !watched || name === undefined) {
    const failure = error ?? profileQuery.error;
    return (
      <Screen title="Rider" actions={<RescueButton variant="plain" />}>
        {isUnknownUser ? (
          <StateView
            icon="person-outline"
            iconColor="secondaryText"
            title="This rider isn’t available"
          >
            <Button label="Go back" variant="secondary" onPress={leaveScreen} />
          </StateView>
        ) : failure ? (
          <ErrorView error={failure} subject="this rider" onRetry={retry} />
        ) : (
          <LoadingView message="Loading rider…" />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={name}
      actions={
        <RescueButton variant="plain" parameters={createRescueParameters(isOwn ? null : rider)} />
      }
    >
      {rider && <RiderTrackMap rider={rider} track={watched.track} />}
      <ScrollView>
        <RefreshFailureBanner error={error} onRetry={retry} />
        <View style={styles.content}>
          {rider ? (
            <LiveSummary rider={rider} isOwn={isOwn} />
          ) : (
            <RiderIdentity name={name} description={isOwn ? 'You' : describeRelation(profile)}>
              <Pill label="Not live" />
            </RiderIdentity>
          )}
          {profile && <RiderHistory profile={profile} />}
          {!profile && profileQuery.error && !error && (
            <Banner
              message="Couldn’t load this rider’s profile."
              action={{ label: 'Retry', onPress: retry }}
            />
          )}
          {!isOwn && (
            <Button
              label="Block or report"
              variant="plain"
              icon="flag-outline"
              onPress={() => setOpenSheet('actions')}
            />
          )}
        </View>
      </ScrollView>
      {!isOwn && (
        <ButtonBar>
          {rider && (
            <>
              <BarButton
                label="Navigate"
                icon="navigate"
                onPress={() => router.push(`/rider/${userId}/navigate`)}
              />
              <BarButton
                label="Compare"
                variant="secondary"
                onPress={() => router.push(`/rider/${userId}/compare`)}
              />
            </>
          )}
          <BarButton
            label={profile?.isFollowing ? 'Unfollow' : 'Follow'}
            variant={rider || profile?.isFollowing ? 'secondary' : 'primary'}
            isDisabled={!profile}
            onPress={() => setOpenSheet('follow')}
          />
        </ButtonBar>
      )}
      {openSheet === 'follow' && profile && <FollowSheet user={profile} onClose={closeSheet} />}
      {openSheet === 'actions' && (
        <RiderActionsSheet
          user={profile ?? { id: userId, displayName: name }}
          onClose={closeSheet}
          onBlocked={leaveScreen}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
