import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryView, Sheet, SkeletonList, Stack } from '@/components';
import { ROUTES } from '@/navigation/routes';

import { PatientRow } from './PatientRow';
import { SelectionMark } from './SelectionMark';
import { usePatientsQuery } from '../api/patientQueries';

/** Chooses one of the account's patients, or opens the wizard and chooses the one that it adds. */
export function PatientPickerSheet({ isOpen, onClose, title, value, onChange }) {
  const { t } = useTranslation('patients');
  const navigation = useNavigation();
  const query = usePatientsQuery();
  const [isWizardRequested, setIsWizardRequested] = useState(false);
  const [patientsBeforeWizard, setPatientsBeforeWizard] = useState(null);
  const patients = query.data?.items;
  const addedPatientId =
    patientsBeforeWizard &&
    patients?.find(({ id }) => !patientsBeforeWizard.some((known) => known.id === id))?.id;

  const selectAddedPatient = useEffectEvent(onChange);
  useEffect(() => {
    if (addedPatientId) selectAddedPatient(addedPatientId);
  }, [addedPatientId]);

  function selectPatient(patientId) {
    onChange(patientId);
    onClose();
  }

  function requestWizard() {
    setPatientsBeforeWizard(patients);
    setIsWizardRequested(true);
    onClose();
  }

  function openRequestedWizard() {
    if (isWizardRequested) navigation.navigate(ROUTES.PATIENT_WIZARD);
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
