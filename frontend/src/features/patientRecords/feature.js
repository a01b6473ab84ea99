import { ROUTES } from '@/navigation/routes';

import { DoctorPatientsScreen } from './screens/DoctorPatientsScreen';
import { PatientProfileScreen } from './screens/PatientProfileScreen';
import { RecordAccessLogScreen } from './screens/RecordAccessLogScreen';

export default {
  screens: [
    { name: ROUTES.DOCTOR_PATIENTS, component: DoctorPatientsScreen, audiences: ['doctor'] },
    { name: ROUTES.PATIENT_PROFILE, component: PatientProfileScreen, audiences: ['doctor'] },
    { name: ROUTES.RECORD_ACCESS_LOG, component: RecordAccessLogScreen, audiences: ['patient'] },
  ],
};
