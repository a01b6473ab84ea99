import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components';
import { MedicationListItem } from '@/features/medications/components/MedicationListItem';
import { formatDoseSchedule } from '@/features/medications/medicationText';
import { joinDetails } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';

import { getDoseKey } from '../doseLog';
import { DoseRow } from './DoseRow';

/** Timed doses, then the medications that are ongoing without one. */
export function DoseListCard({ doses = [], otherMedications = [], now }) {
  const { t } = useTranslation('medications');
  const navigation = useNavigation();
  return (
    <ListCard>
      {doses.map((dose) => (
        <DoseRow key={getDoseKey(dose)} dose={dose} now={now} />
      ))}
      {otherMedications.map((medication) => (
        <MedicationListItem
          key={medication.id}
          medication={medication}
          subtitle={joinDetails(
            formatDoseSchedule(medication),
            !medication.schedule && t('noReminder'),
          )}
          onPress={() =>
            navigation.navigate(ROUTES.MEDICATION_DETAIL, {
              patientId: medication.patientId,
              medicationId: medication.id,
            })
          }
        />
      ))}
    </ListCard>
  );
}
