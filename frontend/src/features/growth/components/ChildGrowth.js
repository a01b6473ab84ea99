import ChartLine from 'lucide-react-native/icons/chart-line';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  getVisibleData,
  QueryView,
  Screen,
  SegmentedControl,
  SkeletonList,
} from '@/components';
import { RecordEditorSheet } from '@/features/medicalHistory/components/RecordEditorSheet';
import { useRecordEditor } from '@/features/medicalHistory/useRecordEditor';
import { joinDetails } from '@/i18n/format';
import { getToday } from '@/utils/dates';

import { refetchGrowth, useGrowthRecordQuery, useVitalEntries } from '../api/growthQueries';
import { formatChildAge } from '../formatChildAge';
import { getGrowthEntryFormValues, growthEntrySchema } from '../growthEntryForm';
import { GrowthEntryFields } from './GrowthEntryFields';
import { GrowthMeasurements } from './GrowthMeasurements';
import { MilestoneChecklist } from './MilestoneChecklist';

export const GROWTH_SKELETON = <SkeletonList count={1} bodyHeight={300} />;

const EDITOR_CONFIG = {
  textPrefix: 'growth:editor',
  collection: 'growth-entries',
  recordType: 'growth_entry',
  schema: growthEntrySchema,
  getFormValues: getGrowthEntryFormValues,
  Fields: GrowthEntryFields,
};

export function ChildGrowth({ child, header }) {
  const { t } = useTranslation('growth');
  const [section, setSection] = useState('measurements');
  const query = useGrowthRecordQuery(child.id);
  const vitalEntries = useVitalEntries(child.id);
  const editor = useRecordEditor();
  const canAddEntry = section === 'measurements' && getVisibleData(query) !== undefined;
  const sectionOptions = [
    { value: 'measurements', label: t('sections.measurements'), icon: ChartLine },
    { value: 'milestones', label: t('sections.milestones'), icon: ListChecks },
  ];

  return (
    <>
      <Screen
        title={t('title')}
        subtitle={joinDetails(child.name, formatChildAge(child.dob, getToday()))}
        onRefresh={refetchGrowth}
        footer={
          canAddEntry && (
            <Button size="large" icon={Plus} label={t('editor.add')} onPress={editor.open} />
          )
        }
      >
        {header}
        <SegmentedControl
          label={t('title')}
          options={sectionOptions}
          value={section}
          onChange={setSection}
        />
        <QueryView query={query} skeleton={GROWTH_SKELETON}>
          {({ entries, milestones }) =>
            section === 'measurements' ? (
              <GrowthMeasurements
                child={child}
                entries={[...vitalEntries, ...entries]}
                onEdit={editor.open}
              />
            ) : (
              <MilestoneChecklist key={child.id} child={child} milestones={milestones} />
            )
          }
        </QueryView>
      </Screen>
      <RecordEditorSheet
        editor={editor}
        config={EDITOR_CONFIG}
        patientId={child.id}
        dob={child.dob}
      />
    </>
  );
}
