import { ROUTES } from '@/navigation/routes';

import { DeletionQueueScreen } from './screens/DeletionQueueScreen';
import { DeletionRequestScreen } from './screens/DeletionRequestScreen';

export default {
  screens: [
    {
      name: ROUTES.DELETION_REQUEST,
      component: DeletionRequestScreen,
      audiences: ['patient', 'doctor', 'pharmacist', 'admin', 'onboarding', 'unverified'],
    },
    { name: ROUTES.ADMIN_DELETIONS, component: DeletionQueueScreen, audiences: ['admin'] },
  ],
};
