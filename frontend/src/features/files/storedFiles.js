/**
 * Picked files that outlive a restart, such as a queued chat photo. A file is too large for a row
 * of encrypted storage, so the row holds only the key of an encrypted blob.
 */
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { getAdapters } from '@/services/adapters';
import { encryptedStorage } from '@/services/encryptedStorage';

const getRowKey = (id) => `storedFile:${id}`;

export async function storePickedFile(pickedFile) {
  const key = await AESEncryptionKey.generate();
  const sealed = await aesEncryptAsync(new TextEncoder().encode(JSON.stringify(pickedFile)), key);
  await getAdapters().files.writeBlob(pickedFile.id, await sealed.combined('base64'));
  await encryptedStorage.setItem(getRowKey(pickedFile.id), await key.encoded('hex'));
}

/** Resolves to null when no file is stored under `id`. */
export async function loadPickedFile(id) {
  const encodedKey = await encryptedStorage.getItem(getRowKey(id));
  const combined = encodedKey && (await getAdapters().files.readBlob(id));
  if (!combined) return null;
  const key = await AESEncryptionKey.import(encodedKey, 'hex');
  const plaintext = await aesDecryptAsync(AESSealedData.fromCombined(combined), key);
  return JSON.parse(new TextDecoder().decode(plaintext));
}

export async function deleteStoredFile(id) {
  await encryptedStorage.removeItem(getRowKey(id));
  await getAdapters().files.deleteBlob(id);
}

export async function deleteAllLocalFiles() {
  const { files } = getAdapters();
  await Promise.all([files.deleteTemporaryFiles(), files.deleteAllBlobs()]);
}
