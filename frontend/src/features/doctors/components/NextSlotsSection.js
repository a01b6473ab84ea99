import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';

import { Chip, Notice, QueryView, Row, SectionHeader, Skeleton, SkeletonBlock } from '@/components';
import { useOpenSlotsQuery } from '@/features/schedules/api/scheduleQueries';
import { formatSlotStart } from '@/features/schedules/formatSchedule';
import { joinList } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';

import { MODE_ICONS } from '../labels';

const SLOT_COUNT = 4;

/** One slot for each start time, although two modes can share it. */
function selectFirstSlots(slots) {
  return slots.filter((slot, index) => slot.start !== slots[index - 1]?.start).slice(0, SLOT_COUNT);
}

export function NextSlotsSection({ doctorId, mode }) {
  const { t } = useTranslation('doctors');
  const navigation = useNavigation();
  const query = useOpenSlotsQuery(doctorId, { mode });
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={80} />
    </Skeleton>
  );

  return (
    <>
      <SectionHeader title={t('profile.nextTimes')} />
      <QueryView query={query} skeleton={skeleton} isCompact>
        {({ items }) =>
          items.length === 0 ? (
            <Notice tone="neutral" icon={CalendarOff} message={t('profile.noTimes')} />
          ) : (
            <Row gap="sm" wrap>
              {selectFirstSlots(items).map((slot) => (
                <Chip
                  key={slot.start}
                  icon={MODE_ICONS[slot.mode]}
                  label={formatSlotStart(slot.start)}
                  aria-label={joinList([
                    formatSlotStart(slot.start),
                    t(`common:modes.${slot.mode}`),
                  ])}
                  onPress={() =>
                    navigation.navigate(ROUTES.BOOKING, {
                      doctorId,
                      start: slot.start,
                      mode: slot.mode,
                    })
                  }
                />
              ))}
            </Row>
          )
        }
      </QueryView>
    </>
  );
}
