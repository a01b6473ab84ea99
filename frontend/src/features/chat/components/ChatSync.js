import { useEffect } from 'react';

import { socket } from '@/services/socket';

import { applyNewMessage, applyReadReceipt } from '../api/messageCache';
import { startSendQueue } from '../outgoingMessages';

export function ChatSync() {
  useEffect(() => startSendQueue(), []);
  useEffect(() => socket.subscribe('message:new', applyNewMessage), []);
  useEffect(() => socket.subscribe('message:read', applyReadReceipt), []);
  return null;
}
