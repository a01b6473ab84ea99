import { EventEmitter } from 'eventemitter3';

import { createMediaStream, RTCPeerConnection } from '@test/__mocks__/react-native-webrtc';

import { CallSession } from './CallSession';

let relay;

beforeEach(() => {
  jest.useFakeTimers();
  relay = new EventEmitter();
});

afterEach(() => jest.useRealTimers());

function createSocket(userId, participant) {
  return {
    subscribe(event, listener) {
      const deliverFrame = (frame) => {
        const isAddressed = frame.senderId !== userId || frame.signal.type === 'join';
        if (isAddressed && !participant.errorCode) listener(frame);
      };
      relay.on(event, deliverFrame);
      return () => relay.off(event, deliverFrame);
    },
    async sendRequest(event, data) {
      if (participant.errorCode) throw Object.assign(new Error(), { code: participant.errorCode });
      if (event === 'call:ring') participant.ringCount += 1;
      else setTimeout(() => relay.emit(event, { ...data, senderId: userId }), 1);
    },
  };
}

/** Set `errorCode` to make the participant's socket fail. */
async function joinAs(userId) {
  const participant = {
    state: {},
    connections: [],
    ringCount: 0,
    errorCode: null,
    onEnd: jest.fn(),
  };
  participant.session = new CallSession({
    appointmentId: 'appointment',
    userId,
    isOfferer: userId === 'doctor',
    socket: createSocket(userId, participant),
    localStream: createMediaStream(['audio', 'video']),
    createPeerConnection() {
      participant.connections.push(new RTCPeerConnection());
      return participant.connections.at(-1);
    },
    getMediaState: () => ({ isMuted: false, isCameraOn: true, isAudioOnly: false }),
    onChange: (changes) => Object.assign(participant.state, changes),
    onEnd: participant.onEnd,
  });
  participant.session.start();
  await jest.advanceTimersByTimeAsync(100);
  return participant;
}

async function connectCall() {
  const participants = { patient: await joinAs('patient'), doctor: await joinAs('doctor') };
  for (const { connections } of Object.values(participants))
    connections[0].setConnectionState('connected');
  return participants;
}

test.each([
  ['patient', 'doctor'],
  ['doctor', 'patient'],
])('negotiates one connection when the %s joins before the %s', async (firstId, secondId) => {
  const participants = [await joinAs(firstId), await joinAs(secondId)];

  for (const { connections } of participants) {
    expect(connections).toHaveLength(1);
    expect(connections[0].setRemoteDescription).toHaveBeenCalledTimes(1);
  }
});

test('rings once while the other participant is absent', async () => {
  const patient = await joinAs('patient');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(patient).toMatchObject({ ringCount: 1, state: { status: 'waiting' } });
});

test('stays connected through a socket outage', async () => {
  const { patient, doctor } = await connectCall();

  patient.errorCode = 'network';
  await jest.advanceTimersByTimeAsync(60_000);

  expect([patient.state.status, doctor.state.status]).toEqual(['connected', 'connected']);
});

test.each(['patient', 'doctor'])('replaces a connection that the %s lost', async (userId) => {
  const participants = await connectCall();

  participants[userId].connections[0].setConnectionState('disconnected');
  await jest.advanceTimersByTimeAsync(10_000);

  for (const { connections, state } of Object.values(participants)) {
    expect(state.status).toBe('reconnecting');
    expect(connections[1].setRemoteDescription).toHaveBeenCalledTimes(1);
  }
});

test('keeps a connection that recovers within 4 seconds', async () => {
  const { doctor } = await connectCall();

  doctor.connections[0].setConnectionState('disconnected');
  await jest.advanceTimersByTimeAsync(3900);
  doctor.connections[0].setConnectionState('connected');
  await jest.advanceTimersByTimeAsync(30_000);

  expect(doctor.connections).toHaveLength(1);
});

test('fails and tries again when a connection stays new for 15 seconds', async () => {
  const patient = await joinAs('patient');
  await joinAs('doctor');

  await jest.advanceTimersByTimeAsync(20_000);

  expect(patient.state.status).toBe('failed');
  expect(patient.connections).toHaveLength(2);
});

test('keeps an attempt that has been connecting for 25 seconds', async () => {
  const participants = [await joinAs('patient'), await joinAs('doctor')];
  participants.forEach(({ connections }) => connections[0].setConnectionState('connecting'));

  await jest.advanceTimersByTimeAsync(25_000);

  expect(participants.map(({ state }) => state.status)).toEqual(['connecting', 'connecting']);
});

test('returns to the waiting room when the other participant leaves', async () => {
  const { patient, doctor } = await connectCall();

  doctor.session.stop();
  await jest.advanceTimersByTimeAsync(100);

  expect(patient.state).toMatchObject({ status: 'waiting', hasPeerLeft: true });
});

test('returns to the waiting room when media and heartbeats both stop', async () => {
  const { patient, doctor } = await connectCall();

  doctor.errorCode = 'network';
  patient.connections[0].setConnectionState('failed');
  await jest.advanceTimersByTimeAsync(20_000);

  expect(patient.state.status).toBe('waiting');
});

test('ends on the first phone when the user joins on a second', async () => {
  const firstPhone = await joinAs('patient');

  const secondPhone = await joinAs('patient');

  expect(firstPhone.onEnd).toHaveBeenCalledWith('joinedElsewhere');
  expect(secondPhone.onEnd).not.toHaveBeenCalled();
});

test('ends when the server closes the call', async () => {
  const { patient } = await connectCall();

  patient.errorCode = 'call_closed';
  await jest.advanceTimersByTimeAsync(3000);

  expect(patient.onEnd).toHaveBeenCalledWith('closed');
});

test.each([
  [20, true],
  [2, false],
])('with %i of 100 packets lost, isConnectionPoor is %s', async (packetsLost, expected) => {
  const { patient } = await connectCall();
  await jest.advanceTimersByTimeAsync(3000);

  const stats = { type: 'inbound-rtp', packetsLost, packetsReceived: 100 - packetsLost };
  patient.connections[0].getStats.mockResolvedValue(new Map([['inbound', stats]]));
  await jest.advanceTimersByTimeAsync(3000);

  expect(patient.state.isConnectionPoor).toBe(expected);
});
