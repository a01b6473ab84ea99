import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Stack } from '@/components';
import { SignOutButton } from '@/features/auth/components/SignOutButton';
import { DemographicsFields } from '@/features/patients/components/DemographicsFields';
import { demographicsSchema } from '@/features/patients/demographicsForm';
import { ROUTES } from '@/navigation/routes';

import { useFindDuplicatesMutation } from '../api/onboardingQueries';
import { useDraftForm } from '../useDraftForm';
import { useCommitHandler, useWizard } from '../wizardContext';
import { DuplicatePatientSheet } from './DuplicatePatientSheet';
import { RestoredDraftNotice } from './RestoredDraftNotice';

export function DemographicsStep() {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const { mode, draft } = useWizard();
  const findDuplicates = useFindDuplicatesMutation();
  const [duplicate, setDuplicate] = useState(null);
  const form = useDraftForm({
    schema: demographicsSchema,
    defaultValues: draft.getState().demographics,
    applyValues: (state, demographics) => ({ ...state, demographics }),
  });

  async function checkDuplicates(demographics) {
    const [match] = (await findDuplicates.mutateAsync(demographics)).items;
    if (!match || match.id === draft.getState().dismissedDuplicateId) return true;
    setDuplicate(match);
    return false;
  }

  useCommitHandler('demographics', async () => {
    const demographics = await form.parseValues();
    if (!demographics) return false;
    // The mutation shows its own failure.
    return mode !== 'doctor' || checkDuplicates(demographics).catch(() => false);
  });

  return (
    <>
      <RestoredDraftNotice />
      <Card gap="lg">
        <DemographicsFields form={form} />
      </Card>
      {mode === 'self' && (
        <Stack gap="none">
          <Button
            variant="link"
            icon={KeyRound}
            label={t('patients:family.claim')}
            onPress={() => navigation.navigate(ROUTES.CLAIM_RECORD)}
          />
          <SignOutButton variant="plain" />
        </Stack>
      )}
      {duplicate && (
        <DuplicatePatientSheet patient={duplicate} onClosed={() => setDuplicate(null)} />
      )}
    </>
  );
}
