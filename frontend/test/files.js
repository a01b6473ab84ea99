import { Buffer } from 'node:buffer';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import NodeFormData from 'form-data';
import { Modal, Platform } from 'react-native';

import { pressButton } from './actions';
import { SAMPLE_PDF } from '../dev/testData/files';

/** Like React Native's FormData, it reads a `{ uri }` part, and Node's HTTP client can send it. */
globalThis.FormData = class extends NodeFormData {
  append(name, part) {
    if (typeof part === 'string') return super.append(name, part);
    return super.append(name, Buffer.from(part.uri.split(',')[1], 'base64'), part.name);
  }
};

/** Copies `file` into the cache, as a picker does, and returns the picker's asset. */
export function createPickerAsset({ name, mimeType, buffer }, directoryName) {
  const copy = new File(Paths.cache, directoryName, name);
  copy.create({ intermediates: true, overwrite: true });
  copy.write(new Uint8Array(buffer));
  return { uri: copy.uri, name, mimeType, size: buffer.length };
}

/** Chooses a source in the open picker sheet. */
export async function chooseFileSource(source) {
  let modal = await screen.findByRole('button', { name: source });
  while (modal.type !== Modal) modal = modal.parent;
  await pressButton(source);
  await waitFor(() => expect(screen.queryByRole('button', { name: source })).not.toBeOnTheScreen());
  // Jest's Modal does not report the end of its dismissal, as iOS does.
  if (Platform.OS === 'ios') fireEvent(modal, 'dismiss');
}

export async function attachFile({
  buttonName = 'Add a file',
  source = 'Choose a document',
  file = SAMPLE_PDF,
} = {}) {
  const [openPicker, directoryName] =
    source === 'Choose a photo'
      ? [launchImageLibraryAsync, 'ImagePicker']
      : [getDocumentAsync, 'DocumentPicker'];
  openPicker.mockImplementationOnce(async () => ({
    assets: [createPickerAsset(file, directoryName)],
  }));
  await pressButton(buttonName);
  await chooseFileSource(source);
}
