/** @jest-environment node */
import { befriendUsers, describeContract, expectRefusal } from '../../testing/contractServers';
import { createSessionBody } from '../requestBodies';

describeContract(({ signUp }) => {
  const NO_FOLLOWS = { following: [], followers: [] };

  async function signUpFriends() {
    const users = [await signUp(), await signUp('Mara')];
    await befriendUsers(...users);
    return users;
  }

  test("a follow appears in both users' lists", async () => {
    const [follower, followee] = [await signUp('Ben'), await signUp('Mara')];
    await follower.put(`/follows/${followee.id}`);

    expect((await follower.get('/follows')).data).toEqual({
      ...NO_FOLLOWS,
      following: [{ id: followee.id, displayName: 'Mara', isFollowing: true, isFollower: false }],
    });
    expect((await followee.get('/follows')).data).toEqual({
      ...NO_FOLLOWS,
      followers: [{ id: follower.id, displayName: 'Ben', isFollowing: false, isFollower: true }],
    });
  });

  test('a user cannot follow themselves', async () => {
    const user = await signUp();
    expectRefusal(await user.put(`/follows/${user.id}`), 422, 'validation_failed', 'userId');
  });

  test('unfollowing removes one direction', async () => {
    const [user, friend] = await signUpFriends();
    await user.delete(`/follows/${friend.id}`);
    expect((await user.get('/follows')).data).toMatchObject({
      following: [],
      followers: [{ id: friend.id }],
    });
  });

  test.each([
    ['delete', 'followers'],
    ['put', 'blocks'],
  ])('%s /%s/{userId} removes both directions', async (method, resource) => {
    const [user, friend] = await signUpFriends();
    await user[method](`/${resource}/${friend.id}`);
    expect((await user.get('/follows')).data).toEqual(NO_FOLLOWS);
  });

  test('a block hides the blocker until it is removed', async () => {
    const [user, other] = await signUpFriends();

    await user.put(`/blocks/${other.id}`);
    expect((await user.get('/blocks')).data).toMatchObject([{ id: other.id, displayName: 'Mara' }]);
    expectRefusal(await other.get(`/users/${user.id}`), 404, 'not_found');

    await user.delete(`/blocks/${other.id}`);
    expect((await other.get(`/users/${user.id}`)).status).toBe(200);
  });

  test('search ignores letter case and accents, and leaves out the caller', async () => {
    const [caller, match] = [await signUp('Zoe Caller'), await signUp('Zoë Föhn')];
    const { data } = await caller.get('/users', { params: { query: 'ZOE' } });
    expect(data.map(({ id }) => id)).toEqual([match.id]);
  });

  test('a profile shows results to followers only, and no coordinates', async () => {
    const [viewer, rider] = [await signUp(), await signUp()];
    const body = createSessionBody({ startedAtMs: Date.parse('2026-06-13T10:00:00Z') });
    const {
      live: _live,
      thumbnailPolyline: _polyline,
      photoCount: _count,
      ...summary
    } = (await rider.post('/sessions', body)).data;
    expect((await viewer.get(`/users/${rider.id}`)).data).toMatchObject({
      personalBests: null,
      recentSessions: null,
    });

    await viewer.put(`/follows/${rider.id}`);

    const profile = (await viewer.get(`/users/${rider.id}`)).data;
    expect(profile.recentSessions).toEqual([summary]);
    expect(profile.personalBests).toContainEqual({
      sport: 'kite',
      discipline: 'max_speed',
      value: 10,
      sessionId: body.id,
      achievedAt: expect.any(String),
    });
  });

  test('a report needs a reason', async () => {
    const [user, other] = [await signUp(), await signUp()];
    expect(
      (await user.post('/reports', { userId: other.id, reason: 'Offensive name' })).status,
    ).toBe(204);
    expectRefusal(
      await user.post('/reports', { userId: other.id, reason: ' ' }),
      422,
      'validation_failed',
      'reason',
    );
  });
});
