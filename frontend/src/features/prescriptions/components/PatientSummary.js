import { useTranslation } from 'react-i18next';

import { Row, Text } from '@/components';
import { AllergyBadges, PatientAllergyBadges } from '@/features/allergies/components/AllergyBadges';
import { formatAge, joinList } from '@/i18n/format';

/** `allergies` is that of an issued prescription. Without it, the patient's allergies are loaded. */
export function PatientSummary({ patient, allergies }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" justify="space-between" wrap>
      <Text variant="smallStrong">
        {joinList([patient.name, formatAge(patient.dob), t(`sexes.${patient.sex}`)])}
      </Text>
      {allergies ? (
        <AllergyBadges
          summary={{
            ...allergies,
            items: allergies.substances.map((substance) => ({ substance })),
          }}
        />
      ) : (
        <PatientAllergyBadges patientId={patient.id} />
      )}
    </Row>
  );
}
