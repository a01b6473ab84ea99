import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { filePickers } from './filePickers';

test.each(['pickPhotos', 'pickDocuments'])('%s returns no file after a cancel', async (name) => {
  expect(await filePickers[name](1)).toEqual([]);
});

test('treats a photo without a MIME type as a JPEG', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///photo' }] });

  expect(await filePickers.pickPhotos(1)).toEqual([{ uri: 'file:///photo', mime: 'image/jpeg' }]);
});

test('reduces a 12-megapixel photo to 4 megapixels', async () => {
  const photo = new File(Paths.cache, 'photo.jpg');
  photo.create({ intermediates: true });

  await filePickers.convertToJpeg(photo.uri);

  const { resize } = ImageManipulator.manipulate.mock.results.at(-1).value;
  expect(resize).toHaveBeenCalledWith({ width: 2309 });
});
