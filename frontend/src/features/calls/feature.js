import { ROUTES } from '@/navigation/routes';

import { CallBar } from './components/CallBar';
import { CallLifecycle } from './components/CallLifecycle';
import { CallScreen } from './screens/CallScreen';

export default {
  screens: [{ name: ROUTES.CALL, component: CallScreen, audiences: ['patient', 'doctor'] }],
  SessionComponent: CallLifecycle,
  ScreenBanner: CallBar,
};
