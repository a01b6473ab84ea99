import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';

import { Badge, ListCard, ListItem, Notice, SectionHeader, Text } from '@/components';
import { toFrequencyText } from '@/features/medications/doseSchedule';
import {
  formatCourseDates,
  formatDoseAmount,
  formatDoseSchedule,
  formatMedicationName,
} from '@/features/medications/medicationText';
import { isolateText } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';

import { isOrderOpen } from '../orderRules';

function OrderItemRow({ item, isWithdrawn }) {
  const { t } = useTranslation('medications');
  const isPharmacist = useCurrentUser().role === 'pharmacist';
  const title = isolateText(formatMedicationName(item));
  if (isWithdrawn) {
    const subtitle = isPharmacist ? t('orders:items.doNotDispense') : formatCourseDates(item);
    return (
      <ListItem
        icon={Ban}
        tone="neutral"
        title={title}
        subtitle={subtitle}
        trailing={<Badge label={t('statuses.stopped')} />}
      />
    );
  }

  const mealTiming = item.mealTiming && t(`sentence.mealTimings.${item.mealTiming}`);
  const hasShorthand = isPharmacist && item.schedule?.type === 'daily';
  return (
    <ListItem
      icon={Pill}
      title={title}
      subtitle={
        hasShorthand
          ? joinDetails(toFrequencyText(item.schedule), mealTiming)
          : formatDoseSchedule(item)
      }
      trailing={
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
      {isPharmacist && item.directions !== '' && (
        <Text variant="small">{isolateText(item.directions)}</Text>
      )}
    </ListItem>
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
      {notes !== '' && <Notice title={t('items.notes')} message={isolateText(notes)} />}
    </>
  );
}
