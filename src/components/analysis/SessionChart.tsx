import { format } from 'date-fns/format';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { METRICS } from '@/constants/metrics';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { findNearestIndex, type ChartSeries, type TimeRange } from '@/lib/analysis/chartSeries';
import type { TrackPoint } from '@/utils/trackPoint';
import { formatMeasurement, joinMeasurement } from '@/utils/units';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ChartPlot } from './ChartPlot';
import { createChartScale, PLOT_HEIGHT_PT } from './chartScale';

interface SessionChartProps {
  series: ChartSeries;
  /** Default: the peak. */
  cursor?: TrackPoint;
  highlight?: TimeRange;
  onCursorChange(point: TrackPoint): void;
}

/** A screen reader crosses the chart in this many steps. */
const STEP_COUNT = 30;
/** The readout stays on one line, or the chart would move under the dragging finger. */
const MAX_READOUT_FONT_SCALE = 1.3;
const DOT_SIZE_PT = 12;
const MIN_HIGHLIGHT_WIDTH_PT = 4;

/** Speed or altitude over time. A tap, a drag or a screen reader's step moves the cursor. */
export function SessionChart({ series, cursor, highlight, onCursorChange }: SessionChartProps) {
  const styles = useStyles();
  const preferences = useUnitPreferences();
  const [widthPt, setWidthPt] = useState(0);
  const { samples, timeRange } = series;
  const { label, quantity } = METRICS[series.metric];
  const scale = createChartScale(series, widthPt);

  const cursorIndex = findNearestIndex(samples, (cursor ?? series.maximum.point).timestampMs);
  const { point, value } = samples[cursorIndex] ?? series.maximum;
  const formatValue = (siValue: number) =>
    joinMeasurement(formatMeasurement(quantity, siValue, preferences));
  const valueText = formatValue(value);
  const timeText = ` at ${format(point.timestampMs, 'HH:mm')}`;

  function selectIndex(index: number) {
    const sample = samples[Math.max(0, Math.min(samples.length - 1, index))];
    if (sample) onCursorChange(sample.point);
  }
  const stepCursor = (direction: number) =>
    selectIndex(cursorIndex + direction * Math.ceil(samples.length / STEP_COUNT));
  const moveCursor = ({ x }: { x: number }) =>
    selectIndex(findNearestIndex(samples, scale.toTimestampMs(x)));

  // The cursor is React state that the map shares, so the callbacks run on the JS thread.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId(`${series.metric}-chart-drag`)
      .activeOffsetX([-6, 6])
      .failOffsetY([-12, 12])
      .onUpdate(moveCursor)
      .runOnJS(true),
    Gesture.Tap().withTestId(`${series.metric}-chart-tap`).onStart(moveCursor).runOnJS(true),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
        <AppText
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE}
          style={styles.readout}
        >
          {!cursor && 'Max '}
          <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE}>
            {valueText}
          </AppText>
          {timeText}
        </AppText>
      </View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={`${label} chart`}
          aria-valuetext={valueText + timeText}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={(event) =>
            stepCursor(event.nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          collapsable={false}
          onLayout={(event) => setWidthPt(event.nativeEvent.layout.width)}
          style={styles.plot}
        >
          {highlight && (
            <View
              style={[
                styles.highlight,
                {
                  left: scale.toX(highlight.startMs),
                  width: scale.toX(highlight.endMs) - scale.toX(highlight.startMs),
                },
              ]}
            />
          )}
          <ChartPlot series={series} widthPt={widthPt} />
          {!highlight && (
            <View style={[styles.cursor, { left: scale.toX(point.timestampMs) }]}>
              <View style={[styles.dot, { top: scale.toY(value) - DOT_SIZE_PT / 2 }]} />
            </View>
          )}
        </View>
      </GestureDetector>
      <View style={styles.row}>
        <AxisLabel text={format(timeRange.startMs, 'HH:mm')} />
        {series.metric === 'altM' && (
          <AxisLabel text={`Lowest ${formatValue(series.minimum.value)}`} />
        )}
        <AxisLabel text={format(timeRange.endMs, 'HH:mm')} />
      </View>
    </Card>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <AppText variant="unit" color="secondaryText" maxFontSizeMultiplier={1.2}>
      {text}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  readout: { flexShrink: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  plot: { height: PLOT_HEIGHT_PT },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: MIN_HIGHLIGHT_WIDTH_PT,
    opacity: 0.35,
    backgroundColor: colors.secondaryText,
  },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    alignItems: 'center',
    backgroundColor: colors.secondaryText,
  },
  dot: {
    width: DOT_SIZE_PT,
    height: DOT_SIZE_PT,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
}));
