import { useTranslation } from 'react-i18next';

import { HeroHeading, HeroScreen, SectionHeader } from '@/components';
import { useAppointmentsQuery } from '@/features/appointments/api/appointmentQueries';
import { AppointmentCard } from '@/features/appointments/components/AppointmentCard';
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
import { UpNextSection } from '../components/UpNextSection';

export function DoctorHomeScreen() {
  const { t } = useTranslation('dashboards');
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
      {todaysAppointments?.length > 0 && <SectionHeader title={t('doctor.today')} />}
      {todaysAppointments?.map((appointment) => (
        <AppointmentCard key={appointment.id} appointment={appointment} />
      ))}
      <NotificationPermissionBanner />
    </HeroScreen>
  );
}
