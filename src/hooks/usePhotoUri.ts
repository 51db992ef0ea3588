import { useEffect, useState } from 'react';

import { useAppSelector } from './useAppStore';
import { useServices } from './useServices';

interface PhotoSource {
  /** Null while loading and after a failure. */
  uri: string | null;
  hasFailed: boolean;
  retry(): void;
}

/**
 * The photo's local file, downloaded first if necessary. It is not a `localApi` query, because a
 * pending query delays every refresh of that API and a download can take minutes.
 */
export function usePhotoUri(photoId: string): PhotoSource {
  const { photoStore, reportFailure } = useServices();
  const isOnline = useAppSelector((state) => state.services.isOnline);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ photoId: string; uri: string | null } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    photoStore.getPhotoUri(photoId).then(
      (uri) => isCurrent && setResult({ photoId, uri }),
      (error: unknown) => {
        reportFailure(error);
        if (isCurrent) setResult({ photoId, uri: null });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [photoStore, photoId, reportFailure, isOnline, retryCount]);

  const isSettled = result?.photoId === photoId;
  return {
    uri: isSettled ? result.uri : null,
    hasFailed: isSettled && result.uri === null,
    retry: () => {
      setResult(null);
      setRetryCount(retryCount + 1);
    },
  };
}
