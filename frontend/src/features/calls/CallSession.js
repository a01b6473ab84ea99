import { randomUUID } from 'expo-crypto';

import { MediaConnection } from './MediaConnection';

const HEARTBEAT_INTERVAL_MS = 3000;
const MAX_MISSED_HEARTBEATS = 4;
const CALL_CLOSED_CODES = ['call_closed', 'not_found'];
const NO_MEDIA = { remoteStream: null, isConnectionPoor: false };

/**
 * One participant's side of a joined call:
 *
 *   waiting → connecting → connected ⇄ reconnecting
 *
 * An attempt that does not connect gives `failed`, and attempts continue. Any status returns to
 * `waiting` when the peer leaves. Each side repeats a presence signal that names its current
 * connection. When the two disagree the offerer starts a new one, so any signal may be lost.
 */
export class CallSession {
  #options;
  #joinId = randomUUID();
  #status = 'waiting';
  #peerJoinId = null;
  #connection = null;
  #missedHeartbeatCount = 0;
  #isRingDue = true;
  #heartbeat;
  #subscriptions = [];

  /**
   * @param {object} options `appointmentId`, `userId`, `isOfferer`, `socket`, `localStream`,
   *   `createPeerConnection()`, `getMediaState()`, `onChange(changes)` and `onEnd(reason)`.
   */
  constructor(options) {
    this.#options = options;
  }

  start() {
    const { socket } = this.#options;
    this.#subscriptions = [
      socket.subscribe('call:signal', (frame) => this.#handleFrame(frame)),
      socket.subscribe('connected', () => this.sendPresence()),
    ];
    this.#heartbeat = setInterval(() => this.#handleHeartbeat(), HEARTBEAT_INTERVAL_MS);
    this.#setStatus('waiting');
    this.#sendSignal({ type: 'join' });
    this.sendPresence();
  }

  stop() {
    clearInterval(this.#heartbeat);
    this.#subscriptions.forEach((unsubscribe) => unsubscribe());
    this.#closeConnection();
    this.#status = 'stopped';
    this.#sendSignal({ type: 'leave' });
  }

  sendPresence() {
    const connectionId = this.#connection?.id ?? null;
    this.#sendSignal({ type: 'presence', connectionId, ...this.#options.getMediaState() });
  }

  /** @param {import('@/services/apiTypes').RelayedCallSignal} frame */
  #handleFrame({ appointmentId, senderId, joinId, signal }) {
    if (appointmentId !== this.#options.appointmentId) return;
    if (senderId === this.#options.userId) {
      if (joinId !== this.#joinId) this.#options.onEnd('joinedElsewhere');
    } else if (signal.type === 'presence') {
      this.#handlePresence(joinId, signal);
    } else if (joinId === this.#peerJoinId) {
      this.#handlePeerSignal(signal);
    }
  }

  #handlePresence(joinId, { connectionId, isMuted, isCameraOn, isAudioOnly }) {
    this.#missedHeartbeatCount = 0;
    this.#isRingDue = false;
    this.#options.onChange({ peer: { isMuted, isCameraOn, isAudioOnly } });
    if (joinId !== this.#peerJoinId) {
      this.#peerJoinId = joinId;
      this.#closeConnection();
      this.#setStatus('connecting');
      this.sendPresence();
    } else if (this.#connection?.hasRemoteDescription && this.#connection.id !== connectionId) {
      this.#handleConnectionFailure();
    }
    if (this.#options.isOfferer && !this.#connection) {
      this.#openConnection(randomUUID());
      this.#connection.sendOffer();
    }
  }

  #handlePeerSignal(signal) {
    if (signal.type === 'leave') this.#removePeer();
    if (signal.type === 'offer') this.#openConnection(signal.connectionId);
    if (!this.#connection || signal.connectionId !== this.#connection.id) return;
    if (signal.type === 'candidate') this.#connection.acceptCandidate(signal);
    else this.#connection.acceptDescription(signal);
  }

  async #handleHeartbeat() {
    this.sendPresence();
    if (this.#isRingDue) {
      if (await this.#sendRequest('call:ring')) this.#isRingDue = false;
    } else if (this.#status === 'connected') {
      // Media does not pass through the socket, so missed heartbeats do not matter here.
      this.#options.onChange({ isConnectionPoor: await this.#connection.measureIsPoor() });
    } else if (this.#peerJoinId && ++this.#missedHeartbeatCount > MAX_MISSED_HEARTBEATS) {
      this.#removePeer();
    }
  }

  #handleConnectionFailure() {
    this.#setStatus(this.#connection.hasConnected ? 'reconnecting' : 'failed');
    this.#closeConnection();
  }

  #removePeer() {
    this.#peerJoinId = null;
    this.#closeConnection();
    this.#options.onChange({ peer: null, hasPeerLeft: true });
    this.#setStatus('waiting');
  }

  #openConnection(id) {
    const { localStream, createPeerConnection, onChange } = this.#options;
    if (this.#connection) this.#handleConnectionFailure();
    this.#connection = new MediaConnection({
      id,
      localStream,
      peerConnection: createPeerConnection(),
      listener: {
        onSignal: (signal) => this.#sendSignal(signal),
        onRemoteStream: (remoteStream) => onChange({ remoteStream }),
        onConnectedChange: (isConnected) =>
          this.#setStatus(isConnected ? 'connected' : 'reconnecting'),
        onFailure: () => this.#handleConnectionFailure(),
      },
    });
  }

  #closeConnection() {
    this.#connection?.close();
    this.#connection = null;
    this.#options.onChange(NO_MEDIA);
  }

  #setStatus(status) {
    this.#status = status;
    this.#options.onChange({ status });
  }

  #sendSignal(signal) {
    this.#sendRequest('call:signal', { joinId: this.#joinId, signal });
  }

  /** Resolves to whether the server accepted the request. The heartbeat repairs a lost one. */
  async #sendRequest(event, data) {
    const { socket, appointmentId, onEnd } = this.#options;
    try {
      await socket.sendRequest(event, { appointmentId, ...data });
      return true;
    } catch (error) {
      if (CALL_CLOSED_CODES.includes(error.code) && this.#status !== 'stopped') onEnd('closed');
      return false;
    }
  }
}
