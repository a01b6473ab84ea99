import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, QueryList, Screen, SegmentedControl, SkeletonList } from '@/components';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';

import { useAppointmentsQuery } from '../api/appointmentQueries';
import { AppointmentCard } from '../components/AppointmentCard';

const SCOPES_BY_ROLE = { patient: ['upcoming', 'past'], doctor: ['today', 'upcoming', 'past'] };

export function AppointmentsScreen({ navigation, route }) {
  const { t } = useTranslation('appointments');
  const { role } = useCurrentUser();
  const scopes = SCOPES_BY_ROLE[role];
  const [scope, setScope] = useState(route.params?.scope ?? scopes[0]);
  const query = useAppointmentsQuery({ scope });
  const openSearch = () => navigation.navigate(ROUTES.DOCTOR_SEARCH);
  const openSchedule = () => navigation.popTo(ROUTES.TABS, { screen: ROUTES.SCHEDULE });

  return (
    <Screen
      title={t('common:tabs.visits')}
      isScrollable={false}
      action={
        role === 'patient' && (
          <IconButton
            icon={Plus}
            variant="primary"
            label={t('booking.title')}
            onPress={openSearch}
          />
        )
      }
    >
      <QueryList
        query={query}
        header={
          <SegmentedControl
            label={t('list.show')}
            options={scopes.map((value) => ({ value, label: t(`list.scopes.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
        }
        skeleton={<SkeletonList bodyHeight={28} />}
        renderItem={(appointment) => <AppointmentCard appointment={appointment} />}
        emptyState={{
          icon: CalendarHeart,
          title: t(`list.empty.${scope}`),
          message: t(`list.emptyMessage.${scope === 'past' ? 'past' : role}`),
          action: {
            label: t(`list.emptyAction.${role}`),
            onPress: role === 'patient' ? openSearch : openSchedule,
          },
        }}
      />
    </Screen>
  );
}
