import { i18n } from '@/i18n';
import { formatNumber } from '@/i18n/format';

export const PDF_MIME = 'application/pdf';
export const JPEG_MIME = 'image/jpeg';

const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;
export const MAX_UPLOAD_BYTES = 10 * MEBIBYTE;
export const MAX_LABEL_LENGTH = 200;

// Below every engine's limit on the number of arguments.
const ENCODING_CHUNK_SIZE = 8192;

export function encodeBase64(bytes) {
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += ENCODING_CHUNK_SIZE) {
    chunks.push(
      String.fromCharCode.apply(null, bytes.subarray(offset, offset + ENCODING_CHUNK_SIZE)),
    );
  }
  return btoa(chunks.join(''));
}

export function countBase64Bytes(base64) {
  const paddingIndex = base64.indexOf('=');
  return Math.floor(((paddingIndex === -1 ? base64.length : paddingIndex) * 3) / 4);
}

export function toDataUri(mime, base64) {
  return `data:${mime};base64,${base64}`;
}

export function extractBase64(dataUri) {
  return dataUri.slice(dataUri.indexOf(',') + 1);
}

/** Rounds up, so that a file just over the limit does not read as the limit. */
export function formatFileSize(byteCount) {
  return byteCount < MEBIBYTE
    ? i18n.t('files:kilobytes', { size: formatNumber(Math.ceil(byteCount / KIBIBYTE)) })
    : i18n.t('files:megabytes', {
        size: formatNumber(Math.ceil((byteCount / MEBIBYTE) * 10) / 10),
      });
}
