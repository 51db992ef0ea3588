import { openSettings, openURL, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import { systemService } from './system';

jest.mock('expo-linking', () => ({
  openURL: jest.fn(),
  openSettings: jest.fn(),
  sendIntent: jest.fn(),
}));

test.each([
  ['+41 333 333 333', 'tel:+41333333333'],
  ['000', 'tel:000'],
])('opens the dialler for %s with %s', async (phoneNumber, expected) => {
  await systemService.openDialler(phoneNumber);
  expect(openURL).toHaveBeenLastCalledWith(expected);
});

test('rejects when the phone has no dialler', async () => {
  openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  await expect(systemService.openDialler('112')).rejects.toThrow('Unable to open URL');
});

test("opens the phone's location switch on Android, and the app's settings on iOS", async () => {
  await systemService.openLocationSettings();

  const isAndroid = Platform.OS === 'android';
  expect(sendIntent.mock.calls).toEqual(
    isAndroid ? [['android.settings.LOCATION_SOURCE_SETTINGS']] : [],
  );
  expect(openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});
