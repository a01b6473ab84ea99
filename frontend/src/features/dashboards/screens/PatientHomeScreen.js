import Baby from 'lucide-react-native/icons/baby';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HousePlus from 'lucide-react-native/icons/house-plus';
import Languages from 'lucide-react-native/icons/languages';
import Package from 'lucide-react-native/icons/package';
import Pill from 'lucide-react-native/icons/pill';
import Scale from 'lucide-react-native/icons/scale';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';

import { HeroHeading, HeroScreen, IconButton, SectionHeader } from '@/components';
import { NextAppointmentCard } from '@/features/appointments/components/NextAppointmentCard';
import { UnreadChatsCard } from '@/features/chat/components/UnreadChatsCard';
import { useOpenDoctorAtHome } from '@/features/homeVisits/useOpenDoctorAtHome';
import { NotificationBell } from '@/features/notifications/components/NotificationBell';
import { NotificationPermissionBanner } from '@/features/notifications/components/NotificationPermissionBanner';
import { OpenOrdersCard } from '@/features/orders/components/OpenOrdersCard';
import { ProfileSwitcher } from '@/features/patients/components/ProfileSwitcher';
import { TodaysDosesSection } from '@/features/reminders/components/TodaysDosesSection';
import { useNow } from '@/hooks/useNow';
import { ROUTES } from '@/navigation/routes';
import { useActivePatientId } from '@/services/activePatient';
import { updatePreferences } from '@/services/preferences';

import { refetchDashboard } from '../api/dashboardQueries';
import { ShortcutRow } from '../components/ShortcutRow';

const CARE_SHORTCUTS = [
  { name: 'findDoctor', icon: Stethoscope, tone: 'primary', routeName: ROUTES.DOCTOR_SEARCH },
  { name: 'doctorAtHome', icon: HousePlus, tone: 'accent', routeName: ROUTES.HOME_VISIT_REQUEST },
  { name: 'prescriptions', icon: FileText, tone: 'info', routeName: ROUTES.PRESCRIPTIONS },
  { name: 'labs', icon: FlaskConical, tone: 'warning', routeName: ROUTES.LAB_ORDERS },
];
const TOOL_SHORTCUTS = [
  { name: 'interactions', icon: Pill, tone: 'danger', routeName: ROUTES.INTERACTION_CHECKER },
  { name: 'bmi', icon: Scale, tone: 'success', routeName: ROUTES.BMI_CALCULATOR },
  { name: 'growth', icon: Baby, tone: 'accent', routeName: ROUTES.CHILD_GROWTH },
  { name: 'orders', icon: Package, tone: 'info', routeName: ROUTES.PATIENT_ORDERS },
];

function getGreetingKey(hour) {
  if (hour < 4 || hour >= 17) return 'greetings.evening';
  return hour < 12 ? 'greetings.morning' : 'greetings.afternoon';
}

function PatientHero() {
  const { t, i18n } = useTranslation('dashboards');
  const now = useNow();
  const otherLanguage = i18n.language === 'en' ? 'ur' : 'en';
  const actions = (
    <>
      <IconButton
        variant="hero"
        icon={Languages}
        label={t('switchLanguage')}
        onPress={() => updatePreferences({ language: otherLanguage })}
      />
      <NotificationBell />
    </>
  );
  return (
    <HeroHeading caption={t(getGreetingKey(now.getHours()))} actions={actions}>
      <ProfileSwitcher />
    </HeroHeading>
  );
}

export function PatientHomeScreen({ navigation }) {
  const { t } = useTranslation('dashboards');
  const patientId = useActivePatientId();
  const openDoctorAtHome = useOpenDoctorAtHome();
  const openShortcut = ({ routeName }) =>
    routeName === ROUTES.HOME_VISIT_REQUEST ? openDoctorAtHome() : navigation.navigate(routeName);

  return (
    <HeroScreen hero={<PatientHero />} onRefresh={refetchDashboard}>
      <NextAppointmentCard patientId={patientId} />
      <ShortcutRow shortcuts={CARE_SHORTCUTS} onPress={openShortcut} />
      <UnreadChatsCard />
      <OpenOrdersCard patientId={patientId} />
      <TodaysDosesSection patientId={patientId} />
      <NotificationPermissionBanner />
      <SectionHeader title={t('healthTools')} />
      <ShortcutRow shortcuts={TOOL_SHORTCUTS} onPress={openShortcut} />
    </HeroScreen>
  );
}
