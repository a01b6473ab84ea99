const { randomUUID } = require('node:crypto');
const { on, once } = require('node:events');

const WebSocket = require('ws');

const { createBookedPatient } = require('./prescriptions');

/** A new patient (Amna Riaz) and doctor (Sara Khan) with a confirmed appointment, and its thread. */
async function createThread(api) {
  const { patient, doctor, appointment } = await createBookedPatient(api);
  const appointmentId = appointment.id;
  const { id: threadId } = await patient.post('/threads', { appointmentId });
  return { patient, doctor, appointmentId, threadId };
}

/** Sends `texts` in order over a socket of `account`, and resolves once all are stored. */
async function sendMessages(api, account, threadId, texts) {
  const socket = new WebSocket(`${api.url.replace('http', 'ws')}/socket`);
  const sendFrame = (frame) => socket.send(JSON.stringify(frame));
  await once(socket, 'open');
  sendFrame({ event: 'session:authenticate', data: { token: account.token } });
  texts.forEach((text, index) => {
    const data = { threadId, clientId: randomUUID(), text };
    sendFrame({ event: 'message:send', data, requestId: index + 1 });
  });

  for await (const [frame] of on(socket, 'message')) {
    const { data } = JSON.parse(frame);
    if (data.problem) throw new Error(`message:send failed: ${data.problem.detail}`);
    if (data.requestId === texts.length) break;
  }
  socket.close();
}

/** The text of each stored message, oldest first. An image has null. */
async function listMessageTexts(account, threadId) {
  const { items } = await account.get(`/threads/${threadId}/messages?limit=100`);
  return items.map((message) => message.text).reverse();
}

/** `Message 1`, `Message 2` and so on. */
function buildNumberedTexts(count) {
  return Array.from({ length: count }, (_, index) => `Message ${index + 1}`);
}

module.exports = { buildNumberedTexts, createThread, listMessageTexts, sendMessages };
