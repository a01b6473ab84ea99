import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Icon, Row } from '@/components';
import { PatientRow } from '@/features/patients/components/PatientRow';
import { formatDateTime, formatRelativeDate } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { spacing } from '@/theme';
import { toPakistanDate } from '@/utils/dates';

/** @param {{ patient: import('@/services/apiTypes').DoctorPatient }} props */
export function DoctorPatientCard({ patient }) {
  const { t } = useTranslation('patientRecords');
  const navigation = useNavigation();
  const { id, activity, activityAt, isClaimed } = patient;
  const date = formatRelativeDate(toPakistanDate(activityAt));
  return (
    <Card onPress={() => navigation.navigate(ROUTES.PATIENT_PROFILE, { patientId: id })}>
      <PatientRow
        patient={patient}
        trailing={<Icon icon={ChevronRight} color="secondary" isDirectional />}
        isFlush
      >
        <Row gap="xs" wrap style={styles.badges}>
          {activity === 'confirmed' ? (
            <Badge tone="primary" icon={CalendarCheck} label={formatDateTime(activityAt)} />
          ) : (
            <Badge label={t(`list.activities.${activity}`, { date })} />
          )}
          {!isClaimed && <Badge tone="info" label={t('list.unclaimed')} />}
        </Row>
      </PatientRow>
    </Card>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: spacing.xs } });
