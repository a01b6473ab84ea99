import { getVisibleData } from '@/components';
import { usePatientQuery } from '@/features/patients/api/patientQueries';
import { useLatestVitalsQuery } from '@/features/vitals/api/vitalQueries';
import { isChild } from '@/features/vitals/assessVital';
import { useActivePatientId } from '@/services/activePatient';

import { BmiCalculator } from '../components/BmiCalculator';

export function BmiCalculatorScreen({ route }) {
  const activePatientId = useActivePatientId();
  const patientId = route.params?.patientId ?? activePatientId;
  return patientId ? <PatientBmiCalculator patientId={patientId} /> : <BmiCalculator />;
}

/** The record only supplies shortcuts, so the calculator does not wait for it. */
function PatientBmiCalculator({ patientId }) {
  const patient = getVisibleData(usePatientQuery(patientId));
  const latestVitals = getVisibleData(useLatestVitalsQuery(patientId))?.items;
  const childId = patient && isChild(patient.dob) ? patientId : undefined;
  return <BmiCalculator childId={childId} latestVitals={latestVitals} />;
}
