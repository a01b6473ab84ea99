const { bookAppointment, createLongNamedParticipants } = require('../../dev/testData/appointments');
const { startVirtualAppointment } = require('../../dev/testData/calls');
const { getButton, getText, openScreen } = require('../support/actions');
const { expectRemoteVideo, joinCall, openCall } = require('../support/calls');
const { test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test('video visit', async ({ api, openApp }) => {
  const { patient, doctor, appointmentId } = await startVirtualAppointment(
    api,
    await createLongNamedParticipants(api),
  );
  const patientPage = await openApp(patient);
  await openCall(patientPage, appointmentId);
  await patientPage.getByRole('img', { name: 'Your video' }).waitFor();
  await captureScreen(patientPage, 'calls-check');
  await getButton(patientPage, 'Join now').click();
  await getText(patientPage, 'Waiting room').waitFor();
  await captureScreen(patientPage, 'calls-waiting');

  const doctorPage = await openApp(doctor);
  await joinCall(doctorPage, appointmentId);
  await expectRemoteVideo(doctorPage, patient.user.name);
  await patientPage.getByRole('switch', { name: 'Mute' }).click();
  await captureScreen(doctorPage, 'calls-connected');
  await patientPage.getByRole('switch', { name: 'Audio only' }).click();
  await getText(doctorPage, 'Audio-only call').waitFor();
  await captureScreen(patientPage, 'calls-audio-only');
  await getButton(doctorPage, 'Note').click();
  await captureScreen(doctorPage, 'calls-minimised');
  const nextAppointment = await bookAppointment(api, await api.createPatient(), doctor);
  await openScreen(doctorPage, 'Call', { appointmentId: nextAppointment.id });
  await getText(doctorPage, "You're in another call").waitFor();
  await captureScreen(doctorPage, 'calls-other-call');
  await doctorPage.getByRole('button', { name: 'Tap to return to the call' }).click();
  await getButton(doctorPage, 'Leave call').click();
  await captureScreen(doctorPage, 'calls-left');

  await doctor.post(`/appointments/${appointmentId}/complete`);
  await getText(patientPage, 'This visit has ended').waitFor();
  await captureScreen(patientPage, 'calls-ended');
});

test('rating card', async ({ api, openApp }) => {
  const { patient, doctor, appointmentId } = await startVirtualAppointment(api);
  await doctor.post(`/appointments/${appointmentId}/complete`);
  const patientPage = await openApp(patient);
  await openScreen(patientPage, 'AppointmentDetail', { appointmentId });
  await patientPage.getByRole('radio', { name: '4 stars' }).click();
  await captureScreen(patientPage, 'ratings-card');
});

test('call that cannot connect', async ({ api, openApp }) => {
  const { patient, doctor, appointmentId } = await startVirtualAppointment(api);
  const patientPage = await openApp(patient);
  // Relay-only without a TURN server gathers no candidate.
  await joinCall(patientPage, appointmentId, 'relay');
  await joinCall(await openApp(doctor), appointmentId, 'relay');
  await getButton(patientPage, 'Continue in chat').waitFor({ timeout: 45_000 });
  await captureScreen(patientPage, 'calls-failed');
});

test('microphone denied', async ({ api, openApp }) => {
  const { patient, appointmentId } = await startVirtualAppointment(api);
  const page = await openApp(patient);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await openCall(page, appointmentId);
  await getButton(page, 'Open settings').waitFor();
  await captureScreen(page, 'calls-no-microphone');
});
