import AsyncStorage from '@react-native-async-storage/async-storage';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { createSerialQueue } from '@/utils/serialQueue';

import { getAdapters } from './adapters';

const ENCRYPTION_KEY_NAME = 'storageEncryptionKey';
const ROW_PREFIX = 'encrypted:';

let encryptionKey = null;
// An earlier write must never finish after a later one, or after a clear.
const enqueueOperation = createSerialQueue();

async function listRowKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(ROW_PREFIX));
}

async function deleteAllRows() {
  await Promise.all((await listRowKeys()).map((key) => AsyncStorage.removeItem(key)));
}

async function loadEncryptionKey() {
  if (encryptionKey) return encryptionKey;
  const { secureStore } = getAdapters();
  let encodedKey = await secureStore.getItem(ENCRYPTION_KEY_NAME);
  if (!encodedKey) {
    // Rows that outlived their key can never be read.
    await deleteAllRows();
    encodedKey = await (await AESEncryptionKey.generate()).encoded('hex');
    await secureStore.setItem(ENCRYPTION_KEY_NAME, encodedKey);
  }
  encryptionKey = await AESEncryptionKey.import(encodedKey, 'hex');
  return encryptionKey;
}

async function readValue(key) {
  const currentKey = await loadEncryptionKey();
  const row = await AsyncStorage.getItem(ROW_PREFIX + key);
  if (row === null) return null;
  // Android's fromCombined takes bytes, not base64.
  const combined = Uint8Array.from(atob(row), (character) => character.charCodeAt(0));
  const plaintext = await aesDecryptAsync(AESSealedData.fromCombined(combined), currentKey);
  return JSON.parse(new TextDecoder().decode(plaintext));
}

async function writeJson(key, json) {
  const sealed = await aesEncryptAsync(new TextEncoder().encode(json), await loadEncryptionKey());
  await AsyncStorage.setItem(ROW_PREFIX + key, await sealed.combined('base64'));
}

async function deleteKeyAndRows() {
  encryptionKey = null;
  await getAdapters().secureStore.deleteItem(ENCRYPTION_KEY_NAME);
  await deleteAllRows();
}

/** JSON values in AsyncStorage, under AES-GCM with a key from the secure store. */
export const encryptedStorage = {
  getItem: (key) => enqueueOperation(() => readValue(key)),
  setItem(key, value) {
    const json = JSON.stringify(value);
    return enqueueOperation(() => writeJson(key, json));
  },
  removeItem: (key) => enqueueOperation(() => AsyncStorage.removeItem(ROW_PREFIX + key)),
  async listKeys() {
    const rowKeys = await enqueueOperation(listRowKeys);
    return rowKeys.map((rowKey) => rowKey.slice(ROW_PREFIX.length));
  },
  clear: () => enqueueOperation(deleteKeyAndRows),
};
