import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Marker, Polyline, type MapMarker as NativeMarker } from 'react-native-maps';

import { computeDistanceM, type Coordinate } from '@/utils/geodesy';

import type { MapMarker, MapPolyline } from '../mapView';
import { toLatLng } from './mapGeometry';

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
/** Long enough for a marker's new content to be laid out and painted. */
const MARKER_SETTLE_MS = 250;
const DASH_LENGTH_PT = 6;
const IOS_DASH_COUNT = 12;

/** Android measures dashes in pixels. iOS measures them in metres and builds each one. */
function computeDashPattern(coordinates: readonly Coordinate[]): number[] {
  const [first, last] = [coordinates[0], coordinates.at(-1)];
  const lengthM = first && last ? computeDistanceM(first, last) : 0;
  const dashLength =
    Platform.OS === 'ios'
      ? Math.max(1, lengthM / (2 * IOS_DASH_COUNT))
      : PixelRatio.getPixelSizeForLayoutSize(DASH_LENGTH_PT);
  return [dashLength, dashLength];
}

/** Memoized, because any update makes the native map rebuild every point. */
export const GoogleMapPolyline = memo(function GoogleMapPolyline({
  coordinates,
  color,
  widthPt,
  isDashed,
  zIndex,
}: MapPolyline) {
  const nativeCoordinates = useMemo(() => coordinates.map(toLatLng), [coordinates]);
  return (
    <Polyline
      coordinates={nativeCoordinates}
      strokeColor={color}
      strokeWidth={widthPt}
      lineDashPattern={isDashed ? computeDashPattern(coordinates) : undefined}
      // With round caps, Android draws dots in place of dashes.
      lineCap={isDashed ? 'butt' : 'round'}
      lineJoin="round"
      zIndex={zIndex}
    />
  );
});

/** The map shows a bitmap of the content, and rasterizes it only when `contentKey` changes. */
export function GoogleMapMarker(marker: MapMarker) {
  const { contentKey } = marker;
  const markerRef = useRef<NativeMarker>(null);
  const [drawnContentKey, setDrawnContentKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      // Android's tracking misses a change that leaves the marker's size as it was.
      markerRef.current?.redraw();
      setDrawnContentKey(contentKey);
    }, MARKER_SETTLE_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <Marker
      ref={markerRef}
      identifier={marker.id}
      coordinate={toLatLng(marker.coordinate)}
      anchor={marker.anchor ?? CENTRE_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={drawnContentKey !== contentKey}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => marker.onPress?.()}
    >
      {/* The marker takes its size from its first native child, which must not be flattened. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}
