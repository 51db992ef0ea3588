import { useLocalSearchParams } from 'expo-router';

import { SessionDetail } from '@/components/analysis/SessionDetail';
import { SessionGate } from '@/components/analysis/SessionGate';
import { useGetSessionTrackQuery } from '@/store/sessionApi';

export default function SessionDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Starts reading the track together with the session, not after it.
  useGetSessionTrackQuery(id);
  return (
    <SessionGate sessionId={id}>
      {(session) => <SessionDetail key={id} session={session} />}
    </SessionGate>
  );
}
