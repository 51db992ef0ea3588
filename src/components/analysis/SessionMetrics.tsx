import { useWindowDimensions } from 'react-native';

import type { Sport } from '@/api/generated';
import {
  listHeadlineMetrics,
  SESSION_METRICS,
  type SessionValues,
} from '@/lib/analysis/sessionMetrics';

import { Card } from '../common/Card';
import { MetricGrid } from '../common/MetricGrid';
import { MetricTile } from '../common/MetricTile';

interface SessionMetricsProps {
  sport: Sport;
  values: SessionValues;
}

/** Below this width, three large numerals with their units do not fit side by side. */
const MIN_WIDTH_FOR_LARGE_NUMERALS_PT = 380;

export function HeadlineMetrics({ sport, values }: SessionMetricsProps) {
  const isWide = useWindowDimensions().width >= MIN_WIDTH_FOR_LARGE_NUMERALS_PT;
  return (
    <MetricGrid>
      {listHeadlineMetrics(sport, values).map((metric) => (
        <MetricTile
          key={metric}
          metric={metric}
          value={values[metric]}
          variant={isWide ? 'numeralLarge' : 'numeralMedium'}
        />
      ))}
    </MetricGrid>
  );
}

/** Every statistic that is not in the headline. */
export function SecondaryMetrics({ sport, values }: SessionMetricsProps) {
  const headlineMetrics = listHeadlineMetrics(sport, values);
  return (
    <Card>
      <MetricGrid>
        {SESSION_METRICS.filter((metric) => !headlineMetrics.includes(metric)).map((metric) => (
          <MetricTile key={metric} metric={metric} value={values[metric]} variant="numeralSmall" />
        ))}
      </MetricGrid>
    </Card>
  );
}
