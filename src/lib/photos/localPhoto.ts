import type { UploadErrorCode } from '../upload/uploadAttempts';

export interface LocalPhoto {
  id: string;
  sessionId: string;
  /** Both are null for a photo taken without a fix. */
  lat: number | null;
  lon: number | null;
  takenAtMs: number;
  byteCount: number;
  /** False for another phone's photo until it has been downloaded. */
  hasFile: boolean;
  /** A photo stays `queued` until the user uploads its session. */
  uploadState: 'queued' | 'uploading' | 'done' | 'error';
  uploadId: string | null;
  /** The latest offset that the server reported. */
  bytesSent: number;
  /** Null unless `uploadState` is `error`. */
  uploadErrorCode: UploadErrorCode | null;
}

export const INITIAL_UPLOAD_FIELDS = {
  uploadState: 'queued',
  uploadId: null,
  bytesSent: 0,
  uploadErrorCode: null,
} satisfies Partial<LocalPhoto>;

export function createLocalPhoto(
  fields: Pick<LocalPhoto, 'id' | 'sessionId' | 'lat' | 'lon' | 'takenAtMs' | 'byteCount'>,
): LocalPhoto {
  return { ...fields, hasFile: true, ...INITIAL_UPLOAD_FIELDS };
}

export function getPhotoFileName(photoId: string): string {
  return `photo-${photoId}.jpg`;
}

export function isAwaitingUpload({ uploadState }: LocalPhoto): boolean {
  return uploadState === 'queued' || uploadState === 'uploading';
}

/** The share of the photos' bytes that the server has, rounded down; 0 without photos. */
export function computeUploadProgressPct(photos: readonly LocalPhoto[]): number {
  const byteCount = photos.reduce((sum, photo) => sum + photo.byteCount, 0);
  const bytesSent = photos.reduce((sum, photo) => sum + photo.bytesSent, 0);
  return byteCount > 0 ? Math.floor((100 * bytesSent) / byteCount) : 0;
}
