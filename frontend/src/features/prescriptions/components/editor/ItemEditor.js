import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, DetailRow, Icon, IconButton, NumberField, Row, Text } from '@/components';
import { MedicationFields } from '@/features/medications/components/MedicationFields';
import { formatDoseAmount } from '@/features/medications/medicationText';

import { ItemAlerts } from './ItemAlerts';
import { ItemSummary } from './ItemSummary';
import { RemoveItemButton } from './RemoveItemButton';
import { RenewalGapNotice } from './RenewalGapNotice';
import { calculateItemQuantity } from '../../prescriptionForm';

function selectCalculatedQuantity(item) {
  return { quantity: item && calculateItemQuantity(item), doseUnit: item?.doseUnit };
}

function QuantityField({ form, index }) {
  const { t } = useTranslation('prescriptions');
  const { quantity, doseUnit } = useWatch({
    control: form.control,
    name: `items.${index}`,
    compute: selectCalculatedQuantity,
  });
  if (quantity)
    return <DetailRow label={t('quantity')} value={formatDoseAmount(quantity, doseUnit)} />;
  return (
    <NumberField
      form={form}
      name={`items.${index}.quantity`}
      label={t('quantity')}
      unit={doseUnit && t(`medications:units.${doseUnit}`)}
      hint={t('editor.quantityHint')}
      inputMode="numeric"
    />
  );
}

/** `onShown` receives the card's position once, when it first has a layout. */
export function ExpandedItem({ form, index, hasHeader, onShown, onCollapse, onRemove }) {
  const { t } = useTranslation('prescriptions');
  const hasLayout = useRef(false);

  function reportFirstLayout(event) {
    if (!hasLayout.current) onShown(event.nativeEvent.layout.y);
    hasLayout.current = true;
  }

  return (
    <Card onLayout={reportFirstLayout}>
      {hasHeader && (
        <Row gap="sm">
          <Text role="heading" variant="bodyStrong" fill>
            {t('editor.itemTitle', { number: index + 1 })}
          </Text>
          <RemoveItemButton form={form} index={index} onRemove={onRemove} />
          <IconButton icon={ChevronUp} label={t('editor.collapseItem')} onPress={onCollapse} />
        </Row>
      )}
      <MedicationFields
        form={form}
        namePrefix={`items.${index}.`}
        drugAlerts={<ItemAlerts form={form} index={index} canOverride />}
      />
      <RenewalGapNotice form={form} index={index} />
      <QuantityField form={form} index={index} />
    </Card>
  );
}

export function CollapsedItem({ form, index, onExpand }) {
  return (
    <Card>
      <ItemSummary
        form={form}
        index={index}
        aria-expanded={false}
        trailing={<Icon icon={ChevronDown} color="secondary" />}
        onPress={onExpand}
      />
      <ItemAlerts form={form} index={index} />
      <RenewalGapNotice form={form} index={index} />
    </Card>
  );
}
