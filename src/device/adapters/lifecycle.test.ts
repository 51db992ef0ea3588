import { AppState } from 'react-native';

import { lifecycleService } from './lifecycle';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('the state %s gives isForeground=%p', (state, expected) => {
  const listener = jest.fn();
  lifecycleService.watchForeground(listener);
  AppState.addEventListener.mock.lastCall[1](state);
  expect(listener).toHaveBeenCalledWith(expected);
});
