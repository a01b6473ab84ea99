import { isConnectionPoor, summarizeStats } from './connectionQuality';

// A rejected TURN credential leaves connectionState at `new`, so the attempt needs a timeout.
const NEW_TIMEOUT_MS = 15_000;
// ICE and DTLS need several round trips, which take seconds each on a slow link.
const CONNECTING_TIMEOUT_MS = 30_000;
const DISCONNECTED_TIMEOUT_MS = 4000;

/** One attempt at an `RTCPeerConnection`. It is never restarted: a failed one is replaced. */
export class MediaConnection {
  hasRemoteDescription = false;
  hasConnected = false;
  #peerConnection;
  #listener;
  #operations = Promise.resolve();
  #failureTimeout;
  #previousStats = null;
  #isClosed = false;

  /** `listener` has `onSignal`, `onRemoteStream`, `onConnectedChange` and `onFailure`. */
  constructor({ id, peerConnection, localStream, listener }) {
    this.id = id;
    this.#peerConnection = peerConnection;
    this.#listener = listener;
    localStream.getTracks().forEach((track) => peerConnection.addTrack(track, localStream));
    peerConnection.ontrack = ({ streams }) => listener.onRemoteStream(streams[0]);
    peerConnection.onicecandidate = ({ candidate }) => this.#sendCandidate(candidate);
    peerConnection.onconnectionstatechange = () => this.#handleStateChange();
    this.#scheduleFailure(NEW_TIMEOUT_MS);
  }

  sendOffer() {
    // A participant without a camera still receives the other's video.
    this.#enqueueOperation(async () =>
      this.#sendDescription(await this.#peerConnection.createOffer({ offerToReceiveVideo: true })),
    );
  }

  /** Applies an offer or an answer, and answers an offer. */
  acceptDescription({ type, sdp }) {
    this.hasRemoteDescription = true;
    this.#enqueueOperation(async () => {
      // The server trims every string, and SDP must end with a line break.
      await this.#peerConnection.setRemoteDescription({ type, sdp: `${sdp.trimEnd()}\r\n` });
      if (type === 'offer') await this.#sendDescription(await this.#peerConnection.createAnswer());
    });
  }

  acceptCandidate({ candidate, sdpMid, sdpMLineIndex }) {
    // One unusable candidate does not fail the attempt: another can still connect.
    this.#enqueueOperation(() =>
      this.#peerConnection.addIceCandidate({ candidate, sdpMid, sdpMLineIndex }).catch(() => {}),
    );
  }

  /** Whether the connection has been poor since the previous call. */
  async measureIsPoor() {
    // getStats rejects when the connection closes during the call.
    const stats = summarizeStats(await this.#peerConnection.getStats().catch(() => new Map()));
    const isPoor = this.#previousStats !== null && isConnectionPoor(this.#previousStats, stats);
    this.#previousStats = stats;
    return isPoor;
  }

  close() {
    this.#isClosed = true;
    clearTimeout(this.#failureTimeout);
    const noHandlers = { ontrack: null, onicecandidate: null, onconnectionstatechange: null };
    Object.assign(this.#peerConnection, noHandlers).close();
  }

  /** Operations run in order, so a candidate is never added before its description. */
  #enqueueOperation(operation) {
    this.#operations = this.#operations
      .then(() => !this.#isClosed && operation())
      .catch(() => !this.#isClosed && this.#listener.onFailure());
  }

  /** The description is sent first, because applying it starts to emit candidates. */
  async #sendDescription({ type, sdp }) {
    if (this.#isClosed) return;
    this.#listener.onSignal({ type, sdp, connectionId: this.id });
    await this.#peerConnection.setLocalDescription({ type, sdp });
  }

  #sendCandidate(iceCandidate) {
    if (!iceCandidate?.candidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = iceCandidate;
    this.#listener.onSignal({
      type: 'candidate',
      connectionId: this.id,
      candidate,
      sdpMid,
      sdpMLineIndex,
    });
  }

  #handleStateChange() {
    const state = this.#peerConnection.connectionState;
    if (state === 'connecting') {
      this.#scheduleFailure(CONNECTING_TIMEOUT_MS);
    } else if (state === 'connected') {
      clearTimeout(this.#failureTimeout);
      this.hasConnected = true;
      this.#listener.onConnectedChange(true);
    } else if (state === 'disconnected') {
      this.#scheduleFailure(DISCONNECTED_TIMEOUT_MS);
      this.#listener.onConnectedChange(false);
    } else if (state === 'failed') {
      this.#listener.onFailure();
    }
  }

  #scheduleFailure(delayMs) {
    clearTimeout(this.#failureTimeout);
    this.#failureTimeout = setTimeout(this.#listener.onFailure, delayMs);
  }
}
