import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { useOpenDoctorAtHome } from '@/features/homeVisits/useOpenDoctorAtHome';
import { ROUTES } from '@/navigation/routes';

export function BookAgainButton({ appointment }) {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const openDoctorAtHome = useOpenDoctorAtHome();
  const { doctorId, patientId, mode, address, status, cancellationReason } = appointment;
  // The reason still applies when the visit did not take place.
  const reason = status === 'completed' ? null : appointment.reason;

  function bookAgain() {
    if (mode === 'home') openDoctorAtHome({ doctorId, patientId, address, reason });
    else navigation.navigate(ROUTES.BOOKING, { doctorId, patientId, mode, reason });
  }

  if (cancellationReason === 'request_declined') {
    return <Button size="large" label={t('slots.findAnotherDoctor')} onPress={openDoctorAtHome} />;
  }
  return <Button size="large" label={t('detail.bookAgain')} onPress={bookAgain} />;
}
