import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, TextField } from '@/components';

// Pakistani labs print these names in English, so they are not translated.
const COMMON_TESTS = [
  'CBC',
  'HbA1c',
  'Lipid profile',
  'LFT',
  'RFT',
  'TSH',
  'Urine R/E',
  'Vitamin D',
  'Fasting blood sugar',
  'Serum creatinine',
  'Serum electrolytes',
  'Uric acid',
  'Ferritin',
  'ESR',
  'CRP',
  'HBsAg',
  'Anti-HCV',
  'Dengue NS1',
  'Malaria smear',
  'Blood culture',
];
const MAX_SUGGESTIONS = 7;

/** The `testName` field, with the common tests that match what is typed. */
export function TestNameField({ form }) {
  const { t } = useTranslation('labs');
  const testName = useWatch({ control: form.control, name: 'testName' });
  const suggestions = COMMON_TESTS.filter(
    (name) => name !== testName && name.toLowerCase().includes(testName.trim().toLowerCase()),
  ).slice(0, MAX_SUGGESTIONS);
  return (
    <>
      <TextField
        form={form}
        name="testName"
        label={t('fields.testName')}
        autoCorrect={false}
        returnKeyType="done"
      />
      {suggestions.length > 0 && (
        <ChipGroup
          label={t('fields.commonTests')}
          options={suggestions.map((name) => ({ value: name, label: name }))}
          onChange={(name) =>
            form.setValue('testName', name, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </>
  );
}
