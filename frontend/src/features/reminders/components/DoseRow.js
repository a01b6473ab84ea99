import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Button, ListItem, Notice, Row, Sheet, Stack, Text } from '@/components';
import { PERIOD_ICONS } from '@/features/medications/components/DosePictograms';
import { MedicationListItem } from '@/features/medications/components/MedicationListItem';
import { formatDoseAmount, formatMedicationName } from '@/features/medications/medicationText';
import { useDrugNameLayout } from '@/features/medications/useDrugNameLayout';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDateTime, formatTime, joinDetails } from '@/i18n/format';
import { spacing } from '@/theme';
import { toPakistanDate } from '@/utils/dates';

import { useRecordDoseMutation } from '../api/doseQueries';
import { getDosePeriod } from '../doseLog';

const TONE_BY_PERIOD = { morning: 'warning', noon: 'warning', evening: 'accent', night: 'info' };
const BADGE_BY_STATUS = {
  taken: { icon: Check, tone: 'success' },
  skipped: { icon: X, tone: 'warning' },
};
const ACTIONS = [
  { status: 'taken', labelKey: 'dose.markTaken', icon: Check, variant: 'primary' },
  { status: 'skipped', labelKey: 'dose.markSkipped', icon: X, variant: 'neutral' },
  { status: null, labelKey: 'dose.undo', variant: 'neutral' },
];

/** One dose. "Take" records a due one at once, and the row opens a sheet with every action. */
export function DoseRow({ dose, now }) {
  const { t } = useTranslation('reminders');
  const { medication, status, scheduledAt, timing } = dose;
  const { isStacked } = useDrugNameLayout(medication.drug);
  const styles = isStacked ? stackedStyles : inlineStyles;
  const isOverdue = !status && timing === 'overdue';
  const sheet = useDisclosure();
  const mutation = useRecordDoseMutation(medication.patientId, dose, { onSuccess: sheet.close });

  const period = getDosePeriod(dose);
  const iconProps = { icon: PERIOD_ICONS[period], tone: TONE_BY_PERIOD[period] };
  const name = formatMedicationName(medication);
  const amount = formatDoseAmount(dose.amount, medication.doseUnit);
  const isToday = toPakistanDate(scheduledAt) === toPakistanDate(now);
  const time = isToday ? formatTime(scheduledAt) : formatDateTime(scheduledAt);
  const mealTiming = medication.mealTiming && t(`medications:mealTimings.${medication.mealTiming}`);

  const actionButtons = ACTIONS.filter((action) => action.status !== status).map((action) => (
    <Button
      key={action.labelKey}
      label={t(action.labelKey)}
      icon={action.icon}
      variant={action.variant}
      isLoading={mutation.isPending && mutation.variables === action.status}
      onPress={() => mutation.mutate(action.status)}
    />
  ));
  return (
    <Row gap="none" wrap>
      <Stack style={styles.summary}>
        <MedicationListItem
          {...iconProps}
          medication={medication}
          subtitle={joinDetails(amount, time)}
          detail={
            (Boolean(status) || isOverdue) && (
              <Badge label={t(`statuses.${status ?? 'unrecorded'}`)} {...BADGE_BY_STATUS[status]} />
            )
          }
          onPress={sheet.open}
        />
      </Stack>
      {!status && timing === 'due' && (
        <Button
          variant="tonal"
          size="small"
          label={t('dose.take')}
          aria-label={t('dose.takeLabel', { name, time })}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate('taken')}
          style={styles.takeButton}
        />
      )}
      <Sheet title={name} isOpen={sheet.isOpen} onClose={sheet.close} footer={actionButtons}>
        <ListItem
          {...iconProps}
          title={amount}
          subtitle={joinDetails(formatDateTime(scheduledAt), mealTiming)}
          isFlush
        />
        {isOverdue && <Notice tone="warning" message={t('dose.overdueAdvice')} />}
        {Boolean(medication.directions) && <Text color="secondary">{medication.directions}</Text>}
      </Sheet>
    </Row>
  );
}

const inlineStyles = StyleSheet.create({
  summary: { flex: 1 },
  takeButton: { marginStart: spacing.sm },
});

const stackedStyles = StyleSheet.create({
  summary: { width: '100%' },
  takeButton: { flexGrow: 1, marginBottom: spacing.md },
});
