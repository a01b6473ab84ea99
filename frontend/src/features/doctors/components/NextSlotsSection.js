import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  Notice,
  QueryView,
  Row,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
  Text,
} from '@/components';
import { useOpenSlotsQuery } from '@/features/schedules/api/scheduleQueries';
import { formatRelativeDate, formatTime } from '@/i18n/format';
import { spacing } from '@/theme';
import { toPakistanDate } from '@/utils/dates';

const SLOT_COUNT = 3;

/** One slot for each start time, although two modes can share it. `mode` is optional. */
function selectFirstSlots(slots, mode) {
  return slots
    .filter((slot) => !mode || slot.mode === mode)
    .filter((slot, index, matches) => slot.start !== matches[index - 1]?.start)
    .slice(0, SLOT_COUNT);
}

export function NextSlotsSection({ doctorId, mode, onBook }) {
  const { t } = useTranslation('doctors');
  const query = useOpenSlotsQuery(doctorId);
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={80} />
    </Skeleton>
  );

  return (
    <>
      <SectionHeader title={t('profile.nextTimes')} />
      <QueryView query={query} skeleton={skeleton} isCompact>
        {({ items }) => <SlotRow slots={selectFirstSlots(items, mode)} onBook={onBook} />}
      </QueryView>
    </>
  );
}

function SlotRow({ slots, onBook }) {
  const { t } = useTranslation('doctors');
  if (slots.length === 0) {
    return <Notice tone="neutral" icon={CalendarOff} message={t('profile.noTimes')} />;
  }
  return (
    <Row gap="sm" align="stretch" wrap>
      {slots.map((slot) => (
        <SlotTile key={slot.start} slot={slot} onBook={onBook} />
      ))}
    </Row>
  );
}

function SlotTile({ slot: { start, mode }, onBook }) {
  const { t } = useTranslation();
  return (
    <Card gap="none" style={styles.tile} onPress={() => onBook({ start, mode })}>
      <Text variant="captionMedium">{formatRelativeDate(toPakistanDate(start))}</Text>
      <Text variant="bodyStrong" color="primary" isCentered>
        {formatTime(start)}
      </Text>
      <Text variant="caption" color="secondary">
        {t(`modes.${mode}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
