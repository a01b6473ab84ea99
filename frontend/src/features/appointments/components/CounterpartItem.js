import { useTranslation } from 'react-i18next';

import { Avatar, ListItem } from '@/components';
import { formatSpecialist } from '@/features/doctors/labels';
import { formatAgeAndSex } from '@/features/patients/formatPatient';
import { formatDoctorName, joinDetails } from '@/i18n/format';
import { useCurrentUser } from '@/services/currentUser';
import { useTheme } from '@/theme';

/** The other participant: the doctor for a patient account, and the patient for a doctor. */
export function CounterpartItem({ appointment, avatarSize, ...listItemProps }) {
  const { t } = useTranslation('appointments');
  const user = useCurrentUser();
  const { isLargeText } = useTheme();
  const { doctor, patient, patientId } = appointment;
  const isDoctor = user.role === 'doctor';
  const doctorDetails = joinDetails(
    doctor.specialty && formatSpecialist(doctor.specialty),
    patientId !== user.patientId && t('forPatient', { name: patient.name }),
  );
  return (
    <ListItem
      isFlush
      // Beside an avatar, large text breaks inside a long specialty.
      leading={
        !isLargeText && <Avatar name={isDoctor ? patient.name : doctor.name} size={avatarSize} />
      }
      title={isDoctor ? patient.name : formatDoctorName(doctor.name)}
      subtitle={isDoctor ? formatAgeAndSex(patient) : doctorDetails}
      {...listItemProps}
    />
  );
}
