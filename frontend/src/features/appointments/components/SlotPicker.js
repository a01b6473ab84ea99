import CalendarX from 'lucide-react-native/icons/calendar-x';
import Globe from 'lucide-react-native/icons/globe';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import {
  Card,
  EmptyState,
  Icon,
  Notice,
  QueryView,
  Row,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
  Stack,
  Text,
} from '@/components';
import { formatMonth, formatTime } from '@/i18n/format';
import { spacing } from '@/theme';
import { getToday, toPakistanDate } from '@/utils/dates';

import { DayStrip } from './DayStrip';
import { OptionTile } from './OptionTile';
import { formatLocalTime } from '../formatAppointment';
import { groupSlotsByDay, groupSlotsByPeriod } from '../slotGroups';

const PERIOD_ICONS = { earlyMorning: Moon, morning: Sunrise, afternoon: Sun, evening: Sunset };
const LARGE_FONT_SCALE = 1.3;

function SlotsSkeleton() {
  const renderRow = (count, height) => (
    <Row gap="sm">
      {Array.from({ length: count }, (_, index) => (
        <Stack key={index} fill>
          <SkeletonBlock height={height} />
        </Stack>
      ))}
    </Row>
  );
  return (
    <Skeleton>
      <SkeletonBlock width="30%" height={24} />
      {renderRow(5, 76)}
      <SkeletonBlock width="25%" />
      {renderRow(3, 44)}
      {renderRow(3, 44)}
    </Skeleton>
  );
}

function PeriodSlots({ period, selection }) {
  const { t } = useTranslation('appointments');
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const columnCount = fontScale > LARGE_FONT_SCALE ? 2 : 3;
  const width = Math.floor((windowWidth - 2 * spacing.lg + spacing.sm) / columnCount - spacing.sm);
  const label = t(`slots.periods.${period.name}`);
  return (
    <Stack gap="sm">
      <Row gap="sm">
        <Icon icon={PERIOD_ICONS[period.name]} size={18} color="secondary" />
        <Text variant="smallStrong" color="secondary">
          {label}
        </Text>
      </Row>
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

function SlotCalendar({ slots, selection, emptyAction }) {
  const { t } = useTranslation('appointments');
  const [date, setDate] = useState(selection.slot && toPakistanDate(selection.slot.start));
  const days = slots.length > 0 ? groupSlotsByDay(slots, getToday()) : [];
  const openDays = days.filter((day) => day.slots.length > 0);
  const selectedDay = openDays.find((day) => day.date === date) ?? openDays[0];
  const localTime = selection.slot && formatLocalTime(selection.slot.start);

  function selectDate(newDate) {
    if (newDate !== selectedDay.date) selection.selectStart(null);
    setDate(newDate);
  }

  if (!selectedDay) {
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
      <SectionHeader title={formatMonth(selectedDay.date)} />
      <DayStrip days={days} value={selectedDay.date} onChange={selectDate} />
      {groupSlotsByPeriod(selectedDay.slots).map((period) => (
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
      {({ items }) => (
        <SlotCalendar slots={items} selection={selection} emptyAction={emptyAction} />
      )}
    </QueryView>
  );
}
