import { useTranslation } from 'react-i18next';

import { Stack, Text } from '@/components';
import { formatRelativeDate } from '@/i18n/format';
import { toPakistanDate } from '@/utils/dates';

/** A list item, under a date heading when its day differs from the previous item's. */
export function DayGroupedItem({ at, previousAt, children }) {
  useTranslation();
  const date = toPakistanDate(at);
  const isFirstOfDay = !previousAt || toPakistanDate(previousAt) !== date;
  return (
    <Stack gap="sm">
      {isFirstOfDay && (
        <Text role="heading" variant="smallStrong" color="secondary">
          {formatRelativeDate(date)}
        </Text>
      )}
      {children}
    </Stack>
  );
}
