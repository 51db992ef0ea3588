import { execFileSync } from 'node:child_process';

import createConfig from '../../app.config';
import easConfig from '../../eas.json';

const PRODUCTION_ENVIRONMENT = {
  ...easConfig.build.production.env,
  API_URL: 'https://api.example.com/',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
  BUGSNAG_API_KEY: 'bugsnag-key',
};

describe('the introspected production configuration', () => {
  let infoPlist, manifest;

  function listAndroidPermissions({ isBlocked }) {
    return manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  beforeAll(() => {
    const json = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      env: { ...process.env, ...PRODUCTION_ENVIRONMENT, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    const { ios, android } = JSON.parse(json)._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
  });

  test('iOS keeps location running in the background', () => {
    expect(infoPlist.UIBackgroundModes).toContain('location');
  });

  test("iOS declares only the permissions in use, each with Gustline's own reason", () => {
    const descriptions = Object.entries(infoPlist).filter(
      // The development client's key is removed by a build phase of release builds.
      ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );
    const reason = expect.stringMatching(/^Gustline /);
    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: reason,
      NSLocationAlwaysAndWhenInUseUsageDescription: reason,
      NSLocationWhenInUseUsageDescription: reason,
      NSMotionUsageDescription: reason,
      NSPhotoLibraryAddUsageDescription: reason,
      NSPhotoLibraryUsageDescription: reason,
    });
  });

  test('Android declares only the permissions in use', () => {
    expect(listAndroidPermissions({ isBlocked: false })).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('Android removes the sensitive permissions that libraries add', () => {
    expect(listAndroidPermissions({ isBlocked: true })).toEqual(
      expect.arrayContaining(['ACTIVITY_RECOGNITION', 'READ_EXTERNAL_STORAGE', 'RECORD_AUDIO']),
    );
  });

  test('each platform gets its own Maps key', () => {
    expect(infoPlist.GMSApiKey).toBe('ios-maps-key');
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-maps-key' },
    });
  });
});

describe('app.config.ts', () => {
  function evaluateConfig(environment) {
    jest.replaceProperty(process, 'env', environment);
    return createConfig({ config: {} });
  }

  afterEach(() => jest.restoreAllMocks());

  test('passes the environment to the app', () => {
    expect(evaluateConfig(PRODUCTION_ENVIRONMENT).extra).toEqual({
      apiUrl: 'https://api.example.com',
      bugsnag: { apiKey: 'bugsnag-key' },
      hasMapsKey: { ios: true, android: true },
    });
  });

  test('a development build needs no variable', () => {
    expect(evaluateConfig({}).extra).toEqual({ hasMapsKey: { ios: false, android: false } });
  });

  test.each([
    'API_URL',
    'GOOGLE_MAPS_ANDROID_API_KEY',
    'GOOGLE_MAPS_IOS_API_KEY',
    'BUGSNAG_API_KEY',
  ])('a production build fails without %s', (name) => {
    expect(() => evaluateConfig({ ...PRODUCTION_ENVIRONMENT, [name]: ' ' })).toThrow(
      `A production build needs ${name}`,
    );
  });

  test.each(['http://api.example.com', 'api.example.com'])(
    'a production build refuses the API URL %s',
    (API_URL) => {
      expect(() => evaluateConfig({ ...PRODUCTION_ENVIRONMENT, API_URL })).toThrow(
        'must be an https: URL',
      );
    },
  );

  test('a preview build fails without an API URL', () => {
    expect(() => evaluateConfig({ ...easConfig.build.preview.env })).toThrow('needs API_URL');
  });

  test('a misspelt variant does not skip the checks', () => {
    expect(() => evaluateConfig({ APP_VARIANT: 'prod' })).toThrow('APP_VARIANT must be');
  });
});
