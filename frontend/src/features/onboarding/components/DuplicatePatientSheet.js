import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Notice, Sheet } from '@/components';
import { PatientRow } from '@/features/patients/components/PatientRow';
import { ROUTES } from '@/navigation/routes';

import { formatIdentity } from '../draft';
import { hasRecordInput } from '../sections';
import { useWizard } from '../wizardContext';

/** Warns a doctor that `patient`, one of their own, matches the demographics. It opens on mount. */
export function DuplicatePatientSheet({ patient, onResubmit, onClosed }) {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const { draft, deleteDraft } = useWizard();
  const [choice, setChoice] = useState(null);

  function applyChoice() {
    onClosed();
    if (choice === 'continue') {
      draft.setState((state) => ({ checkedIdentity: formatIdentity(state) }));
      onResubmit();
    }
    if (choice === 'open') {
      // The next new patient must not start with this one's demographics.
      if (!hasRecordInput(draft.getState())) deleteDraft();
      navigation.replace(ROUTES.PATIENT_PROFILE, { patientId: patient.id });
    }
  }

  return (
    <Sheet
      isOpen={choice === null}
      title={t('duplicate.title')}
      onClose={() => setChoice('cancel')}
      onClosed={applyChoice}
      footer={
        <>
          <Button label={t('duplicate.open')} onPress={() => setChoice('open')} />
          <Button
            variant="neutral"
            label={t('duplicate.continue')}
            onPress={() => setChoice('continue')}
          />
        </>
      }
    >
      <Notice tone="warning" message={t('duplicate.message')} />
      <Card>
        <PatientRow patient={patient} isFlush />
      </Card>
    </Sheet>
  );
}
