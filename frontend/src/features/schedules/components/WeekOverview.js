import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Icon,
  ListCard,
  ListItem,
  Notice,
  Row,
  Skeleton,
  SkeletonBlock,
  Stack,
  Text,
} from '@/components';
import { useOwnDoctorProfileQuery } from '@/features/doctors/api/doctorQueries';
import { MODE_ICONS, MODE_TONES } from '@/features/doctors/labels';
import { formatWeekday, joinDetails, joinList } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { spacing } from '@/theme';

import { formatPeriod } from '../formatSchedule';
import { listPeriods, WEEKDAYS_FROM_MONDAY } from '../weeklyHours';

export function WeekOverview({ weeklyHours }) {
  const { t } = useTranslation('schedules');
  return (
    <>
      <UnofferedModeNotice weeklyHours={weeklyHours} />
      <ListCard>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <WeekdayRow key={weekday} weekday={weekday} periods={listPeriods(weeklyHours, weekday)} />
        ))}
      </ListCard>
      <Text variant="caption" color="secondary" isCentered>
        {t('hours.note')}
      </Text>
    </>
  );
}

export function WeekOverviewSkeleton() {
  return (
    <Skeleton>
      <ListCard>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <Stack key={weekday} gap="sm" style={styles.skeletonRow}>
            <SkeletonBlock width="30%" height={16} />
            <SkeletonBlock width="70%" />
          </Stack>
        ))}
      </ListCard>
    </Skeleton>
  );
}

function WeekdayRow({ weekday, periods }) {
  const { t } = useTranslation('schedules');
  const navigation = useNavigation();
  return (
    <ListItem
      title={formatWeekday(weekday)}
      subtitle={periods.length === 0 && t('hours.dayOff')}
      onPress={() => navigation.navigate(ROUTES.WEEKLY_HOURS_EDITOR, { weekday })}
    >
      {periods.map((period, index) => (
        <Row key={index} gap="sm" style={styles.period}>
          <Row
            role="img"
            aria-label={joinList(period.modes.map((mode) => t(`common:modes.${mode}`)))}
            gap="xs"
          >
            {period.modes.map((mode) => (
              <Icon key={mode} icon={MODE_ICONS[mode]} size={15} color={MODE_TONES[mode]} />
            ))}
          </Row>
          <Text variant="small" color="secondary" fill>
            {joinDetails(
              formatPeriod(period),
              t('common:format.minutes', { count: period.durationMin }),
            )}
          </Text>
        </Row>
      ))}
    </ListItem>
  );
}

function UnofferedModeNotice({ weeklyHours }) {
  const { t } = useTranslation('schedules');
  const navigation = useNavigation();
  const { data: profile } = useOwnDoctorProfileQuery();
  if (!profile?.fee) return null;
  const unofferedHours = weeklyHours.find(({ mode }) => !profile.modes.includes(mode));
  if (!unofferedHours) return null;
  return (
    <Notice
      tone="warning"
      message={t(`hours.notOffered.${unofferedHours.mode}`)}
      action={{
        label: t('hours.editProfile'),
        onPress: () => navigation.navigate(ROUTES.DOCTOR_PROFILE_EDITOR),
      }}
    />
  );
}

const styles = StyleSheet.create({
  period: { marginTop: spacing.xs },
  skeletonRow: { paddingVertical: spacing.lg },
});
