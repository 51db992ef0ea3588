import type { Sport } from '@/api/generated';
import { fitRegion, type MapRegion } from '@/utils/geodesy';
import type { TrackPoint } from '@/utils/trackPoint';

import { findBestAverages, type AverageWindowId, type BestAverage } from './bestAverages';
import { buildChartSeries, type ChartMetric, type ChartSeries } from './chartSeries';
import { createColorScale, type ColorScale } from './colorScale';
import { buildTrackLines, type TrackLine } from './trackLines';
import { buildTrackProfile, removePositionSpikes } from './trackProfile';

/** Everything that Session Detail derives from a track. It is independent of theme and units. */
export interface SessionAnalysis {
  colorScale: ColorScale;
  lines: TrackLine[];
  /** The points that are drawn: all but position spikes. */
  path: TrackPoint[];
  region: MapRegion;
  charts: Record<ChartMetric, ChartSeries | null>;
  bestAverages: Record<AverageWindowId, BestAverage | null>;
}

export function analyseSession(points: readonly TrackPoint[], sport: Sport): SessionAnalysis {
  const profile = buildTrackProfile(points, sport);
  const colorScale = createColorScale(sport, profile.statistics);
  const path = removePositionSpikes(profile.samples).map(({ point }) => point);
  return {
    colorScale,
    lines: buildTrackLines(profile.samples, colorScale),
    path,
    region: fitRegion(path),
    charts: {
      speedMs: buildChartSeries(profile, 'speedMs'),
      altM: buildChartSeries(profile, 'altM'),
    },
    bestAverages: findBestAverages(profile),
  };
}
