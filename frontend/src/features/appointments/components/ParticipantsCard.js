import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Button, Card, ListItem, Row } from '@/components';
import { usePatientsQuery } from '@/features/patients/api/patientQueries';
import { PatientPickerSheet } from '@/features/patients/components/PatientPickerSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDoctorName } from '@/i18n/format';
import { spacing } from '@/theme';

/** The doctor of a new appointment, and the choice of whom it is for. */
export function ParticipantsCard({ doctor, patientId, onPatientChange }) {
  const { t } = useTranslation('appointments');
  const picker = useDisclosure();
  const patient = usePatientsQuery().data?.items.find(({ id }) => id === patientId);
  return (
    <>
      <Card>
        <ListItem
          isFlush
          leading={<Avatar name={doctor.name} />}
          title={formatDoctorName(doctor.name)}
          subtitle={patient && t('forPatient', { name: patient.name })}
        >
          <Row style={styles.actions}>
            <Button
              variant="tonal"
              size="small"
              label={t('booking.changePatient')}
              onPress={picker.open}
            />
          </Row>
        </ListItem>
      </Card>
      <PatientPickerSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        title={t('booking.whoIsItFor')}
        value={patientId}
        onChange={onPatientChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.sm },
});
