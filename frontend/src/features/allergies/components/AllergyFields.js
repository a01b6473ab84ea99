import { useTranslation } from 'react-i18next';

import { SegmentedField, TextField } from '@/components';
import { SuggestionChips } from '@/features/medicalHistory/components/SuggestionChips';

import { SEVERITIES, SUBSTANCE_KEYS } from '../allergyForm';

export function AllergyFields({ form }) {
  const { t } = useTranslation('allergies');
  return (
    <>
      <TextField
        form={form}
        name="substance"
        label={t('fields.substance')}
        nextField="reaction"
        autoCorrect={false}
      />
      <SuggestionChips form={form} name="substance" textKeys={SUBSTANCE_KEYS} />
      <TextField
        form={form}
        name="reaction"
        label={t('fields.reaction')}
        placeholder={t('fields.reactionExample')}
        returnKeyType="done"
      />
      <SegmentedField
        form={form}
        name="severity"
        label={t('fields.severity')}
        options={SEVERITIES.map((value) => ({ value, label: t(`severities.${value}`) }))}
      />
    </>
  );
}
