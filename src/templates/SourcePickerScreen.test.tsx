import { createDeferred } from '@dev/testing/actionHarness';
import { chooseSample, openSourcePicker } from '@dev/testing/appFlows';
import {
  createTestServices,
  type TestServicesOptions,
} from '@dev/testing/createTestServices';
import { performDrag } from '@dev/testing/gestures';
import { renderApp } from '@dev/testing/renderApp';
import { readSample } from '@dev/testing/sampleFiles';
import {
  DEFAULT_TRAVELER_ID,
  getStoredVisa,
  seedProject,
  seedSettings,
  seedTraveler,
} from '@dev/testing/seedProjects';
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
] as const)('shows both sources and the %s tips', async (kind, expectedTip) => {
  await renderApp();

  await openSourcePicker(kind);

  expect(getButton(/^Take photo/)).toBeEnabled();
  expect(getButton(/^Choose from library/)).toBeEnabled();
  expect(screen.getByText(expectedTip)).toBeVisible();
});

describe('permissions', () => {
  it('requests only the permission of the selected source', async () => {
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

describe('the title', () => {
  it.each([
    [`&travelerId=${DEFAULT_TRAVELER_ID}`, 'Kim · Visa photo'],
    ['', 'Traveler 2 · Visa photo'],
  ])('for the query "%s" is "%s"', async (query, expected) => {
    const services = createTestServices();
    seedTraveler(services, { typedName: 'Kim' });

    await renderApp(services, { initialUrl: `/source?kind=visa${query}` });

    expect(screen.getByText(expected)).toBeVisible();
  });
});

describe('a retake', () => {
  const renderRetake = async (firstExportedAt, freeExportsUsed) => {
    const services = createTestServices();
    seedSettings(services, { freeExportsUsed });
    const { id } = await seedProject(services, { fields: { firstExportedAt } });
    return renderApp(services, {
      initialUrl: `/source?kind=visa&retakeId=${id}`,
    });
  };

  it.each([
    [1, /uses your last free save/],
    [2, /needs Unlock/],
  ])(
    'of an exported project shows its cost after %d free saves',
    async (freeExportsUsed, expected) => {
      await renderRetake(new Date().toISOString(), freeExportsUsed);

      expect(screen.getByText(expected)).toBeVisible();
    },
  );

  it('of a draft shows no cost', async () => {
    await renderRetake(null, 1);

    expect(screen.queryByText(/starts a new project/)).toBeNull();
  });

  it('keeps the photo when Back is pressed during the import', async () => {
    const services = await renderRetake(null, 0);
    const { sourcePath } = getStoredVisa(services);
    const { importImage } = services.imageImport;
    const importDeferred = createDeferred();
    services.imageImport.importImage = (...args) =>
      importDeferred.promise.then(() => importImage(...args));
    await chooseSample('group');

    await pressButton('Back');
    importDeferred.resolve();
    await flushPendingUpdates();

    expect(getStoredVisa(services).sourcePath).toBe(sourcePath);
  });
});
