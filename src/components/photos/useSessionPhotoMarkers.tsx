import { useMemo } from 'react';
import { View } from 'react-native';

import { radii } from '@/constants/theme';
import type { MapMarker } from '@/device/mapView';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { useListSessionPhotosQuery } from '@/store/sessionApi';

import { Icon } from '../common/Icon';
import { useOpenPhoto } from './useOpenPhoto';

const PHOTO_Z_INDEX = 4;

/** A pin for each of the session's photos that has a position. Pressing one opens the photo. */
export function useSessionPhotoMarkers(sessionId: string): MapMarker[] {
  const { currentData: photos } = useListSessionPhotosQuery(sessionId);
  const themeName = useTheme().name;
  const styles = useStyles();
  const openPhoto = useOpenPhoto();

  return useMemo(
    () =>
      (photos ?? []).flatMap((photo, index): MapMarker[] => {
        const { id, lat, lon } = photo;
        if (lat === null || lon === null) return [];
        return [
          {
            id: `photo-${id}`,
            coordinate: { lat, lon },
            accessibilityLabel: `Where photo ${index + 1} was taken`,
            contentKey: themeName,
            zIndex: PHOTO_Z_INDEX,
            onPress: () => openPhoto(photo),
            content: (
              <View style={styles.pin}>
                <Icon name="camera" size={16} color="canvas" />
              </View>
            ),
          },
        ];
      }),
    [photos, themeName, styles, openPhoto],
  );
}

const useStyles = createThemedStyles((colors) => ({
  pin: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.canvas,
    backgroundColor: colors.text,
  },
}));
