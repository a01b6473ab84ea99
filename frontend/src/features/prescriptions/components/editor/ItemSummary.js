import Pill from 'lucide-react-native/icons/pill';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListItem, Text } from '@/components';
import { toMedicationRequest } from '@/features/medications/medicationForm';
import {
  formatCourseDates,
  formatDoseAmount,
  formatDoseSchedule,
  formatMedicationName,
} from '@/features/medications/medicationText';
import { isolateText } from '@/i18n';
import { joinDetails } from '@/i18n/format';

import { calculateItemQuantity, itemSchema } from '../../prescriptionForm';

/** The item `index` of `form` as a `ListItem`. */
export function ItemSummary({ form, index, ...listItemProps }) {
  const { t } = useTranslation('prescriptions');
  const values = useWatch({ control: form.control, name: `items.${index}` });
  // A removed item of a field array renders once more, without values.
  if (!values) return null;

  const title = isolateText(
    formatMedicationName(values).trim() || t('editor.itemTitle', { number: index + 1 }),
  );
  if (!itemSchema.isValidSync(values)) {
    return (
      <ListItem
        icon={Pill}
        tone="warning"
        title={title}
        subtitle={t('editor.incompleteItem')}
        isFlush
        {...listItemProps}
      />
    );
  }
  const item = toMedicationRequest(values);
  const quantity = calculateItemQuantity(values) ?? itemSchema.cast(values).quantity;
  return (
    <ListItem icon={Pill} title={title} isFlush {...listItemProps}>
      <Text variant="small">{isolateText(formatDoseSchedule(item))}</Text>
      {item.directions !== '' && <Text variant="small">{isolateText(item.directions)}</Text>}
      <Text variant="small" color="secondary">
        {joinDetails(formatCourseDates(item), formatDoseAmount(quantity, item.doseUnit))}
      </Text>
      {values.renewedItem && (
        <Text variant="small" color="info">
          {t('editor.renews', { name: values.renewedItem.name })}
        </Text>
      )}
    </ListItem>
  );
}
