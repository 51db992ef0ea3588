import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, themes } from '@/constants/theme';
import type { LocalSession } from '@/lib/sessions/localSession';
import { buildThumbnailLines } from '@/lib/sessions/thumbnailLines';

import { SportIcon } from '../common/Icon';
import { TrackShape } from '../map/TrackShape';

const SIZE_PT = 72;

export function SessionThumbnail({
  thumbnailPolyline,
  sport,
}: Pick<LocalSession, 'thumbnailPolyline' | 'sport'>) {
  const lines = useMemo(() => buildThumbnailLines(thumbnailPolyline), [thumbnailPolyline]);
  return (
    <View style={styles.thumbnail}>
      {lines.length > 0 ? (
        <TrackShape lines={lines} width={SIZE_PT} height={SIZE_PT} strokeWidth={1.25} padding={7} />
      ) : (
        <SportIcon sport={sport} size={32} color="onPhoto" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: SIZE_PT,
    height: SIZE_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    // Dark in both themes: thin lines in the track colours are too faint on the daylight map.
    backgroundColor: themes.dark.colors.mapWater,
  },
});
