import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Row, Stack, Text } from '@/components';

import { endCall, setMediaState, setSpeakerOn, switchCamera } from '../activeCall';
import { selectIsSendingVideo, useCallStore } from '../callStore';

export function CallControls() {
  const { t } = useTranslation('calls');
  const call = useCallStore();
  const { hasCamera, isCameraOn, isMuted, isAudioOnly, isSpeakerOn } = call;
  const isSendingVideo = selectIsSendingVideo(call);
  return (
    <>
      <Row gap="xs" align="flex-start">
        <CallControl
          icon={isMuted ? MicOff : Mic}
          label={t('controls.mute')}
          isOn={isMuted}
          onPress={() => setMediaState({ isMuted: !isMuted })}
        />
        <CallControl
          icon={isSendingVideo ? Video : VideoOff}
          label={t('controls.cameraOff')}
          isOn={!isCameraOn}
          isDisabled={!hasCamera}
          onPress={() => setMediaState({ isCameraOn: !isCameraOn })}
        />
        <CallControl
          icon={SwitchCamera}
          label={t('controls.switchCamera')}
          isDisabled={!isSendingVideo}
          onPress={switchCamera}
        />
        <CallControl
          icon={Volume2}
          label={t('controls.speaker')}
          isOn={isSpeakerOn}
          onPress={() => setSpeakerOn(!isSpeakerOn)}
        />
        <CallControl
          icon={AudioLines}
          label={t('controls.audioOnly')}
          isOn={isAudioOnly}
          onPress={() => setMediaState({ isAudioOnly: !isAudioOnly })}
        />
      </Row>
      <Button variant="danger" icon={PhoneOff} label={t('controls.leave')} onPress={endCall} />
    </>
  );
}

/** A switch when it has `isOn`, and otherwise a button. */
function CallControl({ label, isOn, ...buttonProps }) {
  return (
    <Stack gap="xs" align="center" fill>
      <IconButton
        role={isOn === undefined ? 'button' : 'switch'}
        aria-checked={isOn}
        variant={isOn ? 'primary' : 'neutral'}
        size={52}
        label={label}
        {...buttonProps}
      />
      <Text aria-hidden variant="caption" color="secondary" maxFontSizeMultiplier={1.2} isCentered>
        {label}
      </Text>
    </Stack>
  );
}
