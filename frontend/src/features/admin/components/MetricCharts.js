import { useTranslation } from 'react-i18next';

import { BarChart, Card, DetailRow, Divider, SectionHeader } from '@/components';
import { formatCompactNumber } from '@/i18n/compactNumbers';
import { formatDayAndMonth, formatMoney, formatNumber, formatWeekday } from '@/i18n/format';
import { getWeekday } from '@/utils/dates';

const WEEK_LENGTH = 7;

/** @param {{ metrics: import('@/services/apiTypes').Metrics }} props */
export function MetricCharts({ metrics: { days, totals } }) {
  const { t } = useTranslation('admin');
  const formatLatency = (milliseconds) =>
    milliseconds
      ? t('charts.latency', { value: formatNumber(milliseconds) })
      : t('charts.noRequests');
  return (
    <>
      <DailyChart days={days} field="appointmentCount">
        <DetailRow label={t('charts.booked')} value={formatNumber(totals.appointmentCount)} />
      </DailyChart>
      <DailyChart days={days} field="paymentTotalPkr" formatValue={formatMoney}>
        <DetailRow label={t('charts.received')} value={formatMoney(totals.paymentTotalPkr)} />
      </DailyChart>
      <DailyChart days={days} field="newUserCount">
        <DetailRow label={t('charts.signUps')} value={formatNumber(totals.newUserCount)} />
      </DailyChart>
      <DailyChart days={days} field="errorCount">
        <DetailRow label={t('charts.requests')} value={formatNumber(totals.requestCount)} />
        <DetailRow label={t('charts.failedRequests')} value={formatNumber(totals.errorCount)} />
      </DailyChart>
      <DailyChart days={days} field="p95LatencyMs" formatValue={formatLatency}>
        <DetailRow label={t('charts.p95')} value={formatLatency(totals.p95LatencyMs)} />
        <DetailRow label={t('charts.p50')} value={formatLatency(totals.p50LatencyMs)} />
      </DailyChart>
    </>
  );
}

/** The bars of one `field` of `days`, with the period's figures (`children`) below them. */
function DailyChart({ days, field, formatValue = formatNumber, children }) {
  const { t } = useTranslation('admin');
  const title = t(`charts.titles.${field}`);
  const bars = days.map((day, index) => ({
    label:
      days.length > WEEK_LENGTH
        ? formatDayAndMonth(day.date)
        : formatWeekday(getWeekday(day.date), 'short'),
    value: day[field] ?? 0,
    isHighlighted: index === days.length - 1,
  }));
  const highestBar = bars.reduce((highest, bar) => (bar.value >= highest.value ? bar : highest));
  const description = t('charts.description', {
    title,
    today: formatValue(bars[bars.length - 1].value),
    highest: formatValue(highestBar.value),
    day: highestBar.label,
  });
  return (
    <>
      <SectionHeader title={title} />
      <Card gap="sm">
        {highestBar.value > 0 && (
          <>
            <BarChart
              bars={bars}
              height={150}
              formatY={formatCompactNumber}
              description={description}
            />
            <Divider />
          </>
        )}
        {children}
      </Card>
    </>
  );
}
