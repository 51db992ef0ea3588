import { Stack, useLocalSearchParams } from 'expo-router';

import { SessionDetail } from '@/components/analysis/SessionDetail';
import { SessionGate } from '@/components/analysis/SessionGate';
import { useGetSessionTrackQuery } from '@/store/sessionApi';

export default function SessionDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Starts reading the track together with the session, not after it.
  useGetSessionTrackQuery(id);
  return (
    <>
      {/* From iOS 26 a swipe anywhere goes back by default, which would take the chart's drag. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <SessionGate sessionId={id}>
        {(session) => <SessionDetail key={id} session={session} />}
      </SessionGate>
    </>
  );
}
