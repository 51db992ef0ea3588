import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useStoredChange } from '@/hooks/useStoredChange';
import type { ChartSeries } from '@/lib/analysis/chartSeries';
import { buildTrackDrawing } from '@/lib/analysis/sessionAnalysis';
import { getSessionValues } from '@/lib/analysis/sessionMetrics';
import { buildTrackProfile, type TrackSample } from '@/lib/analysis/trackProfile';
import {
  findCurrentTrim,
  moveTrimHandle,
  sliceTrim,
  toTrimTimes,
  type TrimHandle,
  type TrimRange,
} from '@/lib/analysis/trimRange';
import type { LocalSession } from '@/lib/sessions/localSession';
import { computeStatistics } from '@/lib/statistics/statisticsAccumulator';
import { isTooShortToUpload } from '@/lib/upload/uploadStatus';
import type { TrackPoint } from '@/utils/trackPoint';

import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ScreenFooter } from './ScreenFooter';
import { SessionMap } from './SessionMap';
import { HeadlineMetrics, SecondaryMetrics } from './SessionMetrics';
import { TrimChart } from './TrimChart';
import { useMapHeight } from './useMapHeight';

interface TrimEditorProps {
  session: LocalSession;
  /** Every recorded point, with its samples and its speed chart. */
  points: readonly TrackPoint[];
  samples: readonly TrackSample[];
  series: ChartSeries;
}

export function TrimEditor({ session, points, samples, series }: TrimEditorProps) {
  const router = useRouter();
  const { runChange, isPending, failureMessage } = useStoredChange();
  const { sessionLibrary } = useServices();
  const [range, setRange] = useState(() => findCurrentTrim(session, points));
  // Redrawing the native map on every frame would stall the drag, so a marker shows the handle.
  const [drag, setDrag] = useState<{ handle: TrimHandle; settledRange: TrimRange } | null>(null);
  const { sport } = session;

  const settledRange = drag?.settledRange ?? range;
  const settledProfile = useMemo(
    () => buildTrackProfile(sliceTrim(points, settledRange), sport),
    [points, settledRange, sport],
  );
  const drawing = useMemo(() => buildTrackDrawing(settledProfile), [settledProfile]);
  const statistics = drag
    ? computeStatistics(sliceTrim(points, range), sport)
    : settledProfile.statistics;
  const { startMs, endMs } = toTrimTimes(session, points, range);
  const trimmedSession = {
    ...session,
    ...statistics,
    startedAtMs: startMs,
    endedAtMs: endMs,
  };
  const values = getSessionValues(trimmedSession);
  const isChanged = startMs !== session.startedAtMs || endMs !== session.endedAtMs;

  function moveHandle(handle: TrimHandle, index: number) {
    setDrag({ handle, settledRange });
    setRange((current) => moveTrimHandle(current, handle, index, points.length));
  }

  function saveTrim() {
    runChange(sessionLibrary.trimSession(session.id, startMs, endMs), () =>
      router.dismissTo(`/session/${session.id}`),
    );
  }

  return (
    <>
      <View style={{ height: useMapHeight() }}>
        <SessionMap drawing={drawing} cursor={drag && points[range[drag.handle]]} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <TrimChart
          series={series}
          samples={samples}
          range={range}
          settledRange={settledRange}
          onMove={moveHandle}
          onMoveEnd={() => setDrag(null)}
        />
        {isTooShortToUpload(trimmedSession) && (
          <Banner message="This part is under a minute, too short to upload." />
        )}
        <HeadlineMetrics sport={sport} values={values} />
        <SecondaryMetrics sport={sport} values={values} />
        <AppText variant="caption" color="secondaryText">
          Only the part between the handles is uploaded and shared. You can undo this until you
          press Upload.
        </AppText>
      </ScrollView>
      <ScreenFooter>
        {failureMessage && <Banner tone="danger" message={failureMessage} />}
        <Button
          label="Save trim"
          icon="cut-outline"
          isLoading={isPending}
          isDisabled={!isChanged}
          onPress={saveTrim}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.lg } });
