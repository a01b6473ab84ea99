import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Row, Stack, Text } from '@/components';
import { formatMedicationName } from '@/features/medications/medicationText';
import { formatDateWithWeekday, joinDetails } from '@/i18n/format';
import { radius, spacing, useTheme } from '@/theme';

const DAYS_PER_WEEK = 7;
// Each day has a seventh of the card's width.
const MAX_CELL_FONT_SCALE = 1.4;

function selectTone({ taken, skipped, total }) {
  if (skipped > 0) return 'warning';
  return total > 0 && taken === total ? 'success' : 'neutral';
}

function formatCounts(counts, t) {
  if (counts.total === 0) return t('history.noDose');
  return joinDetails(
    t('takenCount', counts),
    counts.skipped > 0 && t('history.skippedCount', counts),
  );
}

function DayCell({ date, counts }) {
  const { t } = useTranslation('reminders');
  const { colors } = useTheme();
  const tone = selectTone(counts);
  const surface = counts.total > 0 && { backgroundColor: colors[`${tone}Tint`] };
  return (
    <Stack
      accessible
      role="img"
      aria-label={`${formatDateWithWeekday(date)}: ${formatCounts(counts, t)}`}
      gap="none"
      align="center"
      fill
      style={[styles.cell, surface]}
    >
      <Text variant="caption" color={tone} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
        {Number(date.slice(8))}
      </Text>
      <Text variant="captionStrong" color={tone} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
        {counts.total > 0 ? `${counts.taken}/${counts.total}` : '–'}
      </Text>
    </Stack>
  );
}

/** One medication's record, as a calendar with the doses taken on each day. */
export function AdherenceCard({ medication, counts, days }) {
  const { t } = useTranslation('reminders');
  const weeks = Array.from({ length: days.length / DAYS_PER_WEEK }, (_, index) =>
    days.slice(index * DAYS_PER_WEEK, (index + 1) * DAYS_PER_WEEK),
  );
  return (
    <Card>
      <Stack gap="none">
        <Text variant="bodyStrong">{formatMedicationName(medication)}</Text>
        <Text variant="small" color="secondary">
          {joinDetails(
            formatCounts(counts, t),
            medication.status === 'stopped' && t('medications:statuses.stopped'),
          )}
        </Text>
      </Stack>
      <Stack gap="xs">
        {weeks.map((week) => (
          <Row key={week[0].date} gap="xs" align="stretch">
            {week.map((day) => (
              <DayCell key={day.date} {...day} />
            ))}
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { paddingVertical: spacing.sm, borderRadius: radius.control },
});
