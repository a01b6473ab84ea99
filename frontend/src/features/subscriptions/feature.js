import { ROUTES } from '@/navigation/routes';

import { AdminPlanEditorScreen } from './screens/AdminPlanEditorScreen';
import { AdminPlansScreen } from './screens/AdminPlansScreen';
import { AdminSubscriptionsScreen } from './screens/AdminSubscriptionsScreen';
import { PlansScreen } from './screens/PlansScreen';

export default {
  screens: [
    { name: ROUTES.PLANS, component: PlansScreen, audiences: ['patient'] },
    { name: ROUTES.ADMIN_PLANS, component: AdminPlansScreen, audiences: ['admin'] },
    { name: ROUTES.ADMIN_PLAN_EDITOR, component: AdminPlanEditorScreen, audiences: ['admin'] },
    { name: ROUTES.ADMIN_SUBSCRIPTIONS, component: AdminSubscriptionsScreen, audiences: ['admin'] },
  ],
};
