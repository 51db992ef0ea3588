import NetInfo from '@react-native-community/netinfo';

import { FakeLifecycleService } from '../../../dev/device/fakeSensors';
import { createNetworkService } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

let lifecycle, service;

beforeEach(() => {
  jest.clearAllMocks();
  lifecycle = new FakeLifecycleService();
  service = createNetworkService('https://api.example.com', lifecycle);
});

test("probes the app's own server", () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.example.com/health');
});

test.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])(
  'isConnected=%p and isInternetReachable=%p give isOnline=%p',
  (isConnected, isInternetReachable, expected) => {
    const listener = jest.fn();
    service.watchOnline(listener);
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable });
    expect(listener).toHaveBeenCalledWith(expected);
  },
);

test('stops probing in the background', () => {
  lifecycle.foreground.set(false);

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('stays online in the background, where reachability is not probed', () => {
  const listener = jest.fn();
  service.watchOnline(listener);
  lifecycle.foreground.set(false);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(true);
});
