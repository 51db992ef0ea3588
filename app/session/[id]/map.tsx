import { useLocalSearchParams } from 'expo-router';

import { FullSessionMap } from '@/components/analysis/FullSessionMap';
import { SessionLoader } from '@/components/analysis/SessionLoader';

export default function SessionMapRoute() {
  const { id, averageId } = useLocalSearchParams<{ id: string; averageId?: string }>();
  return (
    <SessionLoader sessionId={id}>
      {(session) => <FullSessionMap session={session} initialAverageId={averageId} />}
    </SessionLoader>
  );
}
