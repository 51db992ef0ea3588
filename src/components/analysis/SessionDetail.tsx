import { useRouter } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import type { AverageWindowId } from '@/lib/analysis/bestAverages';
import type { ChartMetric } from '@/lib/analysis/chartSeries';
import { getSessionValues } from '@/lib/analysis/sessionMetrics';
import type { LocalSession } from '@/lib/sessions/localSession';
import type { TrackPoint } from '@/utils/trackPoint';

import { IconButton } from '../common/IconButton';
import { Skeleton } from '../common/Skeleton';
import { PhotoGallery } from '../photos/PhotoGallery';
import { useSessionPhotoMarkers } from '../photos/useSessionPhotoMarkers';
import { SessionActions } from '../sessions/SessionActions';
import { ShareSheet } from '../share/ShareSheet';
import { BestAverages } from './BestAverages';
import { ScreenFooter } from './ScreenFooter';
import { SessionByline } from './SessionByline';
import { SessionChart } from './SessionChart';
import { SessionMap } from './SessionMap';
import { HeadlineMetrics, SecondaryMetrics } from './SessionMetrics';
import { TrackPlaceholder } from './TrackPlaceholder';
import { TrimRow } from './TrimRow';
import { useMapHeight } from './useMapHeight';
import { useSessionAnalysis } from './useSessionAnalysis';

/** What the map and the charts point at: a moment or a best average, never both. */
interface Selection {
  cursor?: TrackPoint;
  averageId?: AverageWindowId;
}

const CHART_HEIGHT_PT = 150;

export function SessionDetail({ session }: { session: LocalSession }) {
  const router = useRouter();
  const { points = [], analysis, error, refetch } = useSessionAnalysis(session);
  const photoMarkers = useSessionPhotoMarkers(session.id);
  const [selection, setSelection] = useState<Selection>({});
  const [isSharing, setIsSharing] = useState(false);

  const { id, sport } = session;
  const values = getSessionValues(session);
  const { averageId } = selection;
  const highlight = averageId && analysis?.bestAverages[averageId]?.timeRange;
  // A trim may have removed the selected point.
  const cursor =
    selection.cursor &&
    points.find(({ timestampMs }) => timestampMs === selection.cursor?.timestampMs);
  const isFlight = analysis?.drawing.colorScale.metric === 'climbMs';

  function renderChart(metric: ChartMetric) {
    const series = analysis?.charts[metric];
    if (!series) return null;
    return (
      <SessionChart
        series={series}
        cursor={cursor}
        highlight={highlight}
        onCursorChange={(point) => setSelection({ cursor: point })}
      />
    );
  }

  function openFullMap() {
    router.push({ pathname: '/session/[id]/map', params: { id, averageId } });
  }

  return (
    <>
      <View style={{ height: useMapHeight() }}>
        {analysis && points.length > 0 ? (
          <SessionMap
            drawing={analysis.drawing}
            highlight={highlight}
            cursor={cursor}
            extraMarkers={photoMarkers}
            action={
              <IconButton icon="expand-outline" label="Full-screen map" onPress={openFullMap} />
            }
          />
        ) : (
          <TrackPlaceholder isEmpty={analysis !== undefined} error={error} onRetry={refetch} />
        )}
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <View>
          <SessionByline session={session} />
          <HeadlineMetrics sport={sport} values={values} />
        </View>
        {!analysis && !error && <Skeleton height={CHART_HEIGHT_PT} radius={radii.md} />}
        {renderChart(isFlight ? 'altM' : 'speedMs')}
        <PhotoGallery sessionId={id} />
        {isFlight && renderChart('speedMs')}
        {analysis?.charts.speedMs && (
          <BestAverages
            averages={analysis.bestAverages}
            selectedId={averageId}
            onSelect={(selectedId) => setSelection({ averageId: selectedId })}
          />
        )}
        <SecondaryMetrics sport={sport} values={values} />
        {!isFlight && renderChart('altM')}
        <TrimRow session={session} />
      </ScrollView>
      <ScreenFooter>
        <SessionActions session={session} onShare={() => setIsSharing(true)} />
      </ScreenFooter>
      {isSharing && (
        <ShareSheet
          session={session}
          points={points}
          lines={analysis?.drawing.lines ?? []}
          onClose={() => setIsSharing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
