import { Mutex } from 'async-mutex';

import { ApiError } from '@/api/apiError';
import type { TrackPoint } from '@/utils/trackPoint';

import type { RequestType } from '../requests/requestQueue';
import { PHOTOS_RESOURCE, type SessionContext } from '../sessions/sessionContext';
import type { SessionLibrary } from '../sessions/sessionLibrary';
import { insertTombstone } from '../sessions/tombstoneRepository';
import { refreshUploadStatus } from '../upload/uploadStatus';
import { createLocalPhoto, getPhotoFileName, type LocalPhoto } from './localPhoto';
import { deletePhoto, getPhoto, insertPhoto, updatePhoto } from './photoRepository';

/** The server's limit. */
export const MAX_PHOTOS_PER_SESSION = 200;
const DOWNLOAD_TIMEOUT_MS = 180_000;

type PhotoReference = Pick<LocalPhoto, 'id' | 'sessionId'>;

const getPhotoUrl = ({ id, sessionId }: PhotoReference) => `/sessions/${sessionId}/photos/${id}`;

/** The app's own copies of photos: taken here, or downloaded when first shown. */
export class PhotoStore {
  /** A download holds a whole photo in memory, so only one runs at a time. */
  private readonly downloadMutex = new Mutex();
  private readonly deleteRequest: RequestType<PhotoReference>;

  constructor(
    private readonly context: SessionContext,
    private readonly library: SessionLibrary,
  ) {
    this.deleteRequest = context.requestQueue.defineRequest({
      kind: 'delete_photo',
      send: async (photo, ownerId) => {
        await context.account.sendRequest(ownerId, { method: 'DELETE', url: getPhotoUrl(photo) });
      },
    });
  }

  /** Keeps a captured photo with its session, then copies it to the phone's photo library. */
  async addPhoto(
    sessionId: string,
    capturedUri: string,
    fix: TrackPoint | null,
  ): Promise<{ isInPhotoLibrary: boolean }> {
    const { device, database } = this.context;
    const id = device.system.createUuid();
    const fileName = getPhotoFileName(id);
    const photo = createLocalPhoto({
      id,
      sessionId,
      lat: fix?.lat ?? null,
      lon: fix?.lon ?? null,
      // The fix's time decides whether a trim excludes the position.
      takenAtMs: fix?.timestampMs ?? device.clock.getTimeMs(),
      byteCount: await device.files.importFile(capturedUri, fileName),
    });
    try {
      await insertPhoto(database, photo);
    } catch (error) {
      await device.files.deleteFile(fileName);
      throw error;
    }
    this.library.notifyChanged('photos');

    try {
      await device.photoLibrary.savePhoto(await device.files.getUri(fileName));
      return { isInPhotoLibrary: true };
    } catch (error) {
      device.crashReporter.reportError(error);
      return { isInPhotoLibrary: false };
    }
  }

  /** The URI of the photo's file, which is downloaded first if this phone lacks it. */
  async getPhotoUri(photoId: string): Promise<string> {
    const photo = await getPhoto(this.context.database, photoId);
    if (!photo?.hasFile) await this.downloadMutex.runExclusive(() => this.downloadPhoto(photoId));
    return this.context.device.files.getUri(getPhotoFileName(photoId));
  }

  /** Removes the photo from its session, on the server too. The photo library keeps its copy. */
  async deletePhoto({ id, sessionId }: PhotoReference): Promise<void> {
    await this.library.changeSession(sessionId, async ({ ownerId, isOnServer }, transaction) => {
      await deletePhoto(transaction, id);
      if (!isOnServer || ownerId === null) return;
      await insertTombstone(transaction, ownerId, id);
      await this.deleteRequest.enqueue(ownerId, PHOTOS_RESOURCE, { id, sessionId }, transaction);
      await refreshUploadStatus(transaction, sessionId);
    });
    await this.library.deleteOrphanedPhotoFiles();
  }

  private async downloadPhoto(photoId: string): Promise<void> {
    const { account, database, device } = this.context;
    const photo = await getPhoto(database, photoId);
    if (!photo || photo.hasFile) return;
    const { status, data } = await account.sendRequestAsCurrentUser<ArrayBuffer>({
      url: getPhotoUrl(photo),
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    if (data.byteLength !== photo.byteCount) {
      throw new ApiError({ status, code: 'unexpected_reply' });
    }

    const fileName = getPhotoFileName(photoId);
    await device.files.writeBytes(fileName, new Uint8Array(data));
    await updatePhoto(database, photoId, { hasFile: true });
    // The photo may have been deleted while it was downloading.
    if (!(await getPhoto(database, photoId))) await device.files.deleteFile(fileName);
  }
}
