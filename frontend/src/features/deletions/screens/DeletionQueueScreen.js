import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, QueryList, Screen, SkeletonList } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { showToast } from '@/services/toasts';

import { useDeletionQueueQuery, useProcessDeletionMutation } from '../api/deletionQueries';
import { DeletionRequestCard } from '../components/DeletionRequestCard';

export function DeletionQueueScreen() {
  const { t } = useTranslation('deletions');
  const query = useDeletionQueueQuery();
  const processRequest = useProcessDeletionMutation();
  const confirmation = useDisclosure();
  const [selection, setSelection] = useState(null);
  // The user can withdraw the request, or another admin complete it, while the sheet is open.
  const isSelectionListed = query.data?.items.some(({ id }) => id === selection?.requestId);

  function selectAction(request, action) {
    setSelection({ requestId: request.id, name: request.name, action });
    confirmation.open();
  }

  function finishAction() {
    confirmation.close();
    showToast(t(`${selection.action}.done`));
  }

  return (
    <Screen title={t('queue.title')} isScrollable={false}>
      <QueryList
        query={query}
        skeleton={<SkeletonList count={2} bodyHeight={150} />}
        renderItem={(request) => (
          <DeletionRequestCard
            request={request}
            onSelectAction={(action) => selectAction(request, action)}
          />
        )}
        emptyState={{
          icon: CircleCheck,
          tone: 'success',
          title: t('queue.empty'),
          message: t('queue.emptyMessage'),
        }}
      />
      {selection && (
        <ConfirmSheet
          isOpen={confirmation.isOpen && isSelectionListed}
          title={t(`${selection.action}.title`)}
          message={t(`${selection.action}.message`, { name: selection.name })}
          confirmLabel={t(`${selection.action}.confirm`)}
          isLoading={processRequest.isPending}
          onConfirm={() => processRequest.mutate(selection, { onSuccess: finishAction })}
          onClose={confirmation.close}
        />
      )}
    </Screen>
  );
}
