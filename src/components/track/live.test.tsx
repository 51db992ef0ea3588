import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, waitUntilTextIsGone } from '../../../dev/testing/renderApp';
import { blockWrites, emitFixes, startLiveRide, waitUntil } from '../../../dev/testing/testRide';
import { setNetworkOnline, startTestServer } from '../../../dev/testing/testServer';
import {
  goLive,
  pressStart,
  renderLiveTrack,
  renderSignedInTrack,
} from '../../../dev/testing/trackScreen';

const findToggle = (state) => screen.findByRole('switch', { name: 'Live', ...state });

it('acceptance check 12: disables Live for a guest, with a sign-in prompt', async () => {
  await renderApp();
  expect(await findToggle()).toBeDisabled();

  await pressControl('Sign in to go live');

  expect(await screen.findByLabelText('Password')).toBeVisible();
});

it('acceptance check 5: shows "Live paused" offline, then clears it and sends one position', async () => {
  const app = await renderLiveTrack();
  const listPublished = () => app.server.listHandledRequests('publishLivePosition');
  await waitUntil(() => expect(listPublished()).toHaveLength(1));

  setNetworkOnline(app, false);
  await emitFixes(app.device, 6);
  expect(await screen.findByText('Live paused')).toBeVisible();

  setNetworkOnline(app, true);
  await waitUntilTextIsGone('Live paused');
  expect(listPublished().map(({ body }) => body.sequenceNumber)).toEqual([0, 6]);
});

describe('the toggle', () => {
  it('cannot be switched on offline', async () => {
    setNetworkOnline(await renderSignedInTrack(), false);
    expect(await screen.findByText('Live needs a connection')).toBeVisible();
    expect(await findToggle()).toBeDisabled();
  });

  it('can be switched off offline', async () => {
    setNetworkOnline(await renderLiveTrack(), false);
    await pressControl('Live', 'switch');
    expect(await findToggle({ checked: false })).toBeDisabled();
  });

  it('says who will see the position, the first time only', async () => {
    await renderLiveTrack();
    await pressControl('Live', 'switch');
    await findToggle({ checked: false });

    await pressControl('Live', 'switch');

    await findToggle({ checked: true });
    expect(screen.queryByText('Who will see you')).toBeNull();
  });

  it('publishes nothing when the notice is declined', async () => {
    const { device, getStoredLive } = await renderSignedInTrack();
    await pressStart();
    await pressControl('Live', 'switch');
    await pressControl('Not now');
    await emitFixes(device, 2);
    expect(getStoredLive()).toBeUndefined();
  });

  it('waits while the recording starts', async () => {
    const { device } = await renderSignedInTrack();
    let finishStart;
    device.location.startTask = () => new Promise((resolve) => (finishStart = resolve));

    await pressControl('Start');
    await waitUntil(() => expect(finishStart).toBeDefined());
    expect(await findToggle()).toBeDisabled();

    finishStart();
    expect(await findToggle({ disabled: false })).toBeVisible();
  });

  it('applies to one session when it is switched on before Start', async () => {
    const { device, getStoredLive } = await renderSignedInTrack();
    await goLive();
    await pressStart();
    await emitFixes(device, 2);
    await waitUntil(() => expect(getStoredLive()).toBeDefined());

    await pressControl('Stop');
    await pressControl('Discard');
    await pressControl('Discard for good');

    await screen.findByRole('button', { name: 'Start' });
    expect(await findToggle()).not.toBeChecked();
  });
});

it('says when another phone has taken over', async () => {
  const { auth, device, server, getStoredLive } = await renderLiveTrack();
  await waitUntil(() => expect(getStoredLive()).toBeDefined());
  server.seed.addLivePosition(auth.user.id, { sessionId: randomUUID() });
  await emitFixes(device, 1);
  expect(await screen.findByText('Live moved to your other phone')).toBeVisible();
});

describe('the follow link', () => {
  it('is shared while publicFollow is on', async () => {
    const { auth, device } = await renderLiveTrack({ publicFollow: true });
    await pressControl('Share follow link');
    expect(device.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(auth.user.followUrl),
    );
  });

  it('is not offered while publicFollow is off', async () => {
    await renderLiveTrack();
    expect(screen.queryByRole('button', { name: 'Share follow link' })).toBeNull();
  });
});

