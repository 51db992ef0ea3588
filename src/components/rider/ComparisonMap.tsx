import { useMemo } from 'react';

import { createPositionMarker } from '@/components/map/mapMarkers';
import { useLiveTrackPolylines } from '@/components/map/useLiveTrackPolylines';
import type { MapPolyline } from '@/device/mapView';
import { useTheme } from '@/hooks/useTheme';
import { buildTrackPolylines } from '@/lib/analysis/trackPolylines';
import type { Recording } from '@/lib/recording/recording';
import { type LiveTrack, NO_TRACK_POINTS } from '@/lib/riders/liveTrack';
import type { Rider } from '@/lib/riders/rider';

import { SIDE_COLORS, SIDE_TRACK_COLORS } from './ComparisonTable';
import { FittedMap } from './FittedMap';

interface ComparisonMapProps {
  recording: Recording;
  rider: Rider;
  track: LiveTrack | undefined;
}

/** A new point rebuilds only the recent part of the track. */
function useOwnPolylines({ session: { sport }, track }: Recording): MapPolyline[] {
  const theme = useTheme();
  const { earlierPoints, recentPoints } = track;
  const [firstRecentPoint] = recentPoints;
  const color = SIDE_TRACK_COLORS.own;

  const earlierPolylines = useMemo(() => {
    const points = firstRecentPoint ? [...earlierPoints, firstRecentPoint] : [];
    return buildTrackPolylines(points, sport, theme, { idPrefix: 'own-earlier', color });
  }, [earlierPoints, firstRecentPoint, sport, theme, color]);
  const recentPolylines = useMemo(
    () => buildTrackPolylines(recentPoints, sport, theme, { idPrefix: 'own-recent', color }),
    [recentPoints, sport, theme, color],
  );
  return [...earlierPolylines, ...recentPolylines];
}

/** The viewer's and the other rider's track and position, each in their side's colour. */
export function ComparisonMap({ recording, rider, track }: ComparisonMapProps) {
  const theme = useTheme();
  const { lat, lon } = rider;
  const { earlierPoints, recentPoints } = recording.track;
  const otherPoints = track?.points ?? NO_TRACK_POINTS;

  const ownPolylines = useOwnPolylines(recording);
  const otherPolylines = useLiveTrackPolylines(otherPoints, rider.sport, rider, {
    idPrefix: 'other',
    color: SIDE_TRACK_COLORS.other,
  });
  const coordinates = useMemo(
    () => [{ lat, lon }, ...otherPoints, ...earlierPoints, ...recentPoints],
    [lat, lon, otherPoints, earlierPoints, recentPoints],
  );

  const markers = [
    createPositionMarker({ lat, lon }, theme, {
      id: 'rider-position',
      color: theme.colors[SIDE_COLORS.other],
      accessibilityLabel: `Position of ${rider.displayName}`,
    }),
    ...(recording.lastPoint
      ? [createPositionMarker(recording.lastPoint, theme, { color: theme.colors[SIDE_COLORS.own] })]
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
