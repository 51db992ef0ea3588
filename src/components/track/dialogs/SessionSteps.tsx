import { useAppSelector } from '@/hooks/useAppStore';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRecordingValues } from '@/hooks/useRecordingValues';
import { createDefaultTitle } from '@/lib/recording/defaultTitle';
import { getLastActivityMs } from '@/lib/recording/recording';
import { selectIsLive, selectRecording } from '@/store/trackingSelectors';
import { formatAge } from '@/utils/duration';

import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { MetricGrid } from '../../common/MetricGrid';
import { TrackMetricTile } from '../TrackMetricTile';
import type { TrackActions } from '../useTrackActions';

const SUMMARY_METRICS = ['distanceM', 'durationS', 'maxSpeedMs'] as const;

function SessionSummary() {
  const values = useRecordingValues();
  return (
    <Card>
      <MetricGrid>
        {SUMMARY_METRICS.map((metric) => (
          <TrackMetricTile key={metric} metric={metric} values={values} variant="numeralSmall" />
        ))}
      </MetricGrid>
    </Card>
  );
}

export function SaveStep({ actions }: { actions: TrackActions }) {
  const hasPoints = useAppSelector((state) => Boolean(state.services.recording?.lastPoint));
  return (
    <>
      <SessionSummary />
      {!hasPoints && (
        <AppText color="secondaryText">No GPS position has been recorded yet.</AppText>
      )}
      <Button label="Save" onPress={actions.saveSession} />
      <Button label="Keep recording" variant="secondary" onPress={actions.closeDialog} />
      <Button
        label="Discard"
        variant="plain"
        onPress={() => actions.openDialog({ step: 'discard' })}
      />
    </>
  );
}

export function DiscardStep({ actions }: { actions: TrackActions }) {
  return (
    <>
      <AppText color="secondaryText">
        The track and its statistics are deleted for good. Photos stay in your photo library.
      </AppText>
      <SessionSummary />
      <Button
        label="Discard for good"
        icon="trash-outline"
        variant="danger"
        onPress={actions.discardSession}
      />
      <Button label="Keep it" variant="secondary" onPress={actions.closeDialog} />
    </>
  );
}

export function InterruptedStep({ actions }: { actions: TrackActions }) {
  const timeMs = useCurrentTime(60_000);
  const recording = useAppSelector(selectRecording);
  const isLive = useAppSelector(selectIsLive);
  if (!recording) return null;

  const title = createDefaultTitle(recording.session.sport, recording.session.startedAtMs);
  const age = formatAge((timeMs - getLastActivityMs(recording)) / 1000);
  const requestSave = () =>
    actions.needsAssistance
      ? actions.openDialog({ step: 'statusBeforeStop' })
      : actions.saveSession();
  return (
    <>
      <AppText color="secondaryText">
        “{title}” stopped recording {age} ago. Save ends the session at that point. Continue records
        from where you are now
        {isLive ? ' and shares your position live again.' : '.'}
      </AppText>
      <SessionSummary />
      <Button label="Save" onPress={requestSave} />
      <Button label="Continue" variant="secondary" onPress={actions.continueSession} />
      <Button
        label="Discard"
        variant="plain"
        onPress={() => actions.openDialog({ step: 'discard' })}
      />
    </>
  );
}
