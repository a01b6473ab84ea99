/** The part of expo-crypto that the app uses, on Node's AES-GCM. */
import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

export { randomUUID } from 'node:crypto';

const wrapKey = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });

export const AESEncryptionKey = {
  generate: async () => wrapKey(randomBytes(32)),
  import: async (text, encoding) => wrapKey(Buffer.from(text, encoding)),
};

export const AESSealedData = {
  fromCombined(combined) {
    if (typeof combined === 'string') throw new TypeError('Android requires a Uint8Array');
    return Buffer.from(combined);
  },
};

export async function aesEncryptAsync(plaintext, key) {
  const nonce = randomBytes(NONCE_LENGTH);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce);
  const combined = Buffer.concat([
    nonce,
    cipher.update(plaintext),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
  return { combined: async (encoding) => combined.toString(encoding) };
}

export async function aesDecryptAsync(combined, key) {
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, combined.subarray(0, NONCE_LENGTH));
  decipher.setAuthTag(combined.subarray(-TAG_LENGTH));
  return Buffer.concat([
    decipher.update(combined.subarray(NONCE_LENGTH, -TAG_LENGTH)),
    decipher.final(),
  ]);
}
