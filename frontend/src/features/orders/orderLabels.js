import Bike from 'lucide-react-native/icons/bike';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Inbox from 'lucide-react-native/icons/inbox';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import PackageX from 'lucide-react-native/icons/package-x';
import Store from 'lucide-react-native/icons/store';

import { i18n } from '@/i18n';

export const ORDER_TYPE_ICONS = { pickup: Store, delivery: Bike };

export const ORDER_STATUS_STYLES = {
  received: { icon: Inbox, tone: 'info' },
  preparing: { icon: PackageOpen, tone: 'warning' },
  ready: { icon: PackageCheck, tone: 'primary' },
  out_for_delivery: { icon: Bike, tone: 'accent' },
  completed: { icon: CircleCheckBig, tone: 'success' },
  rejected: { icon: PackageX, tone: 'danger' },
  cancelled: { icon: CircleSlash, tone: 'neutral' },
};

/** The last part of a catalogue key. A completed order reads as collected or delivered. */
export function getStatusKey({ status, type }) {
  if (status !== 'completed') return status;
  return type === 'pickup' ? 'collected' : 'delivered';
}

export function formatOrderStatus(order) {
  return i18n.t(`orders:statuses.${getStatusKey(order)}`);
}
