import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  DateTimeField,
  IconButton,
  ListCard,
  Notice,
  ProgressSteps,
  Row,
  Stack,
  Text,
} from '@/components';
import { RecordEditorSheet } from '@/features/medicalHistory/components/RecordEditorSheet';
import { useRecordEditor } from '@/features/medicalHistory/useRecordEditor';
import { calculateAge, getToday } from '@/utils/dates';
import { yup } from '@/utils/schemas';

import { formatMonthCount } from '../formatChildAge';
import { findChecklistIndex, MILESTONE_CHECKLISTS } from '../milestoneChecklists';
import { MilestoneRow } from './MilestoneRow';

function MilestoneFields({ form, dob }) {
  const { t } = useTranslation('growth');
  return (
    <>
      <Text color="secondary">{t(`milestones.${form.getValues('name')}`)}</Text>
      <DateTimeField
        form={form}
        name="achievedAt"
        label={t('fields.achievedAt')}
        minimumDate={dob}
        maximumDate={getToday()}
        isClearable
      />
    </>
  );
}

const EDITOR_CONFIG = {
  textPrefix: 'growth:milestoneEditor',
  collection: 'milestones',
  recordType: 'milestone',
  schema: yup.object({ name: yup.string().required(), achievedAt: yup.string().nullable() }),
  getFormValues: ({ name, achievedAt }) => ({ name, achievedAt }),
  Fields: MilestoneFields,
};

export function MilestoneChecklist({ child, milestones }) {
  const { t } = useTranslation('growth');
  const editor = useRecordEditor();
  const childAgeMonths = calculateAge(child.dob).months;
  const [index, setIndex] = useState(() => findChecklistIndex(childAgeMonths));
  const { ageMonths, names } = MILESTONE_CHECKLISTS[index];
  const age = formatMonthCount(ageMonths);
  const findMilestone = (name) => milestones.find((milestone) => milestone.name === name);
  const reachedCount = names.filter(findMilestone).length;
  const progressLabel = t('checklist.progress', { reachedCount, totalCount: names.length });
  const pendingAdviceKey = childAgeMonths < ageMonths ? 'checklist.upcoming' : 'checklist.due';

  return (
    <>
      <Card>
        <Row>
          <IconButton
            icon={ChevronLeft}
            label={t('checklist.previous')}
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
            isDirectional
          />
          <Stack gap="none" fill>
            <Text role="heading" variant="heading" isCentered>
              {t('checklist.title', { age })}
            </Text>
            <Text variant="small" color="secondary" isCentered>
              {progressLabel}
            </Text>
          </Stack>
          <IconButton
            icon={ChevronRight}
            label={t('checklist.next')}
            isDisabled={index === MILESTONE_CHECKLISTS.length - 1}
            onPress={() => setIndex(index + 1)}
            isDirectional
          />
        </Row>
        <ProgressSteps
          label={progressLabel}
          stepCount={names.length}
          completedCount={reachedCount}
        />
      </Card>
      <ListCard>
        {names.map((name) => (
          <MilestoneRow
            key={name}
            patientId={child.id}
            name={name}
            milestone={findMilestone(name)}
            onEdit={editor.open}
          />
        ))}
      </ListCard>
      {reachedCount === names.length ? (
        <Notice tone="success" message={t('checklist.complete')} />
      ) : (
        <Notice message={t(pendingAdviceKey, { age })} />
      )}
      <Text variant="caption" color="secondary">
        {t('checklist.credit')}
      </Text>
      <RecordEditorSheet
        editor={editor}
        config={EDITOR_CONFIG}
        patientId={child.id}
        dob={child.dob}
      />
    </>
  );
}
