import type { ReactElement } from 'react';

import type { Theme } from '@/constants/theme';
import type { Coordinate, MapRegion } from '@/utils/geodesy';

export interface MapPolyline {
  id: string;
  /** Keep the array's identity while it is unchanged: the native map rebuilds it otherwise. */
  coordinates: readonly Coordinate[];
  color: string;
  widthPt: number;
  isDashed?: boolean;
  zIndex?: number;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  content: ReactElement;
  /** Changes whenever `content` looks different; the native map redraws the marker only then. */
  contentKey: string;
  /** The point of `content` that lies on `coordinate`, as fractions. Default: the centre. */
  anchor?: { x: number; y: number };
  accessibilityLabel: string;
  zIndex?: number;
  onPress?(): void;
}

/** The map fills its parent. */
export interface MapViewProps {
  theme: Theme;
  /** The map moves to fit this region whenever the object changes; the user can pan in between. */
  region: MapRegion;
  /** Edges covered by other views, in points. `region` is fitted into the remainder. */
  padding?: { top: number; bottom: number };
  polylines?: readonly MapPolyline[];
  markers?: readonly MapMarker[];
  /** Default: true. */
  isInteractive?: boolean;
  /** Called after the first layout and whenever the map comes to rest. */
  onRegionChange?(visibleRegion: MapRegion, isUserGesture: boolean): void;
}
