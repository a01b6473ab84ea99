import { Stack, Text } from '@/components';
import { PatientAllergyBadges } from '@/features/allergies/components/AllergyBadges';
import { formatAgeAndSex } from '@/features/patients/formatPatient';

import { PrescriptionAllergyBadges } from './PrescriptionAllergyBadges';

/** `allergies` is that of an issued prescription. Without it, the patient's allergies are loaded. */
export function PatientSummary({ patient, allergies }) {
  return (
    <Stack gap="sm">
      <Stack gap="none">
        <Text variant="bodyStrong">{patient.name}</Text>
        <Text variant="small" color="secondary">
          {formatAgeAndSex(patient)}
        </Text>
      </Stack>
      {allergies ? (
        <PrescriptionAllergyBadges allergies={allergies} />
      ) : (
        <PatientAllergyBadges patientId={patient.id} />
      )}
    </Stack>
  );
}
