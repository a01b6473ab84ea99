import MicOff from 'lucide-react-native/icons/mic-off';
import WifiLow from 'lucide-react-native/icons/wifi-low';
import { useTranslation } from 'react-i18next';

import { Badge, Notice, Row } from '@/components';

import { setMediaState } from '../activeCall';
import { selectIsVideoPaused, useCallStore } from '../callStore';

export function CallNotices({ participant }) {
  const { t } = useTranslation('calls');
  const call = useCallStore();
  if (call.status !== 'connected') return null;

  const audioOnlyAction = {
    label: t('switchToAudio'),
    onPress: () => setMediaState({ isAudioOnly: true }),
  };
  return (
    <>
      {call.peer?.isMuted && (
        <Row>
          <Badge icon={MicOff} label={t('peerMuted', { name: participant.displayName })} />
        </Row>
      )}
      {call.isConnectionPoor && (
        <Notice
          tone="warning"
          icon={WifiLow}
          message={t('poorConnection')}
          action={selectIsVideoPaused(call) ? undefined : audioOnlyAction}
        />
      )}
    </>
  );
}
