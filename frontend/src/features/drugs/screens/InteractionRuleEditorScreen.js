import { useTranslation } from 'react-i18next';

import { Card, SegmentedField, TextField } from '@/components';
import { createTextSchema, yup } from '@/utils/schemas';

import { DrugDataEditor } from '../components/DrugDataEditor';
import { RuleSideField } from '../components/RuleSideField';
import { parseDrugNames } from '../drugNames';
import { SEVERITIES } from '../severities';

const noteSchema = createTextSchema(500).required();
const schema = yup.object({
  drugsA: createTextSchema(1000).required(),
  drugsB: createTextSchema(1000).required(),
  note: noteSchema,
  patientNote: yup.object({ en: noteSchema, ur: noteSchema }),
  source: createTextSchema(200).required(),
});

function toFormValues({
  drugsA = [],
  drugsB = [],
  severity = 'moderate',
  note = '',
  patientNote = { en: '', ur: '' },
  source = '',
} = {}) {
  return {
    drugsA: drugsA.join(', '),
    drugsB: drugsB.join(', '),
    severity,
    note,
    patientNote,
    source,
  };
}

function toRequest({ drugsA, drugsB, ...values }) {
  return { ...values, drugsA: parseDrugNames(drugsA), drugsB: parseDrugNames(drugsB) };
}

function RuleFields({ form }) {
  const { t } = useTranslation('drugs');
  const severityOptions = Object.keys(SEVERITIES).map((value) => ({
    value,
    label: t(`severities.${value}`),
  }));
  return (
    <>
      <Card gap="lg">
        <RuleSideField form={form} name="drugsA" label={t('admin.rule.drugsA')} />
        <RuleSideField form={form} name="drugsB" label={t('admin.rule.drugsB')} />
        <SegmentedField
          form={form}
          name="severity"
          label={t('admin.rule.severity')}
          options={severityOptions}
        />
      </Card>
      <Card gap="lg">
        <TextField form={form} name="note" label={t('admin.rule.note')} multiline />
        <TextField
          form={form}
          name="patientNote.en"
          label={t('admin.rule.patientNoteEn')}
          multiline
        />
        <TextField
          form={form}
          name="patientNote.ur"
          label={t('admin.rule.patientNoteUr')}
          multiline
        />
        <TextField
          form={form}
          name="source"
          label={t('admin.rule.source')}
          hint={t('admin.rule.sourceHint')}
        />
      </Card>
    </>
  );
}

export function InteractionRuleEditorScreen({ route }) {
  return (
    <DrugDataEditor
      kind="rule"
      entryId={route.params?.ruleId}
      schema={schema}
      toFormValues={toFormValues}
      toRequest={toRequest}
      fields={RuleFields}
    />
  );
}
