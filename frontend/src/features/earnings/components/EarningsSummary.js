import { useTranslation } from 'react-i18next';

import { BarChart, Card, DetailRow, Divider, Stack, Text } from '@/components';
import { formatCompactNumber } from '@/i18n/compactNumbers';
import { joinList } from '@/i18n/format';
import { getToday } from '@/utils/dates';

import { formatBucket, formatPaisa, PAISA_PER_RUPEE } from '../formatEarnings';
import { getPeriodStart } from '../periods';

/** @param {{ period: string, earnings: import('@/services/apiTypes').Earnings }} props */
export function EarningsSummary({ period, earnings }) {
  const { t } = useTranslation('earnings');
  const currentBucketDate = period === 'year' ? getPeriodStart('month', getToday()) : getToday();
  const bars = earnings.buckets.map(({ fromDate, netPaisa }) => ({
    label: formatBucket(period, fromDate),
    value: netPaisa / PAISA_PER_RUPEE,
    isHighlighted: fromDate === currentBucketDate,
  }));
  const amounts = earnings.buckets
    .filter(({ netPaisa }) => netPaisa > 0)
    .map(({ fromDate, netPaisa }) => `${formatBucket(period, fromDate)}: ${formatPaisa(netPaisa)}`);

  return (
    <Card>
      <Stack gap="none">
        <Text variant="small" color="secondary">
          {t('netFromVisits', { count: earnings.consultationCount })}
        </Text>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatPaisa(earnings.netPaisa)}
        </Text>
      </Stack>
      <BarChart
        bars={bars}
        height={150}
        formatY={formatCompactNumber}
        description={t('chart', { amounts: joinList(amounts) })}
      />
      <Divider />
      <DetailRow label={t('gross')} value={formatPaisa(earnings.grossPaisa)} />
      <DetailRow label={t('platformFee')} value={formatPaisa(earnings.platformFeePaisa)} />
      <DetailRow label={t('net')} value={formatPaisa(earnings.netPaisa)} isTotal />
    </Card>
  );
}
