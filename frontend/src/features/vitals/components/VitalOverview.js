import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListCard, QueryView } from '@/components';
import { SectionScrollView } from '@/features/medicalHistory/components/SectionScrollView';
import { ROUTES } from '@/navigation/routes';

import { refetchVitals, useLatestVitalsQuery } from '../api/vitalQueries';
import { VITAL_TYPES } from '../vitalTypes';
import { UrgentCareNotice } from './UrgentCareNotice';
import { VitalEditorSheet } from './VitalEditorSheet';
import { VitalRow } from './VitalRow';
import { VitalsSkeleton } from './VitalsSkeleton';
import { VitalTrendCard } from './VitalTrendCard';

/** The latest reading of each type, the first of them with its chart. */
export function VitalOverview({ patientId, dob, editor, footer }) {
  const query = useLatestVitalsQuery(patientId);
  return (
    <>
      <SectionScrollView onRefresh={refetchVitals}>
        <QueryView query={query} skeleton={<VitalsSkeleton />}>
          {({ items }) => (
            <>
              <LatestVitals vitals={items} dob={dob} onAdd={editor.open} />
              {footer}
            </>
          )}
        </QueryView>
      </SectionScrollView>
      <VitalEditorSheet editor={editor} patientId={patientId} dob={dob} />
    </>
  );
}

function LatestVitals({ vitals, dob, onAdd }) {
  const { t } = useTranslation('vitals');
  const navigation = useNavigation();
  if (vitals.length === 0) {
    return (
      <EmptyState
        icon={HeartPulse}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('editor.add'), onPress: onAdd }}
      />
    );
  }

  const [chartedVital, ...otherVitals] = Object.keys(VITAL_TYPES).flatMap((type) =>
    vitals.filter((vital) => vital.type === type),
  );
  const openDetail = ({ patientId, type }) =>
    navigation.navigate(ROUTES.VITAL_DETAIL, { patientId, type });
  return (
    <>
      {vitals.map((vital) => (
        <UrgentCareNotice key={vital.id} vital={vital} dob={dob} />
      ))}
      <VitalTrendCard
        key={`${chartedVital.patientId}:${chartedVital.type}`}
        vital={chartedVital}
        dob={dob}
        onPress={() => openDetail(chartedVital)}
      />
      {otherVitals.length > 0 && (
        <ListCard>
          {otherVitals.map((vital) => (
            <VitalRow key={vital.id} vital={vital} dob={dob} onPress={() => openDetail(vital)} />
          ))}
        </ListCard>
      )}
    </>
  );
}
