import Link from 'lucide-react-native/icons/link';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  ConfirmSheet,
  FormScreen,
  ListItem,
  QueryScreen,
  SectionHeader,
  SkeletonForm,
  TextField,
} from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/services/toasts';

import { useAppVersionQuery, useUpdateAppVersionMutation } from '../api/appVersionQueries';
import { appVersionSchema } from '../appVersionForm';
import { getInstalledVersion, isVersionBelow } from '../updateStatus';

const VERSION_INPUT_PROPS = { keyboardType: 'numbers-and-punctuation', autoCorrect: false };
const LINK_INPUT_PROPS = {
  icon: Link,
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export function AppVersionEditorScreen() {
  const { t } = useTranslation('appVersions');
  const query = useAppVersionQuery();
  return (
    <QueryScreen query={query} title={t('editor.title')} skeleton={<SkeletonForm />}>
      {(published) => <AppVersionForm published={published} />}
    </QueryScreen>
  );
}

function AppVersionForm({ published }) {
  const { t } = useTranslation('appVersions');
  const updateVersion = useUpdateAppVersionMutation();
  const confirmation = useDisclosure();
  const [pendingValues, setPendingValues] = useState(null);
  const [confirmedMinimum, setConfirmedMinimum] = useState(null);
  const form = useValidatedForm({
    schema: appVersionSchema,
    defaultValues: published,
    async onSubmit(values) {
      const raisesMinimum = isVersionBelow(published.minRequired, values.minRequired);
      if (raisesMinimum && values.minRequired !== confirmedMinimum) {
        setPendingValues(values);
        confirmation.open();
        return;
      }
      await updateVersion.mutateAsync(values);
      showToast(t('editor.saved'));
    },
    values: updateVersion.data,
  });

  function confirmMinimum() {
    setConfirmedMinimum(pendingValues.minRequired);
    confirmation.close();
  }

  return (
    <FormScreen form={form} title={t('editor.title')} hasUnsavedChanges={form.formState.isDirty}>
      <Card gap="lg">
        <ListItem
          isFlush
          icon={Smartphone}
          title={t('installed')}
          subtitle={getInstalledVersion()}
        />
        <TextField
          form={form}
          name="latest"
          label={t('latest')}
          hint={t('editor.latestHint')}
          nextField="minRequired"
          {...VERSION_INPUT_PROPS}
        />
        <TextField
          form={form}
          name="minRequired"
          label={t('editor.minimum')}
          hint={t('editor.minimumHint')}
          nextField="androidStoreUrl"
          {...VERSION_INPUT_PROPS}
        />
      </Card>
      <SectionHeader title={t('editor.storeLinks')} />
      <Card gap="lg">
        <TextField
          form={form}
          name="androidStoreUrl"
          label={t('editor.androidLink')}
          nextField="iosStoreUrl"
          {...LINK_INPUT_PROPS}
        />
        <TextField
          form={form}
          name="iosStoreUrl"
          label={t('editor.iosLink')}
          {...LINK_INPUT_PROPS}
        />
      </Card>
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        title={t('editor.confirmTitle')}
        message={t('editor.confirmMessage', { version: pendingValues?.minRequired ?? '' })}
        confirmLabel={t('editor.confirmAction')}
        onConfirm={confirmMinimum}
        onClose={confirmation.close}
        // Saving can replace the navigator with the blocking screen, so the sheet leaves first.
        onClosed={() => pendingValues.minRequired === confirmedMinimum && form.submit()}
      />
    </FormScreen>
  );
}
