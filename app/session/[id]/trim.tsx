import { Stack, useLocalSearchParams } from 'expo-router';

import { SessionLoader } from '@/components/analysis/SessionLoader';
import { SessionTrim } from '@/components/analysis/SessionTrim';

export default function SessionTrimRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      {/* The start handle lies where iOS's back swipe begins. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <SessionLoader sessionId={id} title="Trim">
        {(session) => <SessionTrim session={session} />}
      </SessionLoader>
    </>
  );
}
