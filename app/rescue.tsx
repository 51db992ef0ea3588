import { useLocalSearchParams, useRouter } from 'expo-router';

import { RescueSheet } from '@/components/rescue/RescueSheet';
import { parseRiderPosition, type RescueRouteParameters } from '@/lib/rescue/rescuePosition';

export default function RescueRoute() {
  const router = useRouter();
  const parameters = useLocalSearchParams<RescueRouteParameters>();
  return (
    <RescueSheet riderPosition={parseRiderPosition(parameters)} onClose={() => router.dismiss()} />
  );
}
