import { ROUTES } from '@/navigation/routes';

import { CheckoutScreen } from './screens/CheckoutScreen';
import { PaymentsScreen } from './screens/PaymentsScreen';
import { ReceiptScreen } from './screens/ReceiptScreen';

export default {
  screens: [
    { name: ROUTES.CHECKOUT, component: CheckoutScreen, audiences: ['patient'] },
    { name: ROUTES.PAYMENTS, component: PaymentsScreen, audiences: ['patient'] },
    { name: ROUTES.RECEIPT, component: ReceiptScreen, audiences: ['patient'] },
  ],
};
