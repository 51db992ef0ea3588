import { useLocalSearchParams } from 'expo-router';

import { FullSessionMap } from '@/components/analysis/FullSessionMap';
import { SessionGate } from '@/components/analysis/SessionGate';

export default function SessionMapRoute() {
  const { id, averageId } = useLocalSearchParams<{ id: string; averageId?: string }>();
  return (
    <SessionGate sessionId={id}>
      {(session) => <FullSessionMap session={session} initialAverageId={averageId} />}
    </SessionGate>
  );
}
