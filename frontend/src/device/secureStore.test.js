import AsyncStorage from '@react-native-async-storage/async-storage';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from 'expo-secure-store';

import { secureStore } from './secureStore';

beforeEach(() => secureStore.setItem('session', 'token'));

test('returns a stored item', async () => {
  expect(await secureStore.getItem('session')).toBe('token');
});

test('stores an item for this phone only', () => {
  expect(setItemAsync).toHaveBeenLastCalledWith('session', 'token', {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('returns null for a deleted item', async () => {
  await secureStore.deleteItem('session');

  expect(await secureStore.getItem('session')).toBeNull();
});

test('returns null for a Keychain item of an earlier install', async () => {
  await AsyncStorage.clear();

  expect(await secureStore.getItem('session')).toBeNull();
});
