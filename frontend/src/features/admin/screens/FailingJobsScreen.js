import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { Button, Card, DetailRow, ListItem, QueryList, Screen, SkeletonList } from '@/components';
import { formatDateTime } from '@/i18n/format';
import { showToast } from '@/services/toasts';

import { useFailingJobsQuery, useRetryJobMutation } from '../api/jobQueries';

const ICON_BY_JOB_KIND = {
  refund_payment: Wallet,
  inquire_charge: Wallet,
  send_mail: Mail,
  send_reset_code: Mail,
  send_fallback_mail: Mail,
  send_push: Bell,
  send_feed_notifications: Bell,
  delete_file_content: FileX,
  other: RefreshCw,
};

export function FailingJobsScreen() {
  const { t } = useTranslation('admin');
  return (
    <Screen title={t('jobs.title')} isScrollable={false}>
      <QueryList
        query={useFailingJobsQuery()}
        skeleton={<SkeletonList count={3} bodyHeight={100} />}
        renderItem={(job) => <FailingJobCard key={job.id} job={job} />}
        emptyState={{
          icon: CircleCheck,
          tone: 'success',
          title: t('jobs.empty'),
          message: t('jobs.emptyMessage'),
        }}
      />
    </Screen>
  );
}

function FailingJobCard({ job }) {
  const { t } = useTranslation('admin');
  const retryJob = useRetryJobMutation();
  const kind = job.kind in ICON_BY_JOB_KIND ? job.kind : 'other';
  return (
    <Card>
      <ListItem
        isFlush
        icon={ICON_BY_JOB_KIND[kind]}
        tone="danger"
        title={t(`jobs.kinds.${kind}`)}
        subtitle={t('jobs.attempts', { count: job.attemptCount })}
      />
      <DetailRow label={t('jobs.since')} value={formatDateTime(job.createdAt)} />
      <DetailRow label={t('jobs.nextAttempt')} value={formatDateTime(job.nextAttemptAt)} />
      <Button
        variant="tonal"
        icon={RefreshCw}
        label={t('jobs.retry')}
        isLoading={retryJob.isPending}
        onPress={() =>
          retryJob.mutate(job.id, { onSuccess: () => showToast(t('jobs.retrying'), 'info') })
        }
      />
    </Card>
  );
}
