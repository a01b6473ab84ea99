import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components';
import { RecordCard } from '@/features/medicalHistory/components/RecordCard';
import { RecordEditorSheet } from '@/features/medicalHistory/components/RecordEditorSheet';

import { useFamilyHistoryQuery } from '../api/familyHistoryQueries';
import { familyHistorySchema, getFamilyHistoryFormValues } from '../familyHistoryForm';
import { FamilyHistoryFields } from './FamilyHistoryFields';
import { FamilyHistoryRow } from './FamilyHistoryRow';

const EDITOR_CONFIG = {
  textPrefix: 'familyHistory:editor',
  collection: 'family-history',
  recordType: 'family_history',
  schema: familyHistorySchema,
  getFormValues: getFamilyHistoryFormValues,
  Fields: FamilyHistoryFields,
};

export function FamilyHistoryList({ patientId, editor }) {
  const { t } = useTranslation('familyHistory');
  const query = useFamilyHistoryQuery(patientId);
  return (
    <>
      <QueryList
        query={query}
        emptyState={{
          icon: Users,
          title: t('empty.title'),
          message: t('empty.message'),
          action: { label: t('editor.add'), onPress: editor.open },
        }}
        renderItem={(entry) => (
          <RecordCard record={entry} onEdit={editor.open}>
            {(editIcon) => <FamilyHistoryRow entry={entry} trailing={editIcon} isFlush />}
          </RecordCard>
        )}
      />
      <RecordEditorSheet editor={editor} config={EDITOR_CONFIG} patientId={patientId} />
    </>
  );
}
