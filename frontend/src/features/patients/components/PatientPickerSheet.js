import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, useEffectEvent, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryView, Sheet, SkeletonList, Stack } from '@/components';
import { ROUTES } from '@/navigation/routes';

import { PatientRow } from './PatientRow';
import { SelectionMark } from './SelectionMark';
import { useAddedPatientId } from '../addedPatients';
import { usePatientsQuery } from '../api/patientQueries';

/** Chooses one of the account's patients, or opens the wizard and chooses the one that it adds. */
export function PatientPickerSheet({ isOpen, onClose, title, value, onChange }) {
  const { t } = useTranslation('patients');
  const navigation = useNavigation();
  const query = usePatientsQuery();
  const [isWizardRequested, setIsWizardRequested] = useState(false);
  const pickerId = useId();
  const addedPatientId = useAddedPatientId(pickerId);
  // Until the list has the new patient, a screen could not show whom it selected.
  const isAddedPatientListed = query.data?.items.some(({ id }) => id === addedPatientId);

  const selectAddedPatient = useEffectEvent(onChange);
  useEffect(() => {
    if (isAddedPatientListed) selectAddedPatient(addedPatientId);
  }, [isAddedPatientListed, addedPatientId]);

  function selectPatient(patientId) {
    onChange(patientId);
    onClose();
  }

  function requestWizard() {
    setIsWizardRequested(true);
    onClose();
  }

  function openRequestedWizard() {
    if (isWizardRequested) navigation.navigate(ROUTES.PATIENT_WIZARD, { pickerId });
    setIsWizardRequested(false);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      onClosed={openRequestedWizard}
      footer={
        <Button variant="tonal" icon={UserPlus} label={t('family.add')} onPress={requestWizard} />
      }
    >
      <QueryView query={query} skeleton={<SkeletonList count={2} />} isCompact>
        {({ items }) => (
          <Stack role="radiogroup" gap="none">
            {items.map((patient) => (
              <PatientRow
                key={patient.id}
                patient={patient}
                role="radio"
                aria-checked={patient.id === value}
                trailing={<SelectionMark isSelected={patient.id === value} />}
                onPress={() => selectPatient(patient.id)}
              />
            ))}
          </Stack>
        )}
      </QueryView>
    </Sheet>
  );
}
