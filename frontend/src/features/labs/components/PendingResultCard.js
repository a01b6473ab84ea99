import Hourglass from 'lucide-react-native/icons/hourglass';
import TestTube from 'lucide-react-native/icons/test-tube';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState } from '@/components';
import { showToast } from '@/services/toasts';

import { useMarkSampleTakenMutation } from '../api/labQueries';

export function PendingResultCard({ labOrder }) {
  const { t } = useTranslation('labs');
  const markSampleTaken = useMarkSampleTakenMutation(labOrder.id, () =>
    showToast(t('detail.sampleMarked')),
  );
  const sampleAction = {
    variant: 'tonal',
    icon: TestTube,
    label: t('detail.markSampleTaken'),
    isLoading: markSampleTaken.isPending,
    onPress: markSampleTaken.mutate,
  };
  return (
    <Card>
      <EmptyState
        icon={Hourglass}
        tone="info"
        title={t('detail.waitingTitle')}
        message={t('detail.waitingMessage')}
        action={labOrder.status === 'ordered' && sampleAction}
        isCompact
      />
    </Card>
  );
}
