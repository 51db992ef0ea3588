import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { XMLParser } from 'fast-xml-parser';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import { openStoredSession } from '../../../dev/testing/sessionDetail';
import { storePhoto, storeSession } from '../../../dev/testing/sessionFixtures';
import { setNetworkOnline, startTestServer } from '../../../dev/testing/testServer';

const CARD_URI = 'file:///cache/capture.png';
const GPX_URI = 'file:///cache/Gustline-2026-06-12-Evening-race.gpx';

async function waitForCall(mock) {
  await waitFor(() => expect(mock).toHaveBeenCalled());
  return mock.mock.calls[0];
}

async function readSharedTracks({ sharing, files }) {
  const [uri] = await waitForCall(sharing.shareFile);
  const parser = new XMLParser({ isArray: (name) => name === 'trk' });
  return parser
    .parse(Buffer.from(files.getBytes(uri)))
    .gpx.trk.map(({ name, trkseg }) => ({ name, pointCount: trkseg.trkpt.length }));
}

describe('a guest sharing one session', () => {
  async function openShareSheet(options) {
    const { device } = await openStoredSession({}, options);
    await screen.findByLabelText('Speed chart');
    await pressControl('Share');
    return device;
  }

  test("sees a card with only the app's name, title, date and three values", async () => {
    await openShareSheet();

    expect(screen.getByTestId('share-card')).toHaveTextContent(
      /^Gustline\W*Evening raceKite · 12 June 202636.0 km\/hMax speed1.20 kmDistance2:00Time$/u,
    );
  });

  test('passes the image to the share sheet', async () => {
    const { sharing } = await openShareSheet();

    await pressControl('Share image');

    expect(await waitForCall(sharing.shareFile)).toEqual([CARD_URI, 'image/png']);
  });

  test('cannot share a photo card before the photo is drawn', async () => {
    await openShareSheet({ prepare: storePhoto });

    await pressControl('Photo 1 as background', 'radio');

    expect(screen.getByRole('button', { name: 'Share image' })).toBeDisabled();
    fireEvent(screen.getByTestId('share-card-photo'), 'load');
    expect(screen.getByRole('button', { name: 'Share image' })).toBeEnabled();
  });

  test('composes an e-mail with summary, card and GPX', async () => {
    const { sharing } = await openShareSheet();

    await pressControl('E-mail');

    expect(await waitForCall(sharing.composeMail)).toEqual([
      {
        subject: 'Evening race on Gustline',
        body: expect.stringContaining('Max speed: 36.0 km/h'),
        attachmentUris: [CARD_URI, GPX_URI],
      },
    ]);
  });

  test('gets the share sheet on a phone without a mail account', async () => {
    const { sharing } = await openShareSheet();
    sharing.canComposeMail.mockResolvedValue(false);

    await pressControl('E-mail');

    expect(await waitForCall(sharing.shareFile)).toEqual([CARD_URI, 'image/png']);
  });

  test('exports the track as GPX', async () => {
    const device = await openShareSheet();

    await pressControl('GPX file');

    expect(await readSharedTracks(device)).toEqual([{ name: 'Evening race', pointCount: 25 }]);
  });

  test('exports only the trimmed part', async () => {
    const device = await openShareSheet({
      prepare: async ({ sessionLibrary }, id) => {
        const { startedAtMs } = await sessionLibrary.getSession(id);
        await sessionLibrary.trimSession(id, startedAtMs, startedAtMs + 60_000);
      },
    });

    await pressControl('GPX file');

    expect(await readSharedTracks(device)).toEqual([{ name: 'Evening race', pointCount: 13 }]);
  });

  test('exports only the trimmed part as soon as a new trim is shown', async () => {
    const { device, services, sessionId } = await openStoredSession();
    await screen.findByLabelText('Speed chart');
    const { startedAtMs } = await services.sessionLibrary.getSession(sessionId);
    await services.sessionLibrary.trimSession(sessionId, startedAtMs, startedAtMs + 60_000);
    await services.database.run('DROP TABLE packed_tracks');
    await screen.findByLabelText('Time: 1:00');

    await pressControl('Share');
    await pressControl('GPX file');

    expect(await readSharedTracks(device)).toEqual([{ name: 'Evening race', pointCount: 13 }]);
  });

  test('is told when sharing fails', async () => {
    const { sharing } = await openShareSheet();
    sharing.captureView.mockRejectedValue(new Error('Capture failed'));

    await pressControl('Share image');

    expect(await screen.findByText(/^Couldn’t share this session/)).toBeOnTheScreen();
  });
});

describe('Export all my sessions', () => {
  async function openSettings() {
    const server = await startTestServer();
    const auth = server.seed.addUser();
    const app = await renderApp({ server, auth, path: '/settings', prepare: storeSession });
    server.seed.addSession(auth.user.id, { title: 'From my other phone' });
    return { ...app, server };
  }

  test('includes an uploaded session that is not on this phone', async () => {
    const { device } = await openSettings();

    await pressControl('Export all my sessions');

    const names = (await readSharedTracks(device)).map(({ name }) => name);
    expect(names.sort()).toEqual(['Evening race', 'From my other phone']);
  });

  test("leaves out another account's session on this phone", async () => {
    const { device, services } = await openSettings();
    await storeSession(services, { ownerId: 'another-user', title: 'Not mine' });

    await pressControl('Export all my sessions');

    expect((await readSharedTracks(device)).map(({ name }) => name)).not.toContain('Not mine');
  });

  test('asks before it shares an incomplete file offline', async () => {
    const app = await openSettings();
    setNetworkOnline(app, false);
    await pressControl('Export all my sessions');
    await screen.findByText(/^Some uploaded sessions may be missing/);
    expect(app.device.sharing.shareFile).not.toHaveBeenCalled();

    await pressControl('Export 1 now');

    expect(await readSharedTracks(app.device)).toEqual([{ name: 'Evening race', pointCount: 25 }]);
  });

  test('says so when there is nothing to export', async () => {
    await renderApp({ path: '/settings' });

    await pressControl('Export all my sessions');

    expect(await screen.findByText('You have no sessions to export yet.')).toBeOnTheScreen();
  });
});
