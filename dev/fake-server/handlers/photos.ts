import { randomUUID } from 'node:crypto';

import type { Photo } from '@/api/generated';

import {
  Refusal,
  requireRow,
  type Handlers,
  type OperationRequest,
  type Reply,
} from '../operation';
import type { PhotoRow, Tables } from '../tables';
import { findSessionRow, isPhotoComplete } from './sessions';

export const CHUNK_CONTENT_TYPE = 'application/offset+octet-stream';
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_PHOTO_BYTE_COUNT = 30 * 1024 * 1024;

function findPhoto({ tables, userId }: OperationRequest, sessionId?: string, photoId?: string) {
  return tables.photos.find(
    (row) => row.userId === userId && row.photo.sessionId === sessionId && row.photo.id === photoId,
  );
}

function requireUpload({ tables, userId, parameters }: OperationRequest): PhotoRow {
  return requireRow(
    tables.photos.find((row) => row.userId === userId && row.uploadId === parameters.uploadId),
  );
}

function deleteRow(tables: Tables, row: PhotoRow | undefined): void {
  tables.photos = tables.photos.filter((other) => other !== row);
}

export const photoHandlers = {
  createPhotoUpload(request: OperationRequest<Photo>) {
    const { tables, userId, body: photo } = request;
    if (photo.byteCount > MAX_PHOTO_BYTE_COUNT)
      throw new Refusal(422, 'limit_exceeded', 'byteCount');
    requireRow(findSessionRow(request, photo.sessionId));

    const stored = findPhoto(request, photo.sessionId, photo.id);
    const uploadId = stored?.uploadId ?? randomUUID();
    if (!stored) tables.photos.push({ userId, uploadId, photo, bytes: Buffer.alloc(0) });
    return { status: 201, body: { uploadId } };
  },

  getPhotoUploadOffset(request: OperationRequest): Reply {
    const { bytes, photo } = requireUpload(request);
    return {
      status: 200,
      headers: {
        'Upload-Offset': bytes.length,
        'Upload-Length': photo.byteCount,
        'Cache-Control': 'no-store',
      },
    };
  },

  appendPhotoChunk(request: OperationRequest<Uint8Array>): Reply {
    const { tables, headers, body } = request;
    if (headers['content-type'] !== CHUNK_CONTENT_TYPE)
      throw new Refusal(415, 'unsupported_media_type');
    const row = requireUpload(request);
    if (Number(headers['upload-offset']) !== row.bytes.length)
      throw new Refusal(409, 'stale_offset');
    if (row.bytes.length + body.length > row.photo.byteCount)
      throw new Refusal(413, 'payload_too_large');

    row.bytes = Buffer.concat([row.bytes, body]);
    if (isPhotoComplete(row) && row.bytes.indexOf(JPEG_SIGNATURE) !== 0) {
      deleteRow(tables, row);
      throw new Refusal(422, 'invalid_photo');
    }
    return { headers: { 'Upload-Offset': row.bytes.length } };
  },

  getPhoto(request: OperationRequest): Reply<Buffer> {
    const row = findPhoto(request, request.parameters.id, request.parameters.photoId);
    const { bytes } = requireRow(row && isPhotoComplete(row) ? row : null);
    return { headers: { 'Content-Type': 'image/jpeg' }, body: bytes };
  },

  deletePhoto(request: OperationRequest) {
    deleteRow(
      request.tables,
      findPhoto(request, request.parameters.id, request.parameters.photoId),
    );
  },
} satisfies Handlers;
