import { useWindowDimensions } from 'react-native';

const MAP_HEIGHT_FRACTION = 0.29;

/** The map stays pinned above the scrolling charts, so that their cursor is always in view. */
export function useMapHeight(): number {
  return Math.round(useWindowDimensions().height * MAP_HEIGHT_FRACTION);
}
