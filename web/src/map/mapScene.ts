import type { Units } from '@/api/generated';
import type { Theme } from '@/constants/theme';
import type { MapPolyline } from '@/device/mapView';
import type { Coordinate, MapRegion } from '@/utils/geodesy';

/** Everything that a map shows, whichever way it is drawn. */
export interface MapScene {
  sessionId: string;
  theme: Theme;
  units: Units;
  backgroundColor: string;
  /** Contains the track and the position. */
  region: MapRegion;
  /** In drawing order. */
  polylines: MapPolyline[];
  position: Coordinate;
  positionColor: string;
}

export type SceneRenderer = (scene: MapScene) => void;

export const POSITION_RADIUS_PX = 8;
export const POSITION_OUTLINE_WIDTH_PX = 3;
