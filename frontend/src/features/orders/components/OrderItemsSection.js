import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import { Badge, ListCard, Notice, SectionHeader, Text } from '@/components';
import { MedicationListItem } from '@/features/medications/components/MedicationListItem';
import { toFrequencyText } from '@/features/medications/doseSchedule';
import {
  formatCourseDates,
  formatDoseAmount,
  formatDoseSchedule,
} from '@/features/medications/medicationText';
import { joinDetails } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';

import { isOrderOpen } from '../orderRules';

function OrderItemRow({ item, isWithdrawn }) {
  const { t } = useTranslation('medications');
  const isPharmacist = useCurrentUser().role === 'pharmacist';
  if (isWithdrawn) {
    const subtitle = isPharmacist ? t('orders:items.doNotDispense') : formatCourseDates(item);
    return (
      <MedicationListItem
        medication={item}
        icon={Ban}
        tone="neutral"
        subtitle={subtitle}
        detail={<Badge label={t('statuses.stopped')} />}
      />
    );
  }

  const mealTiming = item.mealTiming && t(`sentence.mealTimings.${item.mealTiming}`);
  const hasShorthand = isPharmacist && item.schedule?.type === 'daily';
  return (
    <MedicationListItem
      medication={item}
      subtitle={
        hasShorthand
          ? joinDetails(toFrequencyText(item.schedule), mealTiming)
          : formatDoseSchedule(item)
      }
      detail={
        Boolean(item.quantity) && (
          <Text variant="smallStrong">{formatDoseAmount(item.quantity, item.doseUnit)}</Text>
        )
      }
    >
      {item.status === 'scheduled' && (
        <Text variant="small" color="secondary">
          {formatCourseDates(item)}
        </Text>
      )}
      {isPharmacist && item.directions !== '' && <Text variant="small">{item.directions}</Text>}
    </MedicationListItem>
  );
}

export function OrderItemsSection({ order }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const { items, notes } = order.prescription;
  return (
    <>
      <SectionHeader
        title={t('items.title')}
        action={{
          label: t('items.viewPrescription'),
          onPress: () => navigation.navigate(ROUTES.ORDER_PRESCRIPTION, { orderId: order.id }),
        }}
      />
      <ListCard>
        {items.map((item) => (
          <OrderItemRow
            key={item.id}
            item={item}
            // A course that finished after the handover was still dispensed.
            isWithdrawn={
              isOrderOpen(order) ? item.status === 'stopped' : Boolean(item.discontinuedAt)
            }
          />
        ))}
      </ListCard>
      {notes !== '' && <Notice title={t('items.notes')} message={notes} />}
    </>
  );
}
