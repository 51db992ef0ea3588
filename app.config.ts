import type { ConfigContext, ExpoConfig } from 'expo/config';

import type { BuildExtra } from './src/device/adapters/buildConfig';

// Adds the values from the environment to app.json. See docs/phone-builds.md.

/** By `APP_VARIANT`, which each profile in eas.json sets. */
const REQUIRED_VARIABLES: Record<string, string[] | undefined> = {
  development: [],
  preview: ['API_URL'],
  production: [
    'API_URL',
    'GOOGLE_MAPS_ANDROID_API_KEY',
    'GOOGLE_MAPS_IOS_API_KEY',
    'BUGSNAG_API_KEY',
  ],
};

function readVariable(name: string): string | undefined {
  return process.env[name]?.trim() || undefined;
}

function validateEnvironment(): void {
  const variant = readVariable('APP_VARIANT') ?? 'development';
  const requiredNames = REQUIRED_VARIABLES[variant];
  if (!requiredNames) {
    throw new Error(`APP_VARIANT must be development, preview or production, not "${variant}".`);
  }

  const missingNames = requiredNames.filter((name) => !readVariable(name));
  if (missingNames.length > 0) {
    throw new Error(`A ${variant} build needs ${missingNames.join(', ')} in the environment.`);
  }

  // A release build cannot use plain HTTP on either platform.
  const apiUrl = readVariable('API_URL');
  const protocols = variant === 'development' ? ['https:', 'http:'] : ['https:'];
  if (apiUrl && !(URL.canParse(apiUrl) && protocols.includes(new URL(apiUrl).protocol))) {
    throw new Error(
      `API_URL must be an ${protocols.join(' or ')} URL in a ${variant} build, not "${apiUrl}".`,
    );
  }
}

export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  validateEnvironment();

  const androidGoogleMapsApiKey = readVariable('GOOGLE_MAPS_ANDROID_API_KEY');
  const iosGoogleMapsApiKey = readVariable('GOOGLE_MAPS_IOS_API_KEY');
  const bugsnagApiKey = readVariable('BUGSNAG_API_KEY');
  const extra: BuildExtra = {
    apiUrl: readVariable('API_URL')?.replace(/\/+$/, ''),
    bugsnag: bugsnagApiKey ? { apiKey: bugsnagApiKey } : undefined,
    hasMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  };

  return {
    ...config,
    plugins: [
      ...(config.plugins ?? []),
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ],
    extra: { ...config.extra, ...extra },
  };
}
