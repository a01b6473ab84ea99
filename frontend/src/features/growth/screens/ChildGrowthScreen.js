import { useNavigation } from '@react-navigation/native';
import Baby from 'lucide-react-native/icons/baby';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, EmptyState, QueryScreen, Screen } from '@/components';
import { usePatientQuery, usePatientsQuery } from '@/features/patients/api/patientQueries';
import { ROUTES } from '@/navigation/routes';
import { useActivePatientId } from '@/services/activePatient';

import { ChildGrowth, GROWTH_SKELETON } from '../components/ChildGrowth';
import { isOfChartedAge } from '../growthPoints';

/** A doctor always passes `patientId`. Without it, an account chooses among its children. */
export function ChildGrowthScreen({ route }) {
  const patientId = route.params?.patientId;
  return patientId ? <PatientGrowth patientId={patientId} /> : <FamilyGrowth />;
}

function PatientGrowth({ patientId }) {
  const { t } = useTranslation('growth');
  return (
    <QueryScreen query={usePatientQuery(patientId)} title={t('title')} skeleton={GROWTH_SKELETON}>
      {(child) => <ChildGrowth child={child} />}
    </QueryScreen>
  );
}

function FamilyGrowth() {
  const { t } = useTranslation('growth');
  const query = usePatientsQuery();
  const [selectedId, setSelectedId] = useState(useActivePatientId());

  function renderFamily({ items }) {
    const childPatients = items.filter(isOfChartedAge);
    const child = childPatients.find(({ id }) => id === selectedId) ?? childPatients[0];
    if (!child) return <NoChildScreen />;
    const options = childPatients.map(({ id, name }) => ({ value: id, label: name }));
    const childPicker = (
      <ChipGroup label={t('child')} options={options} value={child.id} onChange={setSelectedId} />
    );
    return <ChildGrowth child={child} header={options.length > 1 && childPicker} />;
  }

  return (
    <QueryScreen query={query} title={t('title')} skeleton={GROWTH_SKELETON}>
      {renderFamily}
    </QueryScreen>
  );
}

function NoChildScreen() {
  const { t } = useTranslation('growth');
  const navigation = useNavigation();
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon={Baby}
        title={t('noChild.title')}
        message={t('noChild.message')}
        action={{
          label: t('noChild.action'),
          onPress: () => navigation.navigate(ROUTES.PATIENT_WIZARD),
        }}
      />
    </Screen>
  );
}
