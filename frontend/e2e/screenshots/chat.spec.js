const { sendMessages } = require('../../dev/testData/chat');
const { createLongNamedPrescription } = require('../../dev/testData/longNamedPrescription');
const { getButton, getText, openTab } = require('../support/actions');
const { attachPhoto, openThread, sendText } = require('../support/chat');
const { test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test('chat list and a thread with a photo', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('doctor'));
  await openTab(page, 'Chats');
  await captureScreen(page, 'chat-list');
  await page.getByRole('button', { name: /^Sana Tariq, You/ }).click();
  await getButton(page, 'Open photo').waitFor();
  await captureScreen(page, 'chat-thread');
  await attachPhoto(page);
  await captureScreen(page, 'chat-thread-attachment');
});

test('empty, queued and refused messages', async ({ api, openApp }) => {
  const { patient, doctor, appointment } = await createLongNamedPrescription(api);
  const { id: threadId } = await patient.post('/threads', { appointmentId: appointment.id });
  const page = await openThread(await openApp(patient), threadId);
  await captureScreen(page, 'chat-thread-empty');

  await sendMessages(api, doctor, threadId, ['Please send me the lab report before our visit.']);
  await sendText(page, 'جی، ابھی بھیجتی ہوں۔');
  await page.getByRole('img', { name: 'Sent' }).waitFor();
  await page.context().setOffline(true);
  await sendText(page, "Should I take today's tablet first?");
  await captureScreen(page, 'chat-thread-offline');

  await doctor.post(`/appointments/${appointment.id}/cancel`);
  await page.context().setOffline(false);
  await getText(page, 'Not sent').waitFor();
  await captureScreen(page, 'chat-thread-closed');

  await getButton(page, 'Back').click();
  await openTab(page, 'Chats');
  await captureScreen(page, 'chat-list-unsent');
  await openTab(page, 'More');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'chat-sign-out-warning');
});

test('a thread that closes over an unsent photo', async ({ api, openApp }) => {
  const { patient, doctor, appointment } = await createLongNamedPrescription(api);
  const { id: threadId } = await patient.post('/threads', { appointmentId: appointment.id });
  const page = await openThread(await openApp(patient), threadId);
  await attachPhoto(page);
  await doctor.post(`/appointments/${appointment.id}/cancel`);
  await getText(page, 'Photo not sent').waitFor();
  await captureScreen(page, 'chat-thread-closed-photo');
});

test('empty chat list', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient());
  await page.evaluate(() => localStorage.setItem('preview:notificationPermission', 'undetermined'));
  await page.reload();
  await openTab(page, 'Chats');
  await captureScreen(page, 'chat-list-empty');
});
