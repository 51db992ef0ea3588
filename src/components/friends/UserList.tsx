import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { isValidElement, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { UserSummary } from '@/api/generated';
import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { describeRelation } from '@/lib/riders/relation';

import { FollowSheet } from './FollowSheet';
import { RiderActionsSheet } from './RiderActionsSheet';
import { UserRow } from './UserRow';

interface UserListProps {
  users: readonly UserSummary[];
  emptyMessage: string;
  /** Keyed rows above the users. Unlike a list header, each is mounted only while in view. */
  leadingRows?: readonly ReactElement[];
  /** Offers remove, report and block in place of Unfollow. */
  isFollowerList?: boolean;
}

/** Users with the follow action that fits each. A row opens Rider Detail. */
export function UserList({
  users,
  emptyMessage,
  leadingRows = [],
  isFollowerList = false,
}: UserListProps) {
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const isNarrowWindow = useIsNarrowWindow();
  const [sheet, setSheet] = useState<{ kind: 'follow' | 'actions'; user: UserSummary } | null>(
    null,
  );
  const closeSheet = () => setSheet(null);

  const renderUser = (user: UserSummary) => {
    const followLabel = user.isFollower && !isNarrowWindow ? 'Follow back' : 'Follow';
    return (
      <UserRow
        name={user.displayName}
        description={describeRelation(user)}
        onPress={() => router.push(`/rider/${user.id}`)}
      >
        {!(isFollowerList && user.isFollowing) && (
          <Chip
            label={user.isFollowing ? 'Unfollow' : followLabel}
            isSelected={!user.isFollowing}
            onPress={() => setSheet({ kind: 'follow', user })}
          />
        )}
        {isFollowerList && (
          <IconButton
            icon="ellipsis-horizontal"
            label={`More for ${user.displayName}`}
            variant="plain"
            color="secondaryText"
            onPress={() => setSheet({ kind: 'actions', user })}
          />
        )}
      </UserRow>
    );
  };

  return (
    <>
      <FlashList
        data={[...leadingRows, ...users]}
        keyExtractor={(item) => (isValidElement(item) ? String(item.key) : item.id)}
        getItemType={(item) => (isValidElement(item) ? 'leading' : 'user')}
        renderItem={({ item }) => (isValidElement(item) ? item : renderUser(item))}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: insets.bottom + spacing.lg,
        }}
        ListFooterComponent={
          users.length === 0 ? (
            <AppText color="secondaryText" style={styles.empty}>
              {emptyMessage}
            </AppText>
          ) : null
        }
      />
      {sheet?.kind === 'follow' && <FollowSheet user={sheet.user} onClose={closeSheet} />}
      {sheet?.kind === 'actions' && <RiderActionsSheet user={sheet.user} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({ empty: { padding: spacing.xl, textAlign: 'center' } });
