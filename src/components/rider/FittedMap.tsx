import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { AppMap } from '@/components/map/AppMap';
import { spacing } from '@/constants/theme';
import type { MapViewProps } from '@/device/mapView';
import { type Coordinate, fitRegion, type MapRegion } from '@/utils/geodesy';

const HEIGHT_FRACTION = 0.28;

interface FittedMapProps extends Pick<MapViewProps, 'polylines' | 'markers'> {
  coordinates: readonly Coordinate[];
}

/** A map that keeps all `coordinates` in view as they grow, until the user moves it. */
export function FittedMap({ coordinates, ...mapProps }: FittedMapProps) {
  const { height } = useWindowDimensions();
  const fittedRegion = useMemo(() => fitRegion(coordinates), [coordinates]);
  const [frozenRegion, setFrozenRegion] = useState<MapRegion | null>(null);
  // A copy on each unfreeze, since the map moves only when the region's identity changes.
  const region = useMemo(() => frozenRegion ?? { ...fittedRegion }, [frozenRegion, fittedRegion]);

  return (
    <View style={{ height: Math.round(height * HEIGHT_FRACTION) }}>
      <AppMap
        {...mapProps}
        region={region}
        onRegionChange={(_visibleRegion, isUserGesture) => isUserGesture && setFrozenRegion(region)}
      />
      {frozenRegion && (
        <View style={styles.control}>
          <IconButton
            icon="scan-outline"
            label="Show the whole track"
            onPress={() => setFrozenRegion(null)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
