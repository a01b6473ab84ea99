/** The signed-in user's `SendQueue`, connected to the socket, the storage and React. */
import { noop } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { deleteStoredFile, storePickedFile } from '@/features/files/storedFiles';
import { i18n } from '@/i18n';
import { encryptedStorage } from '@/services/encryptedStorage';
import { registerLocalDataCleaner } from '@/services/session';
import { socket } from '@/services/socket';
import { showToast } from '@/services/toasts';

import { sendMessage, uploadStoredImage } from './api/chatRequests';
import { SendQueue } from './sendQueue';

const STORAGE_KEY = 'sendQueue';

const useQueueStore = create(() => ({ messages: [] }));
let sendQueue = null;

/** An unreadable row must not stop new messages from being sent. */
async function loadMessages() {
  return (await encryptedStorage.getItem(STORAGE_KEY).catch(noop)) ?? [];
}

export function reportStorageFailure() {
  showToast(i18n.t('chat:storageFailed'), 'danger');
}

function storeMessages(messages) {
  useQueueStore.setState({ messages });
  encryptedStorage.setItem(STORAGE_KEY, messages).catch(reportStorageFailure);
}

function stopSendQueue() {
  sendQueue?.stop();
  useQueueStore.setState({ messages: [] });
}

/** Returns the function that stops the queue. */
export function startSendQueue() {
  sendQueue = new SendQueue({
    loadMessages,
    storeMessages,
    uploadImage: uploadStoredImage,
    // Sign-out deletes a file that is left behind.
    deleteImage: (imageId) => deleteStoredFile(imageId).catch(noop),
    sendMessage,
  });
  const unsubscribe = socket.subscribe('connected', () => sendQueue.flushMessages());
  return () => {
    unsubscribe();
    stopSendQueue();
  };
}

/** @returns {import('./sendQueue').QueuedMessage[]} The unsent messages of every thread. */
export function useQueuedMessages() {
  return useQueueStore((store) => store.messages);
}

export function enqueueText(threadId, text) {
  // Replaces half of a surrogate pair, which would make the whole frame unparsable.
  const wellFormedText = new TextDecoder().decode(new TextEncoder().encode(text));
  return sendQueue.enqueueMessage({ clientId: randomUUID(), threadId, text: wellFormedText });
}

export async function enqueueImage(threadId, pickedFile) {
  await storePickedFile(pickedFile);
  await sendQueue.enqueueMessage({ clientId: randomUUID(), threadId, imageId: pickedFile.id });
}

export const retryQueuedMessage = (message) => sendQueue.retryMessage(message);
export const removeQueuedMessage = (message) => sendQueue.removeMessage(message);

// Sign-out clears the storage before React unmounts the session.
registerLocalDataCleaner(stopSendQueue);
