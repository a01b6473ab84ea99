import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, SectionHeader, Stack, SwitchRow, Text } from '@/components';
import { FileAttachments } from '@/features/files/components/FileAttachments';
import { UrgentCareNotice } from '@/features/vitals/components/UrgentCareNotice';
import { showToast } from '@/services/toasts';

import { hasPendingInput } from '../draft';
import {
  ALLERGIES_SECTION,
  FAMILY_HISTORY_SECTION,
  LAB_RESULTS_SECTION,
  MEDICATIONS_SECTION,
  VITALS_SECTION,
} from '../sections';
import { useCommitHandler, useDraft, useWizard } from '../wizardContext';
import { RecordSection } from './RecordSection';

export function VitalsStep() {
  const dob = useDraft((state) => state.demographics.dob);
  const entries = useDraft((state) => state.entries.vitals);
  return (
    <>
      {entries.map(({ id, record }) => (
        <UrgentCareNotice key={id} vital={record} dob={dob} />
      ))}
      <RecordSection section={VITALS_SECTION} />
    </>
  );
}

export function AllergiesStep() {
  const { t } = useTranslation('allergies');
  const { draft } = useWizard();
  const hasAllergies = useDraft((state) => state.entries.allergies.length > 0);
  const hasTypedAllergy = useDraft((state) => hasPendingInput(state, ALLERGIES_SECTION));
  const hasNoKnownAllergies = useDraft((state) => state.hasNoKnownAllergies);
  return (
    <>
      {!hasAllergies && (
        <ListCard>
          <SwitchRow
            icon={ShieldCheck}
            tone="success"
            title={t('noneKnown')}
            value={hasNoKnownAllergies}
            isDisabled={hasTypedAllergy}
            onChange={(value) => draft.setState({ hasNoKnownAllergies: value })}
          />
        </ListCard>
      )}
      {!hasNoKnownAllergies && <RecordSection section={ALLERGIES_SECTION} />}
    </>
  );
}

export function FamilyHistoryStep() {
  return <RecordSection section={FAMILY_HISTORY_SECTION} />;
}

function SectionIntroduction({ name }) {
  const { t } = useTranslation('onboarding');
  return (
    <Stack gap="none">
      <SectionHeader title={t(`sections.${name}.title`)} />
      <Text variant="small" color="secondary">
        {t(`sections.${name}.hint`)}
      </Text>
    </Stack>
  );
}

export function RecordsStep() {
  const { t } = useTranslation('onboarding');
  const { draft } = useWizard();
  const files = useDraft((state) => state.files);
  const [isUploading, setIsUploading] = useState(false);

  useCommitHandler('fileIds', () => {
    if (isUploading) showToast(t('uploadPending'), 'info');
    return !isUploading;
  });

  return (
    <>
      <SectionIntroduction name="medications" />
      <RecordSection section={MEDICATIONS_SECTION} isCollapsible />
      <SectionIntroduction name="labResults" />
      <RecordSection section={LAB_RESULTS_SECTION} isCollapsible />
      <SectionIntroduction name="files" />
      <FileAttachments
        value={files}
        onChange={(value) => draft.setState({ files: value })}
        onBusyChange={setIsUploading}
      />
    </>
  );
}
