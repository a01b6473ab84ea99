import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Crown from 'lucide-react-native/icons/crown';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HousePlus from 'lucide-react-native/icons/house-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Package from 'lucide-react-native/icons/package';
import UserX from 'lucide-react-native/icons/user-x';
import Video from 'lucide-react-native/icons/video';
import Wallet from 'lucide-react-native/icons/wallet';

import { ROUTES } from '@/navigation/routes';

/** `idParam` names the route param that takes the notification's `targetId`. */
const defineKind = (icon, tone, routeName, idParam) => ({ icon, tone, routeName, idParam });

const APPOINTMENT = defineKind(Calendar, 'primary', ROUTES.APPOINTMENT_DETAIL, 'appointmentId');
const HOME_VISIT = { ...APPOINTMENT, icon: HousePlus, tone: 'accent' };
const PAYMENT = defineKind(Wallet, 'success', ROUTES.RECEIPT, 'paymentId');
const SUBSCRIPTION = defineKind(Crown, 'accent', ROUTES.PLANS);
const LAB_ORDER = defineKind(FlaskConical, 'warning', ROUTES.LAB_ORDER_DETAIL, 'labOrderId');
const PRESCRIPTION = defineKind(FileText, 'info', ROUTES.PRESCRIPTION_DETAIL, 'prescriptionId');
const ORDER = defineKind(Package, 'primary', ROUTES.ORDER_DETAIL, 'orderId');
// A newer server can send a kind that this version does not know.
const UNKNOWN_KIND = defineKind(Bell, 'neutral', ROUTES.NOTIFICATIONS);

export const NOTIFICATION_KINDS = {
  verification_submitted: defineKind(BadgeCheck, 'warning', ROUTES.VERIFICATION_REVIEW, 'userId'),
  // The account's status selects the first screen, which shows the decision.
  verification_approved: defineKind(BadgeCheck, 'success', ROUTES.TABS),
  verification_rejected: defineKind(BadgeCheck, 'danger', ROUTES.TABS),
  appointment_booked: { ...APPOINTMENT, icon: CalendarCheck },
  appointment_confirmed: { ...APPOINTMENT, icon: CalendarCheck },
  appointment_rescheduled: { ...APPOINTMENT, tone: 'warning' },
  appointment_cancelled: { ...APPOINTMENT, icon: CalendarX, tone: 'danger' },
  appointment_completed: { ...APPOINTMENT, icon: CalendarCheck, tone: 'success' },
  appointment_missed: { ...APPOINTMENT, icon: CalendarX, tone: 'warning' },
  appointment_reported: defineKind(Flag, 'danger', ROUTES.ADMIN_REPORTED_APPOINTMENTS),
  visit_note_added: { ...APPOINTMENT, icon: NotebookPen, tone: 'info', isClinical: true },
  call_participant_waiting: { ...APPOINTMENT, icon: Video, tone: 'success' },
  home_visit_requested: HOME_VISIT,
  home_visit_accepted: HOME_VISIT,
  home_visit_declined: { ...HOME_VISIT, tone: 'danger' },
  home_visit_expired: { ...HOME_VISIT, tone: 'warning' },
  payment_refunded: PAYMENT,
  late_payment_refund_started: { ...PAYMENT, tone: 'warning' },
  subscription_activated: SUBSCRIPTION,
  subscription_cancelled: { ...SUBSCRIPTION, tone: 'danger' },
  subscription_expired: { ...SUBSCRIPTION, tone: 'warning' },
  lab_ordered: { ...LAB_ORDER, isClinical: true },
  lab_resulted: { ...LAB_ORDER, isClinical: true },
  prescription_issued: { ...PRESCRIPTION, isClinical: true },
  prescription_changed: { ...PRESCRIPTION, tone: 'warning', isClinical: true },
  prescription_deleted: { ...PRESCRIPTION, tone: 'danger', isClinical: true },
  order_received: ORDER,
  order_updated: ORDER,
  order_ready: { ...ORDER, tone: 'success' },
  order_rejected: { ...ORDER, tone: 'danger' },
  order_cancelled: { ...ORDER, tone: 'danger' },
  order_prescription_changed: { ...ORDER, tone: 'warning' },
  message_received: defineKind(MessageCircle, 'info', ROUTES.THREAD, 'threadId'),
  feed_post_published: {
    ...defineKind(Newspaper, 'info', ROUTES.FEED_POST, 'postId'),
    isClinical: true,
  },
  deletion_requested: defineKind(UserX, 'danger', ROUTES.ADMIN_DELETIONS),
};

/** @param {import('@/services/apiTypes').NotificationKind} kind */
export function describeKind(kind) {
  return NOTIFICATION_KINDS[kind] ?? UNKNOWN_KIND;
}

/** The screen that a notification is about. */
export function getNotificationTarget({ kind, targetId }) {
  const { routeName, idParam } = describeKind(kind);
  return { routeName, params: idParam ? { [idParam]: targetId } : {} };
}
