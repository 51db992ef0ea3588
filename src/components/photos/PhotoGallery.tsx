import { useEffect } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useGetLocalSessionQuery, useListSessionPhotosQuery } from '@/store/sessionApi';

import { PhotoTile } from './PhotoTile';

const COLUMN_COUNT = 3;
/** With more photos than columns, part of the next one shows that the row scrolls. */
const SCROLLING_COLUMN_COUNT = 3.2;

/** A row of the session's photos with the progress of each upload. Renders nothing without any. */
export function PhotoGallery({ sessionId }: { sessionId: string }) {
  const { sessionDownloader, runDetached } = useServices();
  const windowWidthPt = useWindowDimensions().width;
  const isOnline = useAppSelector((state) => state.services.isOnline);
  const { currentData: session } = useGetLocalSessionQuery(sessionId);
  const { currentData: photos = [] } = useListSessionPhotosQuery(sessionId);
  const needsDownload = session?.needsDownload ?? false;

  // Another phone may have added or deleted photos since the track was downloaded.
  useEffect(() => {
    if (needsDownload && isOnline) runDetached(sessionDownloader.downloadDetail(sessionId));
  }, [needsDownload, isOnline, runDetached, sessionDownloader, sessionId]);

  if (!session || photos.length === 0) return null;
  const columnCount = photos.length > COLUMN_COUNT ? SCROLLING_COLUMN_COUNT : COLUMN_COUNT;
  const contentWidthPt = windowWidthPt - 2 * spacing.lg - (COLUMN_COUNT - 1) * spacing.sm;
  return (
    <FlatList
      horizontal
      data={photos}
      initialNumToRender={COLUMN_COUNT + 1}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      renderItem={({ item, index }) => (
        <PhotoTile
          photo={item}
          photoNumber={index + 1}
          widthPt={Math.floor(contentWidthPt / columnCount)}
          isSessionUploading={session.status === 'uploading'}
        />
      )}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The row scrolls through the screen's margins.
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
