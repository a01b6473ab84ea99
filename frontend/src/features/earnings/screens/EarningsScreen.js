import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  LiveText,
  QueryList,
  QueryView,
  Row,
  Screen,
  SectionHeader,
  SegmentedControl,
  SkeletonList,
} from '@/components';
import { BOOKING_HORIZON_DAYS } from '@/features/schedules/api/scheduleQueries';
import { addDaysToDate, getToday } from '@/utils/dates';

import { useEarningsQuery, usePaidConsultationsQuery } from '../api/earningsQueries';
import { EarningsSummary } from '../components/EarningsSummary';
import { PaidConsultationCard } from '../components/PaidConsultationCard';
import { formatPeriod } from '../formatEarnings';
import { addPeriods, getPeriodStart, PERIODS } from '../periods';

export function EarningsScreen() {
  const { t } = useTranslation('earnings');
  const [{ period, offset }, setSelection] = useState({ period: 'month', offset: 0 });
  const date = addPeriods(period, getPeriodStart(period, getToday()), offset);
  const earningsQuery = useEarningsQuery({ period, date });
  const consultationsQuery = usePaidConsultationsQuery({ period, date });
  // A visit can be paid for this far ahead.
  const hasNextPeriod =
    addPeriods(period, date, 1) <= addDaysToDate(getToday(), BOOKING_HORIZON_DAYS);
  // Without consultations, the list's own empty or failed state stands for the whole screen.
  const hasSummary = consultationsQuery.isLoading || consultationsQuery.data?.items.length > 0;
  const refetchAll = () => Promise.all([earningsQuery.refetch(), consultationsQuery.refetch()]);

  const header = (
    <>
      <SegmentedControl
        label={t('period')}
        options={PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
        value={period}
        onChange={(value) => setSelection({ period: value, offset: 0 })}
      />
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t('previous')}
          onPress={() => setSelection({ period, offset: offset - 1 })}
          isDirectional
        />
        <LiveText variant="bodyStrong" isCentered fill>
          {formatPeriod(period, date)}
        </LiveText>
        <IconButton
          icon={ChevronRight}
          label={t('next')}
          isDisabled={!hasNextPeriod}
          onPress={() => setSelection({ period, offset: offset + 1 })}
          isDirectional
        />
      </Row>
      {hasSummary && (
        <>
          <QueryView
            query={earningsQuery}
            skeleton={<SkeletonList count={1} bodyHeight={270} />}
            isCompact
          >
            {(earnings) => <EarningsSummary period={period} earnings={earnings} />}
          </QueryView>
          <SectionHeader title={t('consultations')} />
        </>
      )}
    </>
  );
  return (
    <Screen title={t('title')} isScrollable={false}>
      <QueryList
        query={{ ...consultationsQuery, refetch: refetchAll }}
        header={header}
        renderItem={(consultation) => <PaidConsultationCard consultation={consultation} />}
        emptyState={{ icon: Wallet, title: t('empty.title'), message: t('empty.message') }}
      />
    </Screen>
  );
}
