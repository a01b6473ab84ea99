import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';

import { QueryList, Screen, SkeletonList } from '@/components';
import { ROUTES } from '@/navigation/routes';

import { useOrdersQuery } from '../api/orderQueries';
import { OrderCard } from '../components/OrderCard';

export function PatientOrdersScreen({ navigation }) {
  const { t } = useTranslation('orders');
  return (
    <Screen title={t('list.title')} isScrollable={false}>
      <QueryList
        query={useOrdersQuery()}
        skeleton={<SkeletonList bodyHeight={24} />}
        emptyState={{
          icon: Package,
          title: t('list.emptyTitle'),
          message: t('list.emptyMessage'),
          action: {
            label: t('list.openPrescriptions'),
            onPress: () => navigation.navigate(ROUTES.PRESCRIPTIONS),
          },
        }}
        renderItem={(order) => <OrderCard order={order} />}
      />
    </Screen>
  );
}
