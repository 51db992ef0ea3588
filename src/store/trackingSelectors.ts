import type { RiderStatus } from '@/api/generated';
import type { LiveSession } from '@/lib/live/liveSession';

import type { RootState } from './store';

export const selectRecording = (state: RootState) => state.services.recording;
export const selectIsRecording = (state: RootState) => state.services.recording !== null;
export const selectIsInterrupted = (state: RootState) =>
  state.services.recording?.isInterrupted ?? false;

/** Whether the location task runs, which also retries urgent requests on a locked phone. */
export const selectIsTaskRunning = (state: RootState) =>
  selectIsRecording(state) && !selectIsInterrupted(state);

/** The signed-in user's latest live session, which may have ended. */
export function selectOwnLiveSession({ services }: RootState): LiveSession | null {
  return services.live?.ownerId === services.account.user?.id ? services.live : null;
}

/** The live state of the running session, or null if it has never been live. */
export function selectRunningLiveSession({ services }: RootState): LiveSession | null {
  return services.live?.sessionId === services.recording?.session.id ? services.live : null;
}

export const selectIsLive = (state: RootState) =>
  selectRunningLiveSession(state)?.isEnabled ?? false;

export const selectRunningRiderStatus = (state: RootState): RiderStatus =>
  selectRunningLiveSession(state)?.riderStatus ?? 'ok';

export function selectIsLivePaused(state: RootState): boolean {
  const { isOnline, liveConnection } = state.services;
  return selectIsLive(state) && (!isOnline || liveConnection === 'paused');
}
