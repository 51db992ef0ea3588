/** @jest-environment node */
import { randomUUID } from 'node:crypto';

import { describeContract, expectRefusal } from '../../testing/contractServers';
import { createSessionBody } from '../requestBodies';

const DAY_MS = 86_400_000;
const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 0xff, 0xd9]);

const createBody = (options) =>
  createSessionBody({ startedAtMs: Date.now() - 3_600_000, ...options });
const uploadSession = async (user, options) =>
  (await user.post('/sessions', createBody(options))).data;

describeContract(({ signUp }) => {
  describe('sessions', () => {
    test('the statistics come from the points', async () => {
      const body = createBody({ speedMs: 15 });
      const { status, data } = await (await signUp()).post('/sessions', body);

      expect(status).toBe(201);
      expect(data).toEqual({
        id: body.id,
        sport: 'kite',
        title: 'Evening ride',
        live: false,
        startedAt: expect.any(String),
        endedAt: expect.any(String),
        durationS: 120,
        movingTimeS: 120,
        pointCount: 25,
        distanceM: expect.closeTo(1800),
        avgSpeedMs: expect.closeTo(15),
        maxSpeedMs: 15,
        maxAltM: 1791,
        maxClimbMs: 0,
        ascentM: 0,
        descentM: 0,
        thumbnailPolyline: expect.any(String),
        photoCount: 0,
      });
    });

    test('a repeated upload answers 200 and adds nothing', async () => {
      const [user, body] = [await signUp(), createBody()];
      await user.post('/sessions', body);
      expect((await user.post('/sessions', body)).status).toBe(200);
      expect((await user.get('/sessions')).data.sessions).toHaveLength(1);
    });

    test.each([
      ['40 s', createBody({ durationS: 40 }), 'session_too_short', 'endedAt'],
      ['no points', { ...createBody(), points: [] }, 'session_too_short', 'points'],
      ['a long title', createBody({ title: 'x'.repeat(61) }), 'validation_failed', 'title'],
      [
        'points outside its time',
        { ...createBody(), points: createBody({ startedAtMs: 0 }).points },
        'validation_failed',
        'points',
      ],
    ])('a session with %s is refused', async (_description, body, code, field) => {
      expectRefusal(await (await signUp()).post('/sessions', body), 422, code, field);
    });

    test('a session that was deleted before it arrived stays deleted', async () => {
      const [user, body] = [await signUp(), createBody()];
      expect((await user.delete(`/sessions/${body.id}`)).status).toBe(204);
      expectRefusal(await user.post('/sessions', body), 410, 'session_deleted');
    });

    test('reading tells a deleted session from an unknown one', async () => {
      const [user, { id }] = [await signUp(), createBody()];
      expectRefusal(await user.get(`/sessions/${id}`), 404, 'not_found');
      await user.delete(`/sessions/${id}`);
      expectRefusal(await user.get(`/sessions/${id}`), 410, 'session_deleted');
    });

    test('the list is paged, newest first', async () => {
      const user = await signUp();
      const older = await uploadSession(user, { startedAtMs: Date.now() - DAY_MS });
      const newer = await uploadSession(user);

      const firstPage = (await user.get('/sessions', { params: { limit: 1 } })).data;
      const lastPage = (
        await user.get('/sessions', { params: { limit: 1, cursor: firstPage.nextCursor } })
      ).data;

      expect([firstPage.sessions, lastPage]).toEqual([
        [newer],
        { sessions: [older], nextCursor: null },
      ]);
    });

    test('only the owner gets the points', async () => {
      const [owner, body] = [await signUp(), createBody()];
      await owner.post('/sessions', body);

      const { points } = (await owner.get(`/sessions/${body.id}`)).data;
      expect(points.map((point) => ({ ...point, t: new Date(point.t).toISOString() }))).toEqual(
        body.points,
      );
      expectRefusal(await (await signUp()).get(`/sessions/${body.id}`), 404, 'not_found');
    });

    test('a new sport recomputes the statistics', async () => {
      const user = await signUp();
      const { id } = await uploadSession(user, { speedMs: 15 });
      expect((await user.patch(`/sessions/${id}`, { sport: 'hike' })).data).toMatchObject({
        sport: 'hike',
        title: 'Evening ride',
        distanceM: 0,
      });
    });
  });

  describe('photos', () => {
    async function openUpload() {
      const user = await signUp();
      const { id: sessionId } = await uploadSession(user);
      const photo = {
        id: randomUUID(),
        sessionId,
        lat: null,
        lon: null,
        takenAt: '2026-06-13T10:01:00Z',
        byteCount: JPEG_BYTES.length,
      };
      const { uploadId } = (await user.post('/photos', photo)).data;
      return {
        user,
        photo,
        uploadId,
        photoPath: `/sessions/${sessionId}/photos/${photo.id}`,
        sendChunk: (offset, bytes) =>
          user.patch(`/photos/${uploadId}`, bytes, {
            headers: { 'Upload-Offset': offset, 'Content-Type': 'application/offset+octet-stream' },
          }),
      };
    }

    test('opening an upload again gives the same upload', async () => {
      const { user, photo, uploadId } = await openUpload();
      expect(await user.post('/photos', photo)).toMatchObject({ status: 201, data: { uploadId } });
    });

    test('an upload needs its session', async () => {
      const { user, photo } = await openUpload();
      expectRefusal(
        await user.post('/photos', { ...photo, sessionId: randomUUID() }),
        404,
        'not_found',
      );
    });

    test('the offset counts the bytes received', async () => {
      const { user, uploadId, sendChunk } = await openUpload();
      expect(await sendChunk(0, JPEG_BYTES.subarray(0, 5))).toMatchObject({
        status: 204,
        headers: { 'upload-offset': '5' },
      });
      expect(await user.head(`/photos/${uploadId}`)).toMatchObject({
        status: 200,
        headers: { 'upload-offset': '5', 'upload-length': '8', 'cache-control': 'no-store' },
      });
    });

    test('a chunk at a stale offset is refused', async () => {
      const { sendChunk } = await openUpload();
      await sendChunk(0, JPEG_BYTES.subarray(0, 5));
      expectRefusal(await sendChunk(0, JPEG_BYTES.subarray(0, 5)), 409, 'stale_offset');
    });

    test('a photo belongs to its session only once it is complete', async () => {
      const { user, photo, sendChunk } = await openUpload();
      const getDetail = async () => (await user.get(`/sessions/${photo.sessionId}`)).data;

      await sendChunk(0, JPEG_BYTES.subarray(0, 5));
      expect(await getDetail()).toMatchObject({ photoCount: 0, photos: [] });

      await sendChunk(5, JPEG_BYTES.subarray(5));
      expect(await getDetail()).toMatchObject({ photoCount: 1, photos: [photo] });
    });

    test('a photo is downloaded as it was uploaded', async () => {
      const { user, photoPath, sendChunk } = await openUpload();
      await sendChunk(0, JPEG_BYTES);
      const { data, headers } = await user.get(photoPath, { responseType: 'arraybuffer' });
      expect([headers['content-type'], Buffer.from(data)]).toEqual(['image/jpeg', JPEG_BYTES]);
    });

    test('a file that is not a JPEG is discarded', async () => {
      const { user, uploadId, sendChunk } = await openUpload();
      expectRefusal(await sendChunk(0, Buffer.alloc(JPEG_BYTES.length)), 422, 'invalid_photo');
      expect((await user.head(`/photos/${uploadId}`)).status).toBe(404);
    });

    test.each(['photo', 'session'])('a photo is gone after deleting the %s', async (resource) => {
      const { user, photo, photoPath, sendChunk } = await openUpload();
      await sendChunk(0, JPEG_BYTES);
      await user.delete(resource === 'photo' ? photoPath : `/sessions/${photo.sessionId}`);
      expectRefusal(await user.get(photoPath), 404, 'not_found');
    });
  });

  describe('scores', () => {
    const getScores = async (user, filters) =>
      (await user.get('/scores', { params: { discipline: 'max_speed', ...filters } })).data;

    test("a sport's ranking has one entry per session, and the caller's best", async () => {
      const [user, rival] = [await signUp('Ben'), await signUp('Mara')];
      const { id } = await uploadSession(user, { sport: 'ski', speedMs: 15 });
      await uploadSession(user, { sport: 'ski', speedMs: 10 });
      await uploadSession(rival, { sport: 'ski', speedMs: 20 });

      const { entries, ownBest } = await getScores(user, { sport: 'ski' });

      expect(entries.map(({ rank, value }) => [rank, value])).toEqual([
        [1, 20],
        [2, 15],
        [3, 10],
      ]);
      expect(ownBest).toEqual({
        rank: 2,
        value: 15,
        sessionId: id,
        userId: user.id,
        displayName: 'Ben',
        sport: 'ski',
        discipline: 'max_speed',
        achievedAt: expect.any(String),
      });
    });

    test('the period and the following scope narrow the ranking', async () => {
      const user = await signUp();
      await uploadSession(await signUp(), { speedMs: 30 });
      await uploadSession(user, { speedMs: 20, startedAtMs: Date.now() - 2 * DAY_MS });
      const { id } = await uploadSession(user);

      expect((await getScores(user, { period: 'day', scope: 'following' })).entries).toMatchObject([
        { sessionId: id },
      ]);
    });

    test('a deleted session leaves the ranking', async () => {
      const user = await signUp();
      const { id } = await uploadSession(user, { sport: 'bike' });
      await user.delete(`/sessions/${id}`);
      expect(await getScores(user, { sport: 'bike' })).toEqual({ entries: [], ownBest: null });
    });
  });
});
