import { useLocalSearchParams } from 'expo-router';

import { PhotoViewer } from '@/components/photos/PhotoViewer';

export default function SessionPhotosRoute() {
  const { id, photoId } = useLocalSearchParams<{ id: string; photoId?: string }>();
  return <PhotoViewer sessionId={id} initialPhotoId={photoId} />;
}
