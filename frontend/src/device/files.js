import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { filePickers } from './filePickers';

const BLOB_DIRECTORY = 'EncryptedFiles';
const OPENED_FILE_DIRECTORY = 'OpenedFiles';
// Where the Expo modules leave unencrypted copies.
const TEMPORARY_DIRECTORIES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  OPENED_FILE_DIRECTORY,
];
const FLAG_GRANT_READ_URI_PERMISSION = 1;

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

function writeBase64(file, base64) {
  file.create({ intermediates: true, overwrite: true });
  file.write(base64, { encoding: 'base64' });
}

function getBlobFile(name) {
  return new File(Paths.document, BLOB_DIRECTORY, name);
}

function writeTemporaryPdf(base64) {
  const file = new File(Paths.cache, OPENED_FILE_DIRECTORY, 'Nabz.pdf');
  writeBase64(file, base64);
  return file;
}

/** iOS. The web view loads a URL without a host as a file, so a data URI would crash it. */
function PdfView({ base64 }) {
  const [uri] = useState(() => writeTemporaryPdf(base64).uri);
  return (
    <WebView
      source={{ uri }}
      // The library opens any URL outside this list in another app, without asking the callback.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('file://')}
      incognito
    />
  );
}

/** Android, whose web view cannot draw a PDF. Rejects when the phone has no app for PDFs. */
async function openPdf(base64) {
  await startActivityAsync('android.intent.action.VIEW', {
    data: writeTemporaryPdf(base64).contentUri,
    type: 'application/pdf',
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

export const files = {
  ...filePickers,
  PdfView: Platform.OS === 'ios' ? PdfView : null,
  openPdf,
  openSettings: () => Linking.openSettings(),
  readBase64: (uri) => new File(uri).base64(),
  /** React Native's networking reads a part from its `uri`, which may be a data URI. */
  createFormPart: async ({ uri, mime }) => ({ uri, type: mime, name: 'upload' }),

  writeBlob: async (name, base64) => writeBase64(getBlobFile(name), base64),
  /** Resolves to bytes, or to null when there is no such blob. */
  async readBlob(name) {
    const file = getBlobFile(name);
    return file.exists ? file.bytes() : null;
  },
  deleteBlob: async (name) => deleteIfExists(getBlobFile(name)),
  deleteAllBlobs: async () => deleteIfExists(new Directory(Paths.document, BLOB_DIRECTORY)),
  async deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORIES) deleteIfExists(new Directory(Paths.cache, name));
  },
};
