export { View as RTCView } from 'react-native';

export function createMediaStream(kinds) {
  const tracks = kinds.map((kind) => ({ kind, enabled: true, applyConstraints: jest.fn() }));
  return {
    getTracks: () => tracks,
    getAudioTracks: () => tracks.filter(({ kind }) => kind === 'audio'),
    getVideoTracks: () => tracks.filter(({ kind }) => kind === 'video'),
    toURL: () => 'stream-url',
    release: jest.fn(),
  };
}

export const mediaDevices = {
  getUserMedia: jest.fn(async (constraints) => createMediaStream(Object.keys(constraints))),
};

/** It connects only when a test calls `setConnectionState`. */
export class RTCPeerConnection {
  connectionState = 'new';
  addTrack = jest.fn();
  addIceCandidate = jest.fn(async () => {});
  createOffer = jest.fn(async () => ({ type: 'offer', sdp: 'v=0\r\n' }));
  createAnswer = jest.fn(async () => ({ type: 'answer', sdp: 'v=0\r\n' }));
  setLocalDescription = jest.fn(async () => {});
  setRemoteDescription = jest.fn(async () => {});
  getStats = jest.fn(async () => new Map());
  close = jest.fn();

  setConnectionState(state) {
    this.connectionState = state;
    this.onconnectionstatechange();
  }
}
