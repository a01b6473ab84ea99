import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen, SkeletonList } from '@/components';
import { usePatientQuery } from '@/features/patients/api/patientQueries';
import { ROUTES } from '@/navigation/routes';
import { getToday } from '@/utils/dates';

import { usePrescriptionQuery, useRepeatablePrescriptionQuery } from '../api/prescriptionQueries';
import { PrescriptionEditor } from '../components/editor/PrescriptionEditor';
import { createPrescriptionValues, createRepeatValues } from '../prescriptionForm';

function PendingScreen({ title, query }) {
  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={<SkeletonList count={1} bodyHeight={380} />} />
    </Screen>
  );
}

function NewPrescription({ patientId, appointmentId, shouldRepeatLast }) {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const patientQuery = usePatientQuery(patientId);
  const repeatableQuery = useRepeatablePrescriptionQuery(patientId);
  const title = t('editor.newTitle');
  const pendingQuery = [patientQuery, repeatableQuery].find(({ data }) => data === undefined);
  if (pendingQuery) return <PendingScreen title={title} query={pendingQuery} />;

  const repeatable = repeatableQuery.data;
  const isRepeat = shouldRepeatLast && repeatable !== null;
  return (
    <PrescriptionEditor
      title={title}
      patient={patientQuery.data}
      appointmentId={appointmentId}
      defaultValues={
        isRepeat ? createRepeatValues(repeatable, getToday()) : createPrescriptionValues()
      }
      repeatable={isRepeat ? null : repeatable}
      onSaved={({ id }) => navigation.replace(ROUTES.PRESCRIPTION_DETAIL, { prescriptionId: id })}
    />
  );
}

function ExistingPrescription({ prescriptionId }) {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const query = usePrescriptionQuery(prescriptionId);
  const title = t('editor.editTitle');
  const prescription = query.data;
  if (!prescription) return <PendingScreen title={title} query={query} />;
  return (
    <PrescriptionEditor
      title={title}
      patient={{ id: prescription.patientId, ...prescription.patient }}
      prescription={prescription}
      defaultValues={createPrescriptionValues(prescription)}
      onSaved={() => navigation.goBack()}
    />
  );
}

export function PrescriptionEditorScreen({ route: { params } }) {
  return params.prescriptionId ? (
    <ExistingPrescription {...params} />
  ) : (
    <NewPrescription {...params} />
  );
}
