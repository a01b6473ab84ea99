import { ROUTES } from '@/navigation/routes';

import { DoctorHomeScreen } from './screens/DoctorHomeScreen';
import { MoreScreen } from './screens/MoreScreen';
import { PatientHomeScreen } from './screens/PatientHomeScreen';

export default {
  screens: [
    { name: ROUTES.PATIENT_HOME, component: PatientHomeScreen, audiences: ['patient'] },
    { name: ROUTES.DOCTOR_HOME, component: DoctorHomeScreen, audiences: ['doctor'] },
    {
      name: ROUTES.MORE,
      component: MoreScreen,
      audiences: ['patient', 'doctor', 'pharmacist', 'admin'],
    },
  ],
};
