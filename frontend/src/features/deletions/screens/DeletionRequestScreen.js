import Clock from 'lucide-react-native/icons/clock';
import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, Notice, QueryView, Screen, SkeletonList, Text } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDate } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';
import { showToast } from '@/services/toasts';
import { toPakistanDate } from '@/utils/dates';

import {
  useOwnDeletionRequestQuery,
  useRequestDeletionMutation,
  useWithdrawDeletionMutation,
} from '../api/deletionQueries';
import { DeletionConsequences } from '../components/DeletionConsequences';

export function DeletionRequestScreen({ navigation }) {
  const { t } = useTranslation('deletions');
  const { role, patientId } = useCurrentUser();
  const query = useOwnDeletionRequestQuery();
  const requestDeletion = useRequestDeletionMutation();
  const withdrawRequest = useWithdrawDeletionMutation();
  const confirmation = useDisclosure();
  const request = query.data?.request;

  const footer = request ? (
    <Button
      size="large"
      label={t('request.withdraw')}
      isLoading={withdrawRequest.isPending}
      onPress={() =>
        withdrawRequest.mutate(request.id, { onSuccess: () => showToast(t('request.withdrawn')) })
      }
    />
  ) : (
    <Button size="large" variant="danger" label={t('request.action')} onPress={confirmation.open} />
  );

  function finishRequest() {
    confirmation.close();
    showToast(t('request.sent'));
  }

  return (
    <Screen title={t('request.title')} onRefresh={query.refetch} footer={query.data && footer}>
      <QueryView query={query} skeleton={<SkeletonList count={3} bodyHeight={70} />}>
        {() => (
          <>
            {request ? (
              <Notice
                tone="warning"
                icon={Clock}
                title={t('request.openTitle', { date: formatDate(toPakistanDate(request.dueAt)) })}
                message={t('request.openMessage')}
              />
            ) : (
              <Text color="secondary">{t('request.introduction')}</Text>
            )}
            {patientId && (
              <Notice
                icon={FileDown}
                message={t('request.saveCopy')}
                action={{
                  label: t('request.saveCopyAction'),
                  onPress: () => navigation.navigate(ROUTES.RECORD_SUMMARY),
                }}
              />
            )}
            <DeletionConsequences role={role} />
          </>
        )}
      </QueryView>
      <ConfirmSheet
        // A live update can bring the request although its reply was lost.
        isOpen={confirmation.isOpen && !request}
        title={t('request.confirmTitle')}
        message={t('request.confirmMessage')}
        confirmLabel={t('request.confirm')}
        cancelLabel={t('request.keep')}
        isLoading={requestDeletion.isPending}
        onConfirm={() => requestDeletion.mutate(undefined, { onSuccess: finishRequest })}
        onClose={confirmation.close}
        onClosed={confirmation.close}
      />
    </Screen>
  );
}
