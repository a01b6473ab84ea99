import { buildMessageRows } from './messageRows';

function buildMessage(clientId, fields) {
  return { clientId, senderId: 'me', sentAt: '2027-03-01T10:00:00Z', readBy: [], ...fields };
}

function buildRows(messages, queuedMessages = []) {
  return buildMessageRows({ messages, queuedMessages, userId: 'me', today: '2027-03-01' });
}

test('gives each message its status, newest first', () => {
  const messages = [
    buildMessage('c'),
    buildMessage('b', { readBy: ['peer'] }),
    buildMessage('a', { senderId: 'peer' }),
  ];
  const queuedMessages = [{ clientId: 'd', errorCode: 'thread_closed' }, { clientId: 'e' }];

  const statuses = buildRows(messages, queuedMessages).map((row) => row.status);

  expect(statuses).toEqual(['queued', 'refused', 'sent', 'read', 'received']);
});

test('shows a message once while it is both stored and queued', () => {
  expect(buildRows([buildMessage('a')], [{ clientId: 'a' }])).toMatchObject([{ status: 'sent' }]);
});

test('starts a new day at midnight in Pakistan', () => {
  const rows = buildRows([
    buildMessage('c', { sentAt: '2027-02-28T19:00:00Z' }),
    buildMessage('b', { sentAt: '2027-02-28T18:59:59Z' }),
    buildMessage('a', { sentAt: '2027-02-28T04:00:00Z' }),
  ]);

  expect(rows.map((row) => row.isFirstOfDay)).toEqual([true, false, true]);
});
