import {
  createTestServices,
  type TestServicesOptions,
} from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import { getStoredProjects, getStoredVisa } from '@dev/testing/seedProjects';
import { changeAppState, getAnnouncements } from '@dev/testing/systemEvents';
import {
  advanceTime,
  flushPendingUpdates,
  getButton,
  pressButton,
  queryButton,
} from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { ProjectKind } from '@/types/project';

const renderCamera = (kind: ProjectKind, options?: TestServicesOptions) =>
  renderApp(createTestServices(options), {
    initialUrl: `/camera?kind=${kind}`,
  });

/** Each tick of the countdown starts after the previous one has rendered. */
const advanceSeconds = async (seconds: number): Promise<void> => {
  for (let tick = 0; tick < seconds; tick += 1) await advanceTime(1000);
};

const startThreeSecondTimer = async (): Promise<void> => {
  await pressButton('Self-timer: off');
  await pressButton('Take photo');
};

describe('capture', () => {
  it('opens the editor with the captured photo', async () => {
    const services = await renderCamera('visa');

    await pressButton('Take photo');

    expect(screen.getByText('Head size OK')).toBeVisible();
    expect(getStoredVisa(services).guideFrame).not.toBeNull();
  });

  it('is replaced by the editor, so Back opens Home', async () => {
    await renderCamera('visa');
    await pressButton('Take photo');

    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });

  it('shows storageFull and stays open when the project cannot be stored', async () => {
    const services = await renderCamera('visa');
    services.storage.isDiskFull = true;

    await pressButton('Take photo');

    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
    expect(getButton('Take photo')).toBeEnabled();
    expect(getStoredProjects(services)).toEqual([]);
  });

  it('shows storageFull when the captured file cannot be written', async () => {
    const services = await renderCamera('visa');
    services.fileSystem.isDiskFull = true;

    await pressButton('Take photo');

    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
    expect(screen.queryByText('Camera unavailable')).toBeNull();
  });

  it('disables the shutter until the camera is ready', async () => {
    const services = createTestServices();
    const IdleViewfinder = () => null;
    services.camera.Viewfinder = IdleViewfinder;

    await renderApp(services, { initialUrl: '/camera?kind=visa' });

    expect(getButton('Take photo')).toBeDisabled();
  });
});

describe('controls', () => {
  it('switches from the front to the back camera for a visa photo', async () => {
    const { camera } = await renderCamera('visa');
    expect(camera.viewfinderState?.facing).toBe('front');

    await pressButton('Switch camera');

    expect(camera.viewfinderState?.facing).toBe('back');
    expect(getButton('Take photo')).toBeEnabled();
  });

  it('toggles the back camera’s torch for a passport page', async () => {
    const { camera } = await renderCamera('passport');

    await pressButton('Turn the light on');
    expect(camera.viewfinderState).toEqual({ facing: 'back', isTorchOn: true });

    await pressButton('Turn the light off');
    expect(camera.viewfinderState?.isTorchOn).toBe(false);
  });

  it('restores the lens and the timer after a restart', async () => {
    const services = await renderCamera('visa');
    await pressButton('Switch camera');
    await pressButton('Self-timer: off');

    await renderApp(services, { initialUrl: '/camera?kind=visa' });

    expect(services.camera.viewfinderState?.facing).toBe('back');
    expect(getButton('Self-timer: 3 s')).toBeVisible();
  });

  it('has no camera switch or timer for a passport page', async () => {
    await renderCamera('passport');

    expect(queryButton('Switch camera')).toBeNull();
    expect(queryButton(/Self-timer/)).toBeNull();
  });
});

describe('self-timer', () => {
  it.each([
    [3, 1],
    [10, 2],
  ])('captures after %i seconds', async (seconds, pressCount) => {
    const { camera } = await renderCamera('visa');
    for (let index = 0; index < pressCount; index += 1)
      await pressButton(/^Self-timer/);
    expect(getButton(`Self-timer: ${seconds} s`)).toBeVisible();

    await pressButton('Take photo');
    await advanceSeconds(seconds - 1);
    expect(camera.captureCount).toBe(0);

    await advanceSeconds(1);
    expect(camera.captureCount).toBe(1);
  });

  it('announces each second', async () => {
    await renderCamera('visa');

    await startThreeSecondTimer();
    await advanceSeconds(2);

    expect(getAnnouncements()).toEqual(['3', '2', '1']);
  });

  it('is cancelled by the shutter', async () => {
    const { camera } = await renderCamera('visa');
    await startThreeSecondTimer();

    await pressButton('Cancel the timer');
    await advanceSeconds(3);

    expect(camera.captureCount).toBe(0);
  });

  it('is cancelled by switching the timer off', async () => {
    const services = await renderCamera('visa');
    await pressButton('Self-timer: off');
    await pressButton('Self-timer: 3 s');
    await pressButton('Take photo');

    await pressButton('Self-timer: 10 s');
    await advanceSeconds(11);

    expect(getStoredProjects(services)).toEqual([]);
  });

  it('is cancelled when the app leaves the foreground', async () => {
    const { camera } = await renderCamera('visa');
    await startThreeSecondTimer();

    await changeAppState('background');
    await advanceSeconds(3);

    expect(camera.captureCount).toBe(0);
  });
});

describe('release', () => {
  it('releases the camera on closing', async () => {
    const { camera } = await renderCamera('visa');

    await pressButton('Close');

    expect(camera.viewfinderState).toBeNull();
  });

  it('releases the camera while another screen covers it', async () => {
    const { camera } = await renderCamera('visa');

    act(() => router.push('/settings'));
    await flushPendingUpdates();
    expect(camera.viewfinderState).toBeNull();

    await pressButton('Back');
    expect(camera.viewfinderState).not.toBeNull();
  });
});

describe('unavailable', () => {
  it('links to the library when the camera fails to start', async () => {
    await renderCamera('passport', { cameraError: 'start' });
    expect(screen.getByText('Camera unavailable')).toBeVisible();

    await pressButton('Choose from library');

    expect(screen).toHavePathnameWithParams('/library?kind=passport');
  });

  it('shows "Camera unavailable" when the capture fails', async () => {
    await renderCamera('visa', { cameraError: 'capture' });

    await pressButton('Take photo');

    expect(screen.getByText('Camera unavailable')).toBeVisible();
  });

  it('restarts the camera on Try again', async () => {
    const { camera } = await renderCamera('visa', { cameraError: 'start' });
    camera.error = 'none';

    await pressButton('Try again');

    expect(getButton('Take photo')).toBeEnabled();
  });

  it('starts once a denied permission is granted in the system settings', async () => {
    const { camera } = await renderCamera('visa', {
      cameraPermission: 'denied',
    });
    expect(getButton('Open Settings')).toBeVisible();

    camera.permission.status = 'granted';
    await changeAppState('active');

    expect(getButton('Take photo')).toBeEnabled();
  });
});
