import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

/** An unknown link opens Track. `Redirect` would stack a second drawer on the running one. */
export default function NotFoundRoute() {
  const router = useRouter();
  useFocusEffect(useCallback(() => router.dismissTo('/'), [router]));
  return null;
}
