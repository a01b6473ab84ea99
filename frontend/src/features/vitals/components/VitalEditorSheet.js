import { RecordEditorSheet } from '@/features/medicalHistory/components/RecordEditorSheet';

import { storeLatestVital } from '../api/vitalQueries';
import { getVitalFormValues, toVitalRequest, vitalSchema } from '../vitalForm';
import { VitalFields } from './VitalFields';

const EDITOR_CONFIG = {
  textPrefix: 'vitals:editor',
  collection: 'vitals',
  recordType: 'vital',
  schema: vitalSchema,
  getFormValues: getVitalFormValues,
  toRequest: toVitalRequest,
  onSaved: storeLatestVital,
  Fields: VitalFields,
};

export function VitalEditorSheet(props) {
  return <RecordEditorSheet config={EDITOR_CONFIG} {...props} />;
}
