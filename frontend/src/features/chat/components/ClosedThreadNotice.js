import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';

import { getThreadSubject } from '../threadLabels';

export function ClosedThreadNotice({ thread }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { peer } = thread;
  const canBook = peer.role === 'doctor' && Boolean(peer.name);
  const bookingAction = {
    label: t('closed.book'),
    onPress: () => navigation.navigate(ROUTES.DOCTOR_PROFILE, { doctorId: peer.id }),
  };
  return (
    <Notice
      tone="neutral"
      icon={Lock}
      title={t('closed.title')}
      message={t(`closed.${getThreadSubject(thread, user)}`)}
      action={canBook && bookingAction}
    />
  );
}
