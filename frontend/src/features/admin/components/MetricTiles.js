import Activity from 'lucide-react-native/icons/activity';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { Card, IconCircle, Row, Skeleton, SkeletonBlock, Stack, Text } from '@/components';
import { formatCompactNumber } from '@/i18n/compactNumbers';
import { formatNumber } from '@/i18n/format';
import { createStyles, spacing } from '@/theme';

const MAX_HEALTHY_ERROR_PERCENT = 1;

/** @param {{ metrics: import('@/services/apiTypes').Metrics }} props */
export function MetricTiles({ metrics: { userCount, totals } }) {
  const { t } = useTranslation('admin');
  const errorPercent = (100 * totals.errorCount) / Math.max(1, totals.requestCount);
  const payments = t('common:format.money', {
    amount: formatCompactNumber(totals.paymentTotalPkr),
  });
  return (
    <Row align="stretch" wrap>
      <MetricTile
        icon={Users}
        tone="primary"
        label={t('metrics.users')}
        value={formatNumber(userCount)}
      />
      <MetricTile
        icon={CalendarCheck}
        tone="info"
        label={t('metrics.appointments')}
        value={formatNumber(totals.appointmentCount)}
      />
      <MetricTile icon={Wallet} tone="accent" label={t('metrics.payments')} value={payments} />
      <MetricTile
        icon={Activity}
        tone={errorPercent > MAX_HEALTHY_ERROR_PERCENT ? 'danger' : 'success'}
        label={t('metrics.errors')}
        value={`${formatNumber(errorPercent)}%`}
      />
    </Row>
  );
}

export function MetricTilesSkeleton() {
  return (
    <Card>
      <Skeleton>
        {[0, 1].map((rowIndex) => (
          <Row key={rowIndex} justify="space-between">
            <SkeletonBlock width="48%" height={60} />
            <SkeletonBlock width="48%" height={60} />
          </Row>
        ))}
      </Skeleton>
    </Card>
  );
}

function MetricTile({ icon, tone, label, value }) {
  const styles = useStyles();
  return (
    <Card accessible gap="sm" style={styles.tile}>
      <IconCircle icon={icon} tone={tone} />
      <Stack gap="none" style={styles.texts}>
        <Text variant="heading">{value}</Text>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      </Stack>
    </Card>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : '45%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  // On a narrow phone the texts move below the icon.
  texts: { flexGrow: 1, flexBasis: 84 },
}));
