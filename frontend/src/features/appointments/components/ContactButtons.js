import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components';
import { ROUTES } from '@/navigation/routes';

export function ContactButtons({ appointment, canOpenRecord }) {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const { id: appointmentId, patientId } = appointment;
  return (
    <Row gap="sm" align="stretch" wrap>
      {canOpenRecord && (
        <Button
          fill
          variant="tonal"
          label={t('detail.openRecord')}
          onPress={() => navigation.navigate(ROUTES.PATIENT_PROFILE, { patientId, appointmentId })}
        />
      )}
      <Button
        fill
        variant="tonal"
        icon={MessageCircle}
        label={t('detail.message')}
        onPress={() => navigation.navigate(ROUTES.THREAD, { appointmentId })}
      />
    </Row>
  );
}
