import { area, curveMonotoneX, line } from 'd3-shape';
import { memo } from 'react';
import Svg, { Line, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import type { ChartSample, ChartSeries } from '@/lib/analysis/chartSeries';

import { createChartScale, PLOT_HEIGHT_PT } from './chartScale';

/** The grid, area and line of a series. Memoized, so that a moving cursor does not redraw it. */
export const ChartPlot = memo(function ChartPlot({
  series,
  widthPt,
}: {
  series: ChartSeries;
  widthPt: number;
}) {
  const { colors } = useTheme();
  const scale = createChartScale(series, widthPt);
  const getX = ({ point }: ChartSample) => scale.toX(point.timestampMs);
  const getY = ({ value }: ChartSample) => scale.toY(value);
  const drawLine = line(getX, getY).curve(curveMonotoneX).digits(1);
  const drawArea = area(getX, PLOT_HEIGHT_PT, getY).curve(curveMonotoneX).digits(1);
  const topY = scale.toY(scale.maxValue);
  const bottomY = PLOT_HEIGHT_PT - 0.5;

  return (
    <Svg width={widthPt} height={PLOT_HEIGHT_PT}>
      {[topY, (topY + bottomY) / 2, bottomY].map((y) => (
        <Line key={y} x1={0} x2={widthPt} y1={y} y2={y} stroke={colors.border} />
      ))}
      <Path
        d={series.stretches.map((stretch) => drawArea(stretch)).join('')}
        fill={colors.accentTint}
      />
      <Path
        d={series.stretches.map((stretch) => drawLine(stretch)).join('')}
        fill="none"
        stroke={colors.accent}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
