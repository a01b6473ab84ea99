import { useNavigation, useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { reportAddedPatient } from '@/features/patients/addedPatients';
import { completeOnboarding } from '@/features/patients/api/patientQueries';
import { ROUTES } from '@/navigation/routes';
import { getErrorMessage } from '@/services/apiError';
import { useCurrentUser } from '@/services/currentUser';
import { showToast } from '@/services/toasts';

import { useCreatePatientMutation } from './api/onboardingQueries';
import { STEPS } from './steps';
import { useDraft, useWizard } from './wizardContext';

/** `field` is a path such as `vitals[0].value`. Any other field belongs to the first step. */
function findStepIndex(field) {
  const [sectionName] = field.split('[');
  return Math.max(
    0,
    STEPS.findIndex((step) => step.sectionNames.includes(sectionName)),
  );
}

/** Moves between the steps, and creates the patient after the last one. */
export function useWizardNavigation() {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const pickerId = useRoute().params?.pickerId;
  const user = useCurrentUser();
  const { mode, draft, deleteDraft, commitHandlers } = useWizard();
  const stepIndex = useDraft((state) => state.stepIndex);
  const isLastStep = stepIndex === STEPS.length - 1;
  const [isBusy, setIsBusy] = useState(false);
  const [isAlreadySaved, setIsAlreadySaved] = useState(false);
  // A second tap can arrive before the next render.
  const isInFlight = useRef(false);

  const createPatient = useCreatePatientMutation(async (patient) => {
    await deleteDraft();
    showToast(t('saved'));
    if (mode === 'self') await completeOnboarding(user, patient);
    // The user can leave the wizard while the request is in flight.
    if (!navigation.isFocused()) return;
    if (mode === 'doctor') navigation.replace(ROUTES.PATIENT_PROFILE, { patientId: patient.id });
    if (pickerId) reportAddedPatient(pickerId, patient.id);
    if (mode === 'family') navigation.goBack();
  });

  function openStep(index) {
    Keyboard.dismiss();
    draft.setState({ stepIndex: index });
  }

  async function commitStep(index, resubmit) {
    for (const sectionName of STEPS[index].sectionNames) {
      const commitSection = commitHandlers.get(sectionName);
      if (commitSection && !(await commitSection(resubmit))) return false;
    }
    return true;
  }

  function showAlreadySaved() {
    // The conflict refetches the user, whose new patient then ends onboarding.
    if (mode === 'self') showToast(t('alreadySaved.message'), 'danger');
    else setIsAlreadySaved(true);
  }

  function showRequestError(error) {
    if (error.code === 'idempotency_key_reused') showAlreadySaved();
    else showToast(getErrorMessage(error), 'danger');
    if (error.fieldErrors?.length > 0) openStep(findStepIndex(error.fieldErrors[0].field));
  }

  async function saveProfile() {
    Keyboard.dismiss();
    // A skipped step can still hold input.
    for (const index of STEPS.keys()) {
      if (!(await commitStep(index, submitDraft))) return openStep(index);
    }
    return createPatient.mutateAsync(draft.getState()).catch(showRequestError);
  }

  async function advanceStep() {
    if (await commitStep(stepIndex, submitStep)) openStep(stepIndex + 1);
  }

  async function runExclusively(action) {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setIsBusy(true);
    try {
      await action();
    } finally {
      isInFlight.current = false;
      setIsBusy(false);
    }
  }

  function submitStep() {
    return runExclusively(isLastStep ? saveProfile : advanceStep);
  }

  function submitDraft() {
    return runExclusively(saveProfile);
  }

  return {
    stepIndex,
    isLastStep,
    isBusy,
    isAlreadySaved,
    openStep,
    submitStep,
    submitDraft,
    dismissAlreadySaved: () => setIsAlreadySaved(false),
  };
}
