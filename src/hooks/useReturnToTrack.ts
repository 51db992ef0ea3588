import { useRouter } from 'expo-router';

/** Closes any stacked screens and shows Track. */
export function useReturnToTrack(): () => void {
  const router = useRouter();
  return () => {
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
  };
}
