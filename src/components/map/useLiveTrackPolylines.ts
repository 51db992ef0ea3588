import { useMemo, useState } from 'react';

import type { Sport } from '@/api/generated';
import type { MapPolyline } from '@/device/mapView';
import { useTheme } from '@/hooks/useTheme';
import { createColorScale } from '@/lib/analysis/colorScale';
import { createLiveTrackBuilder, type TrackPolylineOptions } from '@/lib/analysis/trackPolylines';
import type { SessionStatistics } from '@/lib/statistics/statisticsAccumulator';
import type { TrackPoint } from '@/utils/trackPoint';

/** The polylines of a growing track. `maxima` are the whole session's so far. */
export function useLiveTrackPolylines(
  points: readonly TrackPoint[],
  sport: Sport,
  maxima: Pick<SessionStatistics, 'maxSpeedMs' | 'maxClimbMs' | 'maxAltM'>,
  { idPrefix, color }: Pick<TrackPolylineOptions, 'idPrefix' | 'color'> = {},
): MapPolyline[] {
  const theme = useTheme();
  const [buildPolylines] = useState(createLiveTrackBuilder);
  const { metric, minMs, maxMs } = createColorScale(sport, maxima);
  // Whole m/s, so that a slightly higher maximum does not recolour the track.
  const roundedMaxMs = Math.ceil(maxMs);

  return useMemo(() => {
    const colorScale = { metric, minMs, maxMs: roundedMaxMs };
    return buildPolylines(points, sport, theme, { idPrefix, color, colorScale });
  }, [buildPolylines, points, sport, theme, idPrefix, color, metric, minMs, roundedMaxMs]);
}
