import { ROUTES } from '@/navigation/routes';

import { VitalDetailScreen } from './screens/VitalDetailScreen';

export default {
  screens: [
    { name: ROUTES.VITAL_DETAIL, component: VitalDetailScreen, audiences: ['patient', 'doctor'] },
  ],
};
