import { ROUTES } from '@/navigation/routes';

import { useUnreadMessageCount } from './api/chatQueries';
import { ChatSync } from './components/ChatSync';
import { ThreadScreen } from './screens/ThreadScreen';
import { ThreadsScreen } from './screens/ThreadsScreen';

const audiences = ['patient', 'doctor', 'pharmacist'];

export default {
  screens: [
    {
      name: ROUTES.THREADS,
      component: ThreadsScreen,
      audiences,
      useBadgeCount: useUnreadMessageCount,
    },
    { name: ROUTES.THREAD, component: ThreadScreen, audiences },
  ],
  SessionComponent: ChatSync,
};
