import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';

import {
  Card,
  IconButton,
  ListCard,
  ListItem,
  ProgressSteps,
  QueryView,
  Screen,
  SectionHeader,
  SkeletonList,
} from '@/components';
import { NotificationPermissionBanner } from '@/features/notifications/components/NotificationPermissionBanner';
import { usePatientQuery } from '@/features/patients/api/patientQueries';
import { useNow } from '@/hooks/useNow';
import { formatDateWithWeekday } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { selectActivePatient, useActivePatientId } from '@/services/activePatient';
import { toPakistanDate } from '@/utils/dates';

import { useTodaysDosesQuery } from '../api/doseQueries';
import { DoseListCard } from '../components/DoseListCard';
import { NoDosesState } from '../components/NoDosesState';
import { selectTodaysDoses } from '../doseLog';

function ProgressCard({ doses, today }) {
  const { t } = useTranslation('reminders');
  const todaysDoses = doses.filter((dose) => dose.date === today);
  const total = todaysDoses.length;
  const taken = todaysDoses.filter((dose) => dose.status === 'taken').length;
  if (total === 0) return null;
  const label = t('takenCount', { taken, total });
  return (
    <Card>
      <ListItem
        icon={taken === total ? CircleCheckBig : Pill}
        tone={taken === total ? 'success' : 'primary'}
        title={label}
        subtitle={formatDateWithWeekday(today, 'long')}
        isFlush
      />
      <ProgressSteps label={label} stepCount={total} completedCount={taken} />
    </Card>
  );
}

function TodaysDoses({ patientId, log, children }) {
  const { t } = useTranslation('reminders');
  const now = useNow();
  const { doses, otherMedications } = selectTodaysDoses(log, now);
  if (doses.length + otherMedications.length === 0) return <NoDosesState patientId={patientId} />;
  return (
    <>
      <NotificationPermissionBanner message={t('permissionPurpose')} />
      <ProgressCard doses={doses} today={toPakistanDate(now)} />
      {doses.length > 0 && <DoseListCard doses={doses} now={now} />}
      {otherMedications.length > 0 && (
        <>
          <SectionHeader title={t('today.otherMedications')} />
          <DoseListCard otherMedications={otherMedications} />
        </>
      )}
      {children}
    </>
  );
}

export function TodaysDosesScreen({ navigation, route }) {
  const { t } = useTranslation('reminders');
  const activePatientId = useActivePatientId();
  const patientId = route.params?.patientId ?? activePatientId;
  const patient = usePatientQuery(patientId).data;
  const query = useTodaysDosesQuery(patientId);
  // A reminder opens this screen, so a cached dose shows only when the server cannot be reached.
  const isAwaitingFreshData = query.isFetching && !query.isFetchedAfterMount;

  function openAllMedications() {
    selectActivePatient(patientId);
    navigation.popTo(ROUTES.TABS, {
      screen: ROUTES.MEDICAL_HISTORY,
      params: { section: 'medications' },
    });
  }

  return (
    <Screen
      title={t('today.title')}
      subtitle={patient?.name}
      action={
        <IconButton
          icon={AlarmClock}
          label={t('settings.title')}
          onPress={() => navigation.navigate(ROUTES.REMINDER_SETTINGS)}
        />
      }
      offlineMessage={query.data && t('today.offline')}
      onRefresh={query.refetch}
    >
      {isAwaitingFreshData ? (
        <SkeletonList />
      ) : (
        <QueryView query={query}>
          {(log) => (
            <TodaysDoses patientId={patientId} log={log}>
              <ListCard>
                <ListItem
                  icon={CalendarCheck}
                  tone="info"
                  title={t('history.title')}
                  onPress={() => navigation.navigate(ROUTES.DOSE_HISTORY, { patientId })}
                />
                <ListItem
                  icon={ClipboardList}
                  tone="accent"
                  title={t('today.allMedications')}
                  onPress={openAllMedications}
                />
              </ListCard>
            </TodaysDoses>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
