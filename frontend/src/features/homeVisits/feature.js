import { ROUTES } from '@/navigation/routes';

import { HomeVisitRequestScreen } from './screens/HomeVisitRequestScreen';

export default {
  screens: [
    { name: ROUTES.HOME_VISIT_REQUEST, component: HomeVisitRequestScreen, audiences: ['patient'] },
  ],
};
