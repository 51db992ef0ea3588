import Bugsnag from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';

import { themes } from '@/constants/theme';
import { WORLD_REGION } from '@/utils/geodesy';

import { readBuildConfig } from './buildConfig';
import { GoogleMapView } from './GoogleMapView';
import { createPhoneDevice } from './phoneDevice';

jest.mock('./buildConfig', () => ({ readBuildConfig: jest.fn() }));
jest.mock('@bugsnag/expo', () => ({ start: jest.fn() }));
jest.mock('@notifee/react-native', () => ({ AndroidImportance: {}, onBackgroundEvent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-maps', () => ({}));

function createDevice(config) {
  jest.clearAllMocks();
  readBuildConfig.mockReturnValue({
    apiUrl: 'https://api.example.com',
    bugsnagApiKey: null,
    hasMapsKey: true,
    ...config,
  });
  return createPhoneDevice();
}

test('configures NetInfo before Bugsnag subscribes to it', () => {
  createDevice({ bugsnagApiKey: 'bugsnag-key' });
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    Bugsnag.start.mock.invocationCallOrder[0],
  );
});

test("uses Google's map when the build has a Maps key", () => {
  expect(createDevice({ hasMapsKey: true }).MapView).toBe(GoogleMapView);
});

test('shows a note in place of the map when the build has no Maps key', () => {
  const { MapView } = createDevice({ hasMapsKey: false });
  render(<MapView theme={themes.dark} region={WORLD_REGION} />);
  expect(screen.getByText('No map in this build')).toBeOnTheScreen();
});
