import { toPakistanDate } from '@/utils/dates';

function toSentRow(message, userId) {
  const isOwn = message.senderId === userId;
  const ownStatus = message.readBy.length > 0 ? 'read' : 'sent';
  return {
    key: `${message.senderId}:${message.clientId}`,
    message,
    status: isOwn ? ownStatus : 'received',
    date: toPakistanDate(message.sentAt),
  };
}

/**
 * A thread's rows, newest first: its queued messages, then its stored ones. A message keeps its
 * `key` when it is delivered. `status` is `received`, `queued`, `refused`, `sent` or `read`.
 */
export function buildMessageRows({ messages, queuedMessages, userId, today }) {
  const sentRows = messages.map((message) => toSentRow(message, userId));
  const sentKeys = new Set(sentRows.map((row) => row.key));
  const queuedRows = queuedMessages
    .map((message) => ({
      key: `${userId}:${message.clientId}`,
      message,
      status: message.errorCode ? 'refused' : 'queued',
      date: today,
    }))
    // After a lost acknowledgement a message is both stored and queued.
    .filter((row) => !sentKeys.has(row.key))
    .reverse();

  return [...queuedRows, ...sentRows].map((row, index, rows) => ({
    ...row,
    isFirstOfDay: row.date !== rows[index + 1]?.date,
  }));
}
