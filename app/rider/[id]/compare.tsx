import { useLocalSearchParams } from 'expo-router';

import { CompareScreen } from '@/components/rider/CompareScreen';

export default function CompareRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CompareScreen userId={id} />;
}
