import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Notice, QueryView } from '@/components';
import { RecordCard } from '@/features/medicalHistory/components/RecordCard';
import { RecordEditorSheet } from '@/features/medicalHistory/components/RecordEditorSheet';
import { SectionScrollView } from '@/features/medicalHistory/components/SectionScrollView';
import { useCanEditRecord } from '@/features/medicalHistory/useCanEditRecord';

import { allergySchema, getAllergyFormValues } from '../allergyForm';
import { AllergyFields } from './AllergyFields';
import { AllergyRow } from './AllergyRow';
import { useAllergyDeclarationMutation, useAllergySummaryQuery } from '../api/allergyQueries';

const EDITOR_CONFIG = {
  textPrefix: 'allergies:editor',
  collection: 'allergies',
  recordType: 'allergy',
  schema: allergySchema,
  getFormValues: getAllergyFormValues,
  Fields: AllergyFields,
};

export function AllergyList({ patientId, editor }) {
  const { t } = useTranslation('allergies');
  const query = useAllergySummaryQuery(patientId);

  function renderSummary({ items, declarationAuthorId }) {
    if (items.length === 0)
      return (
        <NoAllergies
          patientId={patientId}
          declarationAuthorId={declarationAuthorId}
          onAdd={editor.open}
        />
      );
    return (
      <>
        {items.map((allergy) => (
          <RecordCard key={allergy.id} record={allergy} onEdit={editor.open}>
            {(editIcon) => <AllergyRow allergy={allergy} trailing={editIcon} isFlush />}
          </RecordCard>
        ))}
        <Notice icon={ShieldCheck} message={t('checkedNote')} />
      </>
    );
  }

  return (
    <>
      <SectionScrollView onRefresh={query.refetch}>
        <QueryView query={query}>{renderSummary}</QueryView>
      </SectionScrollView>
      <RecordEditorSheet editor={editor} config={EDITOR_CONFIG} patientId={patientId} />
    </>
  );
}

function NoAllergies({ patientId, declarationAuthorId, onAdd }) {
  const { t } = useTranslation('allergies');
  const setDeclaration = useAllergyDeclarationMutation(patientId);
  const isDeclared = Boolean(declarationAuthorId);
  const canWithdraw = useCanEditRecord(declarationAuthorId);
  const appearance = isDeclared
    ? { icon: ShieldCheck, tone: 'success', title: t('noneKnown'), message: t('noneKnownMessage') }
    : {
        icon: TriangleAlert,
        tone: 'warning',
        title: t('notRecorded'),
        message: t('notRecordedMessage'),
      };
  return (
    <EmptyState action={{ label: t('editor.add'), onPress: onAdd }} {...appearance}>
      {(!isDeclared || canWithdraw) && (
        <Button
          variant={isDeclared ? 'link' : 'tonal'}
          label={t(isDeclared ? 'notSure' : 'noneKnown')}
          isLoading={setDeclaration.isPending}
          onPress={() => setDeclaration.mutate(!isDeclared)}
        />
      )}
    </EmptyState>
  );
}
