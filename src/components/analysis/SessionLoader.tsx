import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import type { LocalSession } from '@/lib/sessions/localSession';
import { useGetLocalSessionQuery } from '@/store/sessionApi';

import { Button } from '../common/Button';
import { ErrorView } from '../common/ErrorView';
import { Screen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';
import { StateView } from '../common/StateView';

interface SessionLoaderProps {
  sessionId: string;
  /** Default: the session's title. */
  title?: string;
  children(session: LocalSession): ReactNode;
}

/** A screen about one session, with its loading, error and missing states. */
export function SessionLoader({ sessionId, title, children }: SessionLoaderProps) {
  const { currentData: session, error, refetch } = useGetLocalSessionQuery(sessionId);

  function renderBody() {
    if (session) return children(session);
    if (session === null) return <MissingSession />;
    if (error) return <ErrorView error={error} subject="this session" onRetry={refetch} />;
    return <SessionSkeleton />;
  }

  return <Screen title={title ?? session?.title ?? 'Session'}>{renderBody()}</Screen>;
}

function MissingSession() {
  const router = useRouter();
  return (
    <StateView
      icon="map-outline"
      title="Session not found"
      message="It was deleted, or it belongs to another account."
    >
      <Button label="Open My Sessions" onPress={() => router.dismissTo('/sessions')} />
    </StateView>
  );
}

export function SessionSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      <Skeleton height={230} radius={0} />
      <View style={styles.blocks}>
        <Skeleton width="45%" height={16} />
        <Skeleton height={56} />
        <Skeleton height={140} radius={radii.md} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden' },
  blocks: { gap: spacing.lg, padding: spacing.lg },
});
