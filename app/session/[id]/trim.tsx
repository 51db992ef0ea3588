import { Stack, useLocalSearchParams } from 'expo-router';

import { SessionGate } from '@/components/analysis/SessionGate';
import { SessionTrim } from '@/components/analysis/SessionTrim';

export default function SessionTrimRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      {/* The start handle lies where iOS's back swipe begins. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <SessionGate sessionId={id} title="Trim">
        {(session) => <SessionTrim session={session} />}
      </SessionGate>
    </>
  );
}
