import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryView, Screen, SegmentedControl } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ROUTES } from '@/navigation/routes';

import { useWeeklyHoursQuery } from '../api/scheduleQueries';
import { BlockDatesSheet } from '../components/BlockDatesSheet';
import { BlockedDateList } from '../components/BlockedDateList';
import { PracticeSetupCard } from '../components/PracticeSetupCard';
import { WeekOverview, WeekOverviewSkeleton } from '../components/WeekOverview';

const SECTIONS = ['hours', 'blocked'];

export function ScheduleScreen({ navigation }) {
  const { t } = useTranslation('schedules');
  const hoursQuery = useWeeklyHoursQuery();
  const blockSheet = useDisclosure();
  const [section, setSection] = useState('hours');
  const isHoursSection = section === 'hours';

  const sectionControl = (
    <SegmentedControl
      label={t('title')}
      options={SECTIONS.map((value) => ({ value, label: t(`${value}.title`) }))}
      value={section}
      onChange={setSection}
    />
  );

  return (
    <Screen
      title={t('title')}
      isScrollable={isHoursSection}
      onRefresh={hoursQuery.refetch}
      action={
        <Button
          variant="link"
          size="small"
          label={t('appointments')}
          onPress={() => navigation.navigate(ROUTES.DOCTOR_APPOINTMENTS)}
        />
      }
      footer={
        !isHoursSection && (
          <Button size="large" label={t('block.title')} onPress={blockSheet.open} />
        )
      }
    >
      {isHoursSection ? (
        <>
          {sectionControl}
          <PracticeSetupCard />
          <QueryView query={hoursQuery} skeleton={<WeekOverviewSkeleton />}>
            {({ items }) => <WeekOverview weeklyHours={items} />}
          </QueryView>
        </>
      ) : (
        <>
          <BlockedDateList header={sectionControl} />
          <BlockDatesSheet isOpen={blockSheet.isOpen} onClose={blockSheet.close} />
        </>
      )}
    </Screen>
  );
}
