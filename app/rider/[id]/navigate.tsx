import { useLocalSearchParams } from 'expo-router';

import { NavigateScreen } from '@/components/rider/NavigateScreen';

export default function NavigateRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NavigateScreen userId={id} />;
}
