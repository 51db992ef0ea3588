import { StyleSheet, View } from 'react-native';

import { radii, spacing, themes, touchTargets } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import {
  computeUploadProgressPct,
  isAwaitingUpload,
  type LocalPhoto,
} from '@/lib/photos/localPhoto';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { PhotoImage } from './PhotoImage';
import { useOpenPhoto } from './useOpenPhoto';

interface PhotoTileProps {
  photo: LocalPhoto;
  photoNumber: number;
  widthPt: number;
  isSessionUploading: boolean;
}

export function PhotoTile({ photo, photoNumber, widthPt, isSessionUploading }: PhotoTileProps) {
  const { sessionUploader, runDetached } = useServices();
  const openPhoto = useOpenPhoto();
  const isDone = photo.uploadState === 'done';
  const progressPct = computeUploadProgressPct([photo]);

  return (
    <View style={[styles.tile, { width: widthPt }]}>
      <Touchable
        aria-label={`Photo ${photoNumber}${isDone ? ', uploaded' : ''}`}
        onPress={() => openPhoto(photo)}
        style={styles.fill}
      >
        <PhotoImage photoId={photo.id} style={styles.fill} />
        {isDone && isSessionUploading && (
          <View style={styles.doneMark}>
            <Icon name="checkmark" size={14} color="onPhoto" />
          </View>
        )}
      </Touchable>
      {isSessionUploading && isAwaitingUpload(photo) && (
        <View
          accessible
          role="progressbar"
          aria-label={`Uploading photo ${photoNumber}`}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={progressPct}
          style={styles.progressTrack}
        >
          <View style={[styles.progress, { width: `${progressPct}%` }]} />
        </View>
      )}
      {photo.uploadState === 'error' && (
        <Touchable
          aria-label={`Retry photo ${photoNumber}`}
          onPress={() => runDetached(sessionUploader.startUpload(photo.sessionId))}
          style={styles.retry}
        >
          <Icon name="refresh" size={16} color="onPhoto" />
          <AppText variant="captionStrong" color="onPhoto" maxFontSizeMultiplier={1.3}>
            Retry
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

// What lies on a photo looks the same in both themes.
const { accent, scrim } = themes.dark.colors;

const styles = StyleSheet.create({
  tile: { height: 2 * touchTargets.regular, overflow: 'hidden', borderRadius: radii.sm },
  fill: { flex: 1 },
  doneMark: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: scrim,
  },
  progressTrack: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: scrim,
    pointerEvents: 'none',
  },
  progress: { flex: 1, borderRadius: radii.full, backgroundColor: accent },
  retry: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: touchTargets.regular,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: scrim,
  },
});
