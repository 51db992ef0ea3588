import NetInfo from '@react-native-community/netinfo';

import { createNetworkService } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test("probes the app's own server", () => {
  createNetworkService('https://api.example.com');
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
    createNetworkService('https://api.example.com').watchOnline(listener);
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable });
    expect(listener).toHaveBeenCalledWith(expected);
  },
);
