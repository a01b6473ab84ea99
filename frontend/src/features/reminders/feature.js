import { ROUTES } from '@/navigation/routes';

import { DueReminderBanner } from './components/DueReminderBanner';
import { ReminderSync } from './components/ReminderSync';
import { DoseHistoryScreen } from './screens/DoseHistoryScreen';
import { ReminderSettingsScreen } from './screens/ReminderSettingsScreen';
import { TodaysDosesScreen } from './screens/TodaysDosesScreen';

export default {
  screens: [
    { name: ROUTES.TODAYS_DOSES, component: TodaysDosesScreen, audiences: ['patient'] },
    { name: ROUTES.DOSE_HISTORY, component: DoseHistoryScreen, audiences: ['patient', 'doctor'] },
    {
      name: ROUTES.REMINDER_SETTINGS,
      component: ReminderSettingsScreen,
      audiences: ['patient', 'doctor', 'pharmacist'],
    },
  ],
  SessionComponent: ReminderSync,
  ScreenBanner: DueReminderBanner,
};
