import { calculateBackoffMs } from '@/utils/backoff';

/**
 * @typedef {object} QueuedMessage
 * @property {string} clientId
 * @property {string} threadId
 * @property {string} [text]
 * @property {string} [imageId] A stored image. `fileId` is set once it is uploaded.
 * @property {string} [fileId]
 * @property {string} [errorCode] Why the server refused the message.
 */

const TRANSIENT_STATUSES = [401, 429, 503];

function isTransient(error) {
  return error.isConnectionFailure || TRANSIENT_STATUSES.includes(error.status);
}

/**
 * Sends messages one at a time, in order. A message leaves the queue only when the server has
 * acknowledged it, and the server ignores a repeated `clientId`, so each arrives exactly once.
 *
 * States: `loading` -> `idle` <-> `sending` <-> `waiting` (for a retry), and finally `stopped`.
 */
export class SendQueue {
  #ports;
  #state = 'loading';
  /** @type {QueuedMessage[]} */
  #messages = [];
  #loading;
  #failureCount = 0;
  #retryTimeout;

  /**
   * @param {object} ports
   * @param {() => Promise<QueuedMessage[]>} ports.loadMessages
   * @param {(messages: QueuedMessage[]) => void} ports.storeMessages Called after every change.
   * @param {(imageId: string) => Promise<string>} ports.uploadImage Resolves to the file id.
   * @param {(imageId: string) => void} ports.deleteImage
   * @param {(request: import('@/services/apiTypes').SendMessageRequest) => Promise<unknown>} ports.sendMessage
   */
  constructor(ports) {
    this.#ports = ports;
    this.#loading = ports.loadMessages().then((messages) => {
      this.#setState('idle');
      this.#setMessages(messages);
      this.flushMessages();
    });
  }

  /** @param {QueuedMessage} message */
  async enqueueMessage(message) {
    await this.#loading;
    this.#setMessages([...this.#messages, message]);
    this.flushMessages();
  }

  /** Moves a refused message to the end of the queue, to be sent again. */
  retryMessage({ errorCode, ...message }) {
    this.#setMessages([...this.#listOtherMessages(message), message]);
    this.flushMessages();
  }

  removeMessage(message) {
    if (this.#state === 'stopped') return;
    this.#setMessages(this.#listOtherMessages(message));
    if (message.imageId) this.#ports.deleteImage(message.imageId);
  }

  /** Sends until the queue is empty or a failure is transient. Call it on every connection. */
  async flushMessages() {
    if (this.#state !== 'idle' && this.#state !== 'waiting') return;
    this.#setState('sending');
    while (this.#state === 'sending') {
      const message = this.#messages.find(({ errorCode }) => !errorCode);
      if (message) await this.#attemptDelivery(message);
      else this.#setState('idle');
    }
  }

  /** A stopped queue sends and stores nothing, whatever a running attempt then returns. */
  stop() {
    this.#setState('stopped');
  }

  async #attemptDelivery(message) {
    const { clientId, threadId, text, imageId } = message;
    let { fileId } = message;
    try {
      if (imageId && !fileId) {
        fileId = await this.#ports.uploadImage(imageId);
        if (this.#state === 'stopped') return;
        this.#updateMessage(clientId, { fileId });
      }
      await this.#ports.sendMessage({ clientId, threadId, text, fileId });
      this.#failureCount = 0;
      this.removeMessage(message);
    } catch (error) {
      if (isTransient(error)) this.#setState('waiting');
      else this.#updateMessage(clientId, { errorCode: error.code ?? 'internal' });
    }
  }

  #setState(state) {
    if (this.#state === 'stopped') return;
    this.#state = state;
    clearTimeout(this.#retryTimeout);
    if (state === 'waiting') {
      const delayMs = calculateBackoffMs(this.#failureCount++);
      this.#retryTimeout = setTimeout(() => this.flushMessages(), delayMs);
    }
  }

  #listOtherMessages({ clientId }) {
    return this.#messages.filter((message) => message.clientId !== clientId);
  }

  #updateMessage(clientId, changes) {
    this.#setMessages(
      this.#messages.map((message) =>
        message.clientId === clientId ? { ...message, ...changes } : message,
      ),
    );
  }

  #setMessages(messages) {
    if (this.#state === 'stopped') return;
    this.#messages = messages;
    this.#ports.storeMessages(messages);
  }
}
