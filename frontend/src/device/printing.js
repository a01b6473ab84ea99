import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// In points. Only iOS reads `margins`; Android takes them from the document's @page rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 36, left: 36 } };
const OUTPUT_DIRECTORY_NAME = 'Print';
const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

async function printHtml(html) {
  try {
    await printAsync({ html, ...A4_PAGE });
  } catch (error) {
    if (error.code !== IOS_CANCELLATION_CODE) throw error;
  }
}

function deleteExportedFiles() {
  const outputDirectory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
  if (outputDirectory.exists) outputDirectory.delete();
}

/** The file stays until the next export: the receiving app can read it after the sheet closes. */
async function sharePdf(html, fileName) {
  deleteExportedFiles();
  const { uri } = await printToFileAsync({ html, ...A4_PAGE });
  const file = new File(uri);
  file.rename(fileName);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export const printing = { deleteExportedFiles, printHtml, sharePdf };
