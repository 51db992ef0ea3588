import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';

import { createMapStyle } from '@/constants/mapStyle';
import type { MapViewProps } from '../mapView';
import { GoogleMapMarker, GoogleMapPolyline } from './GoogleMapOverlays';
import { fromNativeRegion, toCorners, toNativeRegion } from './mapGeometry';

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
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const mapStyle = useMemo(() => createMapStyle(theme.colors), [theme]);

  // Android throws on padding or a camera move before the map exists and has a size.
  const canMoveCamera = isMapReady && hasSize;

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
      mapPadding={canMoveCamera ? { top: 0, bottom: 0, left: 0, right: 0, ...padding } : undefined}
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
      onMapReady={() => setIsMapReady(true)}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) setHasSize(true);
      }}
      onRegionChangeComplete={(visibleRegion, { isGesture }) =>
        onRegionChange?.(fromNativeRegion(visibleRegion), isGesture ?? false)
      }
    >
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
    </MapView>
  );
}
