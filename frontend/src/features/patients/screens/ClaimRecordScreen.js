import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Card, EmptyState, FormScreen, Notice, TextField } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { getErrorMessage } from '@/services/apiError';
import { useCurrentUser } from '@/services/currentUser';
import { queryClient } from '@/services/queryClient';
import { showToast } from '@/services/toasts';
import { createTextSchema, yup } from '@/utils/schemas';

import { useClaimPatientMutation, usePreviewClaimMutation } from '../api/claimQueries';
import { completeOnboarding } from '../api/patientQueries';
import { ClaimDestinationSheet } from '../components/ClaimDestinationSheet';
import { BirthDateField } from '../components/DemographicsFields';
import { birthDateSchema } from '../demographicsForm';

const schema = yup.object({ code: createTextSchema(40).required(), dob: birthDateSchema });

export function ClaimRecordScreen({ navigation }) {
  const { t } = useTranslation('patients');
  const user = useCurrentUser();
  const sheet = useDisclosure();
  const [match, setMatch] = useState(null);
  const previewClaim = usePreviewClaimMutation();
  const claimPatient = useClaimPatientMutation(sheet.close);
  const form = useValidatedForm({
    schema,
    defaultValues: { code: '', dob: null },
    async onSubmit(claim) {
      setMatch({ claim, preview: await previewClaim.mutateAsync(claim) });
      Keyboard.dismiss();
      sheet.open();
    },
  });

  function leaveIfClaimed() {
    if (!claimPatient.isSuccess) return;
    // A merge can add records of every type.
    queryClient.invalidateQueries();
    showToast(t('claim.linked'));
    if (user.patientId) navigation.goBack();
    else completeOnboarding(user, claimPatient.data);
  }

  return (
    <FormScreen
      form={form}
      title={t('claim.title')}
      submitLabel={t('claim.find')}
      hasUnsavedChanges={false}
    >
      <EmptyState icon={KeyRound} title={t('claim.heading')} message={t('claim.intro')} isCompact />
      <Card gap="lg">
        <TextField
          form={form}
          name="code"
          label={t('claim.code')}
          placeholder="XXXXX-XXXXX"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        <BirthDateField form={form} />
      </Card>
      {previewClaim.error?.fieldErrors.length === 0 && (
        <Notice tone="danger" message={getErrorMessage(previewClaim.error)} />
      )}
      <ClaimDestinationSheet
        isOpen={sheet.isOpen || claimPatient.isPending}
        preview={match?.preview}
        isLoading={claimPatient.isPending}
        onConfirm={(mergeIntoPatientId) =>
          claimPatient.mutate({ ...match.claim, mergeIntoPatientId })
        }
        onClose={sheet.close}
        onClosed={leaveIfClaimed}
      />
    </FormScreen>
  );
}
