import { useLocalSearchParams } from 'expo-router';

import { RiderDetailScreen } from '@/components/rider/RiderDetailScreen';

export default function RiderDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RiderDetailScreen userId={id} />;
}
