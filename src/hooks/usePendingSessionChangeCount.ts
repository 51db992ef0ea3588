import { isSessionResource } from '@/lib/sessions/sessionContext';

import { useAppSelector } from './useAppStore';

/** The uploads, edits and deletions of sessions and photos that the server has yet to receive. */
export function usePendingSessionChangeCount(): number {
  return useAppSelector(
    ({ services }) =>
      services.pendingRequests.filter(({ resource }) => isSessionResource(resource)).length,
  );
}
