/**
 * @typedef {object} PickedFile A file that is ready to upload.
 * @property {string} id Also the idempotency key of its upload.
 * @property {string} name
 * @property {string} mime
 * @property {number} size
 * @property {string} uri A data URI.
 */
import { randomUUID } from 'expo-crypto';

import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { getAdapters } from '@/services/adapters';
import { getToday } from '@/utils/dates';

import {
  countBase64Bytes,
  formatFileSize,
  JPEG_MIME,
  MAX_LABEL_LENGTH,
  MAX_UPLOAD_BYTES,
  PDF_MIME,
  toDataUri,
} from './fileContent';

// "%PDF-" in base64.
const PDF_SIGNATURE = 'JVBERi';

/** `userMessage` names the file and the cause. */
export class RejectedFileError extends Error {
  constructor(reason, values) {
    super(`the picked file was rejected: ${reason}`);
    this.userMessage = i18n.t(`files:rejections.${reason}`, values);
  }
}

/** Tells a `PickedFile` from the File that its upload creates. */
export function isPickedFile(file) {
  return !('createdAt' in file);
}

function checkSize(name, size) {
  if (size > MAX_UPLOAD_BYTES) {
    throw new RejectedFileError('tooLarge', { name, size: formatFileSize(size) });
  }
}

async function readContent({ uri, mime, size }, name) {
  const { files } = getAdapters();
  const rejectAsUnreadable = () => Promise.reject(new RejectedFileError('unreadable', { name }));
  if (mime?.startsWith('image/')) {
    return { mime: JPEG_MIME, base64: await files.convertToJpeg(uri).catch(rejectAsUnreadable) };
  }
  checkSize(name, size);
  const base64 = await files.readBase64(uri).catch(rejectAsUnreadable);
  if (!base64.startsWith(PDF_SIGNATURE)) throw new RejectedFileError('unsupported', { name });
  return { mime: PDF_MIME, base64 };
}

function toLabel(fileName) {
  const baseName = fileName.replace(/(.)\.(pdf|jpe?g|png|hei[cf]|webp)$/i, '$1');
  return [...baseName].slice(0, MAX_LABEL_LENGTH).join('');
}

/** @returns {Promise<PickedFile>} Rejects with a `RejectedFileError`. */
export async function preparePickedFile(asset) {
  const name = asset.name ?? `${i18n.t('files:photo')} ${formatDate(getToday())}`;
  const { mime, base64 } = await readContent(asset, name);
  const size = countBase64Bytes(base64);
  checkSize(name, size);
  return { id: randomUUID(), name: toLabel(name), mime, size, uri: toDataUri(mime, base64) };
}
