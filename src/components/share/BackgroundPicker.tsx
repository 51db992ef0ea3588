import { FlatList, View } from 'react-native';

import { radii, spacing, themes, touchTargets } from '@/constants/theme';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { createThemedStyles } from '@/hooks/useTheme';
import { useListSessionPhotosQuery } from '@/store/sessionApi';

import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { PhotoImage } from '../photos/PhotoImage';

interface SelectionProps {
  /** Null for the plain background. */
  selectedUri: string | null;
  onSelect(uri: string | null): void;
}

/** The card's backgrounds: plain, or one of the session's photos. Renders nothing without any. */
export function BackgroundPicker({
  sessionId,
  ...selection
}: SelectionProps & { sessionId: string }) {
  const styles = useStyles();
  const { currentData: photos = [] } = useListSessionPhotosQuery(sessionId);
  if (photos.length === 0) return null;

  const isPlain = selection.selectedUri === null;
  return (
    <FlatList
      horizontal
      data={photos}
      extraData={selection.selectedUri}
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Touchable
          role="radio"
          aria-label="No photo"
          aria-checked={isPlain}
          onPress={() => selection.onSelect(null)}
          style={[styles.option, isPlain && styles.selected]}
        >
          <View style={[styles.swatch, styles.plain]}>
            <Icon name="ban-outline" color="onPhoto" />
          </View>
        </Touchable>
      }
      renderItem={({ item, index }) => (
        <PhotoOption photoId={item.id} photoNumber={index + 1} {...selection} />
      )}
    />
  );
}

function PhotoOption({
  photoId,
  photoNumber,
  selectedUri,
  onSelect,
}: SelectionProps & { photoId: string; photoNumber: number }) {
  const styles = useStyles();
  const { uri } = usePhotoUri(photoId);
  const isSelected = uri !== null && uri === selectedUri;
  return (
    <Touchable
      role="radio"
      aria-label={`Photo ${photoNumber} as background`}
      aria-checked={isSelected}
      disabled={uri === null}
      onPress={() => onSelect(uri)}
      style={[styles.option, isSelected && styles.selected]}
    >
      <PhotoImage photoId={photoId} style={styles.swatch} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  option: { padding: 2, borderRadius: radii.md, borderWidth: 2, borderColor: colors.card },
  selected: { borderColor: colors.accent },
  swatch: { width: touchTargets.regular, height: touchTargets.regular, borderRadius: radii.sm },
  plain: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: themes.dark.colors.mapWater,
  },
}));
