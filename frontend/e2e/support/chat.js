const { fillField, getButton, openScreen } = require('./actions');
const { attachFile, SAMPLE_IMAGE } = require('./files');

async function openThread(page, threadId) {
  await openScreen(page, 'Thread', { threadId });
  await page.getByRole('textbox', { name: 'Message' }).waitFor();
  await page.waitForFunction(() => globalThis.nabzPreview.queryClient.isFetching() === 0);
  return page;
}

async function sendText(page, text) {
  await fillField(page, 'Message', text);
  await getButton(page, 'Send').click();
}

async function attachPhoto(page) {
  await attachFile(page, {
    buttonName: 'Add a photo',
    source: 'Choose a photo',
    file: SAMPLE_IMAGE,
  });
  await getButton(page, 'Remove photo').waitFor();
}

async function sendPhoto(page) {
  await attachPhoto(page);
  await getButton(page, 'Send').click();
  await page.getByRole('img', { name: 'Photo' }).waitFor();
}

module.exports = { attachPhoto, openThread, sendPhoto, sendText };
