import { useTranslation } from 'react-i18next';

import { HeroHeading, HeroScreen } from '@/components';
import { useAppointmentsQuery } from '@/features/appointments/api/appointmentQueries';
import { UnreadChatsCard } from '@/features/chat/components/UnreadChatsCard';
import { HomeVisitRequestsSection } from '@/features/homeVisits/components/HomeVisitRequestsSection';
import { NotificationBell } from '@/features/notifications/components/NotificationBell';
import { NotificationPermissionBanner } from '@/features/notifications/components/NotificationPermissionBanner';
import { PracticeSetupCard } from '@/features/schedules/components/PracticeSetupCard';
import { useNow } from '@/hooks/useNow';
import { formatDateWithWeekday, formatDoctorName } from '@/i18n/format';
import { useCurrentUser } from '@/services/currentUser';
import { toPakistanDate } from '@/utils/dates';

import { refetchDashboard } from '../api/dashboardQueries';
import { DaySummaryCard } from '../components/DaySummaryCard';
import { TodaysAppointmentsSection } from '../components/TodaysAppointmentsSection';
import { UpNextSection } from '../components/UpNextSection';

export function DoctorHomeScreen() {
  // The formatters below follow the language.
  useTranslation();
  const user = useCurrentUser();
  const today = toPakistanDate(useNow());
  const todaysAppointments = useAppointmentsQuery({ scope: 'today', limit: 100 }).data?.items;
  const hero = (
    <HeroHeading
      caption={formatDateWithWeekday(today, 'long')}
      title={formatDoctorName(user.name)}
      actions={<NotificationBell />}
    />
  );

  return (
    <HeroScreen hero={hero} onRefresh={refetchDashboard}>
      <DaySummaryCard todaysAppointments={todaysAppointments} />
      <PracticeSetupCard />
      <UpNextSection />
      <UnreadChatsCard />
      <HomeVisitRequestsSection />
      <NotificationPermissionBanner />
      {todaysAppointments?.length > 0 && (
        <TodaysAppointmentsSection appointments={todaysAppointments} />
      )}
    </HeroScreen>
  );
}
