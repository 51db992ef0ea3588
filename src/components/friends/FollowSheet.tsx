import { useState } from 'react';
import { View } from 'react-native';

import type { UserSummary } from '@/api/generated';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { useFollowUserMutation, useUnfollowUserMutation } from '@/store/ridersApi';

import { RequestButtons } from './RequestButtons';

interface FollowSheetProps {
  user: UserSummary;
  onClose(): void;
}

/** Says what following or unfollowing `user` changes, then does it. Mount it to show it. */
export function FollowSheet({ user, onClose }: FollowSheetProps) {
  // The request refreshes `user`, which must not turn the open sheet into its opposite.
  const [isUnfollowing] = useState(user.isFollowing);
  const Content = isUnfollowing ? UnfollowConfirmation : FollowExplanation;
  return (
    <Sheet
      isVisible
      title={`${isUnfollowing ? 'Unfollow' : 'Follow'} ${user.displayName}?`}
      onClose={onClose}
    >
      <Content user={user} onClose={onClose} />
    </Sheet>
  );
}

function FollowExplanation({ user: { id, displayName, isFollower }, onClose }: FollowSheetProps) {
  const [followUser] = useFollowUserMutation();
  return (
    <>
      <View>
        <ListRow
          icon="trophy-outline"
          title="You see their bests"
          description="Their personal bests and recent sessions, without tracks or photos. They see that you follow them."
        />
        <ListRow
          icon="people-outline"
          title={
            isFollower
              ? 'They follow you, so you become friends'
              : 'If they follow back, you’re friends'
          }
          description="Friends see each other’s live position and track, even when hidden from everyone else, plus battery and status. If one loses signal or needs help, the other keeps the last position for 24 hours."
        />
      </View>
      <RequestButtons
        label={isFollower ? 'Become friends' : 'Start following'}
        successMessage={
          isFollower ? `You and ${displayName} are friends` : `You follow ${displayName}`
        }
        sendRequest={() => followUser({ userId: id })}
        onDone={onClose}
        onCancel={onClose}
      />
    </>
  );
}

function UnfollowConfirmation({
  user: { id, displayName, isFollower },
  onClose,
}: FollowSheetProps) {
  const [unfollowUser] = useUnfollowUserMutation();
  return (
    <>
      <AppText color="secondaryText">
        {isFollower
          ? 'You will no longer be friends. Neither of you will see the other’s status, battery or last known position.'
          : 'You will no longer see their personal bests and recent sessions.'}
      </AppText>
      <RequestButtons
        label="Stop following"
        isDestructive
        successMessage={`You no longer follow ${displayName}`}
        sendRequest={() => unfollowUser({ userId: id })}
        onDone={onClose}
        onCancel={onClose}
      />
    </>
  );
}
