import { useState } from 'react';

import { AVERAGE_WINDOW_IDS } from '@/lib/analysis/bestAverages';
import type { LocalSession } from '@/lib/sessions/localSession';

import { useSessionPhotoMarkers } from '../photos/useSessionPhotoMarkers';
import { BestAverages } from './BestAverages';
import { ScreenFooter } from './ScreenFooter';
import { SessionMap } from './SessionMap';
import { TrackPlaceholder } from './TrackPlaceholder';
import { useSessionAnalysis } from './useSessionAnalysis';

interface FullSessionMapProps {
  session: LocalSession;
  /** From the URL; an unknown value selects nothing. */
  initialAverageId?: string;
}

export function FullSessionMap({ session, initialAverageId }: FullSessionMapProps) {
  const { analysis, error, refetch } = useSessionAnalysis(session);
  const photoMarkers = useSessionPhotoMarkers(session.id);
  const [averageId, setAverageId] = useState(() =>
    AVERAGE_WINDOW_IDS.find((id) => id === initialAverageId),
  );

  if (!analysis?.drawing.path.length) {
    return <TrackPlaceholder isEmpty={analysis !== undefined} error={error} onRetry={refetch} />;
  }
  return (
    <>
      <SessionMap
        drawing={analysis.drawing}
        highlight={averageId && analysis.bestAverages[averageId]?.timeRange}
        extraMarkers={photoMarkers}
      />
      <ScreenFooter>
        <BestAverages
          averages={analysis.bestAverages}
          selectedId={averageId}
          onSelect={setAverageId}
        />
      </ScreenFooter>
    </>
  );
}
