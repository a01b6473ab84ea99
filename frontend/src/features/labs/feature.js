import { ROUTES } from '@/navigation/routes';

import { LabOrderDetailScreen } from './screens/LabOrderDetailScreen';
import { LabOrderEditorScreen } from './screens/LabOrderEditorScreen';
import { LabOrdersScreen } from './screens/LabOrdersScreen';
import { LabResultEditorScreen } from './screens/LabResultEditorScreen';

const audiences = ['patient', 'doctor'];

export default {
  screens: [
    { name: ROUTES.LAB_ORDERS, component: LabOrdersScreen, audiences: ['patient'] },
    { name: ROUTES.LAB_ORDER_DETAIL, component: LabOrderDetailScreen, audiences },
    { name: ROUTES.LAB_RESULT_EDITOR, component: LabResultEditorScreen, audiences },
    { name: ROUTES.LAB_ORDER_EDITOR, component: LabOrderEditorScreen, audiences: ['doctor'] },
  ],
};
