import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState, NativeModules } from 'react-native';
import { mediaDevices } from 'react-native-webrtc';

import { ROUTES } from '@/navigation/routes';
import { apiClient } from '@/services/apiClient';
import { endSession } from '@/services/session';
import { socket } from '@/services/socket';
import { createMediaStream } from '@test/__mocks__/react-native-webrtc';
import { fillField, pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

import { endCall } from './activeCall';
import { bookAppointment, MONDAY_SLOT } from '../../../dev/testData/appointments';
import { createDoctor } from '../../../dev/testData/professionals';

let patient;
let appointment;

beforeAll(async () => {
  NativeModules.WebRTCModule = {};
  patient = await api.createPatient();
  appointment = await bookAppointment(api, patient, await createDoctor(api));
});

/** `allowedKinds` are the tracks that the user permitted. */
async function openCallScreen(allowedKinds = ['audio', 'video']) {
  const stream = createMediaStream(allowedKinds);
  mediaDevices.getUserMedia.mockResolvedValueOnce(stream);
  await renderApp(patient);
  await openScreen(ROUTES.CALL, { appointmentId: appointment.id });
  return stream;
}

/** Test files share the server's clock, so one reply stands in for the call being open. */
async function enterWaitingRoom() {
  await screen.findByLabelText('Your video');
  const getSpy = jest
    .spyOn(apiClient, 'get')
    .mockImplementation(async (url, config) =>
      url.endsWith('/call') ? { data: { iceServers: [] } } : apiClient.request({ url, ...config }),
    );
  await pressButton('Join now');
  await screen.findByText("Dr. Sara Khan hasn't joined yet");
  getSpy.mockRestore();
}

test('says when the call opens to a patient who joins early', async () => {
  await openCallScreen();
  await screen.findByLabelText('Your video');

  await pressButton('Join now');

  expect(
    await screen.findByText("It's too early. You can join 10 minutes before the visit."),
  ).toBeOnTheScreen();
});

test('offers a voice call when the camera is denied', async () => {
  await openCallScreen(['audio']);

  expect(await screen.findByText(/join with your voice only/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join now' })).toBeEnabled();
});

test('offers chat when the microphone is denied', async () => {
  await openCallScreen(['video']);

  expect(await screen.findByRole('button', { name: 'Continue in chat' })).toBeOnTheScreen();
});

test('releases the camera when the microphone is denied', async () => {
  const stream = await openCallScreen(['video']);

  await screen.findByText("Nabz can't use your microphone");

  expect(stream.release).toHaveBeenCalledTimes(1);
});

test('opens the camera when the user returns from allowing it in the settings', async () => {
  await openCallScreen(['audio']);
  await pressButton('Open settings');
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  mediaDevices.getUserMedia.mockResolvedValueOnce(createMediaStream(['audio', 'video']));

  await act(async () => handleAppStateChange('active'));

  expect(await screen.findByLabelText('Your video')).toBeOnTheScreen();
});

test('releases the devices when the user goes back without joining', async () => {
  const stream = await openCallScreen();
  await screen.findByLabelText('Your video');

  await pressButton('Back');

  expect(stream.release).toHaveBeenCalledTimes(1);
});

test.each([
  ['Mute', [false, true]],
  ['Camera off', [true, false]],
  ['Audio only', [true, false]],
])('%s sets the audio and video tracks to %j', async (name, expected) => {
  const stream = await openCallScreen();
  await enterWaitingRoom();

  await userEvent.press(screen.getByRole('switch', { name }));

  expect(stream.getTracks().map((track) => track.enabled)).toEqual(expected);
});

test('switches to the rear camera', async () => {
  const stream = await openCallScreen();
  await enterWaitingRoom();

  await pressButton('Flip');

  expect(stream.getVideoTracks()[0].applyConstraints).toHaveBeenCalledWith(
    expect.objectContaining({ facingMode: 'environment' }),
  );
});

test('a minimised call keeps its devices', async () => {
  const stream = await openCallScreen();
  await enterWaitingRoom();

  await pressButton('Minimise call');
  await screen.findByText('Tap to return to the call');

  expect(stream.release).not.toHaveBeenCalled();
});

describe('with the app in the background', () => {
  function setAppState(appState) {
    const subscriptions = AppState.addEventListener.mock.calls.filter(
      ([type]) => type === 'change',
    );
    return act(async () => subscriptions.forEach(([, listener]) => listener(appState)));
  }

  let videoTrack;

  beforeEach(async () => {
    AppState.addEventListener.mockClear();
    [videoTrack] = (await openCallScreen()).getVideoTracks();
    await enterWaitingRoom();
  });

  afterEach(() => setAppState('active'));

  test('the peer is told that the camera is off', async () => {
    const sendRequest = jest.spyOn(socket, 'sendRequest');

    await setAppState('background');

    const signal = expect.objectContaining({ type: 'presence', isCameraOn: false });
    expect(sendRequest).toHaveBeenCalledWith('call:signal', expect.objectContaining({ signal }));
    sendRequest.mockRestore();
  });

  test('video stops until the user returns', async () => {
    await setAppState('background');
    expect(videoTrack.enabled).toBe(false);

    await setAppState('active');

    expect(videoTrack.enabled).toBe(true);
  });

  test('a camera that the user turned off stays off on return', async () => {
    await userEvent.press(screen.getByRole('switch', { name: 'Camera off' }));
    await setAppState('background');

    await setAppState('active');

    expect(videoTrack.enabled).toBe(false);
  });
});

test("starts the device check when another appointment's call ends", async () => {
  const { id } = await bookAppointment(api, patient, await createDoctor(api), {
    start: MONDAY_SLOT,
  });
  await openCallScreen();
  await enterWaitingRoom();
  await pressButton('Minimise call');
  await openScreen(ROUTES.CALL, { appointmentId: id });
  await screen.findByText("You're in another call");
  mediaDevices.getUserMedia.mockResolvedValueOnce(createMediaStream(['audio', 'video']));

  await act(async () => endCall('closed'));

  expect(await screen.findByLabelText('Your video')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join now' })).toBeEnabled();
});

test('an ended call leads back to an unsaved form', async () => {
  await openCallScreen();
  await enterWaitingRoom();
  await openScreen(ROUTES.MEDICATION_EDITOR, { patientId: patient.user.patientId });
  await fillField('Dose', '500 mg');
  await pressButton(/Tap to return to the call/);
  await pressButton('Leave call');

  await pressButton('Back to unsaved changes');

  expect(await screen.findByDisplayValue('500 mg')).toBeOnTheScreen();
});

test('signing out releases the devices of a joined call', async () => {
  const stream = await openCallScreen();
  await enterWaitingRoom();

  await act(endSession);

  expect(stream.release).toHaveBeenCalledTimes(1);
});
