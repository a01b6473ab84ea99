import { ROUTES } from '@/navigation/routes';

import { ScheduleScreen } from './screens/ScheduleScreen';
import { WeeklyHoursEditorScreen } from './screens/WeeklyHoursEditorScreen';

export default {
  screens: [
    { name: ROUTES.SCHEDULE, component: ScheduleScreen, audiences: ['doctor'] },
    { name: ROUTES.WEEKLY_HOURS_EDITOR, component: WeeklyHoursEditorScreen, audiences: ['doctor'] },
  ],
};
