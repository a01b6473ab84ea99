import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { formatDateWithWeekday, formatWeekday, joinList } from '@/i18n/format';
import { spacing, useTheme } from '@/theme';
import { getToday, getWeekday } from '@/utils/dates';

import { OptionTile } from './OptionTile';

const TILE_WIDTH = 70;
const LARGE_TEXT_TILE_WIDTH = 120;

function DayTile({ day, isSelected, width, onPress }) {
  const { t } = useTranslation('appointments');
  const color = isSelected ? 'onPrimary' : 'text';
  const count = day.slots.length;
  const availability = count > 0 ? t('slots.count', { count }) : t('slots.none');
  return (
    <OptionTile
      aria-label={joinList([formatDateWithWeekday(day.date, 'long'), availability])}
      isSelected={isSelected}
      isDisabled={count === 0}
      onPress={onPress}
      style={[styles.tile, { width }]}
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
  const tileWidth = useTheme().isLargeText ? LARGE_TEXT_TILE_WIDTH : TILE_WIDTH;
  const itemLength = tileWidth + spacing.sm;
  const [initialIndex] = useState(() =>
    Math.max(0, days.findIndex(({ date }) => date === value) - 1),
  );
  return (
    <View role="radiogroup" aria-label={t('slots.day')} style={styles.strip}>
      <FlatList
        horizontal
        data={days}
        extraData={value}
        keyExtractor={(day) => day.date}
        initialScrollIndex={initialIndex}
        getItemLayout={(_, index) => ({ index, length: itemLength, offset: index * itemLength })}
        renderItem={({ item }) => (
          <DayTile
            day={item}
            width={tileWidth}
            isSelected={item.date === value}
            onPress={() => onChange(item.date)}
          />
        )}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.md },
  tile: { marginHorizontal: spacing.xs },
});
