import { useTranslation } from 'react-i18next';

import { Card, SelectField, TextField } from '@/components';

import { MAX_REFILL_COUNT } from '../../prescriptionForm';

export function NotesAndRefillsCard({ form }) {
  const { t } = useTranslation('prescriptions');
  const refillOptions = Array.from({ length: MAX_REFILL_COUNT + 1 }, (_, count) => ({
    value: String(count),
    label: count === 0 ? t('editor.noRefills') : t('editor.refillCount', { count }),
  }));
  return (
    <Card>
      <SelectField form={form} name="refillCount" label={t('refills')} options={refillOptions} />
      <TextField
        form={form}
        name="notes"
        label={t('notes')}
        placeholder={t('common:fields.optional')}
        hint={t('editor.notesHint')}
        multiline
      />
    </Card>
  );
}
