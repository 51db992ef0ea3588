import { useAppSelector } from '@/hooks/useAppStore';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { PRE_START_HINT_BELOW_PCT } from '@/lib/battery/batteryWarning';
import { STORAGE_FULL_NOTICE } from '@/lib/recording/trackingServices';
import {
  selectIsInterrupted,
  selectIsLivePaused,
  selectIsRecording,
  selectIsTaskRunning,
  selectRunningLiveSession,
} from '@/store/trackingSelectors';

import { Banner } from '../common/Banner';
import { LOCATION_PROBLEM_TEXTS } from './dialogs/PermissionSteps';
import type { TrackDialog } from './dialogs/trackDialog';
import { RiderStatusBanner } from './RiderStatusBanner';

/** The panel's banners, most urgent first. Without `openDialog` they have no actions. */
export function TrackNotices({ openDialog }: { openDialog?(dialog: TrackDialog): void }) {
  const { access, problem } = useLocationAccess();
  const isRecording = useAppSelector(selectIsRecording);
  const isInterrupted = useAppSelector(selectIsInterrupted);
  const isLivePaused = useAppSelector(selectIsLivePaused);
  const isReplaced = useAppSelector((state) => selectRunningLiveSession(state)?.isReplaced);
  const isStorageFull = useAppSelector((state) => state.services.recording?.hasUnsavedPoints);
  const batteryLevelPct = useAppSelector((state) => state.services.batteryLevelPct);
  const isRunning = useAppSelector(selectIsTaskRunning);

  const createAction = (label: string, dialog: TrackDialog) =>
    openDialog && { label, onPress: () => openDialog(dialog) };

  return (
    <>
      <RiderStatusBanner action={createAction('Change', { step: 'riderStatus' })} />
      {isInterrupted && (
        <Banner
          icon="pause-circle-outline"
          title="Not recording"
          message="continue or save"
          action={createAction('Choose', { step: 'interrupted' })}
        />
      )}
      {isStorageFull && (
        <Banner
          tone="danger"
          message={`${STORAGE_FULL_NOTICE.title}. ${STORAGE_FULL_NOTICE.body}`}
        />
      )}
      {problem && (
        <Banner
          tone={isRunning ? 'danger' : problem === 'undetermined' ? 'info' : 'warning'}
          icon="location-outline"
          message={LOCATION_PROBLEM_TEXTS[problem].summary}
          action={createAction(problem === 'undetermined' ? 'Allow' : 'Fix', { step: 'location' })}
        />
      )}
      {isRunning && isLivePaused && (
        <Banner icon="cloud-offline-outline" title="Live paused" message="still recording" />
      )}
      {isReplaced && (
        <Banner
          icon="phone-portrait-outline"
          title="Live moved to your other phone"
          message="still recording"
        />
      )}
      {isRunning && !problem && access?.permission === 'foreground' && (
        <Banner
          message="Without “Always” location, tracking may stop in the background."
          action={createAction('Fix', { step: 'backgroundLocation' })}
        />
      )}
      {!isRecording && batteryLevelPct !== null && batteryLevelPct < PRE_START_HINT_BELOW_PCT && (
        <Banner
          icon="battery-half-outline"
          message={`Battery at ${batteryLevelPct} %. Live tracking uses more power.`}
        />
      )}
    </>
  );
}
