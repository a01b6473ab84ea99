import { ROUTES } from '@/navigation/routes';

import { ClaimRecordScreen } from './screens/ClaimRecordScreen';
import { FamilyScreen } from './screens/FamilyScreen';
import { PatientEditorScreen } from './screens/PatientEditorScreen';

export default {
  screens: [
    { name: ROUTES.FAMILY, component: FamilyScreen, audiences: ['patient'] },
    {
      name: ROUTES.PATIENT_EDITOR,
      component: PatientEditorScreen,
      audiences: ['patient', 'doctor'],
    },
    {
      name: ROUTES.CLAIM_RECORD,
      component: ClaimRecordScreen,
      audiences: ['patient', 'onboarding'],
    },
  ],
};
