import { ROUTES } from '@/navigation/routes';
import { registerLocalDataCleaner } from '@/services/session';

import { TemporaryFileCleanup } from './components/TemporaryFileCleanup';
import { FileViewerScreen } from './screens/FileViewerScreen';
import { deleteAllLocalFiles } from './storedFiles';

registerLocalDataCleaner(deleteAllLocalFiles);

export default {
  screens: [
    {
      name: ROUTES.FILE_VIEWER,
      component: FileViewerScreen,
      audiences: ['patient', 'doctor', 'pharmacist', 'admin', 'onboarding', 'unverified'],
    },
  ],
  SessionComponent: TemporaryFileCleanup,
};
