import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListItem, ProgressSteps } from '@/components';
import { useOwnDoctorProfileQuery } from '@/features/doctors/api/doctorQueries';
import { ROUTES } from '@/navigation/routes';

import { useWeeklyHoursQuery } from '../api/scheduleQueries';

// The first step is verification, which an active doctor has completed.
const STEP_COUNT = 3;
const PROFILE_STEP = {
  name: 'profile',
  icon: Stethoscope,
  routeName: ROUTES.DOCTOR_PROFILE_EDITOR,
};
const HOURS_STEP = {
  name: 'hours',
  icon: CalendarClock,
  routeName: ROUTES.WEEKLY_HOURS_EDITOR,
  params: { weekday: 1 },
};

function listRemainingSteps(profile, weeklyHours) {
  const offersOnlyHomeVisits = profile.modes.length === 1 && profile.modes[0] === 'home';
  return [
    profile.fee === null && PROFILE_STEP,
    weeklyHours.length === 0 && !offersOnlyHomeVisits && HOURS_STEP,
  ].filter(Boolean);
}

/** The next step before patients can book a new doctor. It shows nothing once they can. */
export function PracticeSetupCard() {
  const { t } = useTranslation('schedules');
  const navigation = useNavigation();
  const { data: profile } = useOwnDoctorProfileQuery();
  const { data: hours } = useWeeklyHoursQuery();
  const steps = profile && hours ? listRemainingSteps(profile, hours.items) : [];
  if (steps.length === 0) return null;

  const { name, icon, routeName, params } = steps[0];
  return (
    <Card>
      <ListItem
        isFlush
        icon={icon}
        title={t(`setup.${name}.title`)}
        subtitle={t(`setup.${name}.message`)}
      />
      <ProgressSteps
        label={t('setup.progress')}
        stepCount={STEP_COUNT}
        completedCount={STEP_COUNT - steps.length}
      />
      <Button
        label={t(`setup.${name}.action`)}
        onPress={() => navigation.navigate(routeName, params)}
      />
    </Card>
  );
}
