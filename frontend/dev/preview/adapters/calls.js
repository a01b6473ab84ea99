import { useEffect, useRef } from 'react';
import { View } from 'react-native';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };
const MIRRORED_VIDEO_STYLE = { ...VIDEO_STYLE, transform: 'scaleX(-1)' };

// A phone plays a remote audio track by itself, with or without a video view.
const remoteAudio = Object.assign(new Audio(), { autoplay: true });

function VideoView({ stream, label, isMirrored, style }) {
  const videoRef = useRef(null);
  useEffect(() => {
    videoRef.current.srcObject = stream;
  }, [stream]);
  return (
    <View role="img" aria-label={label} style={style}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        style={isMirrored ? MIRRORED_VIDEO_STYLE : VIDEO_STYLE}
      />
    </View>
  );
}

/** A browser has no earpiece, so the volume stands in for the audio route. */
function setSpeakerOn(isOn) {
  remoteAudio.volume = isOn ? 1 : 0.3;
}

export const calls = {
  VideoView,
  isSupported: () => Boolean(navigator.mediaDevices),
  openStream: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  releaseStream: (stream) => stream.getTracks().forEach((track) => track.stop()),

  createPeerConnection(configuration) {
    const peerConnection = new RTCPeerConnection(configuration);
    peerConnection.addEventListener('track', ({ track }) => {
      if (track.kind === 'audio') remoteAudio.srcObject = new MediaStream([track]);
    });
    return peerConnection;
  },

  startAudioSession: () => setSpeakerOn(true),

  stopAudioSession() {
    remoteAudio.srcObject = null;
  },

  setSpeakerOn,
};
