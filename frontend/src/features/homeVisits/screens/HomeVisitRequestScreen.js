import HousePlus from 'lucide-react-native/icons/house-plus';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryScreen, Screen } from '@/components';
import { useDoctorQuery } from '@/features/doctors/api/doctorQueries';
import { useSubscriptionsQuery } from '@/features/subscriptions/api/subscriptionQueries';
import { hasHomeVisitPlan } from '@/features/subscriptions/planRules';
import { ROUTES } from '@/navigation/routes';

import { HomeVisitRequestForm } from '../components/HomeVisitRequestForm';

export function HomeVisitRequestScreen({ navigation, route }) {
  const { t } = useTranslation('homeVisits');
  const { doctorId, patientId } = route.params;
  const doctorQuery = useDoctorQuery(doctorId);
  const { data: subscriptions, isFetching } = useSubscriptionsQuery();
  const needsPlan = Boolean(subscriptions) && !isFetching && !hasHomeVisitPlan(subscriptions.items);

  useEffect(() => {
    if (needsPlan) navigation.replace(ROUTES.PLANS, { doctorId });
  }, [needsPlan, navigation, doctorId]);

  const searchAction = {
    label: t('appointments:list.emptyAction.patient'),
    onPress: () => navigation.replace(ROUTES.DOCTOR_SEARCH, { mode: 'home' }),
  };
  return (
    <QueryScreen query={doctorQuery} title={t('title')}>
      {(doctor) =>
        doctor.modes.includes('home') ? (
          <HomeVisitRequestForm doctor={doctor} initialPatientId={patientId} />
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
