import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Sheet } from '@/components/common/Sheet';
import { AppMap } from '@/components/map/AppMap';
import { createPositionMarker } from '@/components/map/mapMarkers';
import type { MapViewProps } from '@/device/mapView';
import { useOpenRider } from '@/hooks/useOpenRider';
import { useTheme } from '@/hooks/useTheme';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { useUserId } from '@/hooks/useUserId';
import { clusterRiders, type RiderCluster } from '@/lib/riders/clustering';
import { frameCluster } from '@/lib/riders/mapFraming';
import type { Rider } from '@/lib/riders/rider';
import { orderRiders } from '@/lib/riders/riderOrder';
import type { Coordinate, MapRegion } from '@/utils/geodesy';

import { createClusterMarker, createRiderMarker } from './riderMarkers';
import { RiderRow } from './RiderRow';

interface RiderMapProps extends Pick<MapViewProps, 'region' | 'padding' | 'onRegionChange'> {
  riders: readonly Rider[];
  visibleRegion: MapRegion;
  ownPosition: Coordinate | null;
  nowMs: number;
  onZoom(region: MapRegion): void;
}

/** Riders as markers and clusters. A cluster that zooming cannot separate opens as a list. */
export function RiderMap({
  riders,
  visibleRegion,
  ownPosition,
  nowMs,
  onZoom,
  ...mapProps
}: RiderMapProps) {
  const theme = useTheme();
  const preferences = useUnitPreferences();
  const ownUserId = useUserId();
  const openRider = useOpenRider();
  const [widthPt, setWidthPt] = useState(useWindowDimensions().width);
  const [listedUserIds, setListedUserIds] = useState<ReadonlySet<string> | null>(null);

  const { singleRiders, clusters } = useMemo(
    () => clusterRiders(riders, visibleRegion, widthPt),
    [riders, visibleRegion, widthPt],
  );

  const riderMarkers = useMemo(() => {
    const context = { theme, preferences, ownUserId, nowMs };
    const openCluster = (cluster: RiderCluster) => {
      const region = frameCluster(cluster.riders, visibleRegion);
      if (region) onZoom(region);
      else setListedUserIds(new Set(cluster.riders.map((rider) => rider.userId)));
    };
    return [
      ...singleRiders.map((rider) => createRiderMarker(rider, context, () => openRider(rider))),
      ...clusters.map((cluster) =>
        createClusterMarker(cluster, context, () => openCluster(cluster)),
      ),
    ];
  }, [
    singleRiders,
    clusters,
    theme,
    preferences,
    ownUserId,
    nowMs,
    visibleRegion,
    onZoom,
    openRider,
  ]);

  const ownMarkers = ownPosition
    ? [createPositionMarker(ownPosition, theme, { color: theme.colors.ownPosition })]
    : [];
  const listedRiders = listedUserIds
    ? riders.filter((rider) => listedUserIds.has(rider.userId))
    : [];

  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidthPt(layout.width)}
    >
      <AppMap {...mapProps} markers={[...riderMarkers, ...ownMarkers]} />
      <Sheet
        isVisible={listedRiders.length > 0}
        title="Riders at this spot"
        onClose={() => setListedUserIds(null)}
      >
        <View>
          {orderRiders(listedRiders, 'speed', ownPosition, nowMs).map((rider) => (
            <RiderRow
              key={rider.userId}
              rider={rider}
              sort="speed"
              ownPosition={ownPosition}
              nowMs={nowMs}
              onPress={() => {
                setListedUserIds(null);
                openRider(rider);
              }}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
