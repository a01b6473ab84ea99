import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { useMedicationsQuery } from '@/features/medications/api/medicationQueries';
import { usePatientQuery } from '@/features/patients/api/patientQueries';
import { useActivePatientId } from '@/services/activePatient';
import { getErrorMessage } from '@/services/apiError';
import { showToast } from '@/services/toasts';

/** `onLoad` receives the drug names of the active patient's ongoing medications. */
export function CurrentMedicationsButton({ onLoad }) {
  const { t } = useTranslation('drugs');
  const patientId = useActivePatientId();
  const { data: patient } = usePatientQuery(patientId);
  const query = useMedicationsQuery(patientId, { status: 'ongoing', limit: 100 });
  // TanStack Query renders again only for the properties that a render has read.
  const { data: medications, isPaused } = query;
  const isFamilyMember = patient?.isAccountHolder === false;

  async function loadNames() {
    if (!medications && isPaused) return showToast(t('errors:network'), 'danger');
    const { data, error } = medications ? query : await query.refetch();
    if (!data) return showToast(getErrorMessage(error), 'danger');
    if (data.items.length === 0) return showToast(t('checker.noCurrent'), 'info');
    return onLoad(data.items.map((medication) => medication.drug));
  }

  return (
    <Button
      variant="tonal"
      size="small"
      icon={ClipboardList}
      label={
        isFamilyMember
          ? t('checker.checkCurrentOf', { name: patient.name })
          : t('checker.checkCurrent')
      }
      isLoading={query.isLoading}
      onPress={loadNames}
    />
  );
}
