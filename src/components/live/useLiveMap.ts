import { useCallback, useState } from 'react';

import type { LiveScope } from '@/api/generated';
import { useRiderList } from '@/hooks/useRiderList';
import { useUserId } from '@/hooks/useUserId';
import { formatBoundingBox, formatOrigin } from '@/lib/riders/liveQuery';
import { frameOverview } from '@/lib/riders/mapFraming';
import type { Coordinate, MapRegion } from '@/utils/geodesy';

const AREA_RIDER_LIMIT = 500;
const OVERVIEW_RIDER_LIMIT = 30;

interface Camera {
  /** Where the app last moved the map. */
  targetRegion: MapRegion;
  visibleRegion: MapRegion;
  /** The view was chosen without the viewer's position, and is chosen again when that arrives. */
  isProvisional: boolean;
}

/**
 * The map's camera and riders. An overview of the nearest riders anywhere chooses the first view,
 * and later tells an empty area from an empty world. Everything else is requested by visible area.
 */
export function useLiveMap(scope: LiveScope, ownPosition: Coordinate | null) {
  const ownUserId = useUserId();
  const [camera, setCamera] = useState<Camera | null>(null);
  const needsFraming = !camera || (camera.isProvisional && ownPosition !== null);

  const area = useRiderList(
    {
      scope,
      limit: AREA_RIDER_LIMIT,
      bbox: camera ? formatBoundingBox(camera.visibleRegion) : undefined,
    },
    { isEnabled: camera !== null },
  );
  const overview = useRiderList(
    {
      scope,
      limit: OVERVIEW_RIDER_LIMIT,
      ...(ownPosition && { sort: 'proximity', origin: formatOrigin(ownPosition) }),
    },
    { isEnabled: needsFraming || area.list?.riders.length === 0 },
  );

  if (needsFraming && overview.isCurrent && overview.list) {
    const riders = overview.list.riders.filter(
      ({ userId }) => !ownPosition || userId !== ownUserId,
    );
    const region = frameOverview(ownPosition, riders);
    setCamera({ targetRegion: region, visibleRegion: region, isProvisional: !ownPosition });
  }

  const moveTo = useCallback((region: MapRegion) => {
    setCamera((current) => current && { ...current, targetRegion: region, isProvisional: false });
  }, []);

  const handleRegionChange = useCallback((visibleRegion: MapRegion, isUserGesture: boolean) => {
    setCamera(
      (current) =>
        current && {
          ...current,
          visibleRegion,
          isProvisional: current.isProvisional && !isUserGesture,
        },
    );
  }, []);

  const { error, refetch } = camera ? area : overview;
  return {
    camera,
    list: area.list,
    overviewRiders: overview.list?.riders,
    error,
    refetch,
    moveTo,
    handleRegionChange,
  };
}
