import { memo } from 'react';

import type { ThemeColors } from '@/constants/theme';

import { createContourPath, createRoadPath, createWaterPath, type TerrainWindow } from './terrain';

/** Invented land, contours, roads and water in the theme's map colours. */
export const MapBackdrop = memo(function MapBackdrop({
  colors,
  ...window
}: TerrainWindow & { colors: ThemeColors }) {
  return (
    <>
      <rect width="100%" height="100%" fill={colors.mapLand} />
      <path d={createContourPath(window)} stroke={colors.secondaryText} opacity={0.13} />
      <path
        d={createRoadPath(window)}
        stroke={colors.mapRoad}
        strokeWidth={window.metresPerPoint > 15 ? 1.5 : 3}
      />
      <path
        d={createWaterPath(window)}
        fill={colors.mapWater}
        stroke={colors.mapWater}
        strokeWidth={10}
        strokeOpacity={0.5}
      />
    </>
  );
});
