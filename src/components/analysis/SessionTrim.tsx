import { useRouter } from 'expo-router';
import { useMemo } from 'react';

import { buildChartSeries } from '@/lib/analysis/chartSeries';
import { buildTrackProfile } from '@/lib/analysis/trackProfile';
import { hasPointsToTrim } from '@/lib/analysis/trimRange';
import { canTrim, type LocalSession } from '@/lib/sessions/localSession';
import { useGetRecordedTrackQuery } from '@/store/sessionApi';

import { Button } from '../common/Button';
import { ErrorView } from '../common/ErrorView';
import { StateView } from '../common/StateView';
import { SessionSkeleton } from './SessionLoader';
import { TrimEditor } from './TrimEditor';

/** Loads the untrimmed track, then shows the editor or why the session cannot be trimmed. */
export function SessionTrim({ session }: { session: LocalSession }) {
  const router = useRouter();
  const { currentData: points, error, refetch } = useGetRecordedTrackQuery(session.id);
  const { samples, series } = useMemo(() => {
    const profile = buildTrackProfile(points ?? [], session.sport);
    return { samples: profile.samples, series: buildChartSeries(profile, 'speedMs') };
  }, [points, session.sport]);

  if (!points && error) return <ErrorView error={error} subject="the track" onRetry={refetch} />;
  if (!points) return <SessionSkeleton />;
  if (canTrim(session) && hasPointsToTrim(points.length) && series) {
    return <TrimEditor session={session} points={points} samples={samples} series={series} />;
  }
  return (
    <StateView
      icon="cut-outline"
      title="This session can’t be trimmed"
      message={
        canTrim(session)
          ? 'Its track has too few usable GPS positions.'
          : 'A trim is final once you press Upload.'
      }
    >
      <Button
        label="Back to the session"
        onPress={() => router.dismissTo(`/session/${session.id}`)}
      />
    </StateView>
  );
}
