import { useRouter } from 'expo-router';

import { Button } from '@/components/common/Button';
import { RefreshFailureBanner } from '@/components/common/RefreshFailureBanner';
import { RescueButton } from '@/components/common/RescueButton';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { StateView } from '@/components/common/StateView';
import { AccountGate } from '@/components/live/AccountGate';
import { AssistanceBanner } from '@/components/live/AssistanceBanner';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { LIVE_POLL_INTERVAL_MS } from '@/hooks/usePolling';
import { useRecordingValues } from '@/hooks/useRecordingValues';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { useWatchedRider } from '@/hooks/useWatchedRider';
import type { Recording } from '@/lib/recording/recording';
import { isOffline, omitStaleValues, type Rider } from '@/lib/riders/rider';
import { compareRiders } from '@/lib/riders/riderMetrics';
import { selectRecording } from '@/store/trackingSelectors';

import { ComparisonMap } from './ComparisonMap';
import { ComparisonTable } from './ComparisonTable';
import { MissingRiderView } from './MissingRiderView';
import { createRescueParameters } from './rescueParameters';
import { RiderOfflineBanner } from './RiderOfflineBanner';

const TITLE = 'Compare';

export function CompareScreen({ userId }: { userId: string }) {
  return (
    <AccountGate title={TITLE}>
      <Comparison userId={userId} />
    </AccountGate>
  );
}

function Comparison({ userId }: { userId: string }) {
  const query = useWatchedRider(userId);
  const recording = useAppSelector(selectRecording);
  const rider = query.watched?.isAvailable ? query.watched.rider : null;

  return (
    <Screen
      title={TITLE}
      actions={<RescueButton variant="plain" parameters={createRescueParameters(rider)} />}
    >
      {!rider && <MissingRiderView {...query} />}
      {rider && !recording && <StartPrompt otherName={rider.displayName} />}
      {rider && recording && (
        <>
          <ComparisonMap recording={recording} rider={rider} track={query.watched?.track} />
          <RefreshFailureBanner error={query.error} onRetry={query.refetch} />
          <ComparedValues recording={recording} rider={rider} />
        </>
      )}
    </Screen>
  );
}

function StartPrompt({ otherName }: { otherName: string }) {
  const router = useRouter();
  return (
    <StateView
      icon="git-compare-outline"
      title="Start a session to compare"
      message={`While you record, your values appear here beside those of ${otherName}. You don’t need to go live.`}
    >
      <Button label="Go to Track" onPress={() => router.dismissTo('/')} />
    </StateView>
  );
}

function ComparedValues({ recording, rider }: { recording: Recording; rider: Rider }) {
  const preferences = useUnitPreferences();
  const nowMs = useCurrentTime(LIVE_POLL_INTERVAL_MS);
  const ownValues = useRecordingValues();
  const rows = compareRiders(
    recording.session.sport,
    ownValues,
    omitStaleValues(rider, nowMs),
    preferences,
  );
  return (
    <ScrollContent>
      <AssistanceBanner rider={rider} />
      {isOffline(rider, nowMs) && <RiderOfflineBanner />}
      <ComparisonTable rows={rows} otherName={rider.displayName} />
    </ScrollContent>
  );
}
