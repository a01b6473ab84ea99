import { create } from 'zustand';

const JOINED_STATUSES = ['waiting', 'connecting', 'connected', 'reconnecting', 'failed'];

export const INITIAL_CALL_STATE = {
  appointmentId: null,
  /** `checking` → `ready` → `joining` → the statuses of `CallSession` → `ended`. */
  status: 'checking',
  /** `left`, `closed`, `joinedElsewhere`, `noMicrophone` or `unsupported`. */
  endReason: null,
  localStream: null,
  remoteStream: null,
  hasCamera: false,
  isCameraOn: false,
  isFrontCamera: true,
  isMuted: false,
  isAudioOnly: false,
  isInBackground: false,
  isSpeakerOn: true,
  isConnectionPoor: false,
  /** The other participant's `isMuted`, `isCameraOn` and `isAudioOnly`. */
  peer: null,
  hasPeerLeft: false,
};

export const useCallStore = create(() => INITIAL_CALL_STATE);

export function selectIsJoined(call) {
  return JOINED_STATUSES.includes(call.status);
}

/** Whether the latest call, which may have ended, had both participants of `appointmentId`. */
export function selectHasPeerJoined(call, appointmentId) {
  return call.appointmentId === appointmentId && (call.peer !== null || call.hasPeerLeft);
}

/** Audio only stops video in both directions, whichever participant chose it. */
export function selectIsVideoPaused(call) {
  return call.isAudioOnly || Boolean(call.peer?.isAudioOnly);
}

/** The system stops the camera of a background app, which would freeze the peer's picture. */
export function selectIsCameraActive(call) {
  return call.isCameraOn && !call.isInBackground;
}

export function selectIsSendingVideo(call) {
  return selectIsCameraActive(call) && !selectIsVideoPaused(call);
}

export function selectIsReceivingVideo(call) {
  return (
    call.status === 'connected' &&
    call.remoteStream !== null &&
    Boolean(call.peer?.isCameraOn) &&
    !selectIsVideoPaused(call)
  );
}
