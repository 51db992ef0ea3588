import { FakeClock } from '../../../dev/device/fakeClock';
import { FakeLocationService } from '../../../dev/device/fakeLocationService';
import { createFix } from '../../../dev/testing/testRide';
import { LocationMonitor } from './locationMonitor';

const FIX = createFix({ clock: new FakeClock() }, { accuracyM: 900 });

async function createMonitor(permission = 'always') {
  const location = new FakeLocationService();
  location.access = { permission, areServicesEnabled: true };
  const monitor = new LocationMonitor(location);
  await monitor.refreshAccess();
  return { location, monitor };
}

it('keeps a fix that is too inaccurate to record', async () => {
  const { location, monitor } = await createMonitor();
  monitor.watchFixes();
  await location.emitFixes([FIX]);
  expect(monitor.latestFix.get()).toEqual(FIX);
});

it('ignores an older fix and one at (0, 0)', async () => {
  const { monitor } = await createMonitor();
  monitor.addFixes([FIX, { ...FIX, timestampMs: FIX.timestampMs - 1 }, { ...FIX, lat: 0, lon: 0 }]);
  expect(monitor.latestFix.get()).toBe(FIX);
});

it('follows the receiver after the clock is set back', async () => {
  const { location, monitor } = await createMonitor();
  monitor.watchFixes();
  await location.emitFixes([{ ...FIX, timestampMs: FIX.timestampMs + 3_600_000 }]);
  await location.emitFixes([FIX]);
  expect(monitor.latestFix.get()).toBe(FIX);
});

it('stops the receiver when the last watcher leaves', async () => {
  const { location, monitor } = await createMonitor();
  [monitor.watchFixes(), monitor.watchFixes()].forEach((stopWatching) => stopWatching());
  await location.emitFixes([FIX]);
  expect(monitor.latestFix.get()).toBeNull();
});

it('starts the receiver when permission is granted', async () => {
  const { location, monitor } = await createMonitor('undetermined');
  monitor.watchFixes();
  await monitor.requestForegroundPermission();
  await location.emitFixes([FIX]);
  expect(monitor.latestFix.get()).toEqual(FIX);
});

it('forgets the fix when permission is withdrawn', async () => {
  const { location, monitor } = await createMonitor();
  monitor.addFixes([FIX]);
  location.access = { permission: 'denied', areServicesEnabled: true };
  await monitor.refreshAccess();
  expect(monitor.latestFix.get()).toBeNull();
});
