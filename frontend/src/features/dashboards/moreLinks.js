import Baby from 'lucide-react-native/icons/baby';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Crown from 'lucide-react-native/icons/crown';
import Eye from 'lucide-react-native/icons/eye';
import FileDown from 'lucide-react-native/icons/file-down';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Package from 'lucide-react-native/icons/package';
import Pill from 'lucide-react-native/icons/pill';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

import { ROUTES } from '@/navigation/routes';

const LINKS = {
  accessLog: { routeName: ROUTES.RECORD_ACCESS_LOG, icon: Eye },
  appVersion: { routeName: ROUTES.ADMIN_APP_VERSION, icon: CircleArrowUp },
  appointments: { routeName: ROUTES.DOCTOR_APPOINTMENTS, icon: CalendarDays },
  bmi: { routeName: ROUTES.BMI_CALCULATOR, icon: Scale },
  deletion: { routeName: ROUTES.DELETION_REQUEST, icon: Trash },
  devices: { routeName: ROUTES.SIGNED_IN_DEVICES, icon: Smartphone },
  doctorProfile: { routeName: ROUTES.DOCTOR_PROFILE_EDITOR, icon: Stethoscope },
  drugData: { routeName: ROUTES.ADMIN_DRUG_DATA, icon: Pill },
  earnings: { routeName: ROUTES.EARNINGS, icon: Wallet },
  family: { routeName: ROUTES.FAMILY, icon: Users },
  feed: { routeName: ROUTES.FEED, icon: Newspaper },
  growth: { routeName: ROUTES.CHILD_GROWTH, icon: Baby },
  interactions: { routeName: ROUTES.INTERACTION_CHECKER, icon: Pill },
  licence: { routeName: ROUTES.VERIFICATION_FORM, icon: BadgeCheck },
  managePlans: { routeName: ROUTES.ADMIN_PLANS, icon: Crown },
  orders: { routeName: ROUTES.PATIENT_ORDERS, icon: Package },
  password: { routeName: ROUTES.CHANGE_PASSWORD, icon: KeyRound },
  payments: { routeName: ROUTES.PAYMENTS, icon: ReceiptText },
  pharmacyProfile: { routeName: ROUTES.PHARMACY_PROFILE_EDITOR, icon: Store },
  plans: { routeName: ROUTES.PLANS, icon: Crown },
  preferences: { routeName: ROUTES.PREFERENCES, icon: Languages },
  recordSummary: { routeName: ROUTES.RECORD_SUMMARY, icon: FileDown },
  reminders: { routeName: ROUTES.REMINDER_SETTINGS, icon: BellRing },
  subscriptions: { routeName: ROUTES.ADMIN_SUBSCRIPTIONS, icon: ReceiptText },
};

function defineSection(name, tone, linkNames) {
  return {
    name,
    tone,
    links: linkNames.map((linkName) => ({ name: linkName, ...LINKS[linkName] })),
  };
}

const ACCOUNT_LINK_NAMES = ['preferences', 'password', 'devices', 'deletion'];

export const MORE_SECTIONS_BY_ROLE = {
  patient: [
    defineSection('records', 'primary', ['family', 'accessLog', 'recordSummary']),
    defineSection('purchases', 'warning', ['orders', 'payments', 'plans']),
    defineSection('tools', 'accent', ['interactions', 'bmi', 'growth']),
    defineSection('settings', 'info', ['reminders', ...ACCOUNT_LINK_NAMES]),
  ],
  doctor: [
    defineSection('practice', 'primary', ['doctorProfile', 'appointments', 'earnings', 'licence']),
    defineSection('tools', 'accent', ['feed', 'interactions', 'bmi']),
    defineSection('settings', 'info', ['reminders', ...ACCOUNT_LINK_NAMES]),
  ],
  pharmacist: [
    defineSection('pharmacy', 'primary', ['pharmacyProfile', 'licence']),
    defineSection('tools', 'accent', ['interactions', 'bmi']),
    defineSection('settings', 'info', ['reminders', ...ACCOUNT_LINK_NAMES]),
  ],
  admin: [
    defineSection('platform', 'primary', ['managePlans', 'subscriptions', 'appVersion']),
    defineSection('content', 'accent', ['feed', 'drugData']),
    defineSection('settings', 'info', ACCOUNT_LINK_NAMES),
  ],
};
