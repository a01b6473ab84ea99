import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, Row } from '@/components';
import { ReasonSheet } from '@/features/admin/components/ReasonSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { showToast } from '@/services/toasts';

import { useDecideVerificationMutation } from '../api/verificationQueries';

const COMMON_REASONS = ['unreadable', 'mismatch', 'expired'];

export function DecisionButtons({ review: { user, submission }, onDecided }) {
  const { t } = useTranslation('verifications');
  const approveSheet = useDisclosure();
  const rejectSheet = useDisclosure();
  const decide = useDecideVerificationMutation(user.id, submission.version, finishDecision);

  function finishDecision(decision) {
    approveSheet.close();
    showToast(t(`${decision}.done`));
    onDecided();
  }

  return (
    <Row gap="sm" wrap>
      <Button
        fill
        size="large"
        variant="danger"
        label={t('reject.action')}
        onPress={rejectSheet.open}
      />
      <Button fill size="large" label={t('approve.action')} onPress={approveSheet.open} />
      <ReasonSheet
        isOpen={rejectSheet.isOpen}
        isDestructive
        title={t('reject.title')}
        message={t('reject.message', { name: user.name })}
        suggestions={COMMON_REASONS.map((name) => ({
          label: t(`reject.reasons.${name}.label`),
          text: t(`reject.reasons.${name}.text`, { lng: user.language }),
        }))}
        hint={t('reject.hint')}
        confirmLabel={t('reject.confirm')}
        onSubmit={(reason) => decide.mutateAsync({ decision: 'reject', reason })}
        onClose={rejectSheet.close}
      />
      <ConfirmSheet
        isOpen={approveSheet.isOpen}
        isDestructive={false}
        title={t('approve.title')}
        message={t(`approve.message.${user.role}`, {
          name: user.name,
          licenceNo: submission.licenceNo,
        })}
        confirmLabel={t('approve.confirm')}
        isLoading={decide.isPending}
        onConfirm={() => decide.mutate({ decision: 'approve' })}
        onClose={approveSheet.close}
      />
    </Row>
  );
}
