/** @jest-environment node */
import { randomUUID } from 'node:crypto';

import { befriendUsers, describeContract, expectRefusal } from '../../testing/contractServers';
import { createLivePositionBody, SEEDED_PASSWORD } from '../requestBodies';

describeContract(({ createClient, signUp }) => {
  /** Publishes a first position. `publish` and `endLive` act on the same session. */
  async function goLive(values = {}) {
    const user = await signUp('Mara');
    const sessionId = randomUUID();
    const rider = Object.assign(user, {
      sessionId,
      publish: (changes) => user.put('/live', createLivePositionBody({ sessionId, ...changes })),
      endLive: (sequenceNumber) => user.delete('/live', { params: { sessionId, sequenceNumber } }),
      setStatus: (riderStatus) => user.put('/live/rider-status', { sessionId, riderStatus }),
    });
    expect((await rider.publish(values)).status).toBe(204);
    return rider;
  }

  async function signUpFriend(rider) {
    const friend = await signUp();
    await befriendUsers(friend, rider);
    return friend;
  }

  const getPosition = async (viewer, rider) =>
    (await viewer.get(`/live/${rider.id}`)).data.position;
  const listRiderIds = async (viewer, params) =>
    (await viewer.get('/live', { params })).data.riders.map(({ userId }) => userId);

  test('a stranger sees the position without battery and status', async () => {
    const rider = await goLive();
    const { fixAgeS: _fixAgeS, ...values } = createLivePositionBody({ sessionId: rider.sessionId });

    expect(await getPosition(await signUp(), rider)).toEqual({
      ...values,
      userId: rider.id,
      displayName: 'Mara',
      updatedAt: expect.any(String),
      batteryPct: null,
      riderStatus: null,
      isEnded: false,
    });
  });

  test('a friend sees battery and status', async () => {
    const rider = await goLive();
    await rider.setStatus('needs_pickup');
    expect(await getPosition(await signUpFriend(rider), rider)).toMatchObject({
      batteryPct: 71,
      riderStatus: 'needs_pickup',
    });
  });

  test('a position that is kept after the end of live is marked as ended', async () => {
    const rider = await goLive({ sequenceNumber: 0 });
    await rider.setStatus('needs_pickup');
    await rider.endLive(0);
    expect((await getPosition(await signUpFriend(rider), rider)).isEnded).toBe(true);
  });

  test('a one-way follower does not see a friends-only rider', async () => {
    const [rider, follower] = [await goLive(), await signUp()];
    await rider.patch('/me', { liveVisibility: 'friends' });
    await follower.put(`/follows/${rider.id}`);
    expectRefusal(await follower.get(`/live/${rider.id}`), 404, 'not_found');
  });

  test('only friends keep a position that is over 10 min old', async () => {
    const rider = await goLive({ fixAgeS: 700 });
    expect(await getPosition(await signUp(), rider)).toBeUndefined();
    expect(await getPosition(await signUpFriend(rider), rider)).toBeDefined();
  });

  test("the fix's age is subtracted from the server's time", async () => {
    const rider = await goLive({ fixAgeS: 300 });
    const { serverTime, position } = (await rider.get(`/live/${rider.id}`)).data;
    expect(
      Math.floor((Date.parse(serverTime) - Date.parse(position.updatedAt) + 1) / 300_000),
    ).toBe(1);
  });

  test('the track holds only the points after the cursor of the current session', async () => {
    const rider = await goLive();
    await rider.publish({ sequenceNumber: 4, lat: 46.5 });
    const getTrack = async (sessionId) =>
      (await rider.get(`/live/${rider.id}`, { params: { sessionId, afterSequenceNumber: 0 } })).data
        .track;

    expect(await getTrack(rider.sessionId)).toEqual([
      { sequenceNumber: 4, t: expect.any(String), lat: 46.5, lon: 9.79, altM: 1791, speedMs: 12 },
    ]);
    expect(await getTrack(randomUUID())).toHaveLength(2);
  });

  test('a delayed position does not move the rider back', async () => {
    const rider = await goLive({ sequenceNumber: 5, lat: 46.5 });
    await rider.publish({ sequenceNumber: 4, lat: 46.4 });
    expect((await getPosition(rider, rider)).lat).toBe(46.5);
  });

  test('after the end of live, only a later position revives the rider', async () => {
    const rider = await goLive();
    await rider.endLive(3);

    await rider.publish({ sequenceNumber: 3 });
    expect(await getPosition(rider, rider)).toBeUndefined();

    await rider.publish({ sequenceNumber: 4 });
    expect(await getPosition(rider, rider)).toBeDefined();
  });

  test('a delayed end of live does not remove a later position', async () => {
    const rider = await goLive({ sequenceNumber: 5 });
    await rider.endLive(4);
    expect(await getPosition(rider, rider)).toBeDefined();
  });

  test('a later session replaces the earlier one', async () => {
    const rider = await goLive();
    await rider.publish({ sessionId: randomUUID() });
    expectRefusal(await rider.publish({ sequenceNumber: 1 }), 409, 'live_session_replaced');
  });

  test('a status needs a stored position', async () => {
    const rider = await goLive();
    await rider.endLive(0);
    expectRefusal(await rider.setStatus('needs_help'), 409, 'not_live');
  });

  test('friends keep the position of a rider who needs help until the rider is OK', async () => {
    const rider = await goLive();
    const friend = await signUpFriend(rider);
    await rider.setStatus('needs_help');

    await rider.endLive(0);
    expect(await getPosition(await signUp(), rider)).toBeUndefined();
    expect(await getPosition(friend, rider)).toBeDefined();

    await rider.setStatus('ok');
    expect(await getPosition(friend, rider)).toBeUndefined();
  });

  test('logout ends live', async () => {
    const rider = await goLive();
    await rider.post('/auth/logout');
    expect(await getPosition(await signUp(), rider)).toBeUndefined();
  });

  test('logout does not end a session that another token started', async () => {
    const rider = await goLive();
    const credentials = { email: rider.email, password: SEEDED_PASSWORD };
    const nextLogin = createClient((await rider.post('/auth/login', credentials)).data.token);
    const { sessionId } = rider;
    await nextLogin.put('/live', createLivePositionBody({ sessionId, sequenceNumber: 1 }));

    await nextLogin.post('/auth/logout');

    expect(await getPosition(rider, rider)).toMatchObject({ sequenceNumber: 1 });
  });

  test('the list is sorted before it is limited', async () => {
    const slowRider = await goLive({ lat: 10, lon: 10, speedMs: 12 });
    const fastRider = await goLive({ lat: 10, lon: 10, speedMs: 20 });

    const { data } = await slowRider.get('/live', {
      params: { bbox: '9,9,11,11', sort: 'speed', limit: 1 },
    });

    expect(data).toMatchObject({ totalCount: 2, riders: [{ userId: fastRider.id }] });
  });

  test('the speed of a silent rider sorts as unknown', async () => {
    const slowRider = await goLive({ lat: 20, lon: 20, speedMs: 1 });
    const silentRider = await goLive({ lat: 20, lon: 20, speedMs: 20, fixAgeS: 90 });
    const params = { bbox: '19,19,21,21', sort: 'speed' };
    expect(await listRiderIds(slowRider, params)).toEqual([slowRider.id, silentRider.id]);
  });

  test('the area and the proximity order work across 180°', async () => {
    const farRider = await goLive({ lat: -16.8, lon: 179.2 });
    const nearRider = await goLive({ lat: -16.8, lon: -179.9 });
    const params = { bbox: '179,-17,-179,-16', sort: 'proximity', origin: '-16.8,179.9' };
    expect(await listRiderIds(await signUp(), params)).toEqual([nearRider.id, farRider.id]);
  });

  test("the following scope lists a friend's last known position after the live riders", async () => {
    const viewer = await goLive({ speedMs: 1 });
    const silentFriend = await goLive({ speedMs: 20, fixAgeS: 700 });
    await befriendUsers(viewer, silentFriend);
    expect(await listRiderIds(viewer, { scope: 'following', sort: 'speed' })).toEqual([
      viewer.id,
      silentFriend.id,
    ]);
  });
});
