import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Package from 'lucide-react-native/icons/package';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';

import { ROUTES } from './routes';

const CHATS_TAB = { name: ROUTES.THREADS, labelKey: 'tabs.chats', icon: MessageCircle };
const MORE_TAB = { name: ROUTES.MORE, labelKey: 'tabs.more', icon: LayoutGrid };

export const TABS_BY_ROLE = {
  patient: [
    { name: ROUTES.PATIENT_HOME, labelKey: 'tabs.home', icon: House },
    { name: ROUTES.APPOINTMENTS, labelKey: 'tabs.visits', icon: Calendar },
    { name: ROUTES.MEDICAL_HISTORY, labelKey: 'tabs.health', icon: HeartPulse },
    CHATS_TAB,
    MORE_TAB,
  ],
  doctor: [
    { name: ROUTES.DOCTOR_HOME, labelKey: 'tabs.today', icon: House },
    { name: ROUTES.SCHEDULE, labelKey: 'tabs.schedule', icon: Calendar },
    { name: ROUTES.DOCTOR_PATIENTS, labelKey: 'tabs.patients', icon: Users },
    CHATS_TAB,
    MORE_TAB,
  ],
  pharmacist: [
    { name: ROUTES.PHARMACY_ORDERS, labelKey: 'tabs.orders', icon: Package },
    CHATS_TAB,
    { name: ROUTES.FEED, labelKey: 'tabs.feed', icon: Newspaper },
    MORE_TAB,
  ],
  admin: [
    { name: ROUTES.ADMIN_OVERVIEW, labelKey: 'tabs.overview', icon: ChartColumn },
    { name: ROUTES.VERIFICATION_QUEUE, labelKey: 'tabs.verify', icon: BadgeCheck },
    { name: ROUTES.ADMIN_USERS, labelKey: 'tabs.users', icon: Users },
    { name: ROUTES.AUDIT_LOG, labelKey: 'tabs.audit', icon: ScrollText },
    MORE_TAB,
  ],
};
