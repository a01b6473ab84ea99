const {
  buildNumberedTexts,
  createThread,
  listMessageTexts,
  sendMessages,
} = require('../../dev/testData/chat');
const { getButton, getText } = require('../support/actions');
const { attachPhoto, openThread, sendPhoto, sendText } = require('../support/chat');
const { expect, test } = require('../support/fixtures');

async function getTopOffset(locator) {
  return (await locator.boundingBox()).y;
}

test('acceptance check 11: a message sent in airplane mode is queued, then delivered once', async ({
  api,
  openApp,
}) => {
  const { patient, doctor, threadId } = await createThread(api);
  const patientPage = await openThread(await openApp(patient), threadId);
  const doctorPage = await openThread(await openApp(doctor), threadId);
  await patientPage.context().setOffline(true);
  await expect(getText(patientPage, "You're offline. Messages will send later.")).toBeVisible();

  await sendText(patientPage, 'Should I fast?');
  await expect(getText(patientPage, 'Waiting to send')).toBeVisible();
  await expect(getText(doctorPage, 'No messages yet')).toBeVisible();
  await patientPage.context().setOffline(false);

  await expect(patientPage.getByRole('img', { name: 'Read' })).toBeVisible();
  await expect(getText(patientPage, 'Should I fast?')).toHaveCount(1);
  await expect(getText(doctorPage, 'Should I fast?')).toHaveCount(1);
  expect(await listMessageTexts(doctor, threadId)).toEqual(['Should I fast?']);
});

test('text, image and text keep their order on both phones through a slow upload', async ({
  api,
  openApp,
}) => {
  const { patient, doctor, threadId } = await createThread(api);
  const patientPage = await openThread(await openApp(patient), threadId);
  const doctorPage = await openThread(await openApp(doctor), threadId);
  const heldUpload = new Promise((resolve) => patientPage.route(`${api.url}/files`, resolve));
  await patientPage.context().setOffline(true);
  await sendText(patientPage, 'First');
  await sendPhoto(patientPage);
  await sendText(patientPage, 'Last');

  await patientPage.context().setOffline(false);
  const uploadRoute = await heldUpload;
  await getText(doctorPage, 'First').waitFor();
  await uploadRoute.continue();

  await getText(doctorPage, 'Last').waitFor();
  for (const page of [patientPage, doctorPage]) {
    const photoOffset = await getTopOffset(getButton(page, 'Open photo'));
    expect(await getTopOffset(getText(page, 'First'))).toBeLessThan(photoOffset);
    expect(await getTopOffset(getText(page, 'Last'))).toBeGreaterThan(photoOffset);
  }
});

test('a photo that is removed from the composer is not sent', async ({ api, openApp }) => {
  const { patient, doctor, threadId } = await createThread(api);
  const page = await openThread(await openApp(patient), threadId);
  await attachPhoto(page);

  await getButton(page, 'Remove photo').click();
  await sendText(page, 'Should I fast?');

  await page.getByRole('img', { name: 'Sent' }).waitFor();
  await expect(page.getByRole('img', { name: 'Photo' })).toHaveCount(0);
  expect(await listMessageTexts(doctor, threadId)).toEqual(['Should I fast?']);
});

test('a refused message says why', async ({ api, openApp }) => {
  const { patient, doctor, threadId, appointmentId } = await createThread(api);
  const page = await openThread(await openApp(patient), threadId);
  await page.context().setOffline(true);
  await sendText(page, 'Should I fast?');

  await doctor.post(`/appointments/${appointmentId}/cancel`);
  await page.context().setOffline(false);

  await expect(
    getText(page, 'Chat needs a booked or recent visit, or an open order.'),
  ).toBeVisible();
});

test('a long thread opens with one page and loads older messages on scroll', async ({
  api,
  openApp,
}) => {
  const { patient, doctor, threadId } = await createThread(api);
  await sendMessages(api, doctor, threadId, buildNumberedTexts(110));
  const page = await openApp(patient);
  const pageUrls = new Set();
  page.on(
    'request',
    (request) => request.url().includes('/messages') && pageUrls.add(request.url()),
  );

  await openThread(page, threadId);

  await expect(getText(page, 'Message 110')).toBeInViewport();
  expect(pageUrls.size).toBe(1);
  await getText(page, 'Message 110').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(getText(page, 'Message 1')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });
});
