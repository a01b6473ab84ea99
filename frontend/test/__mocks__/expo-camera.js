import { useEffect, useImperativeHandle } from 'react';

export const Camera = { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) };

/** Not an export of expo-camera: the `takePictureAsync` of every mounted `CameraView`. */
export const mockTakePicture = jest.fn();

export function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
  useEffect(() => {
    onCameraReady();
  }, [onCameraReady]);
  return null;
}
