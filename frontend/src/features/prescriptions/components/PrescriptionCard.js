import { useNavigation } from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Card, Divider, Icon, ListItem, Row, Stack, Text } from '@/components';
import { formatMedicationName } from '@/features/medications/medicationText';
import { useDrugNameLayout } from '@/features/medications/useDrugNameLayout';
import { formatDate, formatDoctorName } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { toPakistanDate } from '@/utils/dates';

import { hasCurrentItem } from '../prescriptionStatus';

const MAX_VISIBLE_ITEM_COUNT = 4;

function ItemRow({ item }) {
  const { t } = useTranslation('medications');
  const { needsFullWidth, maxFontScale } = useDrugNameLayout(item.drug);
  const status = (
    <Text variant="caption" color="secondary">
      {t(`statuses.${item.status}`)}
    </Text>
  );
  return (
    <Row gap="sm">
      <Icon icon={Pill} size={16} color={item.status === 'stopped' ? 'secondary' : 'primary'} />
      <Stack gap="none" fill>
        <Text variant="smallMedium" maxFontSizeMultiplier={maxFontScale}>
          {formatMedicationName(item)}
        </Text>
        {needsFullWidth && status}
      </Stack>
      {!needsFullWidth && status}
    </Row>
  );
}

/** @param {{ prescription: import('@/services/apiTypes').Prescription }} props */
export function PrescriptionCard({ prescription }) {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const { id, prescriber, items, createdAt, openOrderId } = prescription;
  const hiddenItemCount = items.length - MAX_VISIBLE_ITEM_COUNT;
  return (
    <Card onPress={() => navigation.navigate(ROUTES.PRESCRIPTION_DETAIL, { prescriptionId: id })}>
      <ListItem
        leading={<Avatar name={prescriber.name} />}
        title={formatDoctorName(prescriber.name)}
        subtitle={formatDate(toPakistanDate(createdAt))}
        trailing={
          hasCurrentItem(prescription) ? (
            <Badge tone="success" label={t('list.active')} />
          ) : (
            <Badge label={t('list.finished')} />
          )
        }
        isFlush
      />
      <Divider />
      <Stack gap="sm">
        {items.slice(0, MAX_VISIBLE_ITEM_COUNT).map((item) => (
          <ItemRow key={item.id} item={item} />
        ))}
        {hiddenItemCount > 0 && (
          <Text variant="small" color="secondary">
            {t('list.moreItems', { count: hiddenItemCount })}
          </Text>
        )}
      </Stack>
      {Boolean(openOrderId) && (
        <Row>
          <Badge tone="info" icon={Store} label={t('list.withPharmacy')} />
        </Row>
      )}
    </Card>
  );
}
