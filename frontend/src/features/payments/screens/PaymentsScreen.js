import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { QueryList, Screen } from '@/components';
import { ROUTES } from '@/navigation/routes';

import { usePaymentsQuery } from '../api/paymentQueries';
import { PaymentCard } from '../components/PaymentCard';

export function PaymentsScreen({ navigation }) {
  const { t } = useTranslation('payments');
  const query = usePaymentsQuery();
  return (
    <Screen title={t('list.title')} isScrollable={false}>
      <QueryList
        query={query}
        renderItem={(payment) => <PaymentCard payment={payment} />}
        emptyState={{
          icon: ReceiptText,
          title: t('list.emptyTitle'),
          message: t('list.emptyMessage'),
          action: {
            label: t('appointments:list.emptyAction.patient'),
            onPress: () => navigation.navigate(ROUTES.DOCTOR_SEARCH),
          },
        }}
      />
    </Screen>
  );
}
