import type { ChartSeries } from '@/lib/analysis/chartSeries';

export const PLOT_HEIGHT_PT = 84;
/** Room for the cursor's dot above the highest value. */
const TOP_MARGIN_PT = 8;
const BOTTOM_MARGIN_PT = 2;
/** Without a minimum, a few metres of GPS noise would look like mountains. */
const MIN_VALUE_SPANS = { speedMs: 1, altM: 50 };

/** Converts between a series' times and values and points in a plot of `widthPt`. */
export function createChartScale(series: ChartSeries, widthPt: number) {
  const { startMs, endMs } = series.timeRange;
  const minValue = series.metric === 'speedMs' ? 0 : series.minimum.value;
  const maxValue = Math.max(series.maximum.value, minValue + MIN_VALUE_SPANS[series.metric]);
  const heightPt = PLOT_HEIGHT_PT - TOP_MARGIN_PT - BOTTOM_MARGIN_PT;
  return {
    maxValue,
    toX: (timestampMs: number) => ((timestampMs - startMs) / (endMs - startMs)) * widthPt,
    toY: (value: number) => TOP_MARGIN_PT + ((maxValue - value) / (maxValue - minValue)) * heightPt,
    toTimestampMs: (x: number) => startMs + (x / widthPt) * (endMs - startMs),
  };
}
