import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components';
import { ROUTES } from '@/navigation/routes';

import { isPreviousScreen } from '../isPreviousScreen';

const ROUTE_BY_SHORTCUT = {
  record: ROUTES.PATIENT_PROFILE,
  note: ROUTES.VISIT_NOTE_EDITOR,
  prescribe: ROUTES.PRESCRIPTION_EDITOR,
};

export function DoctorShortcuts({ appointment }) {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const params = { patientId: appointment.patientId, appointmentId: appointment.id };

  function openShortcut(routeName) {
    if (isPreviousScreen(navigation, routeName, appointment.id)) navigation.goBack();
    else navigation.navigate(routeName, params);
  }

  return (
    <Row gap="sm" align="stretch" wrap>
      {Object.entries(ROUTE_BY_SHORTCUT).map(([name, routeName]) => (
        <Button
          key={name}
          fill
          size="small"
          variant="tonal"
          label={t(`shortcuts.${name}`)}
          onPress={() => openShortcut(routeName)}
        />
      ))}
    </Row>
  );
}
