import { ROUTES } from '@/navigation/routes';

import { NotificationSync } from './components/NotificationSync';
import { NotificationsScreen } from './screens/NotificationsScreen';

export default {
  screens: [
    {
      name: ROUTES.NOTIFICATIONS,
      component: NotificationsScreen,
      audiences: ['patient', 'doctor', 'pharmacist', 'admin'],
    },
  ],
  SessionComponent: NotificationSync,
};
