import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, Row, Stack, Text, Touchable } from '@/components';
import { useCanEditRecord } from '@/features/medicalHistory/useCanEditRecord';
import { SelectionMark } from '@/features/patients/components/SelectionMark';
import { formatDate } from '@/i18n/format';
import { CONTROL_HEIGHT, spacing } from '@/theme';

import { useCreateMilestoneMutation, useDeleteMilestoneMutation } from '../api/growthQueries';

/** One checklist item. `milestone` is its record once the child has reached it. */
export function MilestoneRow({ patientId, name, milestone, onEdit }) {
  const { t } = useTranslation('growth');
  const createMilestone = useCreateMilestoneMutation(patientId);
  const deleteMilestone = useDeleteMilestoneMutation(patientId);
  const isChecked = createMilestone.isPending || (Boolean(milestone) && !deleteMilestone.isPending);
  const canEdit = useCanEditRecord(milestone?.authorId) || !milestone;
  const label = t(`milestones.${name}`);

  function toggleMilestone() {
    if (!milestone) createMilestone.mutate(name);
    // The editor asks before it deletes a recorded date.
    else if (milestone.achievedAt) onEdit(milestone);
    else deleteMilestone.mutate(milestone.id);
  }

  return (
    <Row gap="xs">
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        isDisabled={!canEdit}
        isBusy={createMilestone.isPending || deleteMilestone.isPending}
        onPress={toggleMilestone}
        style={styles.checkbox}
      >
        <SelectionMark isSelected={isChecked} />
        <Stack gap="none" fill>
          <Text>{label}</Text>
          {Boolean(milestone?.achievedAt) && (
            <Text variant="caption" color="secondary">
              {formatDate(milestone.achievedAt)}
            </Text>
          )}
        </Stack>
      </Touchable>
      {milestone && canEdit && (
        <IconButton
          icon={Calendar}
          variant="plain"
          label={t('checklist.setDate', { name: label })}
          onPress={() => onEdit(milestone)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: spacing.md,
  },
});
