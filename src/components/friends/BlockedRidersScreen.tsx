import { useState } from 'react';
import { View } from 'react-native';

import type { UserSummary } from '@/api/generated';
import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import { ErrorView } from '@/components/common/ErrorView';
import { RefreshFailureBanner } from '@/components/common/RefreshFailureBanner';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Sheet } from '@/components/common/Sheet';
import { SkeletonList } from '@/components/common/Skeleton';
import { StateView } from '@/components/common/StateView';
import { AccountGate } from '@/components/live/AccountGate';
import { useListBlocksQuery, useUnblockUserMutation } from '@/store/ridersApi';

import { RequestButtons } from './RequestButtons';
import { UserRow } from './UserRow';

const TITLE = 'Blocked riders';
const GUEST_PROMPT = {
  icon: 'ban-outline',
  title: 'Sign in to see blocked riders',
  message: 'Blocks belong to your account. No one can see you as a guest.',
} as const;

export function BlockedRidersScreen() {
  return (
    <AccountGate title={TITLE} prompt={GUEST_PROMPT}>
      <Screen title={TITLE}>
        <BlockedRiders />
      </Screen>
    </AccountGate>
  );
}

function BlockedRiders() {
  const { data: users, error, refetch } = useListBlocksQuery();
  const [selectedUser, setSelectedUser] = useState<UserSummary | null>(null);

  if (!users) {
    return error ? (
      <ErrorView error={error} subject="blocked riders" onRetry={refetch} />
    ) : (
      <SkeletonList rowCount={3} />
    );
  }
  return (
    <>
      <RefreshFailureBanner error={error} onRetry={refetch} />
      {users.length === 0 ? (
        <StateView
          icon="ban-outline"
          title="No one is blocked"
          message="To block a rider, open them on the Live Map, in Friends or in High Scores."
        />
      ) : (
        <ScrollContent>
          <AppText color="secondaryText">
            You and these riders don’t see each other anywhere in Gustline.
          </AppText>
          <View>
            {users.map((user) => (
              <UserRow key={user.id} name={user.displayName} description="Blocked">
                <Chip label="Unblock" onPress={() => setSelectedUser(user)} />
              </UserRow>
            ))}
          </View>
        </ScrollContent>
      )}
      {selectedUser && <UnblockSheet user={selectedUser} onClose={() => setSelectedUser(null)} />}
    </>
  );
}

function UnblockSheet({ user, onClose }: { user: UserSummary; onClose(): void }) {
  const [unblockUser] = useUnblockUserMutation();
  return (
    <Sheet isVisible title={`Unblock ${user.displayName}?`} onClose={onClose}>
      <AppText color="secondaryText">
        They can find and follow you again, and see you whenever you are live for everyone.
      </AppText>
      <RequestButtons
        label="Unblock rider"
        successMessage={`${user.displayName} is unblocked`}
        sendRequest={() => unblockUser({ userId: user.id })}
        onDone={onClose}
        onCancel={onClose}
      />
    </Sheet>
  );
}
