const EXIF_SEGMENT = Buffer.from(
  [
    'ffe1 0040 457869660000', // APP1 marker, length, "Exif"
    '4d4d002a 00000008 0002', // Big-endian TIFF header, and a directory of two entries
    '0112 0003 00000001 00060000', // Orientation 6: rotate 90° clockwise
    '8825 0004 00000001 00000026 00000000', // Offset of the GPS directory
    '0001 0001 0002 00000002 4e000000 00000000', // GPSLatitudeRef "N"
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

/** 200x100 pixels, white on the left and black on the right, with orientation 6 and a GPS tag. */
async function createRotatedJpeg(page) {
  const dataUri = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 200, height: 100 });
    Object.assign(canvas.getContext('2d'), { fillStyle: 'white' }).fillRect(0, 0, 100, 100);
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(dataUri.split(',')[1], 'base64');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
  return { name: 'report.jpg', mimeType: 'image/jpeg', buffer };
}

module.exports = { createRotatedJpeg };
