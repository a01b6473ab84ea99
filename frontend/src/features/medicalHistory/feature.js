import { ROUTES } from '@/navigation/routes';

import { MedicalHistoryScreen } from './screens/MedicalHistoryScreen';

export default {
  screens: [
    { name: ROUTES.MEDICAL_HISTORY, component: MedicalHistoryScreen, audiences: ['patient'] },
    { name: ROUTES.PATIENT_HISTORY, component: MedicalHistoryScreen, audiences: ['doctor'] },
  ],
};
