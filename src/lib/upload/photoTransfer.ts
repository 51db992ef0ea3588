import type { AxiosRequestConfig } from 'axios';

import { ApiError } from '@/api/apiError';
import type { PhotoUpload } from '@/api/generated';

import { getPhotoFileName, type LocalPhoto } from '../photos/localPhoto';
import { getPhoto, updatePhoto } from '../photos/photoRepository';
import type { SessionContext } from '../sessions/sessionContext';
import { toPhotoBody } from '../sessions/sessionConversion';

const CHUNK_BYTE_COUNT = 256 * 1024;
/** Enough for one chunk at about 35 kbit/s. */
const CHUNK_TIMEOUT_MS = 60_000;

const hasStatus = (error: unknown, ...statuses: number[]): error is ApiError =>
  error instanceof ApiError && statuses.includes(error.status ?? 0);

/** One attempt to send the rest of a photo, from the offset that the server reports. */
export class PhotoTransfer {
  constructor(
    private readonly context: SessionContext,
    private readonly ownerId: string,
    private readonly photo: LocalPhoto,
  ) {}

  /** Calls `onProgress` whenever the server has more bytes. Stops if the photo is deleted. */
  async sendRemainingChunks(onProgress: () => void): Promise<void> {
    const { database } = this.context;
    const { id, byteCount } = this.photo;
    const { uploadId, offset: initialOffset } = await this.resumeUpload();
    let offset = initialOffset;
    for (;;) {
      await updatePhoto(database, id, { uploadState: 'uploading', bytesSent: offset });
      if (offset > initialOffset || offset > this.photo.bytesSent) onProgress();
      if (offset >= byteCount || !(await getPhoto(database, id))) return;
      offset = await this.sendChunk(uploadId, offset);
    }
  }

  private async resumeUpload(): Promise<{ uploadId: string; offset: number }> {
    const readUpload = async (uploadId: string) => ({
      uploadId,
      offset: await this.requestOffset({ method: 'HEAD', url: `/photos/${uploadId}` }),
    });
    try {
      if (this.photo.uploadId) return await readUpload(this.photo.uploadId);
    } catch (error) {
      // The server discards an upload that has been idle for long.
      if (!hasStatus(error, 404)) throw error;
    }
    return readUpload(await this.openUpload());
  }

  private async openUpload(): Promise<string> {
    const { account, database } = this.context;
    const request = { method: 'POST', url: '/photos', data: toPhotoBody(this.photo) };
    const { data } = await account.sendRequest<PhotoUpload>(this.ownerId, request);
    await updatePhoto(database, this.photo.id, { uploadId: data.uploadId });
    return data.uploadId;
  }

  private async sendChunk(uploadId: string, offset: number): Promise<number> {
    const { id, byteCount } = this.photo;
    const fileName = getPhotoFileName(id);
    const chunk = await this.context.device.files.readBytes(fileName, offset, CHUNK_BYTE_COUNT);
    if (chunk.byteLength === 0) {
      throw new Error(`The photo file ends at offset=${offset}, before byteCount=${byteCount}`);
    }
    try {
      const request = {
        method: 'PATCH',
        url: `/photos/${uploadId}`,
        headers: { 'Upload-Offset': offset, 'Content-Type': 'application/offset+octet-stream' },
        data: chunk,
        timeout: CHUNK_TIMEOUT_MS,
      };
      return await this.requestOffset(request, offset + 1);
    } catch (error) {
      // A stale offset or an expired upload is no refusal: the next attempt asks the server again.
      if (!hasStatus(error, 404, 409)) throw error;
      throw new ApiError({ status: error.status, code: 'unexpected_reply' });
    }
  }

  private async requestOffset(request: AxiosRequestConfig, minOffset = 0): Promise<number> {
    const { status, headers } = await this.context.account.sendRequest(this.ownerId, request);
    const offset = Number(headers['upload-offset']);
    if (Number.isInteger(offset) && offset >= minOffset) return offset;
    throw new ApiError({ status, code: 'unexpected_reply' });
  }
}
