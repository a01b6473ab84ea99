import FilePen from 'lucide-react-native/icons/file-pen';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChipGroup,
  HeroHeading,
  HeroListScreen,
  Notice,
  SectionHeader,
  SkeletonList,
} from '@/components';
import { NotificationBell } from '@/features/notifications/components/NotificationBell';
import { NotificationPermissionBanner } from '@/features/notifications/components/NotificationPermissionBanner';
import { useOwnPharmacyQuery } from '@/features/pharmacies/api/pharmacyQueries';
import { useNow } from '@/hooks/useNow';
import { formatDateWithWeekday } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';
import { toPakistanDate } from '@/utils/dates';

import { useOrderCountsQuery, useOrdersQuery } from '../api/orderQueries';
import { OrderCard } from '../components/OrderCard';
import { OrderCountTiles } from '../components/OrderCountTiles';
import { ORDER_STATUS_STYLES } from '../orderLabels';

const ALL_OPEN = null;

export function PharmacyOrdersScreen({ navigation }) {
  const { t } = useTranslation('orders');
  const user = useCurrentUser();
  const today = toPakistanDate(useNow());
  const [status, setStatus] = useState(ALL_OPEN);
  const pharmacy = useOwnPharmacyQuery().data;
  const countsQuery = useOrderCountsQuery();
  const ordersQuery = useOrdersQuery(status);

  const unacknowledgedCount = countsQuery.data?.unacknowledged;
  const statusOptions = Object.keys(ORDER_STATUS_STYLES).map((value) => ({
    value,
    label: t(`statuses.${value}`),
  }));
  const emptyState =
    status === ALL_OPEN
      ? { title: t('dashboard.emptyTitle'), message: t('dashboard.emptyMessage') }
      : {
          title: t('dashboard.noMatch'),
          action: {
            label: t('dashboard.showOpen'),
            variant: 'tonal',
            onPress: () => setStatus(ALL_OPEN),
          },
        };

  return (
    <HeroListScreen
      hero={
        <HeroHeading
          caption={formatDateWithWeekday(today, 'long')}
          title={pharmacy?.pharmacyName ?? user.name}
          actions={<NotificationBell />}
        />
      }
      onRefresh={() => Promise.all([countsQuery.refetch(), ordersQuery.refetch()])}
      query={ordersQuery}
      renderItem={(order) => <OrderCard order={order} />}
      skeleton={<SkeletonList count={3} bodyHeight={24} />}
      emptyState={{ icon: Package, ...emptyState }}
    >
      <OrderCountTiles counts={countsQuery.data} onSelect={setStatus} />
      {pharmacy?.openingHours === '' && (
        <Notice
          message={t('dashboard.setupMessage')}
          action={{
            label: t('dashboard.setupAction'),
            onPress: () => navigation.navigate(ROUTES.PHARMACY_PROFILE_EDITOR),
          }}
        />
      )}
      <NotificationPermissionBanner message={t('dashboard.permissionPurpose')} />
      {unacknowledgedCount > 0 && (
        <Notice
          tone="warning"
          icon={FilePen}
          message={t('dashboard.unacknowledged', { count: unacknowledgedCount })}
        />
      )}
      <SectionHeader title={t(status === ALL_OPEN ? 'common:tabs.orders' : `statuses.${status}`)} />
      <ChipGroup
        label={t('dashboard.filter')}
        options={[{ value: ALL_OPEN, label: t('dashboard.allOpen') }, ...statusOptions]}
        value={status}
        onChange={setStatus}
        isScrollable
      />
    </HeroListScreen>
  );
}
