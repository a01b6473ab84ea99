import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ConfirmSheet, Row } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { showToast } from '@/services/toasts';

import { AcceptSheet } from './AcceptSheet';
import { useAnswerHomeVisitMutation } from '../api/homeVisitQueries';

/** The doctor's two answers to a home request. `variant` styles the accepting one. */
export function AnswerButtons({ appointment, size, variant = 'tonal' }) {
  const { t } = useTranslation('homeVisits');
  const acceptSheet = useDisclosure();
  const declineSheet = useDisclosure();
  const decline = useAnswerHomeVisitMutation(appointment.id, 'decline', {
    onSuccess() {
      declineSheet.close();
      showToast(t('decline.done'));
    },
  });
  return (
    <>
      <Row gap="sm" align="stretch" wrap>
        <Button
          fill
          size={size}
          variant="neutral"
          label={t('decline.action')}
          onPress={declineSheet.open}
        />
        <Button
          fill
          size={size}
          variant={variant}
          label={t('accept.title')}
          style={styles.accept}
          onPress={acceptSheet.open}
        />
      </Row>
      <AcceptSheet
        appointment={appointment}
        isOpen={acceptSheet.isOpen}
        onClose={acceptSheet.close}
      />
      <ConfirmSheet
        title={t('decline.title')}
        message={t('decline.message')}
        confirmLabel={t('decline.confirm')}
        isOpen={declineSheet.isOpen}
        isLoading={decline.isPending}
        onConfirm={decline.mutate}
        onClose={declineSheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({ accept: { flexGrow: 1.4 } });
