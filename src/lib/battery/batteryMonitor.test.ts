import { createTestDevice } from '../../../dev/testing/testDevice';
import { launchProcess } from '../../../dev/testing/testProcess';
import { emitFixes } from '../../../dev/testing/testRide';
import { startRecording } from '../recording/recordingActions';

async function startLockedRide() {
  const device = createTestDevice();
  const { services } = await launchProcess(device);
  await startRecording(services);
  device.lifecycle.foreground.set(false);
  return {
    device,
    services,
    async rideAtLevels(...levelsPct) {
      for (const levelPct of levelsPct) {
        device.battery.levelPct = levelPct;
        await emitFixes(device, 1);
      }
    },
    listTitles: () => device.notifications.shownNotifications.map(({ title }) => title),
  };
}

it('notifies from the location task below the threshold and at 5 %', async () => {
  const { rideAtLevels, listTitles } = await startLockedRide();
  await rideAtLevels(20, 19, 18, 5, 4);
  expect(listTitles()).toEqual(['Battery low: 19 %', 'Battery almost empty: 5 %']);
});

it("uses the user's threshold", async () => {
  const { services, rideAtLevels, listTitles } = await startLockedRide();
  await services.settings.update({ batteryWarnPct: 30 });
  await rideAtLevels(30, 29);
  expect(listTitles()).toEqual(['Battery low: 29 %']);
});

it('does not warn again after a relaunch', async () => {
  const { device, rideAtLevels, listTitles } = await startLockedRide();
  await rideAtLevels(19);
  await launchProcess(device);
  await rideAtLevels(18);
  expect(listTitles()).toHaveLength(1);
});

it('ignores an unknown level', async () => {
  const { rideAtLevels, listTitles } = await startLockedRide();
  await rideAtLevels(null);
  expect(listTitles()).toEqual([]);
});

it('warns while every fix is too inaccurate to record', async () => {
  const { device, listTitles } = await startLockedRide();
  device.battery.levelPct = 19;
  await emitFixes(device, 1, { accuracyM: 80 });
  expect(listTitles()).toHaveLength(1);
});

it('does not fail the location task when the notification fails', async () => {
  const { device, rideAtLevels } = await startLockedRide();
  jest.spyOn(device.notifications, 'showNotification').mockRejectedValue(new Error('No channel'));
  await expect(rideAtLevels(19)).resolves.toBeUndefined();
});
