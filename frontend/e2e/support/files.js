const { getButton } = require('./actions');
const { SAMPLE_IMAGE, SAMPLE_LICENCE, SAMPLE_PDF } = require('../../dev/testData/files');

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

/** Gives the page a camera that is pointed at `SAMPLE_IMAGE`, and permission to use it. */
function installCamera(page) {
  return page.evaluate(async (base64) => {
    const response = await fetch(`data:image/png;base64,${base64}`);
    const image = await createImageBitmap(await response.blob());
    navigator.mediaDevices.getUserMedia = async () => {
      const { width, height } = image;
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0), 200);
      return canvas.captureStream();
    };
  }, SAMPLE_IMAGE.buffer.toString('base64'));
}

module.exports = { attachFile, installCamera, SAMPLE_IMAGE, SAMPLE_LICENCE, SAMPLE_PDF };
