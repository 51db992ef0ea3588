import { useLocalSearchParams } from 'expo-router';

import { SessionDetail } from '@/components/analysis/SessionDetail';
import { SessionLoader } from '@/components/analysis/SessionLoader';
import { useGetRecordedTrackQuery } from '@/store/sessionApi';

export default function SessionDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Starts reading the track together with the session, not after it.
  useGetRecordedTrackQuery(id);
  return (
    <SessionLoader sessionId={id}>
      {(session) => <SessionDetail key={id} session={session} />}
    </SessionLoader>
  );
}
