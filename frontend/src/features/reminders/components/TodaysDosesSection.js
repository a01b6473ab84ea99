import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, QueryView, SectionHeader, SkeletonList } from '@/components';
import { useNow } from '@/hooks/useNow';
import { ROUTES } from '@/navigation/routes';

import { useTodaysDosesQuery } from '../api/doseQueries';
import { selectTodaysDoses } from '../doseLog';
import { DoseListCard } from './DoseListCard';
import { ExactAlarmNotice } from './ExactAlarmNotice';
import { NoDosesState } from './NoDosesState';

function TodaysDoses({ patientId, log }) {
  const now = useNow();
  const { doses, otherMedications } = selectTodaysDoses(log, now);
  if (doses.length + otherMedications.length === 0) {
    return (
      <Card>
        <NoDosesState patientId={patientId} isCompact />
      </Card>
    );
  }
  return (
    <>
      <DoseListCard doses={doses} otherMedications={otherMedications} now={now} />
      {doses.length > 0 && <ExactAlarmNotice />}
    </>
  );
}

/** Every ongoing medication, for the patient's Home. */
export function TodaysDosesSection({ patientId }) {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title={t('today.title')}
        action={{
          label: t('common:actions.seeAll'),
          onPress: () => navigation.navigate(ROUTES.TODAYS_DOSES, { patientId }),
        }}
      />
      <QueryView
        query={useTodaysDosesQuery(patientId)}
        skeleton={<SkeletonList count={2} />}
        isCompact
      >
        {(log) => <TodaysDoses patientId={patientId} log={log} />}
      </QueryView>
    </>
  );
}
