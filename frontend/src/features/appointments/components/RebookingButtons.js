import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { useOpenDoctorAtHome } from '@/features/homeVisits/useOpenDoctorAtHome';
import { ROUTES } from '@/navigation/routes';

const DOCTOR_UNAVAILABLE_REASONS = [
  'request_declined',
  'request_expired',
  'doctor_cancelled',
  'date_blocked',
  'account_closed',
];

/** Starts a new appointment from the details of a closed one. */
export function RebookingButtons({ appointment }) {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const openDoctorAtHome = useOpenDoctorAtHome();
  const { doctor, doctorId, patientId, mode, address, status, cancellationReason } = appointment;
  const isHomeVisit = mode === 'home';
  const wasDoctorUnavailable = DOCTOR_UNAVAILABLE_REASONS.includes(cancellationReason);
  // The reason still applies when the visit did not take place.
  const reason = status === 'completed' ? null : appointment.reason;

  function openBooking() {
    if (isHomeVisit) openDoctorAtHome({ doctorId, patientId, address, reason });
    else navigation.navigate(ROUTES.BOOKING, { doctorId, patientId, mode, reason });
  }

  function openSearch() {
    const { specialty } = doctor;
    const appointmentDraft = { patientId, reason };
    if (isHomeVisit) openDoctorAtHome({ ...appointmentDraft, address });
    else navigation.navigate(ROUTES.DOCTOR_SEARCH, { specialty, appointmentDraft });
  }

  return (
    <>
      {wasDoctorUnavailable && (
        <Button size="large" label={t('slots.findAnotherDoctor')} onPress={openSearch} />
      )}
      {cancellationReason !== 'account_closed' && (
        <Button
          size="large"
          variant={wasDoctorUnavailable ? 'tonal' : 'primary'}
          label={t(isHomeVisit ? 'detail.requestAgain' : 'detail.bookAgain')}
          onPress={openBooking}
        />
      )}
    </>
  );
}
