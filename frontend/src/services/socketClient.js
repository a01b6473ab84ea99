import { EventEmitter } from 'eventemitter3';

import { calculateBackoffMs } from '@/utils/backoff';

import { ApiError } from './apiError';

const REPLY_TIMEOUT_MS = 15_000;
// Shorter than the server's 30 seconds, so the server sends no ping of its own to a running app.
const HEARTBEAT_INTERVAL_MS = 25_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

/**
 * An authenticated WebSocket that reconnects. It emits each server event with its payload, and
 * `connected`, `disconnected`, `connectionFailed` and `sessionEnded`. It buffers nothing: a request
 * without a connection fails at once.
 */
export class SocketClient {
  #emitter = new EventEmitter();
  #endpoint = null;
  #webSocket = null;
  #isReady = false;
  #failureCount = 0;
  #requestCount = 0;
  #pendingRequests = new Map();
  /** The one timer of the current state: handshake timeout, next heartbeat or next attempt. */
  #timer = null;

  /** @param {{ url: string, token: string }} endpoint */
  start(endpoint) {
    this.stop();
    this.#endpoint = endpoint;
    this.#failureCount = 0;
    this.#openConnection();
  }

  stop() {
    this.#endpoint = null;
    this.#closeConnection();
  }

  isConnected() {
    return this.#isReady;
  }

  /** Returns the function that unsubscribes. */
  subscribe(event, listener) {
    this.#emitter.on(event, listener);
    return () => void this.#emitter.off(event, listener);
  }

  /** Tests an open connection now, or skips the wait before the next attempt. */
  checkConnection() {
    if (this.#isReady) this.#sendHeartbeat();
    else if (this.#endpoint && !this.#webSocket) this.#openConnection();
  }

  /** Resolves to the payload of `request:succeeded`, and rejects with an `ApiError`. */
  sendRequest(event, data) {
    if (!this.#isReady) return Promise.reject(new ApiError({ code: 'network' }));
    const requestId = ++this.#requestCount;
    // TCP reports a dead connection only after minutes, so a missing reply ends it.
    const timeout = setTimeout(() => this.#failConnection(), REPLY_TIMEOUT_MS);
    return new Promise((resolve, reject) => {
      this.#pendingRequests.set(requestId, { resolve, reject });
      this.#sendFrame({ event, data, requestId });
    }).finally(() => {
      clearTimeout(timeout);
      this.#pendingRequests.delete(requestId);
    });
  }

  #openConnection() {
    const { url, token } = this.#endpoint;
    this.#webSocket = new WebSocket(url);
    this.#webSocket.onopen = () =>
      this.#sendFrame({ event: 'session:authenticate', data: { token } });
    this.#webSocket.onmessage = ({ data }) => this.#handleFrame(JSON.parse(data));
    this.#webSocket.onclose = ({ code }) => this.#handleClose(code);
    // A close event follows every error.
    this.#webSocket.onerror = () => {};
    this.#setTimer(() => this.#failConnection(), REPLY_TIMEOUT_MS);
  }

  #handleFrame({ event, data }) {
    if (event === 'session:ready') {
      this.#isReady = true;
      this.#failureCount = 0;
      this.#setTimer(() => this.#sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
      this.#emitter.emit('connected');
    } else if (event === 'request:succeeded') {
      this.#pendingRequests.get(data.requestId)?.resolve(data);
    } else if (event === 'request:failed') {
      this.#pendingRequests.get(data.requestId)?.reject(new ApiError(data.problem));
    } else {
      this.#emitter.emit(event, data);
    }
  }

  #handleClose(code) {
    if (code === UNAUTHENTICATED_CLOSE_CODE) {
      this.stop();
      this.#emitter.emit('sessionEnded');
    } else {
      this.#failConnection();
    }
  }

  #sendHeartbeat() {
    this.#setTimer(() => this.#sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    // Any reply shows that the connection is alive, and sendRequest handles a missing one.
    this.sendRequest('session:heartbeat').catch(() => {});
  }

  #failConnection() {
    this.#closeConnection();
    this.#setTimer(() => this.#openConnection(), calculateBackoffMs(this.#failureCount++));
    this.#emitter.emit('connectionFailed');
  }

  #closeConnection() {
    clearTimeout(this.#timer);
    if (!this.#webSocket) return;
    Object.assign(this.#webSocket, { onopen: null, onmessage: null, onclose: null }).close();
    this.#webSocket = null;
    this.#pendingRequests.forEach(({ reject }) => reject(new ApiError({ code: 'network' })));
    if (this.#isReady) {
      this.#isReady = false;
      this.#emitter.emit('disconnected');
    }
  }

  /** @param {import('./apiTypes').ClientFrame} frame */
  #sendFrame(frame) {
    this.#webSocket.send(JSON.stringify(frame));
  }

  #setTimer(callback, delayMs) {
    clearTimeout(this.#timer);
    this.#timer = setTimeout(callback, delayMs);
  }
}
