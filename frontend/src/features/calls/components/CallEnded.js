import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/components';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';

import { openPermissionSettings, startDeviceCheck } from '../activeCall';
import { isPreviousScreen } from '../isPreviousScreen';
import { useHasUnsavedForm } from '../useHasUnsavedForm';

/** The first action is the primary one. */
const OUTCOME_BY_REASON = {
  left: { icon: PhoneOff, tone: 'primary', actionNames: ['appointment', 'rejoin'] },
  closed: { icon: PhoneOff, tone: 'primary', actionNames: ['appointment'] },
  joinedElsewhere: { icon: Smartphone, tone: 'info', actionNames: ['done', 'rejoin'] },
  noMicrophone: { icon: MicOff, tone: 'warning', actionNames: ['settings', 'retry', 'chat'] },
  unsupported: { icon: VideoOff, tone: 'warning', actionNames: ['chat'] },
};

export function CallEnded({ appointmentId, reason }) {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const hasUnsavedForm = useHasUnsavedForm();
  const { icon, tone, actionNames } = OUTCOME_BY_REASON[reason];
  const restartCall = () => startDeviceCheck(appointmentId);

  function openAppointment() {
    if (isPreviousScreen(navigation, ROUTES.APPOINTMENT_DETAIL, appointmentId)) navigation.goBack();
    else navigation.replace(ROUTES.APPOINTMENT_DETAIL, { appointmentId });
  }

  const actions = {
    // The appointment's screen would cover the form, and offer completion before the form is saved.
    appointment: hasUnsavedForm
      ? { label: t('returnToForm'), onPress: navigation.goBack }
      : { label: t('appointments:viewVisit'), onPress: openAppointment },
    done: { label: t('common:actions.done'), onPress: navigation.goBack },
    rejoin: { label: t('rejoin'), onPress: restartCall },
    retry: { label: t('common:actions.retry'), onPress: restartCall },
    settings: { label: t('common:actions.openSettings'), onPress: openPermissionSettings },
    chat: {
      label: t('openChat'),
      icon: MessageCircle,
      onPress: () => navigation.navigate(ROUTES.THREAD, { appointmentId }),
    },
  };

  return (
    <Screen
      title={t('title')}
      footer={actionNames.map((name, index) => (
        <Button
          key={name}
          size="large"
          variant={index === 0 ? 'primary' : 'neutral'}
          {...actions[name]}
        />
      ))}
    >
      <EmptyState
        icon={icon}
        tone={tone}
        title={t(`ended.${reason}.title`)}
        message={t(`ended.${reason}.message`, { context: role })}
      />
    </Screen>
  );
}
