import { createFix, emitFixes, startLiveRide } from '../../../dev/testing/testRide';
import { INTERRUPTION_NOTICE } from './trackingServices';

const HOUR_MS = 3600 * 1000;
const POINT_COUNT = 3;

async function startRide() {
  const ride = await startLiveRide();
  await emitFixes(ride.device, POINT_COUNT);
  return {
    ...ride,
    getPointCount: () => ride.services.recorder.state.get().statistics.pointCount,
  };
}

describe('a suspended process that resumes after 3 h', () => {
  async function resumeRide() {
    const ride = await startRide();
    ride.device.clock.advanceBy(3 * HOUR_MS);
    return ride;
  }

  it('publishes nothing before the user chooses', async () => {
    const { device, services, listPublished } = await resumeRide();
    await emitFixes(device, 2);
    expect(listPublished()).toHaveLength(POINT_COUNT);
    expect(services.recorder.state.get().isInterrupted).toBe(true);
  });

  it('publishes nothing when its first batch also has a fix from before the suspension', async () => {
    const { device, listPublished } = await resumeRide();
    const fix = createFix(device);
    const earlierFix = { ...fix, timestampMs: fix.timestampMs - 3 * HOUR_MS + 5000 };
    await device.location.emitFixes([earlierFix, fix]);
    expect(listPublished()).toHaveLength(POINT_COUNT);
  });

  it('notifies the user once', async () => {
    const { device } = await resumeRide();
    await emitFixes(device, 2);
    expect(device.notifications.shownNotifications).toEqual([INTERRUPTION_NOTICE]);
  });

  it('publishes again after Continue', async () => {
    const { device, services, listPublished } = await resumeRide();
    await emitFixes(device, 1);
    device.clock.advanceBy(HOUR_MS);

    await services.recorder.continueRecording();
    await emitFixes(device, 1);

    expect(listPublished()).toHaveLength(POINT_COUNT + 1);
  });

  it('keeps recording while Live is off', async () => {
    const { device, services, getPointCount } = await resumeRide();
    await services.livePublisher.disableLive();
    await emitFixes(device, 1);
    expect(getPointCount()).toBe(POINT_COUNT + 1);
  });
});

it('stays live through an hour of fixes that are too inaccurate to record', async () => {
  const { device, listPublished } = await startRide();
  for (let index = 0; index < 6; index++) {
    device.clock.advanceBy(HOUR_MS / 6);
    await emitFixes(device, 1, { accuracyM: 200 });
  }
  await emitFixes(device, 1);
  expect(listPublished()).toHaveLength(POINT_COUNT + 1);
});

it('records a late batch that covers an hour without a long gap', async () => {
  const { device, getPointCount } = await startRide();
  const fixes = Array.from({ length: 6 }, () => {
    device.clock.advanceBy(HOUR_MS / 6);
    return createFix(device);
  });
  await device.location.emitFixes(fixes);
  expect(getPointCount()).toBe(POINT_COUNT + fixes.length);
});
