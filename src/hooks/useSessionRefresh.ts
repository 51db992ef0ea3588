import { useCallback, useEffect, useState } from 'react';

import { useAppSelector } from './useAppStore';
import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from './useServices';
import { useUserId } from './useUserId';

/** Returning from a session's detail should not fetch the list again. */
const MAX_LIST_AGE_MS = 60_000;

export interface SessionRefresh {
  /** False until the first attempt for this user has succeeded or failed. */
  hasSettled: boolean;
  error: unknown;
  /** Only for a refresh that the user asked for. */
  isRefreshing: boolean;
  refresh(): void;
}

/** Fetches the account's sessions when the screen opens, on reconnect, and on demand. */
export function useSessionRefresh(): SessionRefresh {
  const { sessionDownloader, reportFailure } = useServices();
  const userId = useUserId();
  const isActive = useIsScreenActive();
  const isOnline = useAppSelector((state) => state.services.isOnline);
  const [result, setResult] = useState<{ userId: string | null; error: unknown } | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshSessions = useCallback(
    (maxAgeMs: number) =>
      sessionDownloader.refreshSessions(maxAgeMs).then(
        () => setResult({ userId, error: null }),
        (error: unknown) => {
          reportFailure(error);
          setResult({ userId, error });
        },
      ),
    [sessionDownloader, reportFailure, userId],
  );

  useEffect(() => {
    if (isActive) void refreshSessions(MAX_LIST_AGE_MS);
  }, [isActive, isOnline, refreshSessions]);

  const hasSettled = result?.userId === userId;
  return {
    hasSettled,
    error: hasSettled ? result.error : null,
    isRefreshing,
    refresh: () => {
      setIsRefreshing(true);
      void refreshSessions(0).then(() => setIsRefreshing(false));
    },
  };
}
