import { ROUTES } from '@/navigation/routes';

import { MedicationDetailScreen } from './screens/MedicationDetailScreen';
import { MedicationEditorScreen } from './screens/MedicationEditorScreen';

const audiences = ['patient', 'doctor'];

export default {
  screens: [
    { name: ROUTES.MEDICATION_DETAIL, component: MedicationDetailScreen, audiences },
    { name: ROUTES.MEDICATION_EDITOR, component: MedicationEditorScreen, audiences },
  ],
};
