import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Row, Stack, Text } from '@/components';
import { isRtlLanguage } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { toPakistanDate } from '@/utils/dates';

import { formatCourseDates, formatDoseSchedule, formatMedicationName } from '../medicationText';
import { useDrugNameLayout } from '../useDrugNameLayout';
import { DosePictograms } from './DosePictograms';

const TONE_BY_STATUS = { ongoing: 'success', scheduled: 'info', stopped: 'neutral' };

/** The schedule in the app's language, then in the other one. */
function ScheduleSentences({ medication }) {
  const { i18n } = useTranslation();
  const sentence = formatDoseSchedule(medication, i18n.language);
  if (!sentence) return null;
  if (!medication.schedule) return <Text variant="small">{sentence}</Text>;

  const otherLanguage = i18n.language === 'ur' ? 'en' : 'ur';
  const otherDirection = { writingDirection: isRtlLanguage(otherLanguage) ? 'rtl' : 'ltr' };
  return (
    <Stack gap="none">
      <Text variant="small">{sentence}</Text>
      <Text variant="small" style={[styles.otherLanguage, otherDirection]}>
        {formatDoseSchedule(medication, otherLanguage)}
      </Text>
    </Stack>
  );
}

function EndOfCourseNote({ medication }) {
  const { t } = useTranslation('medications');
  const endedAt = medication.discontinuedAt ?? medication.patientStoppedAt;
  if (!endedAt) return null;
  return (
    <Text variant="smallMedium" color="warning">
      {t(medication.discontinuedAt ? 'course.discontinued' : 'course.stoppedByPatient', {
        date: formatDate(toPakistanDate(endedAt)),
      })}
    </Text>
  );
}

/**
 * A medication or a prescription item. A stopped one hides its schedule unless `isExpanded`, so
 * that nobody follows it by mistake.
 */
export function MedicationCard({ medication, isExpanded, onPress, children }) {
  const { t } = useTranslation('medications');
  const { needsFullWidth, maxFontScale } = useDrugNameLayout(medication.drug);
  const { status, directions } = medication;
  return (
    <Card onPress={onPress}>
      <Stack gap="none">
        <Row gap="xs" align="flex-start" justify="space-between" wrap={needsFullWidth}>
          <Text variant="bodyStrong" fill={!needsFullWidth} maxFontSizeMultiplier={maxFontScale}>
            {formatMedicationName(medication)}
          </Text>
          {Boolean(status) && (
            <Badge label={t(`statuses.${status}`)} tone={TONE_BY_STATUS[status]} />
          )}
        </Row>
        <Text variant="small" color="secondary">
          {formatCourseDates(medication)}
        </Text>
        <EndOfCourseNote medication={medication} />
      </Stack>
      {(isExpanded || status !== 'stopped') && (
        <>
          <DosePictograms schedule={medication.schedule} />
          <ScheduleSentences medication={medication} />
          {Boolean(directions) && (
            <Text variant="small" color="secondary">
              {directions}
            </Text>
          )}
        </>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ otherLanguage: { alignSelf: 'flex-end' } });
