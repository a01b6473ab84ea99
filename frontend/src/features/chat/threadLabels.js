import { i18n } from '@/i18n';
import { formatDayAndMonth, formatUserName } from '@/i18n/format';
import { toPakistanDate } from '@/utils/dates';

/** @param {import('@/services/apiTypes').ThreadPeer} peer */
export function formatPeerName(peer) {
  return peer.name ? formatUserName(peer) : i18n.t('deletedUser');
}

/** `order` for a thread with a pharmacy, and `visit` for one with a doctor. */
export function getThreadSubject(thread, user) {
  return [thread.peer.role, user.role].includes('pharmacist') ? 'order' : 'visit';
}

export function formatAvailability(thread, user) {
  if (!thread.isOpen) return i18n.t('chat:availability.closed');
  if (!thread.followUpEndsAt) return i18n.t(`chat:availability.${getThreadSubject(thread, user)}`);
  const date = formatDayAndMonth(toPakistanDate(thread.followUpEndsAt));
  return i18n.t('chat:availability.followUp', { date });
}

export function formatPreview({ lastMessage }) {
  if (!lastMessage) return i18n.t('chat:deletedMessage');
  return lastMessage.text?.replace(/\s+/g, ' ') ?? i18n.t('chat:photo');
}
