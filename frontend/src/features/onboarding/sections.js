/**
 * The wizard's lists, each on the form of the feature that owns its record type. `hasInput` tells
 * an editor that Continue has to save from an untouched one.
 */
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Pill from 'lucide-react-native/icons/pill';

import { ListItem } from '@/components';
import { allergySchema, getAllergyFormValues } from '@/features/allergies/allergyForm';
import { AllergyFields } from '@/features/allergies/components/AllergyFields';
import { AllergyRow } from '@/features/allergies/components/AllergyRow';
import { FamilyHistoryFields } from '@/features/familyHistory/components/FamilyHistoryFields';
import { FamilyHistoryRow } from '@/features/familyHistory/components/FamilyHistoryRow';
import {
  familyHistorySchema,
  getFamilyHistoryFormValues,
} from '@/features/familyHistory/familyHistoryForm';
import { LabResultFields } from '@/features/labs/components/LabResultFields';
import {
  getLabResultFormValues,
  hasLabResultInput,
  labResultSchema,
  toLabResultRequest,
} from '@/features/labs/labResultForm';
import { formatResultSummary } from '@/features/labs/labText';
import { MedicationFields } from '@/features/medications/components/MedicationFields';
import {
  createMedicationValues,
  medicationSchema,
  toMedicationRequest,
} from '@/features/medications/medicationForm';
import { formatCourseDates, formatMedicationName } from '@/features/medications/medicationText';
import { VitalFields } from '@/features/vitals/components/VitalFields';
import { VitalRow } from '@/features/vitals/components/VitalRow';
import { getVitalFormValues, toVitalRequest, vitalSchema } from '@/features/vitals/vitalForm';

import { hasPendingInput } from './draft';

function hasText(...texts) {
  return texts.some((text) => Boolean(text?.trim()));
}

export const VITALS_SECTION = {
  name: 'vitals',
  schema: vitalSchema,
  createValues: getVitalFormValues,
  hasInput: ({ value, diastolic, feet, inches }) => hasText(value, diastolic, feet, inches),
  toRecord: toVitalRequest,
  Fields: VitalFields,
  renderRow: (vital, rowProps) => <VitalRow vital={vital} {...rowProps} />,
};

export const ALLERGIES_SECTION = {
  name: 'allergies',
  schema: allergySchema,
  createValues: getAllergyFormValues,
  hasInput: ({ substance, reaction }) => hasText(substance, reaction),
  toRecord: (values) => values,
  Fields: AllergyFields,
  renderRow: (allergy, rowProps) => <AllergyRow allergy={allergy} {...rowProps} />,
};

export const FAMILY_HISTORY_SECTION = {
  name: 'familyHistory',
  schema: familyHistorySchema,
  createValues: getFamilyHistoryFormValues,
  hasInput: ({ condition }) => hasText(condition),
  toRecord: (values) => values,
  Fields: FamilyHistoryFields,
  renderRow: (entry, rowProps) => <FamilyHistoryRow entry={entry} {...rowProps} />,
};

export const MEDICATIONS_SECTION = {
  name: 'medications',
  schema: medicationSchema,
  createValues: createMedicationValues,
  hasInput: ({ drug, dose, directions }) => hasText(drug, dose, directions),
  toRecord: toMedicationRequest,
  Fields: MedicationFields,
  renderRow: (medication, rowProps) => (
    <ListItem
      icon={Pill}
      title={formatMedicationName(medication)}
      subtitle={formatCourseDates(medication)}
      {...rowProps}
    />
  ),
};

export const LAB_RESULTS_SECTION = {
  name: 'labResults',
  schema: labResultSchema,
  createValues: getLabResultFormValues,
  hasInput: hasLabResultInput,
  toRecord: toLabResultRequest,
  Fields: LabResultFields,
  renderRow: (result, rowProps) => (
    <ListItem
      icon={FlaskConical}
      tone="warning"
      title={result.testName}
      subtitle={formatResultSummary(result)}
      {...rowProps}
    />
  ),
};

const RECORD_SECTIONS = [
  VITALS_SECTION,
  ALLERGIES_SECTION,
  FAMILY_HISTORY_SECTION,
  MEDICATIONS_SECTION,
  LAB_RESULTS_SECTION,
];

/** Whether any step after the first has input. */
export function hasRecordInput(draft) {
  const hasSectionInput = (section) =>
    draft.entries[section.name].length > 0 || hasPendingInput(draft, section);
  return draft.files.length > 0 || RECORD_SECTIONS.some(hasSectionInput);
}
