import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components';
import { useNow } from '@/hooks/useNow';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';

import { getCallWindow } from '../callWindow';

const RENDER_INTERVAL_MS = 5000;

/** Says when the call opens until it does. It also takes the props of `Button`. */
export function JoinCallButton({ appointment, ...buttonProps }) {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const now = useNow(RENDER_INTERVAL_MS);
  const callWindow = getCallWindow(appointment);

  if (!callWindow || now >= callWindow.closesAt) return null;
  if (now < callWindow.opensAt)
    return <Notice tone="neutral" icon={Video} message={t('opensLater')} />;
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
