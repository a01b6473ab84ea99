import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Stack } from '@/components';
import { SignOutButton } from '@/features/auth/components/SignOutButton';
import { DemographicsFields } from '@/features/patients/components/DemographicsFields';
import { demographicsSchema } from '@/features/patients/demographicsForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ROUTES } from '@/navigation/routes';
import { showToast } from '@/services/toasts';

import { useFindDuplicatesMutation } from '../api/onboardingQueries';
import { formatIdentity } from '../draft';
import { hasRecordInput } from '../sections';
import { useDraftForm } from '../useDraftForm';
import { useCommitHandler, useDraft, useWizard } from '../wizardContext';
import { DuplicatePatientSheet } from './DuplicatePatientSheet';

export function DemographicsStep() {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const { mode, draft } = useWizard();
  // A claim ends onboarding without saving the draft. A saved profile can still be merged with one.
  const canClaim = !useDraft(hasRecordInput);
  const isOnline = useIsOnline();
  const findDuplicates = useFindDuplicatesMutation();
  const [duplicate, setDuplicate] = useState(null);
  const form = useDraftForm({
    schema: demographicsSchema,
    defaultValues: draft.getState().demographics,
    applyValues: (state, demographics) => ({ ...state, demographics }),
  });

  async function checkDuplicates(demographics, resubmit) {
    // A second check would find the draft's own patient after a lost reply.
    const identity = formatIdentity(draft.getState());
    if (identity === draft.getState().checkedIdentity) return true;
    const [match] = (await findDuplicates.mutateAsync(demographics)).items;
    if (match) setDuplicate({ patient: match, resubmit });
    else draft.setState({ checkedIdentity: identity });
    return !match;
  }

  useCommitHandler('demographics', async (resubmit) => {
    const demographics = await form.parseValues();
    if (!demographics) {
      // On a small screen, the field with the error can be scrolled out of view.
      showToast(t('errors:invalid_fields'), 'danger');
      return false;
    }
    // Offline, the check waits: saving the profile runs this handler again.
    if (mode !== 'doctor' || !isOnline) return true;
    // The mutation shows its own failure.
    return checkDuplicates(demographics, resubmit).catch(() => false);
  });

  return (
    <>
      <Card gap="lg">
        <DemographicsFields form={form} />
      </Card>
      {mode === 'self' && (
        <Stack gap="none">
          {canClaim && (
            <Button
              variant="link"
              icon={KeyRound}
              label={t('patients:family.claim')}
              onPress={() => navigation.navigate(ROUTES.CLAIM_RECORD)}
            />
          )}
          <SignOutButton variant="plain" />
          <Button
            variant="plain"
            label={t('deletions:request.title')}
            onPress={() => navigation.navigate(ROUTES.DELETION_REQUEST)}
          />
        </Stack>
      )}
      {duplicate && (
        <DuplicatePatientSheet
          patient={duplicate.patient}
          onResubmit={duplicate.resubmit}
          onClosed={() => setDuplicate(null)}
        />
      )}
    </>
  );
}
