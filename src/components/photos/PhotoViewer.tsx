import { format } from 'date-fns/format';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useStoredChange } from '@/hooks/useStoredChange';
import type { LocalPhoto } from '@/lib/photos/localPhoto';
import { describeUploadError } from '@/lib/upload/uploadMessages';
import { useGetLocalSessionQuery, useListSessionPhotosQuery } from '@/store/sessionApi';

import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ErrorView } from '../common/ErrorView';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { StateView } from '../common/StateView';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  sessionId: string;
  initialPhotoId?: string;
}

/** The caption does not scroll, so it must leave room for the photo. */
const MAX_CAPTION_FONT_SCALE = 1.2;

export function PhotoViewer({ sessionId, initialPhotoId }: PhotoViewerProps) {
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const sessionQuery = useGetLocalSessionQuery(sessionId);
  const photosQuery = useListSessionPhotosQuery(sessionId);
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const session = sessionQuery.currentData;
  const photos = photosQuery.currentData;

  if (session === undefined || !photos) {
    const { error, refetch } = sessionQuery.error ? sessionQuery : photosQuery;
    return (
      <Screen title="Photos">
        {error && <ErrorView error={error} subject="the photos" onRetry={refetch} />}
      </Screen>
    );
  }

  const initialIndex = photos.findIndex(({ id }) => id === initialPhotoId);
  const lastIndex = photos.length - 1;
  const index = Math.max(0, Math.min(chosenIndex ?? initialIndex, lastIndex));
  const photo = photos[index];
  if (!session || !photo) {
    return (
      <Screen title="Photos">
        <StateView
          icon="images-outline"
          title="No photos"
          message="Photos taken while recording appear here."
        >
          <Button
            label="Back to the session"
            onPress={() => router.dismissTo(`/session/${sessionId}`)}
          />
        </StateView>
      </Screen>
    );
  }

  const moveBy = (step: number) => setChosenIndex(Math.max(0, Math.min(index + step, lastIndex)));
  return (
    <Screen
      title={`${index + 1} of ${photos.length}`}
      actions={<DeletePhotoButton photo={photo} onDeleted={() => setChosenIndex(index)} />}
    >
      <ZoomablePhoto key={photo.id} photoId={photo.id} onSwipe={moveBy} />
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>
        {photo.uploadState === 'error' && (
          <Banner
            tone="danger"
            title="Not uploaded"
            message={describeUploadError(photo.uploadErrorCode)}
          />
        )}
        <View style={styles.controls}>
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            isDisabled={index === 0}
            onPress={() => moveBy(-1)}
          />
          <View style={styles.caption}>
            <AppText
              variant="bodyStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
            >
              {session.title}
            </AppText>
            <AppText
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
            >
              {format(photo.takenAtMs, 'd MMM yyyy, HH:mm')}
            </AppText>
          </View>
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            isDisabled={index === lastIndex}
            onPress={() => moveBy(1)}
          />
        </View>
      </View>
    </Screen>
  );
}

function DeletePhotoButton({ photo, onDeleted }: { photo: LocalPhoto; onDeleted(): void }) {
  const { photoStore } = useServices();
  const { runChange, isPending, failureMessage } = useStoredChange();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Remove photo"
        variant="plain"
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title="Remove this photo?"
        message="It will be removed from the session on all your phones. The copy in the photo library stays."
        confirmLabel="Remove from session"
        isLoading={isPending}
        onConfirm={() =>
          runChange(photoStore.deletePhoto(photo), () => {
            setIsConfirming(false);
            onDeleted();
          })
        }
        onClose={() => setIsConfirming(false)}
      >
        {failureMessage && <Banner tone="danger" message={failureMessage} />}
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  caption: { flex: 1, alignItems: 'center' },
});
