import { openSourcePicker } from '@dev/testing/appFlows';
import {
  createTestServices,
  type TestServicesOptions,
} from '@dev/testing/createTestServices';
import { performDrag } from '@dev/testing/gestures';
import { renderApp } from '@dev/testing/renderApp';
import { readSample } from '@dev/testing/sampleFiles';
import { changeAppState } from '@dev/testing/systemEvents';
import {
  flushPendingUpdates,
  getButton,
  pressButton,
} from '@dev/testing/userActions';
import { fireEvent, screen } from '@testing-library/react-native';

const renderPicker = (options?: TestServicesOptions) =>
  renderApp(createTestServices(options), { initialUrl: '/source?kind=visa' });

it.each([
  ['visa', 'Plain light wall'],
  ['passport', 'Lay it flat'],
] as const)(
  'offers both sources and the %s tips',
  async (kind, expectedTip) => {
    await renderApp();

    await openSourcePicker(kind);

    expect(getButton(/^Take photo/)).toBeEnabled();
    expect(getButton(/^Choose from library/)).toBeEnabled();
    expect(screen.getByText(expectedTip)).toBeVisible();
  },
);

describe('permissions', () => {
  it('asks only for the source that the user chooses', async () => {
    const { camera, photoLibrary } = await renderPicker({
      cameraPermission: 'undetermined',
      libraryPermission: 'undetermined',
    });

    await pressButton(/^Take photo/);

    expect(screen).toHavePathname('/camera');
    expect(camera.permission.requestCount).toBe(1);
    expect(photoLibrary.permission.requestCount).toBe(0);
  });

  it('opens the system settings after a denial', async () => {
    const { linking } = await renderPicker({ cameraPermission: 'denied' });
    await pressButton(/^Take photo/);

    await pressButton('Open Settings');

    expect(linking.openSettingsCount).toBe(1);
  });

  it('reads the permission again on return from the system settings', async () => {
    const { camera } = await renderPicker({ cameraPermission: 'denied' });
    await pressButton(/^Take photo/);

    await changeAppState('background');
    camera.permission.status = 'granted';
    await changeAppState('active');

    expect(screen.queryByText(/Camera access is off/)).toBeNull();
  });

  it('imports from Browse files when photo access is denied', async () => {
    const { filePicker } = await renderPicker({ libraryPermission: 'denied' });
    filePicker.selectedFile = { name: 'me.jpg', bytes: readSample('portrait') };

    await pressButton(/^Choose from library/);
    expect(screen.getByText(/Photo access is off/)).toBeVisible();
    await pressButton('Browse files');

    expect(screen.getByText('Head size OK')).toBeVisible();
  });

  it('shows a message when the request fails', async () => {
    const { camera } = await renderPicker();
    jest
      .spyOn(camera, 'getPermission')
      .mockRejectedValueOnce(new Error('No activity'));

    await pressButton(/^Take photo/);

    expect(screen.getByText(/Couldn’t ask for access/)).toBeVisible();
  });
});

describe('closing', () => {
  it('closes on a backdrop tap', async () => {
    await renderPicker();

    await pressButton('Close');

    expect(screen).toHavePathname('/');
  });

  it('closes on a long downward drag', async () => {
    await renderPicker();

    await performDrag('sheet-drag', { y: 150 });

    expect(screen).toHavePathname('/');
  });

  it('stays open after a short drag', async () => {
    await renderPicker();

    await performDrag('sheet-drag', { y: 30 });

    expect(screen).toHavePathname('/source');
  });

  it('closes on the screen reader’s escape gesture', async () => {
    await renderPicker();

    fireEvent(getButton(/^Take photo/), 'accessibilityEscape');
    await flushPendingUpdates();

    expect(screen).toHavePathname('/');
  });
});
