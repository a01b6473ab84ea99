import HousePlus from 'lucide-react-native/icons/house-plus';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryScreen, Screen, SkeletonForm } from '@/components';
import { useDoctorQuery } from '@/features/doctors/api/doctorQueries';

import { HomeVisitRequestForm } from '../components/HomeVisitRequestForm';
import { getHomeVisitRoute } from '../homeVisitRoute';

export function HomeVisitRequestScreen({ navigation, route }) {
  const { t } = useTranslation('homeVisits');
  const { doctorId, ...initialValues } = route.params;
  const doctorQuery = useDoctorQuery(doctorId);
  const searchAction = {
    label: t('appointments:slots.findAnotherDoctor'),
    onPress: () => navigation.replace(...getHomeVisitRoute(initialValues)),
  };
  return (
    <QueryScreen
      query={doctorQuery}
      title={t('title')}
      offlineMessage={t('appointments:booking.offline')}
      skeleton={<SkeletonForm />}
    >
      {(doctor) =>
        doctor.modes.includes('home') ? (
          <HomeVisitRequestForm doctor={doctor} initialValues={initialValues} />
        ) : (
          <Screen title={t('title')}>
            <EmptyState
              icon={HousePlus}
              tone="accent"
              title={t('errors.home_visit_not_offered')}
              action={searchAction}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
