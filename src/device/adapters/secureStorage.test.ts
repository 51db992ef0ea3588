import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('stores an item so that a locked iPhone can read it', async () => {
  await secureStorage.setItem('key', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

test('deletes the old item before writing', async () => {
  const calls = [];
  SecureStore.deleteItemAsync.mockImplementation(async () => calls.push('delete'));
  SecureStore.setItemAsync.mockImplementation(async () => calls.push('set'));
  await secureStorage.setItem('key', 'value');
  expect(calls).toEqual(['delete', 'set']);
});

test('a failed read rejects and does not look like a missing item', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));
  await expect(secureStorage.getItem('key')).rejects.toThrow('not allowed');
});
