import { ROUTES } from '@/navigation/routes';

import { UpdateBanner } from './components/UpdateBanner';
import { UpdateGate } from './components/UpdateGate';
import { AppVersionEditorScreen } from './screens/AppVersionEditorScreen';

export default {
  screens: [
    { name: ROUTES.ADMIN_APP_VERSION, component: AppVersionEditorScreen, audiences: ['admin'] },
  ],
  ScreenBanner: UpdateBanner,
  AppGate: UpdateGate,
};
