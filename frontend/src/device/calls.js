import { NativeModules } from 'react-native';

// Required on first use: importing WebRTC starts its native module, which Expo Go does not have.
const loadWebRtc = () => require('react-native-webrtc');
const loadAudioManager = () => require('react-native-incall-manager').default;

/** `isOverlay` draws it above another video: Android stacks video surfaces only by `zOrder`. */
function VideoView({ stream, label, isMirrored = false, isOverlay = false, style }) {
  const webRtc = loadWebRtc();
  return (
    <webRtc.RTCView
      accessible
      accessibilityRole="image"
      accessibilityLabel={label}
      streamURL={stream.toURL()}
      mirror={isMirrored}
      objectFit="cover"
      zOrder={isOverlay ? 1 : 0}
      style={style}
    />
  );
}

export const calls = {
  VideoView,

  isSupported: () => Boolean(NativeModules.WebRTCModule),

  /** The stream lacks the track of a denied permission. It rejects when both are denied. */
  openStream: (constraints) => loadWebRtc().mediaDevices.getUserMedia(constraints),

  releaseStream: (stream) => stream.release(),

  createPeerConnection: (configuration) => new (loadWebRtc().RTCPeerConnection)(configuration),

  startAudioSession: () => loadAudioManager().start({ media: 'video' }),

  stopAudioSession: () => loadAudioManager().stop(),

  setSpeakerOn: (isOn) => loadAudioManager().setForceSpeakerphoneOn(isOn),
};
