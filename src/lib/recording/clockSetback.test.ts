import { launchProcess } from '../../../dev/testing/testProcess';
import { createFix, emitFixes, startLiveRide } from '../../../dev/testing/testRide';
import { createLocalPhoto } from '../photos/localPhoto';
import { getPhoto, insertPhoto } from '../photos/photoRepository';
import { getSession } from '../sessions/sessionRepository';
import { listRecordedPoints } from '../sessions/trackPointRepository';
import { saveRecording } from './recordingActions';

const HOUR_MS = 3600 * 1000;
const POINT_COUNT = 10;

async function startRide() {
  const ride = await startLiveRide();
  const { device, services } = ride;
  await emitFixes(device, POINT_COUNT);
  return {
    ...ride,
    sessionId: services.recorder.state.get().session.id,
    getRecording: () => services.recorder.state.get(),
    /** The rider's next fixes, 5 s apart, on a clock that has been set back by an hour. */
    setClockBack(fixCount) {
      const fixes = Array.from({ length: fixCount }, () => {
        device.clock.advanceBy(5000);
        return createFix(device, { timestampMs: device.clock.getTimeMs() - HOUR_MS });
      });
      device.clock.advanceBy(-HOUR_MS);
      return fixes;
    },
  };
}

it('saves the same statistics as with a correct clock', async () => {
  const { device, services, setClockBack } = await startRide();

  await device.location.emitFixes(setClockBack(3));

  const session = await getSession(services.database, await saveRecording(services));
  expect(session).toMatchObject({
    pointCount: 13,
    distanceM: expect.closeTo(600),
    avgSpeedMs: expect.closeTo(10),
    startedAtMs: device.clock.getTimeMs() - 65_000,
    endedAtMs: device.clock.getTimeMs(),
  });
});

it('keeps publishing', async () => {
  const { device, setClockBack, listPublished } = await startRide();
  await device.location.emitFixes(setClockBack(1));
  expect(listPublished().at(-1)).toMatchObject({ sequenceNumber: POINT_COUNT, fixAgeS: 0 });
});

it('keeps a photo at the time of its point', async () => {
  const { device, services, sessionId, getRecording, setClockBack } = await startRide();
  const takenAtMs = getRecording().lastPoint.timestampMs;
  const photo = { id: 'photo', sessionId, lat: 46, lon: 7, takenAtMs, byteCount: 1 };
  await insertPhoto(services.database, createLocalPhoto(photo));

  await device.location.emitFixes(setClockBack(1));

  const points = await listRecordedPoints(services.database, sessionId);
  expect((await getPhoto(services.database, 'photo')).takenAtMs).toBe(points.at(-2).timestampMs);
});

it('does not take a late batch for a setback', async () => {
  const { device, getRecording } = await startRide();
  const before = getRecording();
  await device.location.emitFixes([createFix(device, { timestampMs: before.session.startedAtMs })]);
  expect(getRecording()).toBe(before);
});

it('publishes nothing after a relaunch whose clock is an hour before the last point', async () => {
  const { device, killAfterSteps, setClockBack, listPublished } = await startRide();
  void killAfterSteps(0);
  const fixes = setClockBack(1);
  const { services } = await launchProcess(device);

  await device.location.emitFixes(fixes);

  expect(services.recorder.state.get().isInterrupted).toBe(true);
  expect(listPublished()).toHaveLength(POINT_COUNT);
});
