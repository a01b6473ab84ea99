/** The phone's one call. It lives outside React, so it continues while other screens are open. */
import { AppState, Linking } from 'react-native';

import { getAdapters } from '@/services/adapters';
import { getErrorMessage } from '@/services/apiError';
import { useSession } from '@/services/session';
import { socket } from '@/services/socket';
import { showToast } from '@/services/toasts';

import { fetchCallConfiguration } from './api/callRequests';
import { CallSession } from './CallSession';
import {
  INITIAL_CALL_STATE,
  selectIsCameraActive,
  selectIsSendingVideo,
  useCallStore,
} from './callStore';

// Enough to examine a face, at a bit rate that mobile data sustains.
const VIDEO_FORMAT = { width: 640, height: 480, frameRate: 24 };

const { getState, setState } = useCallStore;

let session = null;
/** Increases whenever a call ends, so that a step which is still awaiting can tell. */
let generation = 0;

function updateCall(changes) {
  setState(changes);
  const call = getState();
  call.localStream?.getTracks().forEach((track) => {
    track.enabled = track.kind === 'audio' ? !call.isMuted : selectIsSendingVideo(call);
  });
}

/** Falls back to the microphone alone. Resolves to null when no device can be opened. */
function openLocalStream() {
  const { calls } = getAdapters();
  return calls
    .openStream({ audio: true, video: { ...VIDEO_FORMAT, facingMode: 'user' } })
    .catch(() => calls.openStream({ audio: true }))
    .catch(() => null);
}

/** Opens the camera and microphone. Nothing is sent until `joinCall`. */
export async function startDeviceCheck(appointmentId) {
  if (session) return;
  const { calls } = getAdapters();
  endCall();
  setState({ ...INITIAL_CALL_STATE, appointmentId });
  if (!calls.isSupported()) {
    endCall('unsupported');
    return;
  }

  const startGeneration = generation;
  const localStream = await openLocalStream();
  if (generation !== startGeneration) {
    if (localStream) calls.releaseStream(localStream);
    return;
  }
  const hasCamera = localStream?.getVideoTracks().length > 0;
  setState({ status: 'ready', localStream, hasCamera, isCameraOn: hasCamera });
  if (!localStream?.getAudioTracks().length) endCall('noMicrophone');
}

/** Starts the device check, unless the latest call already belongs to `appointmentId`. */
export function switchToAppointment(appointmentId) {
  if (getState().appointmentId !== appointmentId) startDeviceCheck(appointmentId);
}

/** Releases the camera and microphone, unless the call was joined. */
export function stopDeviceCheck() {
  if (!session) endCall(getState().endReason ?? 'left');
}

/** Opens the phone's settings, and repeats the device check when the user returns. */
export function openPermissionSettings() {
  const startGeneration = generation;
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    subscription.remove();
    if (generation === startGeneration) startDeviceCheck(getState().appointmentId);
  });
  return Linking.openSettings();
}

export async function joinCall() {
  const startGeneration = generation;
  setState({ status: 'joining' });
  try {
    const configuration = await fetchCallConfiguration(getState().appointmentId);
    if (generation === startGeneration && !session) startSession(configuration);
  } catch (error) {
    if (generation !== startGeneration) return;
    setState({ status: 'ready' });
    showToast(getErrorMessage(error), 'danger');
  }
}

function startSession(configuration) {
  const { calls } = getAdapters();
  const { user } = useSession.getState();
  const { appointmentId, localStream } = getState();
  calls.startAudioSession();
  session = new CallSession({
    appointmentId,
    userId: user.id,
    // Only one side offers, so offers never collide.
    isOfferer: user.role === 'doctor',
    socket,
    localStream,
    createPeerConnection: () => calls.createPeerConnection(configuration),
    getMediaState() {
      const { isMuted, isAudioOnly } = getState();
      return { isMuted, isCameraOn: selectIsCameraActive(getState()), isAudioOnly };
    },
    onChange: updateCall,
    onEnd: endCall,
  });
  session.start();
}

export function endCall(endReason = 'left') {
  const { calls } = getAdapters();
  const { localStream } = getState();
  generation += 1;
  if (session) {
    session.stop();
    session = null;
    calls.stopAudioSession();
  }
  setState({ status: 'ended', endReason, localStream: null });
  if (localStream) calls.releaseStream(localStream);
}

/** `changes` holds any of `isMuted`, `isCameraOn`, `isAudioOnly` and `isInBackground`. */
export function setMediaState(changes) {
  updateCall(changes);
  session?.sendPresence();
}

export function setSpeakerOn(isSpeakerOn) {
  getAdapters().calls.setSpeakerOn(isSpeakerOn);
  setState({ isSpeakerOn });
}

export async function switchCamera() {
  const { localStream, isFrontCamera } = getState();
  const facingMode = isFrontCamera ? 'environment' : 'user';
  try {
    await localStream.getVideoTracks()[0].applyConstraints({ ...VIDEO_FORMAT, facingMode });
    setState({ isFrontCamera: !isFrontCamera });
  } catch {
    showToast(getErrorMessage({ code: 'camera_switch_failed' }), 'danger');
  }
}
