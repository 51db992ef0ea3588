import { useRouter } from 'expo-router';
import { useMemo } from 'react';

import { Button } from '@/components/common/Button';
import { RefreshFailureBanner } from '@/components/common/RefreshFailureBanner';
import { RescueButton } from '@/components/common/RescueButton';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { StateView } from '@/components/common/StateView';
import { AccountGate } from '@/components/live/AccountGate';
import { AssistanceBanner } from '@/components/live/AssistanceBanner';
import { createPositionMarker } from '@/components/map/mapMarkers';
import { useLiveTrackPolylines } from '@/components/map/useLiveTrackPolylines';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { LIVE_POLL_INTERVAL_MS } from '@/hooks/usePolling';
import { useRecordingValues } from '@/hooks/useRecordingValues';
import { useTheme } from '@/hooks/useTheme';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { useWatchedRider } from '@/hooks/useWatchedRider';
import { buildTrackPolylines } from '@/lib/analysis/trackPolylines';
import type { Recording } from '@/lib/recording/recording';
import { type LiveTrack, NO_TRACK_POINTS } from '@/lib/riders/liveTrack';
import { isSilent, omitStaleValues, type Rider } from '@/lib/riders/rider';
import { compareRiders } from '@/lib/riders/riderMetrics';
import { selectRecording } from '@/store/trackingSelectors';

import { ComparisonTable, TRACK_COLORS } from './ComparisonTable';
import { FittedMap } from './FittedMap';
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
          <BothTracksMap recording={recording} rider={rider} track={query.watched?.track} />
          <RefreshFailureBanner error={query.error} onRetry={query.refetch} />
          <Values recording={recording} rider={rider} />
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

interface SessionPair {
  recording: Recording;
  rider: Rider;
}

function Values({ recording, rider }: SessionPair) {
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
      {isSilent(rider, nowMs) && <RiderOfflineBanner />}
      <ComparisonTable rows={rows} otherName={rider.displayName} />
    </ScrollContent>
  );
}

function BothTracksMap({
  recording,
  rider,
  track,
}: SessionPair & { track: LiveTrack | undefined }) {
  const theme = useTheme();
  const { earlierPoints, recentPoints } = recording.track;
  const ownPoints = useMemo(
    () => [...earlierPoints, ...recentPoints],
    [earlierPoints, recentPoints],
  );
  const otherPoints = track?.points ?? NO_TRACK_POINTS;
  const { lat, lon } = rider;

  const otherPolylines = useLiveTrackPolylines(otherPoints, rider.sport, rider, {
    idPrefix: 'other',
    color: TRACK_COLORS.other,
  });
  const ownSport = recording.session.sport;
  const ownPolylines = useMemo(
    () =>
      buildTrackPolylines(ownPoints, ownSport, theme, { idPrefix: 'own', color: TRACK_COLORS.own }),
    [ownPoints, ownSport, theme],
  );
  const coordinates = useMemo(
    () => [{ lat, lon }, ...otherPoints, ...ownPoints],
    [lat, lon, otherPoints, ownPoints],
  );

  const markers = [
    createPositionMarker({ lat, lon }, theme, {
      id: 'rider-position',
      color: TRACK_COLORS.other,
      accessibilityLabel: `Position of ${rider.displayName}`,
    }),
    ...(recording.lastPoint
      ? [createPositionMarker(recording.lastPoint, theme, { color: TRACK_COLORS.own })]
      : []),
  ];
  return (
    <FittedMap
      coordinates={coordinates}
      polylines={[...otherPolylines, ...ownPolylines]}
      markers={markers}
    />
  );
}
