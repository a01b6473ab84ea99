import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListItem, QueryList } from '@/components';
import { formatDate, formatWeekday } from '@/i18n/format';
import { showToast } from '@/services/toasts';
import { getWeekday } from '@/utils/dates';

import { useBlockedDatesQuery, useUnblockDateMutation } from '../api/scheduleQueries';

export function BlockedDateList({ header }) {
  const { t } = useTranslation('schedules');
  const query = useBlockedDatesQuery();
  const unblockDate = useUnblockDateMutation();

  return (
    <QueryList
      query={query}
      header={header}
      keyExtractor={({ date }) => date}
      renderItem={({ date }) => (
        <Card>
          <ListItem
            isFlush
            icon={CalendarOff}
            tone="warning"
            title={formatDate(date)}
            subtitle={formatWeekday(getWeekday(date))}
            trailing={
              <Button
                variant="link"
                size="small"
                label={t('blocked.unblock')}
                aria-label={t('blocked.unblockDate', { date: formatDate(date) })}
                isLoading={unblockDate.isPending && unblockDate.variables === date}
                onPress={() =>
                  unblockDate.mutate(date, { onSuccess: () => showToast(t('blocked.unblocked')) })
                }
              />
            }
          />
        </Card>
      )}
      emptyState={{
        icon: CalendarOff,
        title: t('blocked.emptyTitle'),
        message: t('blocked.emptyMessage'),
      }}
    />
  );
}
