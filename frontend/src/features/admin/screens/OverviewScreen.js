import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChipGroup,
  getVisibleData,
  HeroHeading,
  HeroScreen,
  IconButton,
  QueryView,
  SectionHeader,
  Sheet,
  SkeletonList,
} from '@/components';
import { NotificationBell } from '@/features/notifications/components/NotificationBell';
import { useDisclosure } from '@/hooks/useDisclosure';

import { useAttentionSummaryQuery, useMetricsQuery } from '../api/overviewQueries';
import { AttentionList } from '../components/AttentionList';
import { MetricCharts } from '../components/MetricCharts';
import { MetricTiles, MetricTilesSkeleton } from '../components/MetricTiles';

const DAY_COUNTS = [7, 30, 90];

export function OverviewScreen() {
  const { t } = useTranslation('admin');
  const [dayCount, setDayCount] = useState(DAY_COUNTS[0]);
  const periodSheet = useDisclosure();
  const metricsQuery = useMetricsQuery(dayCount);
  const attentionQuery = useAttentionSummaryQuery();
  const metrics = getVisibleData(metricsQuery);
  const refetchOverview = () => Promise.all([metricsQuery.refetch(), attentionQuery.refetch()]);
  // One error state then stands for both.
  const haveBothQueriesFailed = [metricsQuery, attentionQuery].every(
    (query) => !getVisibleData(query) && !query.isFetching,
  );

  function selectPeriod(value) {
    setDayCount(value);
    periodSheet.close();
  }

  const actions = (
    <>
      <IconButton
        variant="hero"
        icon={Calendar}
        label={t('overview.choosePeriod')}
        onPress={periodSheet.open}
      />
      <NotificationBell />
    </>
  );
  return (
    <HeroScreen
      hero={
        <HeroHeading
          caption={t('overview.period', { dayCount })}
          title={t('overview.title')}
          actions={actions}
        />
      }
      onRefresh={refetchOverview}
    >
      <QueryView
        query={{ ...metricsQuery, refetch: refetchOverview }}
        skeleton={<MetricTilesSkeleton />}
        isCompact
      >
        {() => <MetricTiles metrics={metrics} />}
      </QueryView>
      {!haveBothQueriesFailed && (
        <>
          <SectionHeader title={t('attention.title')} />
          <QueryView query={attentionQuery} skeleton={<SkeletonList count={2} />} isCompact>
            {(summary) => <AttentionList summary={summary} />}
          </QueryView>
        </>
      )}
      {metrics && <MetricCharts metrics={metrics} />}
      <Sheet
        title={t('overview.choosePeriod')}
        isOpen={periodSheet.isOpen}
        onClose={periodSheet.close}
      >
        <ChipGroup
          label={t('overview.choosePeriod')}
          options={DAY_COUNTS.map((value) => ({
            value,
            label: t('overview.period', { dayCount: value }),
          }))}
          value={dayCount}
          onChange={selectPeriod}
        />
      </Sheet>
    </HeroScreen>
  );
}