describe('rider status', () => {
  async function renderNeedingPickup() {
    const app = await renderLiveTrack();
    await pressControl("Your status: I'm OK");
    await pressControl('Need a pickup', 'radio');
    await screen.findByText('Sent');
    await pressControl('Close');
    return app;
  }

  async function renderNeedingPickupOffline() {
    const app = await renderLiveTrack();
    setNetworkOnline(app, false);
    await pressControl("Your status: I'm OK");
    await pressControl('Need a pickup', 'radio');
    await pressControl('Close');
    return app;
  }

  it('shows whether the server has it', async () => {
    const app = await renderLiveTrack();
    setNetworkOnline(app, false);
    await pressControl("Your status: I'm OK");
    await pressControl('Need help', 'radio');
    await screen.findByText('Not sent yet');

    setNetworkOnline(app, true);

    await screen.findByText('Sent');
    expect(app.getStoredLive().position.riderStatus).toBe('needs_help');
  });

  it('advises against Stop while the status has not been sent', async () => {
    const { device } = await renderNeedingPickupOffline();
    await pressControl('Stop');
    await screen.findByText('Status not sent yet');

    await pressControl('Keep recording');

    await waitUntilTextIsGone('Status not sent yet');
    expect(device.location.isTaskRunning).toBe(true);
  });

  it('says on Session Detail that the status has not been sent', async () => {
    await renderNeedingPickupOffline();

    await pressControl('Stop');
    await pressControl('Stop anyway');
    await pressControl('Save');

    await screen.findByRole('button', { name: 'View' });
    expect(screen.getByText(/not sent yet\. Keep Gustline open/)).toBeVisible();
  });

  it('says that no rescue service is alerted, and opens the dialler', async () => {
    const { device } = await renderLiveTrack();
    await pressControl("Your status: I'm OK");
    expect(await screen.findByText('No rescue service is alerted.')).toBeVisible();

    await pressControl(/^Call rescue/);

    await waitUntil(() => expect(device.system.openDialler).toHaveBeenCalledWith('112'));
  });

  it('makes Stop ask first, and keeps the position visible by default', async () => {
    const { getStoredLive } = await renderNeedingPickup();
    await pressControl('Stop');
    await screen.findByText('Still need a pickup?');
    await pressControl('Keep my position visible');
    await pressControl('Save');

    await waitUntil(() =>
      expect(getStoredLive()).toMatchObject({
        position: { isEnded: true, riderStatus: 'needs_pickup' },
      }),
    );
  });

  it('makes Live off ask first, and removes the position for a rider who is OK', async () => {
    const { getStoredLive } = await renderNeedingPickup();
    await pressControl('Live', 'switch');
    await pressControl("I'm OK now");
    await waitUntil(() => expect(getStoredLive()).toBeUndefined());
  });
});

it('erases the last known position from Settings', async () => {
  const server = await startTestServer();
  const auth = server.seed.addUser();
  server.seed.addLivePosition(auth.user.id, { fixAgeS: 7200, riderStatus: 'needs_pickup' });
  await renderApp({ path: '/settings', server, auth });
  await screen.findByText('Friends can see where you were 2 h ago.');

  await pressControl('Last known position: Erase');
  await pressControl('Erase position');

  expect(await screen.findByText('None is stored.')).toBeVisible();
  expect(server.tables.livePositions.size).toBe(0);
});

it('offers no erasure while another phone is live', async () => {
  const server = await startTestServer();
  const auth = server.seed.addUser();
  server.seed.addLivePosition(auth.user.id, { fixAgeS: 5, riderStatus: 'needs_help' });

  await renderApp({ path: '/settings', server, auth });

  expect(await screen.findByText(/^You are live on another phone/)).toBeVisible();
  expect(screen.queryByText('Erase')).toBeNull();
});

it('still shows a call for help after a Live off that a full disk could not store', async () => {
  const { device, server, services, killAfterSteps } = await startLiveRide();
  await emitFixes(device, 1);
  await services.livePublisher.setRiderStatus('needs_help');
  await services.requestQueue.flushAll();
  const allowWrites = await blockWrites(device);
  await services.livePublisher.disableLive();
  void killAfterSteps(0);
  await allowWrites();

  await renderApp({ server, device });

  expect(await screen.findByText(/visible to friends/)).toBeVisible();
});
