import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { formatMoney } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';

import { useCreatePaymentMutation } from '../api/appointmentQueries';

/** Starts a new payment for a held appointment. It also takes the props of `Button`. */
export function PayButton({ appointment, ...buttonProps }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const createPayment = useCreatePaymentMutation(appointment.id, {
    onSuccess: (payment) => navigation.navigate(ROUTES.CHECKOUT, { paymentId: payment.id }),
  });
  return (
    <Button
      icon={Wallet}
      label={t('pay', { amount: formatMoney(appointment.feePkr) })}
      isLoading={createPayment.isPending}
      onPress={createPayment.mutate}
      {...buttonProps}
    />
  );
}
