import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { Theme } from '@/constants/theme';
import type { MapMarker } from '@/device/mapView';
import type { Coordinate } from '@/utils/geodesy';

interface PositionMarkerOptions {
  id?: string;
  /** Default: the accent. */
  color?: string;
  accessibilityLabel?: string;
}

const ENDPOINT_Z_INDEX = 3;
const POSITION_Z_INDEX = 10;

/** A dot with a halo. */
export function createPositionMarker(
  coordinate: Coordinate,
  { colors }: Theme,
  {
    id = 'own-position',
    color = colors.accent,
    accessibilityLabel = 'Your position',
  }: PositionMarkerOptions = {},
): MapMarker {
  return {
    id,
    coordinate,
    accessibilityLabel,
    contentKey: color,
    zIndex: POSITION_Z_INDEX,
    content: (
      <Svg width={36} height={36}>
        <Circle cx={18} cy={18} r={18} fill={color} opacity={0.25} />
        <Circle cx={18} cy={18} r={8} fill={color} stroke={colors.markerOutline} strokeWidth={3} />
      </Svg>
    ),
  };
}

/** A play symbol at the track's first point, or a stop symbol at its last. */
export function createEndpointMarker(
  endpoint: 'start' | 'end',
  coordinate: Coordinate,
  { name, colors }: Theme,
): MapMarker {
  const isStart = endpoint === 'start';
  const fill = isStart ? colors.accent : colors.text;
  return {
    id: `track-${endpoint}`,
    coordinate,
    accessibilityLabel: isStart ? 'Start of the track' : 'End of the track',
    contentKey: name,
    zIndex: ENDPOINT_Z_INDEX,
    // Sessions often end where they began, so the two marks lean to opposite sides of the point.
    anchor: { x: isStart ? 0.8 : 0.2, y: 0.5 },
    content: (
      <Svg width={22} height={22}>
        <Circle cx={11} cy={11} r={10} fill={fill} stroke={colors.canvas} strokeWidth={2} />
        {isStart ? (
          <Path d="M8.5 6.5 15.5 11l-7 4.5z" fill={colors.onAccent} />
        ) : (
          <Rect x={7.5} y={7.5} width={7} height={7} rx={1} fill={colors.canvas} />
        )}
      </Svg>
    ),
  };
}
