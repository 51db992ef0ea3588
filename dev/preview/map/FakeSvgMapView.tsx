import { type MouseEvent, type PointerEvent, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapMarker, MapViewProps } from '@/device/mapView';
import { type Coordinate, type MapRegion, METRES_PER_DEGREE, toRadians } from '@/utils/geodesy';

import { useSettings } from '../phoneState';
import { MapBackdrop } from './MapBackdrop';
import {
  createPathData,
  fitViewport,
  getVisibleRegion,
  panViewport,
  projectCoordinate,
  type ScreenPoint,
  type Viewport,
  zoomViewport,
} from './viewport';

const REST_DELAY_MS = 120;
const MIN_CONTENT_HEIGHT_PT = 40;

interface Size {
  width: number;
  height: number;
}

function Marker({ marker, position }: { marker: MapMarker; position: ScreenPoint }) {
  const { anchor = { x: 0.5, y: 0.5 }, onPress } = marker;
  return (
    <div
      role={onPress ? 'button' : 'img'}
      tabIndex={onPress && 0}
      aria-label={marker.accessibilityLabel}
      onClick={onPress}
      onKeyDown={(event) => event.key === 'Enter' && onPress?.()}
      onPointerDown={(event) => onPress && event.stopPropagation()}
      style={{
        position: 'absolute',
        display: 'flex',
        width: 'max-content',
        left: position.x,
        top: position.y,
        zIndex: Math.max(0, marker.zIndex ?? 0),
        transform: `translate(${-anchor.x * 100}%, ${-anchor.y * 100}%)`,
        cursor: onPress && 'pointer',
      }}
    >
      {marker.content}
    </div>
  );
}

function SizedMap({ width, height, ...props }: MapViewProps & Size) {
  const { theme, region, padding = { top: 0, bottom: 0 }, isInteractive = true } = props;
  const { coastOrigin } = useSettings();
  const [gesture, setGesture] = useState<{ region: MapRegion; viewport: Viewport } | null>(null);

  const areaHeight = Math.max(MIN_CONTENT_HEIGHT_PT, height - padding.top - padding.bottom);
  const area = {
    centre: { x: width / 2, y: padding.top + areaHeight / 2 },
    width,
    height: areaHeight,
  };
  const isUserGesture = gesture?.region === region;
  const viewport = isUserGesture ? gesture.viewport : fitViewport(region, area);
  const project = (coordinate: Coordinate) => projectCoordinate(viewport, area, coordinate);

  const reportRegion = useEffectEvent(() =>
    props.onRegionChange?.(getVisibleRegion(viewport, area), isUserGesture),
  );
  // Like the native map, this one reports the first layout and each movement, not a resize.
  useEffect(() => {
    const timeout = setTimeout(reportRegion, REST_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [region, gesture]);

  function zoomMap(event: MouseEvent, factor: number) {
    const { left, top } = event.currentTarget.getBoundingClientRect();
    const focus = { x: event.clientX - left, y: event.clientY - top };
    setGesture({ region, viewport: zoomViewport(viewport, area, focus, factor) });
  }

  function dragMap({ currentTarget, pointerId, movementX, movementY }: PointerEvent) {
    if (!currentTarget.hasPointerCapture(pointerId)) return;
    setGesture((latest) => ({
      region,
      viewport: panViewport(
        latest?.region === region ? latest.viewport : viewport,
        movementX,
        movementY,
      ),
    }));
  }

  const origin = project(coastOrigin);
  const metresPerPoint =
    (METRES_PER_DEGREE * Math.cos(toRadians(coastOrigin.lat))) / viewport.pointsPerDegree;
  const polylines = [...(props.polylines ?? [])].sort((a, b) => (a.zIndex ?? 0) - (b.zIndex ?? 0));

  return (
    <div
      data-testid="map"
      onPointerDown={(event) => event.currentTarget.setPointerCapture(event.pointerId)}
      onPointerMove={dragMap}
      onWheel={(event) => zoomMap(event, 2 ** (-event.deltaY / 300))}
      onDoubleClick={(event) => zoomMap(event, 2)}
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'clip',
        cursor: 'grab',
        userSelect: 'none',
        touchAction: 'none',
        pointerEvents: isInteractive ? 'auto' : 'none',
      }}
    >
      <svg
        width={width}
        height={height}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        aria-hidden
      >
        <MapBackdrop
          colors={theme.colors}
          westM={-origin.x * metresPerPoint}
          northM={origin.y * metresPerPoint}
          metresPerPoint={metresPerPoint}
          width={width}
          height={height}
        />
        {polylines.map(({ id, coordinates, color, widthPt, isDashed }) => (
          <path
            key={id}
            d={createPathData(coordinates.map(project))}
            stroke={color}
            strokeWidth={widthPt}
            strokeDasharray={isDashed ? '4 8' : undefined}
          />
        ))}
      </svg>
      {props.markers?.map((marker) => (
        <Marker key={marker.id} marker={marker} position={project(marker.coordinate)} />
      ))}
    </div>
  );
}

/** Drag to pan; use the wheel or a double click to zoom. */
export function FakeSvgMapView(props: MapViewProps) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      // A screen that is not shown has no size; its map keeps the last one.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && <SizedMap {...props} width={size.width} height={size.height} />}
    </View>
  );
}
