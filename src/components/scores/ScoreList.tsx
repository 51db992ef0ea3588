import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useListScoresQuery, type HighScoreEntry, type ListScoresApiArg } from '@/api/generated';
import { spacing } from '@/constants/theme';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { usePendingSessionChangeCount } from '@/hooks/usePendingSessionChangeCount';
import { createThemedStyles } from '@/hooks/useTheme';
import { useUserId } from '@/hooks/useUserId';

import { Button } from '../common/Button';
import { ErrorView } from '../common/ErrorView';
import { RefreshFailureBanner } from '../common/RefreshFailureBanner';
import { SkeletonList } from '../common/Skeleton';
import { StateView } from '../common/StateView';
import { RiderActionsSheet } from '../friends/RiderActionsSheet';
import { ScoreRow } from './ScoreRow';

export function ScoreList({ filters }: { filters: ListScoresApiArg }) {
  const styles = useStyles();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const userId = useUserId();
  const [selectedEntry, setSelectedEntry] = useState<HighScoreEntry | null>(null);
  const { currentData, error, isFetching, refetch } = useListScoresQuery(filters);
  const isActive = useIsScreenActive();
  const pendingChangeCount = usePendingSessionChangeCount();

  // The drawer keeps this screen mounted, and an upload or deletion can arrive at any time.
  useEffect(() => {
    if (isActive) void refetch();
  }, [isActive, pendingChangeCount, refetch]);

  if (!currentData) {
    if (!error || isFetching) return <SkeletonList />;
    return <ErrorView error={error} subject="high scores" onRetry={refetch} />;
  }

  const { entries, ownBest } = currentData;
  const openEntry = (entry: HighScoreEntry) =>
    entry.userId === userId ? router.push(`/session/${entry.sessionId}`) : setSelectedEntry(entry);

  return (
    <>
      <RefreshFailureBanner error={error} onRetry={refetch} />
      {entries.length === 0 ? (
        <StateView
          icon="trophy-outline"
          title="No scores yet"
          message="Upload a session and first place is yours."
        >
          <Button label="My Sessions" onPress={() => router.navigate('/sessions')} />
        </StateView>
      ) : (
        <FlashList
          key={JSON.stringify(filters)}
          data={entries}
          keyExtractor={(entry) => entry.sessionId}
          renderItem={({ item }) => <ScoreRow entry={item} onPress={openEntry} />}
          ItemSeparatorComponent={Separator}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: ownBest ? 0 : insets.bottom }}
        />
      )}
      {ownBest && (
        <View style={[styles.ownBest, { paddingBottom: insets.bottom }]}>
          <ScoreRow entry={ownBest} isPinned onPress={openEntry} />
        </View>
      )}
      {selectedEntry && (
        <RiderActionsSheet
          user={{ id: selectedEntry.userId, displayName: selectedEntry.displayName }}
          sessionId={selectedEntry.sessionId}
          onViewRider={() => router.push(`/rider/${selectedEntry.userId}`)}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </>
  );
}

function Separator() {
  return <View style={useStyles().separator} />;
}

const useStyles = createThemedStyles((colors) => ({
  separator: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
  ownBest: { borderTopWidth: 1, borderTopColor: colors.accent, backgroundColor: colors.card },
}));
