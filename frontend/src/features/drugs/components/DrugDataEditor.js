import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmSheet,
  ListCard,
  QueryView,
  Screen,
  SkeletonList,
  SwitchRow,
  UnsavedChangesGuard,
} from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/services/toasts';

import {
  useDeleteDrugDataEditMutation,
  useDrugDataEntryQuery,
  useSaveDrugDataMutation,
} from '../api/drugQueries';

/** Deletes an added entry, or restores an edited one. */
function RevertButton({ kind, entry }) {
  const { t } = useTranslation('drugs');
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const mutation = useDeleteDrugDataEditMutation(kind, entry.id);
  const getText = (key) => t(`admin.revert.${entry.origin}.${key}`);

  function leaveIfReverted() {
    if (!mutation.isSuccess) return;
    showToast(getText('done'));
    navigation.goBack();
  }

  return (
    <>
      <Button variant="danger" label={getText('action')} onPress={sheet.open} />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onClosed={leaveIfReverted}
        title={getText('title')}
        message={getText('message')}
        confirmLabel={getText('action')}
        isLoading={mutation.isPending}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: sheet.close })}
      />
    </>
  );
}

function EntryForm({ kind, title, entry, schema, toFormValues, toRequest, fields: Fields }) {
  const { t } = useTranslation('drugs');
  const navigation = useNavigation();
  const mutation = useSaveDrugDataMutation(kind, entry?.id);
  const form = useValidatedForm({
    schema,
    defaultValues: { ...toFormValues(entry), isDisabled: entry?.isDisabled ?? false },
    async onSubmit(values) {
      await mutation.mutateAsync(toRequest(values));
      showToast(t('admin.saved'));
      navigation.goBack();
    },
  });
  const { field } = useController({ control: form.control, name: 'isDisabled' });

  return (
    <Screen
      title={title}
      footer={
        <Button
          size="large"
          label={t('common:actions.save')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Fields form={form} />
      {entry && (
        <ListCard>
          <SwitchRow
            title={t('admin.useInChecks')}
            subtitle={t(`admin.${kind}.disabledHint`)}
            value={!field.value}
            onChange={(isEnabled) => field.onChange(!isEnabled)}
          />
        </ListCard>
      )}
      {entry && entry.origin !== 'shipped' && <RevertButton kind={kind} entry={entry} />}
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}

/** The screen that edits the rule or brand `entryId`, or adds one. `fields` is a component. */
export function DrugDataEditor({ kind, entryId, ...formProps }) {
  const { t } = useTranslation('drugs');
  const query = useDrugDataEntryQuery(kind, entryId);
  const title = t(`admin.${kind}.${entryId ? 'edit' : 'add'}`);
  if (entryId && !query.data) {
    return (
      <Screen title={title}>
        <QueryView query={query} skeleton={<SkeletonList count={2} bodyHeight={140} />} />
      </Screen>
    );
  }
  return <EntryForm kind={kind} title={title} entry={query.data} {...formProps} />;
}
