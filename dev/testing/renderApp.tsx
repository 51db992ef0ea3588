import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { Platform, ReactNativeVersion } from 'react-native';

import { baseApi } from '@/api/baseApi';
import { createApplication } from '@/application';
import { localApi } from '@/store/localApi';

import { createTestDevice } from './testDevice';
import { signInAs } from './testServer';

configure({ asyncUtilTimeout: 15_000 });

// The Jest preset reports version 1000.0, for which the drawer loads the deprecated InteractionManager.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

const stores = [];

beforeEach(() => {
  // SQLite and HTTP replies arrive on their own, outside act(); tests wait for their effect.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  // Ends the cache's timers, which would keep the process alive.
  for (const store of stores.splice(0)) {
    store.dispatch(baseApi.util.resetApiState());
    store.dispatch(localApi.util.resetApiState());
  }
});

/**
 * Launches the real routes on a test device, and resolves once a screen is shown. The app starts
 * as a guest unless `auth` or `prepare` signs in, or `isGuest` is false. For a signed-in app:
 * `server = await startTestServer()`, then `renderApp({ server, auth: server.seed.addUser() })`.
 */
export async function renderApp({
  path = '/',
  server = undefined,
  auth = undefined,
  device = createTestDevice(server),
  isGuest = true,
  prepare = async (_services) => {},
} = {}) {
  const { services, store, Root } = createApplication(device, {
    context: getMockContext('app'),
    location: path,
  });
  stores.push(store);
  device.location.defineTask(services.handleFixes);
  await services.ensureRestored();
  if (auth) await signInAs(services, auth);
  await prepare(services);
  if (isGuest && services.account.getUserId() === null) await services.account.continueAsGuest();

  render(<Root />);
  await screen.findAllByRole('heading');
  return { device, services, store, server };
}

/** Waits for an enabled control, then presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function waitUntilTextIsGone(text) {
  await waitFor(() => expect(screen.queryByText(text)).toBeNull());
}

export async function openDrawerScreen(name) {
  await pressControl('Menu');
  // Reanimated reveals the drawer through animated props, which the test renderer never sees.
  fireEvent.press(await screen.findByLabelText(name, { includeHiddenElements: true }));
}
