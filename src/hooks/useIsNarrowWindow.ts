import { useWindowDimensions } from 'react-native';

import { NARROW_WINDOW_WIDTH_PT } from '@/constants/theme';

export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH_PT;
}
