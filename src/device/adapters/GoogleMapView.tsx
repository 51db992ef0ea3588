import { Fragment, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';

import { createMapStyle } from '@/constants/mapStyle';
import type { MapViewProps } from '../mapView';
import { GoogleMapMarker, GoogleMapPolyline } from './GoogleMapOverlays';
import { fromNativeRegion, toCorners, toNativePadding, toNativeRegion } from './mapGeometry';

export function GoogleMapView({
  theme,
  region,
  padding,
  polylines,
  markers,
  isInteractive = true,
  onRegionChange,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const hasFittedRegion = useRef(false);
  const [initialRegion] = useState(() => toNativeRegion(region));
  const [readyCount, setReadyCount] = useState(0);
  const [heightPt, setHeightPt] = useState(0);
  const mapStyle = useMemo(() => createMapStyle(theme.colors), [theme]);

  // Android creates the map again whenever its screen returns to view.
  const recreationCount = Math.max(0, readyCount - 1);
  // Android throws on padding or a camera move before the map exists and has a size.
  const canMoveCamera = readyCount > 0 && heightPt > 0;

  useEffect(() => {
    if (!canMoveCamera) return;
    mapRef.current?.fitToCoordinates(toCorners(region), { animated: hasFittedRegion.current });
    hasFittedRegion.current = true;
  }, [canMoveCamera, region]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      initialRegion={initialRegion}
      mapPadding={canMoveCamera ? toNativePadding(padding, heightPt) : undefined}
      paddingAdjustmentBehavior="never"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={() => setReadyCount((count) => count + 1)}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) setHeightPt(layout.height);
      }}
      onRegionChangeComplete={(visibleRegion, { isGesture }) =>
        onRegionChange?.(fromNativeRegion(visibleRegion), isGesture ?? false)
      }
    >
      {/* A recreated map restores each polyline as it was first added, so the key replaces them. */}
      <Fragment key={recreationCount}>
        {polylines?.map((polyline) => (
          <GoogleMapPolyline key={polyline.id} {...polyline} />
        ))}
        {markers?.map((marker) => (
          <GoogleMapMarker
            key={marker.id}
            {...marker}
            contentKey={`${theme.name}:${marker.contentKey}`}
          />
        ))}
      </Fragment>
    </MapView>
  );
}
