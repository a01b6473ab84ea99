import { useTranslation } from 'react-i18next';

import { getVisibleData, QueryView, Screen, SkeletonList } from '@/components';
import { PrescriptionView } from '@/features/prescriptions/components/PrescriptionView';
import { PrintActions } from '@/features/prescriptions/components/PrintActions';

import { useOrderQuery } from '../api/orderQueries';

/** The version of the prescription that the pharmacy has. */
export function OrderPrescriptionScreen({ route }) {
  const { t } = useTranslation('orders');
  const query = useOrderQuery(route.params.orderId);
  const order = getVisibleData(query);
  return (
    <Screen
      title={t('sharedPrescription')}
      subtitle={order && t('title', { number: order.number })}
      action={order && <PrintActions prescription={order.prescription} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonList count={3} bodyHeight={58} />}>
        {({ prescription }) => <PrescriptionView prescription={prescription} />}
      </QueryView>
    </Screen>
  );
}
