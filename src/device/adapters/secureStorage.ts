import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '../deviceServices';

// With the default accessibility, the location task could not read the token on a locked iPhone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),

  async setItem(key, value) {
    // Overwriting would keep the accessibility of the old item.
    await SecureStore.deleteItemAsync(key, OPTIONS);
    await SecureStore.setItemAsync(key, value, OPTIONS);
  },
};
