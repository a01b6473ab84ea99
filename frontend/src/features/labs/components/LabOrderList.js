import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList, SegmentedControl, SkeletonList } from '@/components';
import { ROUTES } from '@/navigation/routes';

import { useLabOrdersQuery } from '../api/labQueries';
import { LAB_STATUSES } from '../labStatuses';
import { LabOrderCard } from './LabOrderCard';

/** A patient's lab tests with a status filter. It fills a `<Screen isScrollable={false}>`. */
export function LabOrderList({ patientId }) {
  const { t } = useTranslation('labs');
  const navigation = useNavigation();
  const [status, setStatus] = useState(null);
  const query = useLabOrdersQuery(patientId, status);
  const hasNoLabOrders = status === null && query.data?.items.length === 0;
  const statusOptions = [
    { value: null, label: t('common:all') },
    ...Object.keys(LAB_STATUSES).map((value) => ({ value, label: t(`filters.${value}`) })),
  ];
  const emptyState = status
    ? {
        title: t('empty.filteredTitle'),
        action: { label: t('empty.showAll'), variant: 'tonal', onPress: () => setStatus(null) },
      }
    : {
        title: t('empty.title'),
        message: t('empty.message'),
        action: {
          label: t('result.add'),
          onPress: () => navigation.navigate(ROUTES.LAB_RESULT_EDITOR, { patientId }),
        },
      };

  return (
    <QueryList
      query={query}
      header={
        !hasNoLabOrders && (
          <SegmentedControl
            label={t('filter')}
            options={statusOptions}
            value={status}
            onChange={setStatus}
          />
        )
      }
      skeleton={<SkeletonList bodyHeight={24} />}
      emptyState={{ icon: FlaskConical, ...emptyState }}
      renderItem={(labOrder) => <LabOrderCard labOrder={labOrder} />}
    />
  );
}
