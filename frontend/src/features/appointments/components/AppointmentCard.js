import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Icon, IconText, Row, Text } from '@/components';
import { MODE_ICONS } from '@/features/doctors/labels';
import { ROUTES } from '@/navigation/routes';

import { AppointmentStatusBadge } from './AppointmentStatusBadge';
import { CounterpartItem } from './CounterpartItem';
import { formatAppointmentTime } from '../formatAppointment';

export function AppointmentCard({ appointment }) {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const { id, mode } = appointment;
  return (
    <Card onPress={() => navigation.navigate(ROUTES.APPOINTMENT_DETAIL, { appointmentId: id })}>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="smallStrong">{formatAppointmentTime(appointment)}</Text>
        <AppointmentStatusBadge appointment={appointment} />
      </Row>
      <Divider />
      <CounterpartItem
        appointment={appointment}
        avatarSize={52}
        trailing={<Icon icon={ChevronRight} color="secondary" isDirectional />}
      >
        <IconText
          icon={MODE_ICONS[mode]}
          variant="smallMedium"
          color="primary"
          text={t(`detail.modes.${mode}`)}
        />
      </CounterpartItem>
    </Card>
  );
}
