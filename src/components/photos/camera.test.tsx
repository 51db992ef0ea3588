import { fireEvent, screen } from '@testing-library/react-native';

import { discardRecording, startRecording } from '@/lib/recording/recordingActions';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import { readPhotos } from '../../../dev/testing/sessionFixtures';
import { createTestDevice } from '../../../dev/testing/testDevice';

let device;

beforeEach(() => {
  device = createTestDevice();
});

async function emitFix() {
  device.clock.advanceBy(5000);
  const position = { lat: 46, lon: 7, altM: 2, accuracyM: 4, speedMs: 0, courseDeg: null };
  const fix = { ...position, timestampMs: device.clock.getTimeMs() };
  await device.location.emitFixes([fix]);
  return fix;
}

async function openCamera() {
  const { services } = await renderApp({ device, prepare: startRecording });
  await pressControl('Camera');
  return services;
}

async function takePhoto(services) {
  await pressControl('Take photo');
  await screen.findByLabelText('1 photo in this session');
  return (await readPhotos(services, services.recorder.state.get().session.id))[0];
}

async function pressDisabledCamera() {
  fireEvent.press(await screen.findByRole('button', { name: 'Camera', disabled: true }));
}

test('tags a photo with the current fix and queues it', async () => {
  const services = await openCamera();
  const fix = await emitFix();
  await screen.findByText('Position tagged');

  const photo = await takePhoto(services);

  expect(photo).toMatchObject({ lat: 46, lon: 7, uploadState: 'queued' });
  expect(device.camera.capturedFixes).toEqual([fix]);
});

test('saves the full-resolution file to the photo library', async () => {
  await takePhoto(await openCamera());

  const savedFiles = device.photoLibrary.savedUris.map((uri) => device.files.getBytes(uri));
  expect(savedFiles.map(({ length }) => length)).toEqual([device.camera.photoByteCount]);
});

test('takes an untagged photo without a fix', async () => {
  expect(await takePhoto(await openCamera())).toMatchObject({ lat: null, lon: null });
});

test('keeps recording while it is open', async () => {
  const services = await openCamera();
  await emitFix();
  await takePhoto(services);

  await emitFix();

  expect(services.recorder.state.get().statistics.pointCount).toBe(2);
});

test('keeps the photo and says so when the photo library fails', async () => {
  jest.spyOn(device.photoLibrary, 'savePhoto').mockRejectedValue(new Error('No space'));

  await takePhoto(await openCamera());

  expect(await screen.findByText(/but not to your photo library/)).toBeOnTheScreen();
});

test('says so when the photo cannot be stored', async () => {
  jest.spyOn(device.files, 'importFile').mockRejectedValue(new Error('No space'));
  await openCamera();

  await pressControl('Take photo');

  expect(await screen.findByText(/The photo was not saved/)).toBeOnTheScreen();
});

test("deletes the app's copy when the session is discarded", async () => {
  const services = await openCamera();
  await takePhoto(services);

  await discardRecording(services);

  expect(device.files.contents.size).toBe(0);
});

test('explains the permissions before it asks for them', async () => {
  device.camera.permission = 'undetermined';
  await openCamera();
  await screen.findByText('Pin photos to your track');
  expect(device.camera.permission).toBe('undetermined');

  await pressControl('Continue');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('is disabled with a reason while no session is running', async () => {
  await renderApp({ device });

  await pressDisabledCamera();

  expect(await screen.findByText('Start a session to take photos.')).toBeOnTheScreen();
});

test.each([
  ['camera', 'Camera access is off'],
  ['photoLibrary', 'Photo library access is off'],
])('is disabled with a reason while %s permission is denied', async (service, reason) => {
  device[service].permission = 'denied';
  await renderApp({ device, prepare: startRecording });

  await pressDisabledCamera();

  expect(await screen.findByText(reason)).toBeOnTheScreen();
});
