import { ROUTES } from '@/navigation/routes';

import { useOrderCountsQuery } from './api/orderQueries';
import { OrderDetailScreen } from './screens/OrderDetailScreen';
import { OrderPrescriptionScreen } from './screens/OrderPrescriptionScreen';
import { PatientOrdersScreen } from './screens/PatientOrdersScreen';
import { PharmacyOrdersScreen } from './screens/PharmacyOrdersScreen';
import { SharePrescriptionScreen } from './screens/SharePrescriptionScreen';

/** New orders, and those whose prescription change awaits acknowledgement. */
function usePendingOrderCount() {
  const counts = useOrderCountsQuery().data;
  return counts ? counts.received + counts.unacknowledged : 0;
}

export default {
  screens: [
    {
      name: ROUTES.PHARMACY_ORDERS,
      component: PharmacyOrdersScreen,
      audiences: ['pharmacist'],
      useBadgeCount: usePendingOrderCount,
    },
    { name: ROUTES.SHARE_PRESCRIPTION, component: SharePrescriptionScreen, audiences: ['patient'] },
    { name: ROUTES.PATIENT_ORDERS, component: PatientOrdersScreen, audiences: ['patient'] },
    {
      name: ROUTES.ORDER_DETAIL,
      component: OrderDetailScreen,
      audiences: ['patient', 'pharmacist'],
    },
    {
      name: ROUTES.ORDER_PRESCRIPTION,
      component: OrderPrescriptionScreen,
      audiences: ['patient', 'pharmacist'],
    },
  ],
};
