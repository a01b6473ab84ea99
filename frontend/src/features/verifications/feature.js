import { ROUTES } from '@/navigation/routes';

import { usePendingVerificationCount } from './api/verificationQueries';
import { VerificationFormScreen } from './screens/VerificationFormScreen';
import { VerificationQueueScreen } from './screens/VerificationQueueScreen';
import { VerificationReviewScreen } from './screens/VerificationReviewScreen';
import { VerificationStatusScreen } from './screens/VerificationStatusScreen';

export default {
  screens: [
    {
      name: ROUTES.VERIFICATION_STATUS,
      component: VerificationStatusScreen,
      audiences: ['unverified'],
    },
    {
      name: ROUTES.VERIFICATION_FORM,
      component: VerificationFormScreen,
      audiences: ['unverified', 'doctor', 'pharmacist'],
    },
    {
      name: ROUTES.VERIFICATION_QUEUE,
      component: VerificationQueueScreen,
      audiences: ['admin'],
      useBadgeCount: usePendingVerificationCount,
    },
    { name: ROUTES.VERIFICATION_REVIEW, component: VerificationReviewScreen, audiences: ['admin'] },
  ],
};
