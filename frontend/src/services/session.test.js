import AsyncStorage from '@react-native-async-storage/async-storage';

import { secureStore } from '@/device/secureStore';

import { installAdapters } from './adapters';
import { encryptedStorage } from './encryptedStorage';
import { endSession, expireSession, startSession } from './session';

const FIRST_SESSION = { token: 'first', user: { id: 'first-user' } };
const SECOND_SESSION = { token: 'second', user: { id: 'second-user' } };
const DRAFT = { allergy: 'Penicillin پنسلین' };

beforeEach(async () => {
  installAdapters({ secureStore });
  await endSession();
  await startSession(FIRST_SESSION);
  await encryptedStorage.setItem('draft', DRAFT);
});

test('stores a draft only as ciphertext', async () => {
  expect(atob(await AsyncStorage.getItem('encrypted:draft'))).not.toContain('Penicillin');
});

test('keeps local data when the same user signs in after a 401', async () => {
  await expireSession();

  await startSession(FIRST_SESSION);

  expect(await encryptedStorage.getItem('draft')).toEqual(DRAFT);
});

test('deletes local data when another user signs in after a 401', async () => {
  await expireSession();

  await startSession(SECOND_SESSION);

  expect(await encryptedStorage.listKeys()).toEqual([]);
});

test('deletes local data at sign-out', async () => {
  await endSession();

  expect(await encryptedStorage.listKeys()).toEqual([]);
});
