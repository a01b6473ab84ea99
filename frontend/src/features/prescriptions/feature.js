import { ROUTES } from '@/navigation/routes';

import { PrescriptionDetailScreen } from './screens/PrescriptionDetailScreen';
import { PrescriptionEditorScreen } from './screens/PrescriptionEditorScreen';
import { PrescriptionsScreen } from './screens/PrescriptionsScreen';

const audiences = ['patient', 'doctor'];

export default {
  screens: [
    { name: ROUTES.PRESCRIPTIONS, component: PrescriptionsScreen, audiences },
    { name: ROUTES.PRESCRIPTION_DETAIL, component: PrescriptionDetailScreen, audiences },
    {
      name: ROUTES.PRESCRIPTION_EDITOR,
      component: PrescriptionEditorScreen,
      audiences: ['doctor'],
    },
  ],
};
