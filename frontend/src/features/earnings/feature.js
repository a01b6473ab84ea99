import { ROUTES } from '@/navigation/routes';

import { EarningsScreen } from './screens/EarningsScreen';

export default {
  screens: [{ name: ROUTES.EARNINGS, component: EarningsScreen, audiences: ['doctor'] }],
};
