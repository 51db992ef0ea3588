import { useWindowDimensions } from 'react-native';

import type { Sport } from '@/api/generated';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import {
  formatSessionMetric,
  listHeadlineMetrics,
  SESSION_METRICS,
  type SessionValues,
} from '@/lib/analysis/sessionMetrics';
import type { Measurement } from '@/utils/units';

import { Card } from '../common/Card';
import { MetricGrid } from '../common/MetricGrid';
import { MetricTile } from '../common/MetricTile';

interface SessionMetricsProps {
  sport: Sport;
  values: SessionValues;
}

/** Three large numerals fit side by side from this width, with up to this many digits each. */
const LARGE_NUMERAL_LIMITS = { minWidthPt: 380, maxDigitCount: 5 };

/** A unit's letter is about a third as wide as a digit. */
function measureInDigits({ value, unit }: Measurement): number {
  return value.replace(/\D/g, '').length + unit.length / 3;
}

export function HeadlineMetrics({ sport, values }: SessionMetricsProps) {
  const { width, fontScale } = useWindowDimensions();
  const preferences = useUnitPreferences();
  const metrics = listHeadlineMetrics(sport, values);
  const digitCounts = metrics.map((metric) =>
    measureInDigits(formatSessionMetric(metric, values, preferences)),
  );
  const canBeLarge =
    width / fontScale >= LARGE_NUMERAL_LIMITS.minWidthPt &&
    Math.max(...digitCounts) <= LARGE_NUMERAL_LIMITS.maxDigitCount;
  return (
    <MetricGrid>
      {metrics.map((metric) => (
        <MetricTile
          key={metric}
          metric={metric}
          value={values[metric]}
          variant={canBeLarge ? 'numeralLarge' : 'numeralMedium'}
        />
      ))}
    </MetricGrid>
  );
}

/** Every statistic that is not in the headline. */
export function SecondaryMetrics({ sport, values }: SessionMetricsProps) {
  const headlineMetrics = listHeadlineMetrics(sport, values);
  const columnCount = useIsNarrowWindow() ? 2 : 3;
  return (
    <Card>
      <MetricGrid columnCount={columnCount}>
        {SESSION_METRICS.filter((metric) => !headlineMetrics.includes(metric)).map((metric) => (
          <MetricTile key={metric} metric={metric} value={values[metric]} variant="numeralSmall" />
        ))}
      </MetricGrid>
    </Card>
  );
}
