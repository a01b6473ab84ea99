import { getAdapters } from '@/services/adapters';
import { apiClient } from '@/services/apiClient';

import { cacheFileContent } from './fileQueries';

const NO_TIMEOUT = 0;

/**
 * Uploading the same `pickedFile` again resolves to the same File.
 * @param {import('../preparePickedFile').PickedFile} pickedFile
 * @param {{ onProgress?: (fraction: number) => void, signal?: AbortSignal }} [options]
 * @returns {Promise<import('@/services/apiTypes').File>}
 */
export async function uploadFile(pickedFile, { onProgress, signal } = {}) {
  const form = new FormData();
  form.append('label', pickedFile.name);
  form.append('file', await getAdapters().files.createFormPart(pickedFile));
  const { data: file } = await apiClient.post('/files', form, {
    headers: { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': pickedFile.id },
    timeout: NO_TIMEOUT,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
  });
  cacheFileContent(file.id, pickedFile);
  return file;
}
