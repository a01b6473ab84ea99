import { ROUTES } from '@/navigation/routes';

import { AppointmentDetailScreen } from './screens/AppointmentDetailScreen';
import { AppointmentsScreen } from './screens/AppointmentsScreen';
import { BookingScreen } from './screens/BookingScreen';
import { RescheduleScreen } from './screens/RescheduleScreen';

export default {
  screens: [
    { name: ROUTES.BOOKING, component: BookingScreen, audiences: ['patient'] },
    { name: ROUTES.RESCHEDULE, component: RescheduleScreen, audiences: ['patient'] },
    { name: ROUTES.APPOINTMENTS, component: AppointmentsScreen, audiences: ['patient'] },
    { name: ROUTES.DOCTOR_APPOINTMENTS, component: AppointmentsScreen, audiences: ['doctor'] },
    {
      name: ROUTES.APPOINTMENT_DETAIL,
      component: AppointmentDetailScreen,
      audiences: ['patient', 'doctor'],
    },
  ],
};
