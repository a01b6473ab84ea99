import FilePen from 'lucide-react-native/icons/file-pen';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Card, ListItem, Notice, Stack } from '@/components';
import {
  formatCourseDates,
  formatDoseAmount,
  formatDoseSchedule,
  formatMedicationName,
} from '@/features/medications/medicationText';
import { isolateText } from '@/i18n';
import { joinDetails } from '@/i18n/format';

import { listItemChanges } from '../orderRules';

function ItemVersion({ labelKey, item, ...noticeProps }) {
  const { t } = useTranslation('orders');
  const quantity = item.quantity && formatDoseAmount(item.quantity, item.doseUnit);
  const lines = [
    formatDoseSchedule(item),
    joinDetails(quantity, formatCourseDates(item)),
    item.directions,
  ];
  return (
    <Notice
      title={t(labelKey, { name: formatMedicationName(item) })}
      message={lines.filter(Boolean).map(isolateText).join('\n')}
      {...noticeProps}
    />
  );
}

/** What differs from the version that the pharmacist last acknowledged. */
export function PrescriptionChangesCard({ order }) {
  const { t } = useTranslation('orders');
  const { acknowledgedPrescription: previous, prescription: current } = order;
  return (
    <Card>
      <ListItem
        icon={FilePen}
        tone="danger"
        title={t('changes.title')}
        subtitle={t('changes.message')}
        isFlush
      />
      {listItemChanges(previous.items, current.items).map(({ id, before, after }) => (
        <Stack key={id} gap="xs">
          {before && (
            <ItemVersion
              labelKey={after ? 'changes.before' : 'changes.withdrawn'}
              item={before}
              icon={Minus}
              tone={after ? 'neutral' : 'danger'}
            />
          )}
          {after && (
            <ItemVersion
              labelKey={before ? 'changes.after' : 'changes.added'}
              item={after}
              icon={Plus}
              tone="warning"
            />
          )}
        </Stack>
      ))}
      {previous.notes !== current.notes && (
        <Notice tone="warning" title={t('changes.notes')} message={current.notes} />
      )}
      {previous.refillCount !== current.refillCount && (
        <Notice
          tone="warning"
          title={t('changes.refills', { before: previous.refillCount, after: current.refillCount })}
        />
      )}
    </Card>
  );
}
