import { AppState } from 'react-native';

import type { LifecycleService } from '../deviceServices';

export const lifecycleService: LifecycleService = {
  isForeground: () => AppState.currentState === 'active',

  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
