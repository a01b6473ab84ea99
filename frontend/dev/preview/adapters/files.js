import { filePickers } from '@/device/filePickers';
import { showToast } from '@/services/toasts';

const CACHE_NAME = 'blobs';

async function fetchBlob(uri) {
  return (await fetch(uri)).blob();
}

async function readBase64(uri) {
  const blob = await fetchBlob(uri);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** The camera, the pickers and the JPEG conversion are Expo's own browser implementations. */
export const files = {
  ...filePickers,
  async openPdf(base64) {
    window.open(URL.createObjectURL(await fetchBlob(`data:application/pdf;base64,${base64}`)));
  },
  openSettings: () =>
    showToast('Preview: allow access in the site settings of this browser.', 'info'),
  readBase64,
  createFormPart: ({ uri }) => fetchBlob(uri),

  async writeBlob(name, base64) {
    const response = await fetch(`data:application/octet-stream;base64,${base64}`);
    await (await caches.open(CACHE_NAME)).put(name, response);
  },
  async readBlob(name) {
    const response = await (await caches.open(CACHE_NAME)).match(name);
    return response ? new Uint8Array(await response.arrayBuffer()) : null;
  },
  deleteBlob: async (name) => (await caches.open(CACHE_NAME)).delete(name),
  deleteAllBlobs: () => caches.delete(CACHE_NAME),
  // A browser keeps picked files in memory.
  deleteTemporaryFiles: async () => {},
};
