import type { ComponentProps } from 'react';

import { useElapsedTime } from '@/hooks/useElapsedTime';
import type { RecordingValues } from '@/hooks/useRecordingValues';

import { MetricTile } from '../common/MetricTile';
import type { TrackMetric } from './trackMetrics';

type TileAppearance = Pick<ComponentProps<typeof MetricTile>, 'variant' | 'style'>;

interface TrackMetricTileProps extends TileAppearance {
  metric: TrackMetric;
  values: RecordingValues;
}

export function TrackMetricTile({ metric, values, ...appearance }: TrackMetricTileProps) {
  return metric === 'durationS' ? (
    <ElapsedTimeTile {...appearance} />
  ) : (
    <MetricTile metric={metric} value={values[metric]} {...appearance} />
  );
}

/** A component of its own, so that the clock's tick re-renders nothing else. */
function ElapsedTimeTile(appearance: TileAppearance) {
  return <MetricTile metric="durationS" value={useElapsedTime()} {...appearance} />;
}
