import { watchHeadingAsync } from 'expo-location';
import { Magnetometer } from 'expo-sensors';

import { createCompassService } from './compass';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));
jest.mock('expo-sensors', () => ({
  Magnetometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

const service = createCompassService({ reportError: jest.fn() });
const remove = jest.fn();

function readCompass(heading, field = { x: 20, y: 5, z: -42 }) {
  const listener = jest.fn();
  service.watchHeading(listener);
  Magnetometer.addListener.mock.lastCall[0](field);
  watchHeadingAsync.mock.lastCall[0]({ trueHeading: 10, magHeading: 7, accuracy: 3, ...heading });
  return listener.mock.lastCall[0];
}

beforeEach(() => {
  jest.resetAllMocks();
  Magnetometer.addListener.mockReturnValue({ remove });
  watchHeadingAsync.mockResolvedValue({ remove });
});

test('reports the true heading', () => {
  expect(readCompass({})).toEqual({ headingDeg: 10, needsCalibration: false });
});

test('falls back to the magnetic heading when the true heading is -1', () => {
  expect(readCompass({ trueHeading: -1 }).headingDeg).toBe(7);
});

test('normalizes any other negative heading', () => {
  expect(readCompass({ trueHeading: -3 }).headingDeg).toBe(357);
});

test('asks for calibration when the accuracy is low', () => {
  expect(readCompass({ accuracy: 1 }).needsCalibration).toBe(true);
});

test('asks for calibration near a magnet', () => {
  expect(readCompass({}, { x: 180, y: 0, z: 0 }).needsCalibration).toBe(true);
});

test('unsubscribing stops both sensors', async () => {
  service.watchHeading(jest.fn())();
  await new Promise(setImmediate);
  expect(remove).toHaveBeenCalledTimes(2);
});
