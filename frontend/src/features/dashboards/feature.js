import { ROUTES } from '@/navigation/routes';

import { MoreScreen } from './screens/MoreScreen';

export default {
  screens: [
    {
      name: ROUTES.MORE,
      component: MoreScreen,
      audiences: ['patient', 'doctor', 'pharmacist', 'admin'],
    },
  ],
};
