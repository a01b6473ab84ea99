import { render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { files } from './files';

const CONTENT_BASE64 = 'AQID';

test('reads the bytes of a written blob', async () => {
  await files.writeBlob('photo', CONTENT_BASE64);

  expect([...(await files.readBlob('photo'))]).toEqual([1, 2, 3]);
});

test('reads null after all blobs are deleted', async () => {
  await files.writeBlob('photo', CONTENT_BASE64);

  await files.deleteAllBlobs();

  expect(await files.readBlob('photo')).toBeNull();
});

test("deletes a picker's unencrypted copy", async () => {
  const copy = new File(Paths.cache, 'ImagePicker', 'report.jpg');
  copy.create({ intermediates: true });

  await files.deleteTemporaryFiles();

  expect(copy.exists).toBe(false);
});

if (Platform.OS === 'ios') {
  test('does not follow a web link inside a PDF', () => {
    render(<files.PdfView base64={CONTENT_BASE64} />);
    const { onShouldStartLoadWithRequest } = screen.getByTestId('native-web-view').props;

    expect(onShouldStartLoadWithRequest({ url: 'https://nabz.test/' })).toBe(false);
  });
} else {
  test('opens a PDF in another app with read permission only', async () => {
    await files.openPdf(CONTENT_BASE64);

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.intent.action.VIEW',
      expect.objectContaining({ type: 'application/pdf', flags: 1 }),
    );
  });
}
