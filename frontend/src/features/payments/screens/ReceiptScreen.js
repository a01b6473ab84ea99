import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  DetailRow,
  Divider,
  Notice,
  QueryScreen,
  Screen,
  SkeletonList,
  Stack,
  Text,
} from '@/components';
import { useSharePdfMutation } from '@/features/printing/usePrinting';
import { formatMoney } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';

import { usePaymentQuery } from '../api/paymentQueries';
import { PaymentStatusBadge } from '../components/PaymentStatusBadge';
import { PurposeIcon } from '../components/PurposeIcon';
import { listReceiptLines } from '../formatPayment';
import { renderReceiptHtml } from '../receiptHtml';

function ReceiptCard({ payment }) {
  const { t } = useTranslation('payments');
  const { name } = useCurrentUser();
  return (
    <Card gap="lg">
      <Stack gap="sm" align="center">
        <PurposeIcon purpose={payment.purpose} size={64} />
        <Text variant="display">{formatMoney(payment.amountPkr)}</Text>
        <PaymentStatusBadge status={payment.status} />
      </Stack>
      {payment.status !== 'paid' && <Notice message={t(`receipt.notices.${payment.status}`)} />}
      <Divider />
      {listReceiptLines(payment, name).map((line) => (
        <DetailRow key={line.label} {...line} />
      ))}
    </Card>
  );
}

function ShareButton({ payment }) {
  const { t } = useTranslation('payments');
  const { name } = useCurrentUser();
  const sharePdf = useSharePdfMutation();
  const shareReceipt = () =>
    sharePdf.mutate({
      html: renderReceiptHtml(payment, name),
      fileName: `Nabz-receipt-${payment.gatewayRef}.pdf`,
    });
  return (
    <Button
      size="large"
      icon={Share2}
      label={t('receipt.share')}
      isLoading={sharePdf.isPending}
      onPress={shareReceipt}
    />
  );
}

export function ReceiptScreen({ navigation, route }) {
  const { t } = useTranslation('payments');
  const query = usePaymentQuery(route.params.paymentId);
  const openAppointment = (appointmentId) =>
    navigation.navigate(ROUTES.APPOINTMENT_DETAIL, { appointmentId }, { pop: true });
  return (
    <QueryScreen
      query={query}
      title={t('receipt.title')}
      skeleton={<SkeletonList count={1} bodyHeight={280} />}
    >
      {(payment) => (
        <Screen
          title={t('receipt.title')}
          onRefresh={query.refetch}
          footer={payment.paidAt && <ShareButton payment={payment} />}
        >
          <ReceiptCard payment={payment} />
          {payment.purpose === 'consultation' && (
            <Button
              variant="tonal"
              label={t('appointments:viewVisit')}
              onPress={() => openAppointment(payment.refId)}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
