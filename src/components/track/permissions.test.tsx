import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, waitUntilTextIsGone } from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { pressStart } from '../../../dev/testing/trackScreen';

function renderWithAccess(permission, areServicesEnabled = true) {
  const device = createTestDevice();
  device.location.access = { permission, areServicesEnabled };
  return renderApp({ device });
}

it('explains location before the system asks, then starts', async () => {
  const { device } = await renderWithAccess('undetermined');
  await pressControl('Start');
  await screen.findByText('Allow location');
  expect(device.location.access.permission).toBe('undetermined');

  await pressControl('Continue');

  expect(await screen.findByRole('button', { name: 'Stop' })).toBeVisible();
});

it('offers the settings when the prompt is refused', async () => {
  const { device } = await renderWithAccess('undetermined');
  device.location.foregroundAnswer = 'denied';
  await pressControl('Start');
  await pressControl('Continue');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeVisible();
});

it.each([
  ['denied', true, 'Location access is off', 'openAppSettings'],
  ['approximate', true, 'Precise location is off', 'openAppSettings'],
  ['always', false, 'Location is switched off', 'openLocationSettings'],
])(
  'links to the settings and does not start with permission=%s, services=%s',
  async (permission, areServicesEnabled, title, expectedMethod) => {
    const { device } = await renderWithAccess(permission, areServicesEnabled);
    await pressControl('Start');
    await screen.findByText(title);
    await pressControl('Open settings');

    expect(device.system[expectedMethod]).toHaveBeenCalledTimes(1);
    expect(device.location.isTaskRunning).toBe(false);
  },
);

it('notices access that was granted in the settings', async () => {
  const { device } = await renderWithAccess('denied');
  await screen.findByText(/^Location access is off/);

  device.lifecycle.foreground.set(false);
  device.location.access = { permission: 'always', areServicesEnabled: true };
  device.lifecycle.foreground.set(true);

  await waitUntilTextIsGone(/^Location access is off/);
});

it('notices location being switched on while the app stays in the foreground', async () => {
  const { device } = await renderWithAccess('always', false);
  await screen.findByText(/^Location is switched off/);

  device.location.access = { permission: 'always', areServicesEnabled: true };
  device.clock.advanceBy(2000);

  await waitUntilTextIsGone(/^Location is switched off/);
});

it('records with foreground permission, and warns until "Always" is granted', async () => {
  await renderWithAccess('foreground');
  await pressStart();
  await screen.findByText(/tracking may stop in the background/);

  await pressControl('Fix');
  await pressControl('Continue');

  await waitUntilTextIsGone(/tracking may stop in the background/);
});

it('explains notifications before the system asks, while already recording', async () => {
  const device = createTestDevice();
  device.notifications.permission = 'undetermined';
  await renderApp({ device });
  await pressControl('Start');
  await screen.findByText('Get battery warnings?');
  expect(device.location.isTaskRunning).toBe(true);
  expect(device.notifications.permission).toBe('undetermined');

  await pressControl('Continue');

  await waitUntilTextIsGone('Get battery warnings?');
  expect(device.notifications.permission).toBe('granted');
});
