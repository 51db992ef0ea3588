import { screen } from '@testing-library/react-native';

import { renderApp, waitUntilTextIsGone } from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { emitFixes, waitUntil } from '../../../dev/testing/testRide';
import { pressStart } from '../../../dev/testing/trackScreen';

function renderAtLevel(levelPct) {
  const device = createTestDevice();
  device.battery.levelPct = levelPct;
  return renderApp({ device });
}

it('acceptance check 9: warns exactly once when the battery drops to 19 %', async () => {
  const { device, store } = await renderAtLevel(20);
  await pressStart();
  await emitFixes(device, 1);
  expect(store.getState().toast).toBeNull();

  device.battery.levelPct = 19;
  await emitFixes(device, 1);
  expect(await screen.findAllByText(/^Battery low: 19 %/)).toHaveLength(1);

  device.battery.levelPct = 18;
  await emitFixes(device, 3);
  await waitUntilTextIsGone(/^Battery low/);
  expect(device.notifications.shownNotifications).toHaveLength(1);
});

it('shows a warning from the locked phone when the app returns', async () => {
  const { device } = await renderAtLevel(20);
  await pressStart();
  device.lifecycle.foreground.set(false);
  device.battery.levelPct = 19;
  await emitFixes(device, 10);

  device.lifecycle.foreground.set(true);

  expect(await screen.findByText(/^Battery low: 19 %/)).toBeVisible();
});

it('shows a hint below 80 % until Start', async () => {
  await renderAtLevel(79);
  await screen.findByText('Battery at 79 %. Live tracking uses more power.');
  await pressStart();
  expect(screen.queryByText(/^Battery at/)).toBeNull();
});

it('shows no hint at 80 %', async () => {
  const { store } = await renderAtLevel(80);
  await waitUntil(() => expect(store.getState().services.batteryLevelPct).toBe(80));
  expect(screen.queryByText(/^Battery at/)).toBeNull();
});
