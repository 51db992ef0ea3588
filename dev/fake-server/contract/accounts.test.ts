/** @jest-environment node */
import { describeContract, expectRefusal } from '../../testing/contractServers';
import { SEEDED_PASSWORD as password } from '../requestBodies';

describeContract(({ createClient, signUp, waitForResetCode }) => {
  const postPublic = (path, body) => createClient().post(path, body);

  test('sign-up normalizes its input and applies the default settings', async () => {
    const reply = await postPublic('/auth/signup', {
      email: ' Mara@Example.com ',
      password,
      displayName: ' 風の人 ',
    });

    expect(reply.status).toBe(201);
    expect(reply.data).toEqual({
      token: expect.any(String),
      user: {
        id: expect.any(String),
        createdAt: expect.any(String),
        email: 'mara@example.com',
        displayName: '風の人',
        units: 'metric',
        batteryWarnPct: 20,
        publicFollow: false,
        followUrl: null,
        liveVisibility: 'everyone',
        speedInKnots: false,
        theme: 'system',
        keepScreenOn: false,
      },
    });
  });

  test.each([
    ['displayName', 'Al'],
    ['displayName', 'x'.repeat(25)],
    ['password', 'short'],
    ['email', 'mara'],
  ])('sign-up refuses the %s "%s"', async (field, value) => {
    const details = { email: 'new@example.com', password, displayName: 'Mara', [field]: value };
    expectRefusal(await postPublic('/auth/signup', details), 422, 'validation_failed', field);
  });

  test('sign-up refuses an address that is in use', async () => {
    const { email } = await signUp();
    const reply = await postPublic('/auth/signup', {
      email: email.toUpperCase(),
      password,
      displayName: 'Mara',
    });
    expectRefusal(reply, 409, 'duplicate_email', 'email');
  });

  test('login refuses a wrong password and an unknown address alike', async () => {
    const { email } = await signUp();
    expectRefusal(
      await postPublic('/auth/login', { email, password: 'wrong-password' }),
      401,
      'invalid_credentials',
    );
    expectRefusal(
      await postPublic('/auth/login', { email: 'nobody@example.com', password }),
      401,
      'invalid_credentials',
    );
  });

  test('logout revokes the token', async () => {
    const user = await signUp();
    expect((await user.post('/auth/logout')).status).toBe(204);
    expectRefusal(await user.get('/me'), 401, 'invalid_token');
  });

  test('a renewed token works', async () => {
    const user = await signUp();
    const { token } = (await user.post('/auth/refresh')).data;
    expect((await createClient(token).get('/me')).data.id).toBe(user.id);
  });

  test('an update changes only the given settings', async () => {
    const user = await signUp('Mara');
    await user.patch('/me', { units: 'imperial' });
    expect((await user.get('/me')).data).toMatchObject({ units: 'imperial', displayName: 'Mara' });
  });

  test('an update refuses a battery threshold above 30 %', async () => {
    const user = await signUp();
    expectRefusal(
      await user.patch('/me', { batteryWarnPct: 31 }),
      422,
      'validation_failed',
      'batteryWarnPct',
    );
  });

  test('the follow link changes only when it is switched off and on', async () => {
    const user = await signUp();
    const urls = [];
    for (const publicFollow of [true, true, false, true])
      urls.push((await user.patch('/me', { publicFollow })).data.followUrl);

    expect(urls).toEqual([
      expect.stringContaining(`/follow/${user.id}#`),
      urls[0],
      null,
      expect.any(String),
    ]);
    expect(urls[3]).not.toBe(urls[0]);
  });

  test('a password change revokes the other tokens only', async () => {
    const user = await signUp();
    const secondPhone = createClient(
      (await postPublic('/auth/login', { email: user.email, password })).data.token,
    );

    await user.put('/me/password', { currentPassword: password, newPassword: 'another-password' });

    expect([(await user.get('/me')).status, (await secondPhone.get('/me')).status]).toEqual([
      200, 401,
    ]);
  });

  test('a wrong password is a 403 when the token is valid', async () => {
    const user = await signUp();
    const change = { currentPassword: 'wrong-password', newPassword: 'another-password' };
    expectRefusal(await user.put('/me/password', change), 403, 'wrong_password', 'currentPassword');
    expectRefusal(
      await user.delete('/me', { data: { password: 'wrong-password' } }),
      403,
      'wrong_password',
      'password',
    );
  });

  test('a reset code signs in once', async () => {
    const { id, email } = await signUp();
    expect((await postPublic('/auth/password-reset', { email })).status).toBe(204);
    const reset = { email, code: await waitForResetCode(email), newPassword: 'another-password' };

    expect((await postPublic('/auth/password-reset/confirm', reset)).data.user.id).toBe(id);
    expectRefusal(
      await postPublic('/auth/password-reset/confirm', reset),
      422,
      'invalid_reset_code',
      'code',
    );
  });

  test('a deleted account cannot sign in', async () => {
    const user = await signUp();
    expect((await user.delete('/me', { data: { password } })).status).toBe(204);
    expect((await postPublic('/auth/login', { email: user.email, password })).status).toBe(401);
  });
});
