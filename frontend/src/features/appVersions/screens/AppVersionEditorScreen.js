import Link from 'lucide-react-native/icons/link';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ConfirmSheet,
  ListItem,
  QueryView,
  Screen,
  SectionHeader,
  SkeletonList,
  TextField,
  UnsavedChangesGuard,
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
  if (query.data) return <AppVersionForm published={query.data} />;
  return (
    <Screen title={t('editor.title')}>
      <QueryView query={query} skeleton={<SkeletonList count={2} bodyHeight={140} />} />
    </Screen>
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
    <Screen
      title={t('editor.title')}
      footer={
        <Button
          size="large"
          label={t('common:actions.save')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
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
      <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty} />
    </Screen>
  );
}
