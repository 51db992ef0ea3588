import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderApp } from './renderApp';
import { storeSession } from './sessionFixtures';

/** Stores a session and opens its detail screen. `prepare` receives the services and its ID. */
export async function openStoredSession(
  fields = {},
  { prepare = async (_services, _sessionId) => {}, ...options } = {},
) {
  const sessionId = randomUUID();
  const app = await renderApp({
    ...options,
    path: `/session/${sessionId}`,
    prepare: async (services) =>
      prepare(services, await storeSession(services, { id: sessionId, ...fields })),
  });
  await screen.findByRole('button', { name: 'Share' });
  return { ...app, sessionId };
}

export async function setLayoutWidth(element, width) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { width } } });
  // Gesture Handler installs the re-rendered callbacks in an immediate.
  await new Promise((resolve) => setImmediate(resolve));
}

export function dragHorizontally(gestureTestId, fromX, toX) {
  const start = { x: fromX, translationX: 0 };
  const end = { x: toX, translationX: toX - fromX };
  fireGestureHandler(getByGestureTestId(gestureTestId), [start, start, end, end]);
}
