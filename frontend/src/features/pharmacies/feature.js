import { ROUTES } from '@/navigation/routes';

import { PharmacyProfileEditorScreen } from './screens/PharmacyProfileEditorScreen';

export default {
  screens: [
    {
      name: ROUTES.PHARMACY_PROFILE_EDITOR,
      component: PharmacyProfileEditorScreen,
      audiences: ['pharmacist'],
    },
  ],
};
