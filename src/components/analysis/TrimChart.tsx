import { format } from 'date-fns/format';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { findNearestIndex, type ChartSeries } from '@/lib/analysis/chartSeries';
import type { TrackSample } from '@/lib/analysis/trackProfile';
import type { TrimHandle, TrimRange } from '@/lib/analysis/trimRange';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ChartPlot } from './ChartPlot';
import { createChartScale, PLOT_HEIGHT_PT } from './chartScale';

interface TrimChartProps {
  series: ChartSeries;
  samples: readonly TrackSample[];
  range: TrimRange;
  /** The range before the drag in progress. */
  settledRange: TrimRange;
  onMove(handle: TrimHandle, index: number): void;
  /** Called when a drag or a step is over. */
  onMoveEnd(): void;
}

const HANDLE_LABELS = { startIndex: 'Start', endIndex: 'End' } as const;
const HANDLES = ['startIndex', 'endIndex'] as const;
const GRIP_WIDTH_PT = 14;
const PLOT_INSET_PT = spacing.xl;
/** The buttons cross the track in this many steps. */
const STEP_COUNT = 100;

/** The speed chart with two handles. Each can be dragged, or stepped with its buttons. */
export function TrimChart({
  series,
  samples,
  range,
  settledRange,
  onMove,
  onMoveEnd,
}: TrimChartProps) {
  const styles = useStyles();
  const [widthPt, setWidthPt] = useState(0);
  const scale = createChartScale(series, widthPt);
  const getTimeMs = (index: number) =>
    samples[index]?.point.timestampMs ?? series.timeRange.startMs;
  const getX = (index: number) => scale.toX(getTimeMs(index));
  const startX = getX(range.startIndex);
  const endX = getX(range.endIndex);

  // A touch anywhere takes the nearer handle, which wet fingers manage better than a small grip.
  function dragHandle({ x, translationX }: { x: number; translationX: number }) {
    const touchDownX = x - translationX - PLOT_INSET_PT;
    const middleX = (getX(settledRange.startIndex) + getX(settledRange.endIndex)) / 2;
    const handle = touchDownX < middleX ? 'startIndex' : 'endIndex';
    const timestampMs = scale.toTimestampMs(getX(settledRange[handle]) + translationX);
    onMove(handle, findNearestIndex(samples, timestampMs));
  }

  function stepHandle(handle: TrimHandle, direction: 1 | -1) {
    onMove(handle, range[handle] + direction * Math.ceil(samples.length / STEP_COUNT));
    onMoveEnd();
  }

  const gesture = Gesture.Pan()
    .withTestId('trim-drag')
    .activeOffsetX([-4, 4])
    .failOffsetY([-16, 16])
    .onUpdate(dragHandle)
    .onEnd(onMoveEnd)
    .runOnJS(true);

  return (
    <Card style={styles.card}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.dragArea}>
          <View
            testID="trim-plot"
            onLayout={(event) => setWidthPt(event.nativeEvent.layout.width)}
            style={styles.plot}
          >
            <ChartPlot series={series} widthPt={widthPt} />
            <View style={[styles.shade, { left: 0, width: startX }]} />
            <View style={[styles.shade, { left: endX, right: 0 }]} />
            <View
              style={[
                styles.frame,
                { left: startX - GRIP_WIDTH_PT, width: endX - startX + 2 * GRIP_WIDTH_PT },
              ]}
            >
              {HANDLES.map((handle) => (
                <View key={handle} style={styles.grip}>
                  <View style={styles.gripMark} />
                </View>
              ))}
            </View>
          </View>
        </View>
      </GestureDetector>
      <View style={styles.steppers}>
        {HANDLES.map((handle) => (
          <View key={handle} style={styles.stepper}>
            <IconButton
              icon="chevron-back"
              label={`${HANDLE_LABELS[handle]} earlier`}
              variant="plain"
              onPress={() => stepHandle(handle, -1)}
            />
            <View accessible aria-live="polite" style={styles.time}>
              <AppText variant="numeralTiny">
                {format(getTimeMs(range[handle]), 'HH:mm:ss')}
              </AppText>
              <AppText variant="label" color="secondaryText">
                {HANDLE_LABELS[handle]}
              </AppText>
            </View>
            <IconButton
              icon="chevron-forward"
              label={`${HANDLE_LABELS[handle]} later`}
              variant="plain"
              onPress={() => stepHandle(handle, 1)}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: 0, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  dragArea: { paddingHorizontal: PLOT_INSET_PT, paddingVertical: spacing.sm },
  plot: { height: PLOT_HEIGHT_PT },
  shade: { position: 'absolute', top: 0, bottom: 0, opacity: 0.75, backgroundColor: colors.card },
  frame: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    flexDirection: 'row',
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: spacing.sm,
    borderWidth: 2,
    borderColor: colors.text,
  },
  grip: {
    width: GRIP_WIDTH_PT - 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
  gripMark: { width: 2, height: 20, borderRadius: radii.full, backgroundColor: colors.canvas },
  steppers: { flexDirection: 'row' },
  stepper: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  // The label overlaps the buttons' empty edges, so that both steppers fit a 320 pt screen.
  time: { alignItems: 'center', marginHorizontal: -spacing.sm, pointerEvents: 'none' },
}));
