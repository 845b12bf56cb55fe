import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';

import type {
  CameraFacing,
  CameraService,
  PermissionStatus,
  PhotoSource,
  ViewfinderProps,
} from '@/types/services';

import type { FakeFileSystem } from './fileSystem.fake';
import { createFakePermission, type FakePermission } from './permission.fake';

/** `start` makes the viewfinder call `onError`; `capture` makes `capturePhoto` reject. */
export type CameraError = 'none' | 'start' | 'capture';

type CameraPicture = Pick<PhotoSource, 'uri' | 'size'>;

type ViewfinderState = Pick<ViewfinderProps, 'facing' | 'isTorchOn'>;

interface FakeCameraOptions {
  fileSystem: FakeFileSystem;
  readUri: (uri: string) => Promise<Uint8Array>;
  pictures: Record<CameraFacing, CameraPicture>;
  permissionStatus?: PermissionStatus;
  error?: CameraError;
}

interface FakeCamera extends CameraService, FakePermission {
  /** The viewfinder's image and the captured file, by `facing`. */
  pictures: Record<CameraFacing, CameraPicture>;
  error: CameraError;
  /** Null while no viewfinder is mounted. */
  viewfinderState: ViewfinderState | null;
  captureCount: number;
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', width: '100%', height: '100%' },
  mirrored: { transform: [{ scaleX: -1 }] },
});

export const createFakeCamera = ({
  fileSystem,
  readUri,
  pictures,
  permissionStatus,
  error = 'none',
}: FakeCameraOptions): FakeCamera => {
  const capturePhoto = async (facing: CameraFacing): Promise<PhotoSource> => {
    if (camera.error !== 'none') {
      throw new Error(`capturePhoto failed with error ${camera.error}`);
    }
    camera.captureCount += 1;
    const picture = camera.pictures[facing];
    const uri = await fileSystem.writeTemporaryFile(
      `capture-${camera.captureCount}.jpg`,
      await readUri(picture.uri),
    );
    return { uri, origin: 'camera', size: picture.size };
  };

  const setViewfinderState = (state: ViewfinderState | null): void => {
    camera.viewfinderState = state;
  };

  const Viewfinder = ({
    ref,
    facing,
    isTorchOn,
    onReady,
    onError,
  }: ViewfinderProps) => {
    useImperativeHandle(ref, () => ({
      capturePhoto: () => capturePhoto(facing),
    }));

    const reportStartResult = useEffectEvent(() =>
      camera.error === 'start' ? onError() : onReady(),
    );
    useEffect(() => {
      reportStartResult();
    }, [facing]);

    useEffect(() => {
      setViewfinderState({ facing, isTorchOn });
      return () => setViewfinderState(null);
    }, [facing, isTorchOn]);

    return (
      <Image
        testID="viewfinder"
        source={{ uri: camera.pictures[facing].uri }}
        resizeMode="cover"
        style={[styles.picture, facing === 'front' && styles.mirrored]}
      />
    );
  };

  const camera: FakeCamera = {
    ...createFakePermission(permissionStatus),
    pictures,
    error,
    viewfinderState: null,
    captureCount: 0,
    Viewfinder,
  };
  return camera;
};
