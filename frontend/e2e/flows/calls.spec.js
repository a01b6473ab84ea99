const { startVirtualAppointment } = require('../../dev/testData/calls');
const { getButton, getText } = require('../support/actions');
const { expectRemoteVideo, joinCall } = require('../support/calls');
const { expect, test } = require('../support/fixtures');

async function connectCall({ api, openApp }) {
  const { patient, doctor, appointmentId } = await startVirtualAppointment(api);
  const patientPage = await openApp(patient);
  const doctorPage = await openApp(doctor);
  await joinCall(patientPage, appointmentId);
  await joinCall(doctorPage, appointmentId);
  await expectVideoBothWays({ patientPage, doctorPage });
  return { patientPage, doctorPage };
}

async function expectVideoBothWays({ patientPage, doctorPage }) {
  await expectRemoteVideo(patientPage, 'Dr. Sara Khan');
  await expectRemoteVideo(doctorPage, 'Amna Riaz');
}

function countPeerConnections(page) {
  return page.evaluate(() => globalThis.peerConnections.length);
}

test('the waiting room notifies the other participant', async ({ api, openApp }) => {
  const { patient, doctor, appointmentId } = await startVirtualAppointment(api);
  const page = await openApp(patient);

  await joinCall(page, appointmentId);

  await expect(getText(page, "Dr. Sara Khan hasn't joined yet")).toBeVisible();
  await expect
    .poll(async () => (await doctor.get('/notifications')).items.map(({ kind }) => kind))
    .toContain('call_participant_waiting');
});

test('video continues and signalling recovers after the socket drops', async ({ api, openApp }) => {
  const pages = await connectCall({ api, openApp });

  await pages.patientPage.evaluate(() => globalThis.latestSocket.close());
  await pages.patientPage.getByRole('switch', { name: 'Mute' }).click();

  await expect(getText(pages.doctorPage, 'Amna Riaz is muted')).toBeVisible();
  await expectVideoBothWays(pages);
});

test('the call reconnects after the socket and the media both drop', async ({ api, openApp }) => {
  const pages = await connectCall({ api, openApp });
  const initialCount = await countPeerConnections(pages.patientPage);

  await pages.patientPage.evaluate(() => {
    globalThis.latestSocket.close();
    globalThis.peerConnections.at(-1).close();
  });

  await expect
    .poll(() => countPeerConnections(pages.patientPage), { timeout: 45_000 })
    .toBeGreaterThan(initialCount);
  await expectVideoBothWays(pages);
});

test('the doctor opens the note and returns without ending the call', async ({ api, openApp }) => {
  const pages = await connectCall({ api, openApp });

  await getButton(pages.doctorPage, 'Note').click();
  await expect(pages.doctorPage.getByRole('heading', { name: 'Visit note' })).toBeVisible();
  await expectRemoteVideo(pages.patientPage, 'Dr. Sara Khan');
  await pages.doctorPage.getByRole('button', { name: 'Tap to return to the call' }).click();

  await expectVideoBothWays(pages);
});

test('returning to the call keeps an unsaved note', async ({ api, openApp }) => {
  const { doctor, appointmentId } = await startVirtualAppointment(api);
  const page = await openApp(doctor);
  await joinCall(page, appointmentId);
  await getButton(page, 'Note').click();
  await page.getByRole('textbox').first().fill('Palpitations at night');

  await page.getByRole('button', { name: 'Tap to return to the call' }).click();
  await getButton(page, 'Note').click();

  await expect(page.getByRole('textbox').first()).toHaveValue('Palpitations at night');
});

test("a completed visit's call leads the patient to its rating", async ({ api, openApp }) => {
  const { patient, doctor, appointmentId } = await startVirtualAppointment(api);
  const page = await openApp(patient);
  await joinCall(page, appointmentId);
  await getText(page, 'Waiting room').waitFor();
  await doctor.post(`/appointments/${appointmentId}/complete`);

  await getButton(page, 'View visit').click();

  await expect(getText(page, 'How was your visit?')).toBeVisible();
});
