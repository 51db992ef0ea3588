import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { readBuildConfig } from './buildConfig';

jest.mock('expo-constants', () => ({ expoConfig: null }));

function setConfig({ hostUri, ...extra }) {
  Constants.expoConfig = {
    hostUri,
    extra: { hasMapsKey: { ios: true, android: false }, ...extra },
  };
}

test("a development build uses port 4000 of Metro's host", () => {
  setConfig({ hostUri: '192.168.1.20:8081' });
  expect(readBuildConfig().apiUrl).toBe('http://192.168.1.20:4000');
});

test("a configured API URL takes precedence over Metro's host", () => {
  setConfig({ hostUri: '192.168.1.20:8081', apiUrl: 'https://api.example.com' });
  expect(readBuildConfig().apiUrl).toBe('https://api.example.com');
});

test('names the missing variable when there is no server to find', () => {
  setConfig({});
  expect(readBuildConfig).toThrow('API_URL');
});

test("uses the Maps key of the phone's own platform", () => {
  setConfig({ apiUrl: 'https://api.example.com' });
  expect(readBuildConfig().hasMapsKey).toBe(Platform.OS === 'ios');
});
