const { getButton } = require('./actions');
const { SAMPLE_IMAGE, SAMPLE_PDF } = require('../../dev/testData/files');

/** `file` is `{ name, mimeType, buffer }`, or an array of those. */
async function attachFile(
  page,
  { buttonName = 'Add a file', source = 'Choose a document', file = SAMPLE_PDF } = {},
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).last().click();
  await getButton(page, source).click();
  await (await fileChooser).setFiles(file);
}

module.exports = { attachFile, SAMPLE_IMAGE, SAMPLE_PDF };
