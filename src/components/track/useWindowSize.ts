import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT_PT = 700;

/** On a short phone Track uses smaller numerals, so that some of the map stays visible. */
export function useWindowSize(): 'short' | 'regular' {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT_PT ? 'short' : 'regular';
}
