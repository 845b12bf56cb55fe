/** expo-camera 57.0.6 */
import type { CameraViewProps } from 'expo-camera';
import { Component } from 'react';
import { View } from 'react-native';

import { createFullDiskError, disk, getCacheUri, IS_IOS } from './disk';
import { createImageFile } from './imageFiles';
import { createState } from './state';

export const CAPTURE_SIZE = { width: 300, height: 400 };

export const camera = createState(() => ({
  permission: 'undetermined',
  promptResponse: 'granted',
  isAvailable: true,
  unmountCount: 0,
}));

export const Camera = {
  getCameraPermissionsAsync: async () => ({ status: camera.permission }),
  requestCameraPermissionsAsync: async () => {
    if (camera.permission === 'undetermined') {
      camera.permission = camera.promptResponse;
    }
    return { status: camera.permission };
  },
};

export class CameraView extends Component<CameraViewProps> {
  /** iOS reports a missing camera as ready. */
  componentDidMount(): void {
    if (camera.isAvailable || IS_IOS) this.props.onCameraReady?.();
    else this.props.onMountError?.({ message: 'Camera could not be started' });
  }

  /** Only Android reports ready again after a change of lens. */
  componentDidUpdate({ facing }: CameraViewProps): void {
    if (!IS_IOS && facing !== this.props.facing) this.props.onCameraReady?.();
  }

  componentWillUnmount(): void {
    camera.unmountCount += 1;
  }

  /** Without a camera, iOS rejects and Android never settles. */
  async takePictureAsync() {
    if (!camera.isAvailable) {
      if (IS_IOS) throw new Error('Image could not be captured');
      await new Promise(() => undefined);
    }
    if (disk.writableBytes === 0) {
      if (IS_IOS) return CAPTURE_SIZE;
      throw createFullDiskError();
    }
    const uri = `${getCacheUri()}Camera/capture.jpg`;
    disk.files.set(uri, createImageFile(CAPTURE_SIZE));
    return { uri, ...CAPTURE_SIZE };
  }

  render() {
    return <View testID="camera-view" {...this.props} />;
  }
}
