import { useTranslation } from 'react-i18next';

import { ChipGroupField, TextField } from '@/components';
import { SuggestionChips } from '@/features/medicalHistory/components/SuggestionChips';

import { CONDITION_KEYS, formatRelation, RELATIONS } from '../familyHistoryForm';

export function FamilyHistoryFields({ form }) {
  const { t } = useTranslation('familyHistory');
  return (
    <>
      <ChipGroupField
        form={form}
        name="relation"
        label={t('fields.relation')}
        options={RELATIONS.map((value) => ({ value, label: formatRelation(value) }))}
      />
      <TextField form={form} name="condition" label={t('fields.condition')} returnKeyType="done" />
      <SuggestionChips form={form} name="condition" textKeys={CONDITION_KEYS} />
    </>
  );
}
