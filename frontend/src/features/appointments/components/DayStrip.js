import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Text, useRevealSelectedItem } from '@/components';
import { formatDateWithWeekday, formatWeekday, joinList } from '@/i18n/format';
import { createStyles, spacing } from '@/theme';
import { getToday, getWeekday } from '@/utils/dates';

import { OptionTile } from './OptionTile';

function DayTile({ day, isSelected, ...tileProps }) {
  const { t } = useTranslation('appointments');
  const color = isSelected ? 'onPrimary' : 'text';
  const count = day.slots.length;
  const availability = count > 0 ? t('slots.count', { count }) : t('slots.none');
  return (
    <OptionTile
      aria-label={joinList([formatDateWithWeekday(day.date, 'long'), availability])}
      isSelected={isSelected}
      isDisabled={count === 0}
      {...tileProps}
    >
      <Text variant="captionMedium" color={color}>
        {day.date === getToday()
          ? t('common:format.today')
          : formatWeekday(getWeekday(day.date), 'short')}
      </Text>
      <Text variant="heading" color={color}>
        {Number(day.date.slice(8))}
      </Text>
      <Text variant="captionMedium" color={color}>
        {availability}
      </Text>
    </OptionTile>
  );
}

/** A scrolling choice among the result of `groupSlotsByDay`. */
export function DayStrip({ days, value, onChange }) {
  const { t } = useTranslation('appointments');
  const styles = useStyles();
  const { scrollViewRef, recordLayout, recordPress } = useRevealSelectedItem(value);

  function selectDate(date) {
    recordPress(date);
    onChange(date);
  }

  return (
    <View role="radiogroup" aria-label={t('slots.day')} style={styles.strip}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {days.map((day) => (
          <DayTile
            key={day.date}
            day={day}
            isSelected={day.date === value}
            onPress={() => selectDate(day.date)}
            onLayout={(event) => recordLayout(day.date, event.nativeEvent.layout)}
            style={styles.tile}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  strip: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: { minWidth: isLargeText ? 132 : 76, paddingHorizontal: spacing.xs },
}));
