import { useMemo } from 'react';

import type { MapPolyline } from '@/device/mapView';
import { useAppSelector } from '@/hooks/useAppStore';
import { useOwnFix } from '@/hooks/useOwnFix';
import { useTheme } from '@/hooks/useTheme';
import { createColorScale } from '@/lib/analysis/colorScale';
import { buildTrackPolylines } from '@/lib/analysis/trackPolylines';
import type { Recording } from '@/lib/recording/recording';
import { selectRecording } from '@/store/trackingSelectors';
import {
  type Coordinate,
  createRegionAround,
  fitRegion,
  type MapRegion,
  WORLD_REGION,
} from '@/utils/geodesy';

import { AppMap } from '../map/AppMap';
import { createPositionMarker } from '../map/mapMarkers';

const IDLE_SPAN_M = 3000;
const MIN_TRACK_SPAN_M = 800;
const EARLIER_TRACK_WIDTH_PT = 1.5;

interface TrackMapProps {
  padding: { top: number; bottom: number };
  /** Set once the user pans: an unchanged region leaves the camera alone. */
  frozenRegion: MapRegion | null;
  onUserMove(currentRegion: MapRegion): void;
}

/** The recent track in colour over the earlier one in grey, both of bounded size. */
function useTrackPolylines(recording: Recording | null): MapPolyline[] {
  const theme = useTheme();
  const earlierPoints = recording?.track.earlierPoints;
  const firstRecentPoint = recording?.track.recentPoints[0];

  const earlierPolylines = useMemo(() => {
    if (!earlierPoints?.length || !firstRecentPoint) return [];
    const coordinates = [...earlierPoints, firstRecentPoint];
    const color = `${theme.colors.secondaryText}80`;
    return [{ id: 'earlier-track', coordinates, color, widthPt: EARLIER_TRACK_WIDTH_PT }];
  }, [earlierPoints, firstRecentPoint, theme]);

  return useMemo(() => {
    if (!recording) return [];
    const { session, statistics, track } = recording;
    const colorScale = createColorScale(session.sport, statistics);
    return [
      ...earlierPolylines,
      ...buildTrackPolylines(track.recentPoints, session.sport, theme, { colorScale }),
    ];
  }, [recording, earlierPolylines, theme]);
}

/** Fits the recent track, or the surroundings of `position` while there is little of it. */
function computeFollowRegion(points: readonly Coordinate[], position: Coordinate | null) {
  if (!position) return WORLD_REGION;
  const surroundings = createRegionAround(
    position,
    points.length > 0 ? MIN_TRACK_SPAN_M : IDLE_SPAN_M,
  );
  const fitted = fitRegion([position, ...points]);
  const isTrackLarger =
    fitted.latSpanDeg > surroundings.latSpanDeg || fitted.lonSpanDeg > surroundings.lonSpanDeg;
  return isTrackLarger ? fitted : { ...surroundings, lat: fitted.lat, lon: fitted.lon };
}

export function TrackMap({ padding, frozenRegion, onUserMove }: TrackMapProps) {
  const theme = useTheme();
  const ownFix = useOwnFix();
  const recording = useAppSelector(selectRecording);
  const polylines = useTrackPolylines(recording);

  // While recording, the camera moves with each point and not with each fix.
  const recentPoints = recording?.track.recentPoints;
  const anchor = recording?.lastPoint ?? ownFix;
  const followRegion = useMemo(
    () => computeFollowRegion(recentPoints ?? [], anchor),
    [recentPoints, anchor],
  );

  const position = ownFix ?? anchor;
  return (
    <AppMap
      region={frozenRegion ?? followRegion}
      padding={padding}
      polylines={polylines}
      markers={position ? [createPositionMarker(position, theme)] : []}
      onRegionChange={(_, isUserGesture) => {
        if (isUserGesture && !frozenRegion) onUserMove(followRegion);
      }}
    />
  );
}
