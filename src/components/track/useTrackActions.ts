import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useUserId } from '@/hooks/useUserId';
import { findLocationProblem } from '@/lib/recording/locationMonitor';
import {
  continueRecording,
  discardRecording,
  saveRecording,
  startRecording,
} from '@/lib/recording/recordingActions';
import {
  selectIsInterrupted,
  selectIsLive,
  selectIsRecording,
  selectRunningRiderStatus,
} from '@/store/trackingSelectors';

import type { TrackDialog } from './dialogs/trackDialog';

export type TrackActions = ReturnType<typeof useTrackActions>;

/** Track's commands, and the dialog step that each leads to. */
export function useTrackActions() {
  const services = useServices();
  const { device, livePublisher, locationMonitor, preferences } = services;
  const router = useRouter();
  const showToast = useToast();
  const userId = useUserId();
  const isRecording = useAppSelector(selectIsRecording);
  const isInterrupted = useAppSelector(selectIsInterrupted);
  const isLive = useAppSelector(selectIsLive);
  const needsAssistance = useAppSelector(selectRunningRiderStatus) !== 'ok';

  const [dialog, setDialog] = useState<TrackDialog | null>(
    isInterrupted ? { step: 'interrupted' } : null,
  );
  // Live that was switched on before Start applies to one session of that user.
  const [armedUserId, setArmedUserId] = useState<string | null>(null);
  const isLiveArmed = userId !== null && armedUserId === userId;
  // Start acts on the toggle as it was at the press, so the toggle waits until it has finished.
  const [isStarting, setIsStarting] = useState(false);

  function runAction(failureMessage: string, action: () => Promise<void>): void {
    action().catch((error: unknown) => {
      services.reportFailure(error);
      setDialog(null);
      showToast(failureMessage, 'danger');
    });
  }

  /** Runs `action` if location access allows recording; otherwise explains, then calls `retry`. */
  function runWithLocation(retry: () => void, action: () => Promise<void>): void {
    setIsStarting(true);
    runAction('Could not start recording. Check free storage and try again.', async () => {
      try {
        if (findLocationProblem(await locationMonitor.refreshAccess())) {
          return setDialog({ step: 'location', onReady: retry });
        }
        await action();
        device.system.playHaptic('impact');
      } finally {
        setIsStarting(false);
      }
    });
  }

  function enableLive(): void {
    if (userId === null) return;
    runAction('Could not switch Live on. Try again.', () => livePublisher.enableLive(userId));
  }

  function startSession(): void {
    runWithLocation(startSession, async () => {
      await startRecording(services);
      if (isLiveArmed) enableLive();
      setArmedUserId(null);
      const shouldOfferNotifications =
        !preferences.get().wereNotificationsOffered &&
        (await device.notifications.getPermission()) === 'undetermined';
      setDialog(shouldOfferNotifications ? { step: 'notifications' } : null);
    });
  }

  function continueSession(): void {
    runWithLocation(continueSession, async () => {
      await continueRecording(services);
      setDialog(null);
    });
  }

  function requestStop(): void {
    if (isInterrupted) setDialog({ step: 'interrupted' });
    else setDialog({ step: needsAssistance ? 'statusBeforeStop' : 'save' });
  }

  function saveSession(): void {
    runAction(
      'Could not save. Your session is still here: free up storage and try again.',
      async () => {
        const sessionId = await saveRecording(services);
        if (sessionId === null) return;
        device.system.playHaptic('success');
        setDialog(null);
        router.push(`/session/${sessionId}`);
      },
    );
  }

  function discardSession(): void {
    runAction('Could not discard the session. Try again.', async () => {
      await discardRecording(services);
      device.system.playHaptic('impact');
      setDialog(null);
    });
  }

  function switchLiveOn(): void {
    if (isRecording) enableLive();
    else setArmedUserId(userId);
  }

  function switchLiveOff(): void {
    setDialog(null);
    setArmedUserId(null);
    runAction('Live is off, but your last position may stay visible for a while.', () =>
      livePublisher.disableLive(),
    );
  }

  function toggleLive(): void {
    if (isLive && needsAssistance) setDialog({ step: 'statusBeforeLiveOff' });
    else if (isLive || isLiveArmed) switchLiveOff();
    else if (preferences.get().liveNoticeUserId !== userId) setDialog({ step: 'liveNotice' });
    else switchLiveOn();
  }

  function acceptLiveNotice(): void {
    services.runDetached(preferences.update({ liveNoticeUserId: userId }));
    switchLiveOn();
    const isForegroundOnly = locationMonitor.access.get()?.permission === 'foreground';
    setDialog(isForegroundOnly ? { step: 'backgroundLocation' } : null);
  }

  return {
    dialog,
    isStarting,
    isLiveArmed,
    isLiveOn: isLive || isLiveArmed,
    needsAssistance,
    openDialog: (nextDialog: TrackDialog) => setDialog(nextDialog),
    closeDialog: () => setDialog(null),
    startSession,
    continueSession,
    requestStop,
    saveSession,
    discardSession,
    toggleLive,
    switchLiveOff,
    acceptLiveNotice,
  };
}
