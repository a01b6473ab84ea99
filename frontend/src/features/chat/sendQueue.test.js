import { array, assert, asyncProperty, constantFrom } from 'fast-check';

import { ApiError } from '@/services/apiError';

import { SendQueue } from './sendQueue';

const NETWORK_ERROR = new ApiError({ code: 'network' });
const REFUSAL = new ApiError({ status: 403, code: 'thread_closed' });
const MAX_RETRY_DELAY_MS = 15_000;

/** A phone's storage, a network whose requests wait until a test settles them, and a server. */
class Simulation {
  storedJson = '[]';
  storedImageIds = new Set();
  isConnected = true;
  pendingRequests = [];
  enqueuedIds = [];
  /** In the order in which the server stored them. Like the server, it ignores a repeated id. */
  deliveredIds = new Set();
  refusedIds = new Set();

  constructor() {
    this.restartApp();
  }

  restartApp() {
    this.queue?.stop();
    this.queue = new SendQueue({
      loadMessages: async () => JSON.parse(this.storedJson),
      storeMessages: (messages) => (this.storedJson = JSON.stringify(messages)),
      deleteImage: (imageId) => this.storedImageIds.delete(imageId),
      uploadImage: (imageId) => this.sendRequest(() => this.receiveUpload(imageId)),
      sendMessage: (request) => this.sendRequest(() => this.receiveMessage(request)),
    });
  }

  receiveUpload(imageId) {
    if (!this.storedImageIds.has(imageId)) throw new ApiError({ code: 'queued_image_missing' });
    return `file-${imageId}`;
  }

  receiveMessage({ clientId, text, fileId }) {
    if (this.refusedIds.has(clientId) || !(text ?? fileId)) throw REFUSAL;
    this.deliveredIds.add(clientId);
  }

  sendRequest(handleRequest) {
    if (!this.isConnected) return Promise.reject(NETWORK_ERROR);
    return new Promise((resolve, reject) =>
      this.pendingRequests.push({ runOnServer: async () => handleRequest(), resolve, reject }),
    );
  }

  enqueueMessage(content) {
    const clientId = `message-${this.enqueuedIds.length + 1}`;
    this.enqueuedIds.push(clientId);
    return this.queue.enqueueMessage({ clientId, threadId: 'thread', ...content });
  }

  enqueueText() {
    return this.enqueueMessage({ text: 'Hello' });
  }

  enqueueImage() {
    const imageId = `image-${this.enqueuedIds.length}`;
    this.storedImageIds.add(imageId);
    return this.enqueueMessage({ imageId });
  }

  async enqueueRefusedText() {
    await this.enqueueText();
    this.refusedIds.add(this.enqueuedIds.at(-1));
  }

  /** The newest request goes first, so a queue that sends concurrently reorders its messages. */
  completeRequest() {
    const request = this.pendingRequests.pop();
    request?.resolve(request.runOnServer());
  }

  loseAcknowledgement() {
    const request = this.pendingRequests.pop();
    const rejectRequest = () => request.reject(NETWORK_ERROR);
    request?.runOnServer().then(rejectRequest, rejectRequest);
  }

  disconnect() {
    this.isConnected = false;
    this.pendingRequests.splice(0).forEach((request) => request.reject(NETWORK_ERROR));
  }

  connect() {
    this.isConnected = true;
    this.queue.flushMessages();
  }

  waitForRetry() {
    return jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
  }

  async runSteps(stepNames) {
    for (const stepName of stepNames) {
      await this[stepName]();
      await jest.advanceTimersByTimeAsync(0);
    }
  }

  async completeAllRequests() {
    await this.runSteps(['connect']);
    while (this.pendingRequests.length > 0) await this.runSteps(['completeRequest']);
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('delivers every message once and in order through disconnects, lost acknowledgements and restarts', async () => {
  const stepName = constantFrom(
    'enqueueText',
    'enqueueImage',
    'enqueueRefusedText',
    'completeRequest',
    'loseAcknowledgement',
    'disconnect',
    'connect',
    'waitForRetry',
    'restartApp',
  );
  const steps = array(stepName, { maxLength: 60, size: 'max' });

  const property = asyncProperty(steps, async (stepNames) => {
    const simulation = new Simulation();

    await simulation.runSteps(stepNames);
    await simulation.completeAllRequests();

    const { enqueuedIds, deliveredIds, refusedIds, storedJson } = simulation;
    expect([...deliveredIds]).toEqual(enqueuedIds.filter((id) => !refusedIds.has(id)));
    expect(JSON.parse(storedJson).map(({ clientId }) => clientId)).toEqual([...refusedIds]);
    expect(simulation.storedImageIds.size).toBe(0);
  });

  await assert(property, { seed: 20270301, numRuns: 500 });
});

test('keeps a refused message with its reason', async () => {
  const simulation = new Simulation();

  await simulation.runSteps(['enqueueRefusedText', 'completeRequest']);

  expect(JSON.parse(simulation.storedJson)).toMatchObject([{ errorCode: 'thread_closed' }]);
});

test('sends the message after a refused one', async () => {
  const simulation = new Simulation();
  await simulation.runSteps(['enqueueRefusedText', 'enqueueText']);

  await simulation.completeAllRequests();

  expect([...simulation.deliveredIds]).toEqual(['message-2']);
});

test('sends a refused message when the user tries again', async () => {
  const simulation = new Simulation();
  await simulation.runSteps(['enqueueRefusedText', 'completeRequest']);
  simulation.refusedIds.clear();

  simulation.queue.retryMessage(JSON.parse(simulation.storedJson)[0]);
  await simulation.runSteps(['completeRequest']);

  expect([...simulation.deliveredIds]).toEqual(['message-1']);
});

test('retries a rate-limited message without a new connection', async () => {
  const simulation = new Simulation();
  await simulation.runSteps(['enqueueText']);

  simulation.pendingRequests.pop().reject(new ApiError({ status: 429, code: 'rate_limited' }));
  await simulation.runSteps(['waitForRetry', 'completeRequest']);

  expect([...simulation.deliveredIds]).toEqual(['message-1']);
});

test('does not send an image whose upload finishes after the queue stopped', async () => {
  const simulation = new Simulation();
  await simulation.runSteps(['enqueueImage']);

  simulation.queue.stop();
  await simulation.completeAllRequests();

  expect([...simulation.deliveredIds]).toEqual([]);
});
