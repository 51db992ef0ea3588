import type { ReactNode } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import {
  selectIsInterrupted,
  selectRunningLiveSession,
  selectRunningRiderStatus,
} from '@/store/trackingSelectors';

import { Sheet } from '../../common/Sheet';
import type { TrackActions } from '../useTrackActions';
import { LiveNoticeStep } from './LiveNoticeStep';
import {
  BackgroundLocationStep,
  LOCATION_PROBLEM_TEXTS,
  LocationStep,
  NotificationsStep,
} from './PermissionSteps';
import { RiderStatusStep, StatusCheckStep, UnsentStatusStep } from './RiderStatusSteps';
import { DiscardStep, InterruptedStep, SaveStep } from './SessionSteps';
import type { TrackDialog } from './trackDialog';

/** All of Track's dialogs share one sheet, so that one can lead to the next. */
export function TrackSheet({ actions }: { actions: TrackActions }) {
  const { problem } = useLocationAccess();
  const riderStatus = useAppSelector(selectRunningRiderStatus);
  const isInterrupted = useAppSelector(selectIsInterrupted);
  const isStatusPending = useAppSelector(
    (state) => selectRunningLiveSession(state)?.statusDelivery === 'pending',
  );
  const { closeDialog, openDialog } = actions;
  const openSaveStep = () => openDialog({ step: 'save' });
  const statusQuestion = riderStatus === 'needs_help' ? 'Still need help?' : 'Still need a pickup?';

  function renderStep(dialog: TrackDialog): { title: string; content: ReactNode } {
    switch (dialog.step) {
      case 'location':
        return {
          title: LOCATION_PROBLEM_TEXTS[problem ?? 'resolved'].title,
          content: <LocationStep onReady={dialog.onReady} onClose={closeDialog} />,
        };
      case 'backgroundLocation':
        return {
          title: 'Keep tracking in your pocket',
          content: <BackgroundLocationStep onClose={closeDialog} />,
        };
      case 'notifications':
        return {
          title: 'Get battery warnings?',
          content: <NotificationsStep onClose={closeDialog} />,
        };
      case 'liveNotice':
        return {
          title: 'Who will see you',
          content: <LiveNoticeStep onAccept={actions.acceptLiveNotice} onClose={closeDialog} />,
        };
      case 'riderStatus':
        return { title: 'Your status', content: <RiderStatusStep /> };
      case 'statusBeforeStop':
        if (isStatusPending && !isInterrupted) {
          return {
            title: 'Status not sent yet',
            content: <UnsentStatusStep onProceed={openSaveStep} onClose={closeDialog} />,
          };
        }
        return {
          title: statusQuestion,
          content: (
            <StatusCheckStep
              cancelLabel={isInterrupted ? 'Not now' : 'Keep recording'}
              onProceed={isInterrupted ? actions.saveSession : openSaveStep}
              onClose={closeDialog}
            />
          ),
        };
      case 'statusBeforeLiveOff':
        return {
          title: statusQuestion,
          content: (
            <StatusCheckStep
              cancelLabel="Stay live"
              onProceed={actions.switchLiveOff}
              onClose={closeDialog}
            />
          ),
        };
      case 'interrupted':
        return { title: 'Continue or save?', content: <InterruptedStep actions={actions} /> };
      case 'save':
        return { title: 'Save session?', content: <SaveStep actions={actions} /> };
      case 'discard':
        return { title: 'Discard session?', content: <DiscardStep actions={actions} /> };
    }
  }

  if (!actions.dialog) return null;
  const { title, content } = renderStep(actions.dialog);
  return (
    <Sheet isVisible title={title} onClose={closeDialog}>
      {content}
    </Sheet>
  );
}
