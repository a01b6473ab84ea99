const { test } = require('@playwright/test');
const { extractText } = require('unpdf');

/**
 * Runs `startPrinting`, has Chromium make a PDF of the document that the preview opens, and
 * returns the text of each page with its whitespace collapsed.
 */
async function readPrintedPages(page, startPrinting) {
  const [documentPage] = await Promise.all([page.waitForEvent('popup'), startPrinting()]);
  await documentPage.waitForURL(/^blob:/);
  const pdf = await documentPage.pdf({
    preferCSSPageSize: true,
    path: test.info().outputPath('printed.pdf'),
  });
  await documentPage.close();
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

module.exports = { readPrintedPages };
