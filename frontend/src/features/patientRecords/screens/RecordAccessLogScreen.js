import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { getVisibleData, Notice, QueryList, Screen, SkeletonList } from '@/components';
import { CompactProfileSwitcher } from '@/features/patients/components/ProfileSwitcher';
import { usePatientSubtitle } from '@/features/patients/usePatientSubtitle';
import { useActivePatientId } from '@/services/activePatient';

import { useAccessLogQuery } from '../api/patientRecordQueries';
import { DayGroupedItem } from '../components/DayGroupedItem';
import { RecordAccessCard } from '../components/RecordAccessCard';
import { groupRecordAccesses } from '../groupRecordAccesses';

export function RecordAccessLogScreen() {
  const { t } = useTranslation('patientRecords');
  const patientId = useActivePatientId();
  const subtitle = usePatientSubtitle(patientId);
  const query = useAccessLogQuery(patientId);
  const groups = groupRecordAccesses(getVisibleData(query)?.items ?? []);
  return (
    <Screen
      title={t('accessLog.title')}
      subtitle={subtitle}
      action={<CompactProfileSwitcher />}
      isScrollable={false}
    >
      <QueryList
        query={query}
        data={groups}
        header={<Notice tone="primary" icon={ShieldCheck} message={t('accessLog.intro')} />}
        skeleton={<SkeletonList count={3} bodyHeight={44} />}
        emptyState={{
          icon: Eye,
          title: t('accessLog.emptyTitle'),
          message: t('accessLog.emptyMessage'),
        }}
        renderItem={(group, index) => (
          <DayGroupedItem at={group.lastAt} previousAt={groups[index - 1]?.lastAt}>
            <RecordAccessCard group={group} />
          </DayGroupedItem>
        )}
      />
    </Screen>
  );
}
