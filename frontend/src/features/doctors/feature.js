import { ROUTES } from '@/navigation/routes';

import { DoctorProfileEditorScreen } from './screens/DoctorProfileEditorScreen';
import { DoctorProfileScreen } from './screens/DoctorProfileScreen';
import { DoctorSearchScreen } from './screens/DoctorSearchScreen';

export default {
  screens: [
    { name: ROUTES.DOCTOR_SEARCH, component: DoctorSearchScreen, audiences: ['patient'] },
    { name: ROUTES.DOCTOR_PROFILE, component: DoctorProfileScreen, audiences: ['patient'] },
    {
      name: ROUTES.DOCTOR_PROFILE_EDITOR,
      component: DoctorProfileEditorScreen,
      audiences: ['doctor'],
    },
  ],
};
