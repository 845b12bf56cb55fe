import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type {
  CameraService,
  PhotoSource,
  ViewfinderProps,
} from '@/types/services';

import { toWriteError } from './files/writeErrors';

/** An Android capture never settles while the camera is unbound. */
const CAPTURE_TIMEOUT_MS = 15_000;

const takePicture = async (camera: CameraView | null): Promise<PhotoSource> => {
  try {
    const picture = await camera?.takePictureAsync();
    // iOS resolves without a URI when it cannot write the file.
    if (!picture?.uri) throw new Error('takePictureAsync returned no file');
    const { uri, width, height } = picture;
    return { uri, origin: 'camera', size: { width, height } };
  } catch (error) {
    throw toWriteError(error);
  }
};

const capturePhoto = (camera: CameraView | null): Promise<PhotoSource> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(new Error(`takePictureAsync exceeded ${CAPTURE_TIMEOUT_MS} ms`)),
      CAPTURE_TIMEOUT_MS,
    );
    takePicture(camera)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });

/**
 * The defaults of `mirror`, `ratio`, `pictureSize` and `autofocus` give an unmirrored,
 * full-resolution capture from a preview that fills the view and focuses continuously.
 */
const Viewfinder = ({
  ref,
  facing,
  isTorchOn,
  onReady,
  onError,
}: ViewfinderProps): ReactElement => {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(
    ref,
    () => ({ capturePhoto: () => capturePhoto(cameraRef.current) }),
    [],
  );

  // iOS reports ready once per view, so each lens needs a new view. Android must keep its view,
  // because an unmounting one unbinds every camera, including that of its replacement.
  const viewKey = Platform.OS === 'ios' ? facing : undefined;

  return (
    <CameraView
      key={viewKey}
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
};

export const cameraService: CameraService = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () =>
    (await Camera.requestCameraPermissionsAsync()).status,
  Viewfinder,
};
