import { ROUTES } from '@/navigation/routes';

import { WizardScreen } from './screens/WizardScreen';

export default {
  screens: [
    { name: ROUTES.ONBOARDING, component: WizardScreen, audiences: ['onboarding'] },
    { name: ROUTES.PATIENT_WIZARD, component: WizardScreen, audiences: ['patient', 'doctor'] },
  ],
};
