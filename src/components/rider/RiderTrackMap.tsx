import { useMemo } from 'react';

import { createPositionMarker } from '@/components/map/mapMarkers';
import { useLiveTrackPolylines } from '@/components/map/useLiveTrackPolylines';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { LIVE_POLL_INTERVAL_MS } from '@/hooks/usePolling';
import { useTheme } from '@/hooks/useTheme';
import { type LiveTrack, NO_TRACK_POINTS } from '@/lib/riders/liveTrack';
import { isOffline, type Rider } from '@/lib/riders/rider';

import { FittedMap } from './FittedMap';

export function RiderTrackMap({ rider, track }: { rider: Rider; track: LiveTrack | undefined }) {
  const theme = useTheme();
  const nowMs = useCurrentTime(LIVE_POLL_INTERVAL_MS);
  const points = track?.points ?? NO_TRACK_POINTS;
  const polylines = useLiveTrackPolylines(points, rider.sport, rider);
  const { lat, lon } = rider;
  const coordinates = useMemo(() => [{ lat, lon }, ...points], [lat, lon, points]);

  const marker = createPositionMarker({ lat, lon }, theme, {
    id: 'rider-position',
    color: theme.colors[isOffline(rider, nowMs) ? 'secondaryText' : 'accent'],
    accessibilityLabel: `Position of ${rider.displayName}`,
  });
  return <FittedMap coordinates={coordinates} polylines={polylines} markers={[marker]} />;
}
