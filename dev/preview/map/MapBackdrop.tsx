import { memo } from 'react';

import type { ThemeColors } from '@/constants/theme';

import { createContourPath, createRoadPath, createWaterPath, type TerrainExtent } from './terrain';

/** Invented land, contours, roads and water in the theme's map colours. */
export const MapBackdrop = memo(function MapBackdrop({
  colors,
  ...extent
}: TerrainExtent & { colors: ThemeColors }) {
  return (
    <>
      <rect width="100%" height="100%" fill={colors.mapLand} />
      <path d={createContourPath(extent)} stroke={colors.secondaryText} opacity={0.13} />
      <path
        d={createRoadPath(extent)}
        stroke={colors.mapRoad}
        strokeWidth={extent.metresPerPoint > 15 ? 1.5 : 3}
      />
      <path
        d={createWaterPath(extent)}
        fill={colors.mapWater}
        stroke={colors.mapWater}
        strokeWidth={10}
        strokeOpacity={0.5}
      />
    </>
  );
});
