import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button, getVisibleData, QueryList, Screen, SectionHeader } from '@/components';
import { RecordCard } from '@/features/medicalHistory/components/RecordCard';
import { useRecordEditor } from '@/features/medicalHistory/useRecordEditor';
import { usePatientQuery } from '@/features/patients/api/patientQueries';
import { usePatientSubtitle } from '@/features/patients/usePatientSubtitle';
import { formatDateTime, joinDetails } from '@/i18n/format';

import { useVitalsQuery } from '../api/vitalQueries';
import { UrgentCareNotice } from '../components/UrgentCareNotice';
import { UsualRangeNotice } from '../components/UsualRangeNotice';
import { VitalEditorSheet } from '../components/VitalEditorSheet';
import { VitalRow } from '../components/VitalRow';
import { VitalsSkeleton } from '../components/VitalsSkeleton';
import { VitalTrendCard } from '../components/VitalTrendCard';
import { VITAL_TYPES } from '../vitalTypes';

export function VitalDetailScreen({ route }) {
  const { patientId, type } = route.params;
  const { t } = useTranslation('vitals');
  const dob = getVisibleData(usePatientQuery(patientId))?.dob;
  const subtitle = usePatientSubtitle(patientId);
  const query = useVitalsQuery(patientId, type);
  const editor = useRecordEditor();
  const vitals = getVisibleData(query)?.items;
  const latestVital = vitals?.[0];

  const header = latestVital && (
    <>
      <UrgentCareNotice vital={latestVital} dob={dob} />
      <VitalTrendCard vital={latestVital} dob={dob} />
      <UsualRangeNotice unit={latestVital.unit} dob={dob} />
      <SectionHeader title={t('allReadings')} />
    </>
  );
  return (
    <Screen
      title={t(`types.${type}`)}
      subtitle={subtitle}
      isScrollable={false}
      footer={
        vitals && (
          <Button
            size="large"
            icon={Plus}
            label={t('editor.add')}
            onPress={() => editor.open({ type })}
          />
        )
      }
    >
      <QueryList
        query={query}
        header={header}
        skeleton={<VitalsSkeleton />}
        emptyState={{
          icon: VITAL_TYPES[type].icon,
          title: t('empty.title'),
          message: t('empty.typeMessage'),
        }}
        renderItem={(vital) => (
          <RecordCard record={vital} onEdit={editor.open}>
            {(editIcon) => (
              <VitalRow
                vital={vital}
                dob={dob}
                icon={null}
                editIcon={editIcon}
                subtitle={joinDetails(
                  formatDateTime(vital.takenAt),
                  vital.isFasting && t('fields.fasting'),
                )}
                isFlush
              />
            )}
          </RecordCard>
        )}
      />
      <VitalEditorSheet editor={editor} patientId={patientId} dob={dob} />
    </Screen>
  );
}
