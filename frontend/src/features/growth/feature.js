import { ROUTES } from '@/navigation/routes';

import { ChildGrowthScreen } from './screens/ChildGrowthScreen';

export default {
  screens: [
    { name: ROUTES.CHILD_GROWTH, component: ChildGrowthScreen, audiences: ['patient', 'doctor'] },
  ],
};
