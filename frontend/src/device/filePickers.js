/**
 * Sources of files. Each picker resolves to `{ uri, name?, mime?, size? }[]`, which is empty when
 * the user cancels.
 */
import { Camera, CameraView } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

// The small print of a photographed A4 page stays legible.
const MAX_PIXEL_COUNT = 4_000_000;
const JPEG_QUALITY = 0.8;

async function requestCameraPermission() {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

async function pickPhotos(maxCount) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  return (assets ?? []).map(({ uri, mimeType }) => ({ uri, mime: mimeType ?? 'image/jpeg' }));
}

async function pickDocuments(maxCount) {
  const { assets } = await getDocumentAsync({
    type: ['application/pdf', 'image/*'],
    multiple: maxCount > 1,
  });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    mime: mimeType,
    size,
  }));
}

async function renderImage(context) {
  const image = await context.renderAsync();
  const scale = Math.sqrt(MAX_PIXEL_COUNT / (image.width * image.height));
  if (scale >= 1) return image;
  const width = Math.round(image.width * scale);
  image.release();
  return context.resize({ width }).renderAsync();
}

/** Resolves to base64. Decoding applies the EXIF orientation, and encoding writes only pixels. */
async function convertToJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    image = await renderImage(context);
    const options = { format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true };
    return (await image.saveAsync(options)).base64;
  } finally {
    image?.release();
    context.release();
  }
}

export const filePickers = {
  CameraView,
  convertToJpeg,
  pickDocuments,
  pickPhotos,
  requestCameraPermission,
};
