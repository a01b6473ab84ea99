import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Card,
  getVisibleData,
  ListItem,
  Notice,
  QueryView,
  Screen,
  SkeletonList,
  Text,
} from '@/components';
import { CompactProfileSwitcher } from '@/features/patients/components/ProfileSwitcher';
import { useActivePatientId } from '@/services/activePatient';

import { useRecordSummaryQuery } from '../api/recordSummaryQueries';
import { SummaryExportButtons } from '../components/SummaryExportButtons';
import { SummarySectionCard } from '../components/SummarySectionCard';
import { buildSummarySections, formatPatientDetails } from '../summarySections';

export function RecordSummaryScreen() {
  const { t } = useTranslation('settings');
  const query = useRecordSummaryQuery(useActivePatientId());
  const record = getVisibleData(query);
  return (
    <Screen
      title={t('summary.title')}
      action={<CompactProfileSwitcher />}
      onRefresh={query.refetch}
      footer={record && <SummaryExportButtons record={record} />}
    >
      <QueryView query={query} skeleton={<SkeletonList bodyHeight={60} />}>
        {({ patient }) => (
          <>
            <Text color="secondary">{t('summary.introduction')}</Text>
            <Notice icon={LockOpen} message={t('summary.privacy')} />
            <Card>
              <ListItem
                isFlush
                leading={<Avatar name={patient.name} />}
                title={patient.name}
                subtitle={formatPatientDetails(patient)}
              />
            </Card>
            {buildSummarySections(record).map((section) => (
              <SummarySectionCard key={section.name} section={section} />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
