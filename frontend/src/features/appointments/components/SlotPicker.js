import CalendarX from 'lucide-react-native/icons/calendar-x';
import Globe from 'lucide-react-native/icons/globe';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import {
  Card,
  EmptyState,
  IconText,
  Notice,
  QueryView,
  Row,
  SectionHeader,
  Stack,
  Text,
} from '@/components';
import { formatMonth, formatTime } from '@/i18n/format';
import { spacing, useTheme } from '@/theme';

import { DayStrip } from './DayStrip';
import { OptionTile } from './OptionTile';
import { SlotsSkeleton } from './SlotsSkeleton';
import { formatLocalTime } from '../formatAppointment';
import { groupSlotsByPeriod } from '../slotGroups';

const PERIOD_ICONS = { earlyMorning: Moon, morning: Sunrise, afternoon: Sun, evening: Sunset };

function PeriodSlots({ period, selection }) {
  const { t } = useTranslation('appointments');
  const { width: windowWidth } = useWindowDimensions();
  const columnCount = useTheme().isLargeText ? 2 : 3;
  const width = Math.floor((windowWidth - 2 * spacing.lg + spacing.sm) / columnCount - spacing.sm);
  const label = t(`slots.periods.${period.name}`);
  return (
    <Stack gap="sm">
      <IconText icon={PERIOD_ICONS[period.name]} variant="smallStrong" text={label} />
      <Row role="radiogroup" aria-label={label} gap="sm" wrap>
        {period.slots.map(({ start }) => {
          const isSelected = start === selection.slot?.start;
          return (
            <OptionTile
              key={start}
              isSelected={isSelected}
              onPress={() => selection.selectStart(start)}
              style={{ width }}
            >
              <Text variant="smallMedium" color={isSelected ? 'onPrimary' : 'text'} isCentered>
                {formatTime(start)}
              </Text>
            </OptionTile>
          );
        })}
      </Row>
    </Stack>
  );
}

function SlotCalendar({ selection, emptyAction }) {
  const { t } = useTranslation('appointments');
  const { days, day, slot, selectDate } = selection;
  const localTime = slot && formatLocalTime(slot.start);

  if (!day) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon={CalendarX}
          tone="warning"
          title={t('slots.emptyTitle')}
          message={t('slots.emptyMessage')}
          action={emptyAction}
        />
      </Card>
    );
  }
  return (
    <>
      <SectionHeader title={formatMonth(day.date)} />
      <DayStrip days={days} value={day.date} onChange={selectDate} />
      {groupSlotsByPeriod(day.slots).map((period) => (
        <PeriodSlots key={period.name} period={period} selection={selection} />
      ))}
      {localTime && <Notice icon={Globe} message={localTime} />}
    </>
  );
}

/** `selection` is the result of `useSlotSelection`. `emptyAction` holds `Button` props. */
export function SlotPicker({ selection, emptyAction }) {
  return (
    <QueryView query={selection.query} skeleton={<SlotsSkeleton />} isCompact>
      {() => <SlotCalendar selection={selection} emptyAction={emptyAction} />}
    </QueryView>
  );
}
