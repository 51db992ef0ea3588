import type { Sport } from '@/api/generated';
import { fitRegion, type MapRegion } from '@/utils/geodesy';
import type { TrackPoint } from '@/utils/trackPoint';

import { findBestAverages, type AverageWindowId, type BestAverage } from './bestAverages';
import { buildChartSeries, type ChartMetric, type ChartSeries } from './chartSeries';
import { createColorScale, type ColorScale } from './colorScale';
import { buildTrackLines, type TrackLine } from './trackLines';
import { buildTrackProfile, removePositionSpikes, type TrackProfile } from './trackProfile';

/** What a map shows of a track. It is independent of theme and units. */
export interface TrackDrawing {
  colorScale: ColorScale;
  lines: TrackLine[];
  /** The points that are drawn: all but position spikes. */
  path: TrackPoint[];
  region: MapRegion;
}

/** Everything that Session Detail derives from a track. */
export interface SessionAnalysis {
  drawing: TrackDrawing;
  charts: Record<ChartMetric, ChartSeries | null>;
  bestAverages: Record<AverageWindowId, BestAverage | null>;
}

export function buildTrackDrawing({ sport, samples, statistics }: TrackProfile): TrackDrawing {
  const colorScale = createColorScale(sport, statistics);
  const path = removePositionSpikes(samples).map(({ point }) => point);
  return { colorScale, lines: buildTrackLines(samples, colorScale), path, region: fitRegion(path) };
}

export function analyseSession(points: readonly TrackPoint[], sport: Sport): SessionAnalysis {
  const profile = buildTrackProfile(points, sport);
  return {
    drawing: buildTrackDrawing(profile),
    charts: {
      speedMs: buildChartSeries(profile, 'speedMs'),
      altM: buildChartSeries(profile, 'altM'),
    },
    bestAverages: findBestAverages(profile),
  };
}
