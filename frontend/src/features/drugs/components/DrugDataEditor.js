import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, ListCard, QueryScreen, SkeletonForm, SwitchRow } from '@/components';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/services/toasts';

import { RevertButton } from './RevertButton';
import { useDrugDataEntryQuery, useSaveDrugDataMutation } from '../api/drugQueries';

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
    <FormScreen form={form} title={title}>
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
    </FormScreen>
  );
}

/** The screen that edits the rule or brand `entryId`, or adds one. `fields` is a component. */
export function DrugDataEditor({ kind, entryId, ...formProps }) {
  const { t } = useTranslation('drugs');
  const query = useDrugDataEntryQuery(kind, entryId);
  const title = t(`admin.${kind}.${entryId ? 'edit' : 'add'}`);
  const renderForm = (entry) => (
    <EntryForm kind={kind} title={title} entry={entry} {...formProps} />
  );
  if (!entryId) return renderForm();
  return (
    <QueryScreen query={query} title={title} skeleton={<SkeletonForm />}>
      {renderForm}
    </QueryScreen>
  );
}
