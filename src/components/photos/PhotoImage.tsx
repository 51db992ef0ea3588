import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePhotoUri } from '@/hooks/usePhotoUri';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { Icon } from '../common/Icon';

/** A photo cropped to fill `style`, or a placeholder while its file is not on this phone. */
export function PhotoImage({ photoId, style }: { photoId: string; style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { uri, hasFailed } = usePhotoUri(photoId);
  return (
    <View style={[styles.frame, style]}>
      {uri && <Image source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />}
      {hasFailed && <Icon name="cloud-offline-outline" color="secondaryText" />}
      {!uri && !hasFailed && <ActivityIndicator color={colors.secondaryText} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
}));
