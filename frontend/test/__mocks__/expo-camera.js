import { useEffect, useImperativeHandle } from 'react';

export const Camera = { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) };

export function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: CameraView.mockTakePicture }));
  useEffect(() => {
    onCameraReady();
  }, [onCameraReady]);
  return null;
}

/** Not part of expo-camera: the `takePictureAsync` of every mounted `CameraView`. */
CameraView.mockTakePicture = jest.fn();
