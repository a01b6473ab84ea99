import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';

/** For an appointment whose call is open. It also takes the props of `Button`. */
export function JoinCallButton({ appointment, ...buttonProps }) {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  return (
    <Button
      icon={Video}
      label={t(`open.${role}`)}
      onPress={() =>
        navigation.navigate(ROUTES.CALL, { appointmentId: appointment.id }, { pop: true })
      }
      {...buttonProps}
    />
  );
}
