import type { MapStyleElement } from 'react-native-maps';

import type { ThemeColors } from './theme';

const HIDDEN = [{ visibility: 'off' }];

/** A quiet map in the theme's colours, so that tracks and riders stand out. */
export function createMapStyle(colors: ThemeColors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.secondaryText }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    { featureType: 'administrative', elementType: 'geometry', stylers: [{ color: colors.border }] },
    { featureType: 'administrative.land_parcel', stylers: HIDDEN },
    { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'transit', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.mapRoad }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapWater }] },
  ];
}
