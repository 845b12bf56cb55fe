import '@dev/testing/native/install';

import { camera, CAPTURE_SIZE } from '@dev/testing/native/camera.mock';
import { disk, IS_IOS } from '@dev/testing/native/disk';
import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import type { CameraFacing, ViewfinderHandle } from '@/types/services';

import { cameraService } from './camera.service';

const renderViewfinder = () => {
  const ref = createRef<ViewfinderHandle>();
  const onReady = jest.fn();
  const onError = jest.fn();
  const createViewfinder = (facing: CameraFacing) => (
    <cameraService.Viewfinder
      ref={ref}
      facing={facing}
      isTorchOn
      onReady={onReady}
      onError={onError}
    />
  );
  render(createViewfinder('front'));
  const switchFacing = () => screen.rerender(createViewfinder('back'));
  return { viewfinder: ref.current!, onReady, onError, switchFacing };
};

afterEach(() => jest.useRealTimers());

it('reads the permission without a prompt', async () => {
  expect(await cameraService.getPermission()).toBe('undetermined');
});

it.each(['granted', 'denied'])(
  'returns status %s from requestPermission',
  async (response) => {
    camera.promptResponse = response;

    expect(await cameraService.requestPermission()).toBe(response);
  },
);

it('passes the facing and the torch to the camera', () => {
  renderViewfinder();

  expect(screen.getByTestId('camera-view').props).toMatchObject({
    facing: 'front',
    enableTorch: true,
  });
});

it('does not mirror the file of the front camera', () => {
  renderViewfinder();

  expect(screen.getByTestId('camera-view').props.mirror).toBeUndefined();
});

it('calls onReady after mounting', () => {
  expect(renderViewfinder().onReady).toHaveBeenCalledTimes(1);
});

it('calls onReady again after a change of facing', () => {
  const { onReady, switchFacing } = renderViewfinder();

  switchFacing();

  expect(onReady).toHaveBeenCalledTimes(2);
});

it('replaces the native view after a change of facing on iOS only', () => {
  const { switchFacing } = renderViewfinder();

  switchFacing();

  expect(camera.unmountCount).toBe(IS_IOS ? 1 : 0);
});

it('rejects a capture with storageFull on a full disk', async () => {
  disk.writableBytes = 0;

  await expect(
    renderViewfinder().viewfinder.capturePhoto(),
  ).rejects.toMatchObject({ code: 'storageFull' });
});

it('calls onError after a failed start, on Android only', () => {
  camera.isAvailable = false;

  expect(renderViewfinder().onError).toHaveBeenCalledTimes(IS_IOS ? 0 : 1);
});

it('returns the capture as a camera source', async () => {
  const source = await renderViewfinder().viewfinder.capturePhoto();

  expect(source).toMatchObject({ origin: 'camera', size: CAPTURE_SIZE });
});

it('rejects a capture when the camera is unavailable', async () => {
  jest.useFakeTimers();
  camera.isAvailable = false;

  const outcome = Promise.allSettled([
    renderViewfinder().viewfinder.capturePhoto(),
  ]);
  await jest.runAllTimersAsync();

  expect(await outcome).toMatchObject([{ status: 'rejected' }]);
});

it('rejects a capture after unmounting', async () => {
  const { viewfinder } = renderViewfinder();
  screen.unmount();

  await expect(viewfinder.capturePhoto()).rejects.toThrow('returned no file');
});
