import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryScreen, SkeletonForm } from '@/components';
import { usePatientQuery } from '@/features/patients/api/patientQueries';
import { ROUTES } from '@/navigation/routes';
import { getToday } from '@/utils/dates';

import { usePrescriptionQuery, useRepeatablePrescriptionQuery } from '../api/prescriptionQueries';
import { PrescriptionEditor } from '../components/editor/PrescriptionEditor';
import { createPrescriptionValues } from '../prescriptionForm';
import { createRepeatValues } from '../repeatedPrescription';

const skeleton = <SkeletonForm fieldCount={6} />;

function NewPrescription({ patientId, appointmentId, shouldRepeatLast }) {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const patientQuery = usePatientQuery(patientId);
  const repeatableQuery = useRepeatablePrescriptionQuery(patientId);
  const title = t('editor.newTitle');
  const pendingQuery = [patientQuery, repeatableQuery].find(({ data }) => data === undefined);
  if (pendingQuery) return <QueryScreen query={pendingQuery} title={title} skeleton={skeleton} />;

  const repeatable = repeatableQuery.data;
  const isRepeat = shouldRepeatLast && repeatable !== null;
  return (
    <PrescriptionEditor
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
  return (
    <QueryScreen query={query} title={t('editor.editTitle')} skeleton={skeleton}>
      {(prescription) => (
        <PrescriptionEditor
          patient={{ id: prescription.patientId, ...prescription.patient }}
          prescriptionId={prescriptionId}
          defaultValues={createPrescriptionValues(prescription)}
          onSaved={() => navigation.goBack()}
        />
      )}
    </QueryScreen>
  );
}

export function PrescriptionEditorScreen({ route: { params } }) {
  return params.prescriptionId ? (
    <ExistingPrescription {...params} />
  ) : (
    <NewPrescription {...params} />
  );
}
