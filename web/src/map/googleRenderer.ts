import { createMapStyle } from '@/constants/mapStyle';
import type { MapPolyline } from '@/device/mapView';
import { type Coordinate, type MapRegion, wrapLongitude } from '@/utils/geodesy';

import {
  type MapScene,
  POSITION_OUTLINE_WIDTH_PX,
  POSITION_RADIUS_PX,
  type SceneRenderer,
} from './mapScene';

const toLatLng = ({ lat, lon }: Coordinate) => ({ lat, lng: lon });

function loadMapsApi(apiKey: string, onKeyRefused: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    // The API calls both of these by their global names.
    Object.assign(window, { onMapsApiLoaded: resolve, gm_authFailure: onKeyRefused });
    const query = new URLSearchParams({
      key: apiKey,
      v: 'quarterly',
      loading: 'async',
      libraries: 'maps,marker',
      callback: 'onMapsApiLoaded',
      auth_referrer_policy: 'origin',
    });
    const script = document.createElement('script');
    script.src = `https://maps.googleapis.com/maps/api/js?${query}`;
    // A key that is restricted to this site needs the origin; the rider's ID stays private.
    script.referrerPolicy = 'origin';
    script.onerror = reject;
    document.head.append(script);
  });
}

const toBounds = ({ lat, lon, latSpanDeg, lonSpanDeg }: MapRegion) => ({
  south: lat - latSpanDeg / 2,
  north: lat + latSpanDeg / 2,
  west: wrapLongitude(lon - lonSpanDeg / 2),
  east: wrapLongitude(lon + lonSpanDeg / 2),
});

function toPolylineOptions(polyline: MapPolyline): google.maps.PolylineOptions {
  const stroke = { strokeColor: polyline.color, strokeWeight: polyline.widthPt };
  const dash = { icon: { path: 'M0 -1V1', strokeOpacity: 1, scale: 2, ...stroke }, repeat: '12px' };
  return {
    ...stroke,
    path: polyline.coordinates.map(toLatLng),
    strokeOpacity: polyline.isDashed ? 0 : 1,
    icons: polyline.isDashed ? [dash] : [],
    zIndex: polyline.zIndex,
    clickable: false,
  };
}

/** Replaces the content of `container` with a Google map, which follows a rider who is in view. */
export async function createGoogleRenderer(
  container: HTMLElement,
  apiKey: string,
  onKeyRefused: () => void,
): Promise<SceneRenderer> {
  await loadMapsApi(apiKey, onKeyRefused);
  const element = document.createElement('div');
  element.style.height = '100%';
  container.replaceChildren(element);

  const map = new google.maps.Map(element, {
    disableDefaultUI: true,
    zoomControl: true,
    scaleControl: true,
    clickableIcons: false,
  });
  // An advanced marker needs a cloud-styled map, which cannot take the app's colours.
  const marker = new google.maps.Marker({ map, clickable: false });
  const lines: google.maps.Polyline[] = [];
  let lastScene: MapScene | null = null;
  const isInView = (coordinate: Coordinate) => map.getBounds()?.contains(toLatLng(coordinate));

  return (scene) => {
    const { colors } = scene.theme;
    const position = toLatLng(scene.position);
    if (scene.theme !== lastScene?.theme) map.setOptions({ styles: createMapStyle(colors) });
    if (scene.sessionId !== lastScene?.sessionId) map.fitBounds(toBounds(scene.region), 0);
    else if (isInView(lastScene.position) && !isInView(scene.position)) map.panTo(position);

    for (const line of lines.splice(scene.polylines.length)) line.setMap(null);
    scene.polylines.forEach((polyline, index) => {
      (lines[index] ??= new google.maps.Polyline({ map })).setOptions(toPolylineOptions(polyline));
    });
    marker.setOptions({
      position,
      icon: {
        path: google.maps.SymbolPath.CIRCLE,
        scale: POSITION_RADIUS_PX,
        fillColor: scene.positionColor,
        fillOpacity: 1,
        strokeColor: colors.markerOutline,
        strokeWeight: POSITION_OUTLINE_WIDTH_PX,
      },
    });
    lastScene = scene;
  };
}
