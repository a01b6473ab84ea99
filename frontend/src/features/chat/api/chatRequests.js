import { uploadFile } from '@/features/files/api/uploadFile';
import { loadPickedFile } from '@/features/files/storedFiles';
import { ApiError } from '@/services/apiError';
import { socket } from '@/services/socket';

import { applyNewMessage } from './messageCache';

/** @param {import('@/services/apiTypes').SendMessageRequest} request */
export async function sendMessage(request) {
  const { message } = await socket.sendRequest('message:send', request);
  applyNewMessage(message);
}

/** @param {import('@/services/apiTypes').MarkReadRequest} request */
export function sendReadReceipt(request) {
  return socket.sendRequest('message:read', request);
}

/** An upload has no timeout, so it ends with the socket, whose heartbeat detects a dead link. */
export async function uploadStoredImage(imageId) {
  if (!socket.isConnected()) throw new ApiError({ code: 'network' });
  const controller = new AbortController();
  const unsubscribe = socket.subscribe('disconnected', () => controller.abort());
  try {
    const pickedFile = await loadPickedFile(imageId);
    if (!pickedFile) throw new ApiError({ code: 'queued_image_missing' });
    return (await uploadFile(pickedFile, { signal: controller.signal })).id;
  } catch (error) {
    throw controller.signal.aborted ? new ApiError({ code: 'network' }) : error;
  } finally {
    unsubscribe();
  }
}
