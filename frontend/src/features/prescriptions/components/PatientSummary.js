import { useTranslation } from 'react-i18next';

import { Stack, Text } from '@/components';
import { PatientAllergyBadges } from '@/features/allergies/components/AllergyBadges';
import { formatAge, joinList } from '@/i18n/format';

import { PrescriptionAllergyBadges } from './PrescriptionAllergyBadges';

/** `allergies` is that of an issued prescription. Without it, the patient's allergies are loaded. */
export function PatientSummary({ patient, allergies }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <Text variant="smallStrong">
        {joinList([patient.name, formatAge(patient), t(`sexes.${patient.sex}`)])}
      </Text>
      {allergies ? (
        <PrescriptionAllergyBadges allergies={allergies} />
      ) : (
        <PatientAllergyBadges patientId={patient.id} />
      )}
    </Stack>
  );
}
