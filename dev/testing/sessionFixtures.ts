import { randomBytes } from 'node:crypto';

import { createAppServices } from '@/lib/appServices';
import { listPhotos } from '@/lib/photos/photoRepository';
import { createLocalSession } from '@/lib/sessions/localSession';
import { getSession, insertSession } from '@/lib/sessions/sessionRepository';
import { createThumbnailPolyline } from '@/lib/sessions/thumbnailPolyline';
import { storePackedTrack } from '@/lib/sessions/trackPointRepository';
import { computeStatistics } from '@/lib/statistics/statisticsAccumulator';

import { createTestDevice } from './testDevice';
import { signInAs } from './testServer';
import { createTrackFromLegs, repeatLeg } from './trackFixtures';

/** A straight track with a point every 5 s. */
export function createSteadyTrack({ durationS = 120, speedMs = 10 } = {}) {
  return createTrackFromLegs(repeatLeg(durationS / 5, { speedMs }));
}

/** The services of a new phone, without screens. `auth` signs in. */
export async function startPhone(server, auth, device = createTestDevice(server)) {
  const services = createAppServices(device);
  await services.ensureRestored();
  if (auth) await signInAs(services, auth);
  return services;
}

/** Stores a saved session for the current user, and returns its ID. */
export async function storeSession(services, { points = createSteadyTrack(), ...fields } = {}) {
  const session = createLocalSession({
    ...computeStatistics(points, fields.sport ?? 'kite'),
    id: services.device.system.createUuid(),
    ownerId: services.account.getUserId(),
    sport: 'kite',
    title: 'Evening race',
    status: 'saved',
    startedAtMs: points[0]?.timestampMs,
    endedAtMs: points.at(-1)?.timestampMs,
    thumbnailPolyline: createThumbnailPolyline(points),
    ...fields,
  });
  await insertSession(services.database, session);
  await storePackedTrack(services.database, session.id, points);
  services.sessionLibrary.notifyChanged();
  return session.id;
}

/** Random bytes behind a JPEG signature, so that a misplaced chunk changes the content. */
export function createJpegBytes(byteCount = 1000) {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(byteCount - 3)]);
}

/** Adds a photo to a stored session, and returns the photo's bytes. */
export async function storePhoto(services, sessionId, { byteCount, fix = null } = {}) {
  const bytes = createJpegBytes(byteCount);
  const uri = await services.device.files.writeTemporaryFile('capture.jpg', bytes);
  await services.photoStore.addPhoto(sessionId, uri, fix);
  return bytes;
}

export const readSession = (services, sessionId) => getSession(services.database, sessionId);
export const readPhotos = (services, sessionId) => listPhotos(services.database, sessionId);

const MAX_FLUSH_COUNT = 200;

/** Sends the queued requests until none is left, without waiting out the backoff. */
export async function drainRequests({ requestQueue }) {
  for (let flushCount = 0; flushCount < MAX_FLUSH_COUNT; flushCount++) {
    await requestQueue.flushAll();
    if (requestQueue.pending.get().length === 0) return;
  }
  throw new Error(`Requests are still pending after flushCount=${MAX_FLUSH_COUNT}`);
}

export async function uploadSession(services, sessionId) {
  await services.sessionUploader.startUpload(sessionId);
  await drainRequests(services);
}

/** The `Upload-Offset` of each chunk that the server has handled. */
export function listChunkOffsets(server) {
  return server
    .listHandledRequests('appendPhotoChunk')
    .map(({ headers }) => Number(headers['upload-offset']));
}
