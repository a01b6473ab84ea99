/** Opens the document in a new tab, where the browser prints it or saves it as a PDF. */
async function openDocument(html) {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

export const printing = {
  deleteExportedFiles: () => {},
  printHtml: openDocument,
  sharePdf: openDocument,
};
