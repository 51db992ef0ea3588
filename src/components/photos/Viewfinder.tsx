import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, touchTargets } from '@/constants/theme';
import type { CameraController } from '@/device/deviceServices';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useOwnFix } from '@/hooks/useOwnFix';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import { useToast } from '@/hooks/useToast';
import { selectPhotoFix } from '@/lib/photos/photoFix';
import { MAX_PHOTOS_PER_SESSION } from '@/lib/photos/photoStore';
import { useListSessionPhotosQuery } from '@/store/sessionApi';
import { formatCount } from '@/utils/text';

import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';
import { PhotoImage } from './PhotoImage';

/** The sensor's shape. iOS crops the photo to any other shape of the preview. */
const PREVIEW_ASPECT_RATIO = 3 / 4;
const SHUTTER_SIZE_PT = 84;

export function Viewfinder({ sessionId, onError }: { sessionId: string; onError(): void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const showToast = useToast();
  const { device, photoStore, reportFailure } = useServices();
  const { CameraView } = device.camera;
  const camera = useRef<CameraController>(null);
  const [facing, setFacing] = useState<'back' | 'front'>('back');
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [previewWidthPt, setPreviewWidthPt] = useState<number>();
  const fix = selectPhotoFix(useOwnFix(), useCurrentTime());
  const { data: photos = [] } = useListSessionPhotosQuery(sessionId);
  const lastPhoto = photos.at(-1);
  const markReady = useCallback(() => setIsReady(true), []);

  async function takePhoto() {
    if (!camera.current) return;
    if (photos.length >= MAX_PHOTOS_PER_SESSION) {
      return showToast(`A session holds up to ${MAX_PHOTOS_PER_SESSION} photos.`, 'warning');
    }
    setIsCapturing(true);
    device.system.playHaptic('impact');
    try {
      const capturedUri = await camera.current.capturePhoto(fix);
      const { isInPhotoLibrary } = await photoStore.addPhoto(sessionId, capturedUri, fix);
      if (!isInPhotoLibrary) {
        showToast('Saved with your session, but not to your photo library.', 'warning');
      }
    } catch (error) {
      reportFailure(error);
      showToast('The photo was not saved. Check this phone’s free storage.', 'danger');
    }
    setIsCapturing(false);
  }

  return (
    <>
      <View
        style={styles.previewArea}
        onLayout={({ nativeEvent: { layout } }) =>
          setPreviewWidthPt(Math.min(layout.width, layout.height * PREVIEW_ASPECT_RATIO))
        }
      >
        <View style={[styles.preview, { width: previewWidthPt }]}>
          <CameraView
            ref={camera}
            facing={facing}
            onReady={markReady}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
          <Pill
            icon={fix ? 'location' : 'location-outline'}
            label={fix ? 'Position tagged' : 'No GPS · not tagged'}
            color={fix ? 'accent' : 'warning'}
            style={styles.gpsStatus}
          />
        </View>
      </View>

      <View style={[styles.controls, { paddingBottom: insets.bottom + spacing.md }]}>
        <View
          accessible
          aria-live="polite"
          aria-label={`${formatCount(photos.length, 'photo')} in this session`}
          style={styles.lastPhotoSlot}
        >
          {lastPhoto && (
            <>
              <PhotoImage photoId={lastPhoto.id} style={styles.lastPhoto} />
              <View style={styles.count}>
                <AppText variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1}>
                  {photos.length}
                </AppText>
              </View>
            </>
          )}
        </View>
        <Touchable
          aria-label="Take photo"
          disabled={!isReady || isCapturing}
          onPress={takePhoto}
          style={styles.shutterRing}
        >
          <View style={styles.shutter} />
        </Touchable>
        <IconButton
          icon="camera-reverse-outline"
          label={facing === 'back' ? 'Use the front camera' : 'Use the back camera'}
          size={touchTargets.large}
          isDisabled={isCapturing}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  previewArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.sm,
    marginTop: spacing.xs,
  },
  preview: {
    aspectRatio: PREVIEW_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.photoBackdrop,
  },
  gpsStatus: { alignSelf: 'center', margin: spacing.md },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
  },
  lastPhotoSlot: { width: touchTargets.large, height: touchTargets.large },
  lastPhoto: { flex: 1, borderRadius: radii.sm },
  count: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  shutterRing: {
    width: SHUTTER_SIZE_PT,
    height: SHUTTER_SIZE_PT,
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.text,
  },
  shutter: { flex: 1, borderRadius: radii.full, backgroundColor: colors.text },
}));
