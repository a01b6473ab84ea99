import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components';
import { MedicationListItem } from '@/features/medications/components/MedicationListItem';
import { toMedicationRequest } from '@/features/medications/medicationForm';
import {
  formatCourseDates,
  formatDoseAmount,
  formatDoseSchedule,
  formatMedicationName,
} from '@/features/medications/medicationText';
import { joinDetails } from '@/i18n/format';

import { calculateItemQuantity, itemSchema } from '../../prescriptionForm';

/** The item `index` of `form` as a `ListItem`. */
export function ItemSummary({ form, index, ...listItemProps }) {
  const { t } = useTranslation('prescriptions');
  const values = useWatch({ control: form.control, name: `items.${index}` });
  // A removed item of a field array renders once more, without values.
  if (!values) return null;

  if (!itemSchema.isValidSync(values)) {
    const name =
      formatMedicationName(values).trim() || t('editor.itemTitle', { number: index + 1 });
    return (
      <MedicationListItem
        medication={values}
        title={name}
        tone="warning"
        subtitle={t('editor.incompleteItem')}
        isFlush
        {...listItemProps}
      />
    );
  }
  const item = toMedicationRequest(values);
  const quantity = calculateItemQuantity(values) ?? itemSchema.cast(values).quantity;
  return (
    <MedicationListItem medication={item} isFlush {...listItemProps}>
      <Text variant="small">{formatDoseSchedule(item)}</Text>
      {item.directions !== '' && <Text variant="small">{item.directions}</Text>}
      <Text variant="small" color="secondary">
        {joinDetails(formatDoseAmount(quantity, item.doseUnit), formatCourseDates(item))}
      </Text>
      {values.renewedItem && (
        <Text variant="small" color="info">
          {t('editor.renews', { name: values.renewedItem.name })}
        </Text>
      )}
    </MedicationListItem>
  );
}
