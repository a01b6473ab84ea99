import { screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import { ROUTES } from '@/navigation/routes';
import { apiClient } from '@/services/apiClient';
import { endSession, startSession } from '@/services/session';
import { pressButton } from '@test/actions';
import { attachFile, chooseFileSource, createPickerAsset } from '@test/files';
import { api, openScreen, renderApp } from '@test/renderApp';

import { uploadFile } from './api/uploadFile';
import { preparePickedFile } from './preparePickedFile';
import { loadPickedFile, storePickedFile } from './storedFiles';
import { SAMPLE_IMAGE, SAMPLE_PDF, uploadSampleFile } from '../../../dev/testData/files';

const TEN_MIB = 10 * 1024 * 1024;

function prepareFile(file) {
  const { mimeType, ...asset } = createPickerAsset(file, 'DocumentPicker');
  return preparePickedFile({ ...asset, mime: mimeType, size: file.size ?? asset.size });
}

async function openFiles() {
  await renderApp(await api.createPatient());
  await openScreen(ROUTES.TABS, { screen: ROUTES.MEDICAL_HISTORY, params: { section: 'files' } });
}

async function openViewer(file) {
  const patient = await api.createPatient();
  await renderApp(patient);
  await openScreen(ROUTES.FILE_VIEWER, { file: await uploadSampleFile(api, patient, { file }) });
}

describe('picking', () => {
  test('a document is uploaded', async () => {
    await openFiles();

    await attachFile();

    expect(await screen.findByLabelText('Rename or delete lab-report')).toBeOnTheScreen();
  });

  test("the picker's temporary copy is deleted", async () => {
    await openFiles();

    await attachFile();
    await screen.findByLabelText('Rename or delete lab-report');

    expect(new Directory(Paths.cache, 'DocumentPicker').exists).toBe(false);
  });

  test('a camera photo is uploaded once it is confirmed', async () => {
    CameraView.mockTakePicture.mockImplementationOnce(async () =>
      createPickerAsset(SAMPLE_IMAGE, 'Camera'),
    );
    await openFiles();
    await pressButton('Add a file');
    await chooseFileSource('Take a photo');

    await pressButton('Take the photo');
    await pressButton('Use photo');

    expect(await screen.findByLabelText(/^Rename or delete Photo/)).toBeOnTheScreen();
  });

  test('a denied camera permission links to the settings', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await openFiles();
    await pressButton('Add a file');
    await chooseFileSource('Take a photo');

    await screen.findByText('Camera access is off');
    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('a 12-megapixel image becomes a 4-megapixel JPEG', async () => {
    const pickedFile = await prepareFile(SAMPLE_IMAGE);

    expect(pickedFile.mime).toBe('image/jpeg');
    expect(ImageManipulator.manipulate.mock.results.at(-1).value.resize).toHaveBeenCalledWith({
      width: 2309,
    });
  });

  test.each([
    [
      { ...SAMPLE_PDF, size: TEN_MIB + 1 },
      'lab-report.pdf is 10.1\u00a0MB. A file can be up to 10 MB.',
    ],
    [
      { ...SAMPLE_PDF, buffer: Buffer.from('<html>') },
      "lab-report.pdf isn't a PDF or a picture. Save it as a PDF, or take a photo of it.",
    ],
  ])('rejection %# names the file and the cause', async (file, userMessage) => {
    await expect(prepareFile(file)).rejects.toMatchObject({ userMessage });
  });
});

test('an upload has no timeout', async () => {
  await startSession(await api.createPatient());
  const post = jest.spyOn(apiClient, 'post');

  await uploadFile(await prepareFile(SAMPLE_PDF));

  expect((await post.mock.results[0].value).config.timeout).toBe(0);
  post.mockRestore();
});

describe('viewer', () => {
  test('shows an image from memory, without a disk cache', async () => {
    await openViewer(SAMPLE_IMAGE);

    const image = await screen.findByLabelText('Lab report');

    expect(image).toHaveProp('cachePolicy', 'none');
    expect(image.props.source[0].uri).toBe(
      `data:image/png;base64,${SAMPLE_IMAGE.buffer.toString('base64')}`,
    );
  });

  test("opens a PDF in the platform's reader", async () => {
    await openViewer(SAMPLE_PDF);

    if (Platform.OS === 'ios') {
      expect((await screen.findByTestId('native-web-view')).props.source.uri).toMatch(
        /^file:.*pdf$/,
      );
    } else {
      await pressButton('Open PDF');
      expect(startActivityAsync).toHaveBeenCalledWith(
        'android.intent.action.VIEW',
        expect.objectContaining({ type: 'application/pdf', flags: 1 }),
      );
    }
  });
});

describe('stored files', () => {
  test('a stored file loads unchanged', async () => {
    const pickedFile = await prepareFile(SAMPLE_PDF);

    await storePickedFile(pickedFile);

    expect(await loadPickedFile(pickedFile.id)).toEqual(pickedFile);
  });

  test('a stored file is encrypted on disk', async () => {
    await storePickedFile(await prepareFile(SAMPLE_PDF));

    const [blob] = new Directory(Paths.document, 'EncryptedFiles').list();

    expect(Buffer.from(await blob.bytes()).toString('latin1')).not.toMatch(/lab-report|JVBERi/);
  });

  test('sign-out deletes stored and temporary files', async () => {
    await storePickedFile(await prepareFile(SAMPLE_PDF));

    await endSession();

    expect(new Directory(Paths.document, 'EncryptedFiles').exists).toBe(false);
    expect(new Directory(Paths.cache, 'DocumentPicker').exists).toBe(false);
  });
});
