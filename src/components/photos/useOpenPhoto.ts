import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import type { LocalPhoto } from '@/lib/photos/localPhoto';

/** Returns the function that opens a photo in the full-screen viewer. */
export function useOpenPhoto(): (photo: LocalPhoto) => void {
  const router = useRouter();
  return useCallback(
    ({ id, sessionId }) => router.navigate(`/session/${sessionId}/photos?photoId=${id}`),
    [router],
  );
}
