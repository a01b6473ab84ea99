import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import {
  Card,
  ChipGroupField,
  DateTimeField,
  IconButton,
  ListItem,
  Row,
  Stack,
} from '@/components';
import { SLOT_MODES } from '@/features/doctors/appointmentModes';
import { listModeOptions } from '@/features/doctors/labels';

import { formatPeriod } from '../formatSchedule';
import { countSlots, isOvernight } from '../weeklyHours';

const DURATION_OPTIONS = [10, 15, 20, 30, 45, 60].map((value) => ({ value, label: String(value) }));
// Below this window width, at a font scale of 1, a time does not fit in half a row.
const MIN_TWO_COLUMN_WIDTH = 360;

export function PeriodFields({ form, index, onRemove }) {
  const { t } = useTranslation('schedules');
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  const TimeFields = hasTwoColumns ? Row : Stack;
  const period = useWatch({ control: form.control, name: `periods.${index}` });
  const bindField = (name) => ({
    form,
    name: `periods.${index}.${name}`,
    label: t(`editor.${name}`),
  });
  // The form drops a removed period's values one render before its fields.
  if (!period) return null;

  return (
    <Card role="group" aria-label={formatPeriod(period)}>
      <ListItem
        isFlush
        icon={isOvernight(period) ? Moon : Clock}
        tone={isOvernight(period) ? 'accent' : 'primary'}
        title={t('editor.slotCount', { count: countSlots(period) })}
        subtitle={isOvernight(period) && t('editor.overnight')}
        trailing={
          <IconButton
            icon={Trash}
            label={t('editor.remove', { period: formatPeriod(period) })}
            onPress={onRemove}
          />
        }
      />
      <TimeFields gap="sm" align="stretch">
        <DateTimeField {...bindField('startTime')} mode="time" fill={hasTwoColumns} />
        <DateTimeField {...bindField('endTime')} mode="time" fill={hasTwoColumns} />
      </TimeFields>
      <ChipGroupField {...bindField('modes')} options={listModeOptions(SLOT_MODES)} />
      <ChipGroupField {...bindField('durationMin')} options={DURATION_OPTIONS} />
    </Card>
  );
}
