import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** What app.config.ts puts into `extra`. A value is absent when its variable was not set. */
export interface BuildExtra {
  apiUrl?: string;
  bugsnag?: { apiKey: string };
  hasMapsKey: { ios: boolean; android: boolean };
}

export interface BuildConfig {
  apiUrl: string;
  bugsnagApiKey: string | null;
  hasMapsKey: boolean;
}

const DEV_SERVER_PORT = 4000;

/** A development build loads its code from Metro, and the dev server runs on the same host. */
function getDevServerUrl(): string {
  const metroAddress = Constants.expoConfig?.hostUri;
  if (!metroAddress) throw new Error('API_URL must be set for a build that runs without Metro.');
  return `http://${new URL(`http://${metroAddress}`).hostname}:${DEV_SERVER_PORT}`;
}

export function readBuildConfig(): BuildConfig {
  const extra = Constants.expoConfig?.extra as BuildExtra;
  return {
    apiUrl: extra.apiUrl ?? getDevServerUrl(),
    bugsnagApiKey: extra.bugsnag?.apiKey ?? null,
    hasMapsKey: Platform.OS === 'ios' ? extra.hasMapsKey.ios : extra.hasMapsKey.android,
  };
}
