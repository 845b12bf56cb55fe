import {
  createTestServices,
  type TestServices,
} from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import { readSample } from '@dev/testing/sampleFiles';
import { getStoredProjects } from '@dev/testing/seedProjects';
import { changeAppState } from '@dev/testing/systemEvents';
import {
  flushPendingUpdates,
  getButton,
  pressButton,
  queryButton,
} from '@dev/testing/userActions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';

import { AppError } from '@/types/errors';

const renderLibrary = (services?: TestServices) =>
  renderApp(services, { initialUrl: '/library?kind=visa' });

const getCells = () => screen.queryAllByLabelText(/^Photo [\d,]+$/);

const scrollGridTo = async (y: number): Promise<void> => {
  fireEvent.scroll(getCells()[0]!, {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: y + 844 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
  await flushPendingUpdates();
};

describe('listing', () => {
  it('shows a loading state until the first page arrives', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.photoLibrary, 'listPhotos')
      .mockReturnValue(new Promise(() => {}));

    await renderLibrary(services);

    expect(screen.getByText('Loading your photos…')).toBeVisible();
  });

  it('links to the camera when the library is empty', async () => {
    await renderLibrary(createTestServices({ librarySize: 0 }));
    expect(screen.getByText('No photos found')).toBeVisible();

    await pressButton('Take photo');

    expect(screen).toHavePathname('/camera');
  });

  it('reloads on Try again after a failure', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.photoLibrary, 'listPhotos')
      .mockRejectedValueOnce(new Error('Query failed'));
    await renderLibrary(services);
    expect(screen.getByText('Couldn’t load your photos')).toBeVisible();

    await pressButton('Try again');

    expect(getCells()).toHaveLength(4);
  });

  it('shows a photo that another app adds', async () => {
    const { photoLibrary } = await renderLibrary();

    act(
      () =>
        void photoLibrary.addPhoto({
          name: 'new.jpg',
          bytes: readSample('portrait'),
        }),
    );
    await flushPendingUpdates();

    expect(getCells()).toHaveLength(5);
  });

  it('requests only the first page of 50,000 photos on mount', async () => {
    const services = createTestServices({ librarySize: 50_000 });
    const listPhotos = jest.spyOn(services.photoLibrary, 'listPhotos');

    await renderLibrary(services);

    expect(listPhotos.mock.calls).toEqual([[{ offset: 0, limit: 120 }]]);
  });

  it('pages through 50,000 photos with a bounded number of mounted cells', async () => {
    await renderLibrary(createTestServices({ librarySize: 50_000 }));

    // A page is 40 rows, and jest.setup.ts makes each row 100 points high.
    for (const y of [3000, 7000, 11_000]) {
      await scrollGridTo(y);
      expect(getCells().length).toBeLessThan(60);
    }
    expect(screen.getByLabelText('Photo 340')).toBeVisible();
  });
});

describe('access', () => {
  it('extends limited access through Manage selection', async () => {
    await renderLibrary(createTestServices({ libraryPermission: 'limited' }));
    expect(getCells()).toHaveLength(2);

    await pressButton('Manage selection');

    expect(getCells()).toHaveLength(3);
  });

  it('has no Manage selection link with full access', async () => {
    await renderLibrary();

    expect(queryButton('Manage selection')).toBeNull();
  });

  it('shows Open Settings and Browse files when access is denied', async () => {
    await renderLibrary(createTestServices({ libraryPermission: 'denied' }));

    expect(screen.getByText('No access to your photos')).toBeVisible();
    expect(getButton('Open Settings')).toBeEnabled();
    expect(getButton('Browse files')).toBeEnabled();
  });

  it.each(['denied', 'limited'] as const)(
    'lists every photo once %s access becomes full in the system settings',
    async (libraryPermission) => {
      const { photoLibrary } = await renderLibrary(
        createTestServices({ libraryPermission }),
      );

      photoLibrary.permission.status = 'granted';
      await changeAppState('active');

      expect(getCells()).toHaveLength(4);
    },
  );
});

describe('import', () => {
  it('opens the editor with a file from Browse files', async () => {
    const { filePicker } = await renderLibrary();
    filePicker.selectedFile = { name: 'me.jpg', bytes: readSample('portrait') };

    await pressButton('Browse files');

    expect(screen.getByText('Head size OK')).toBeVisible();
  });

  it('stays on the grid when the file picker is cancelled', async () => {
    await renderLibrary();

    await pressButton('Browse files');

    expect(screen).toHavePathname('/library');
    expect(screen.queryByText('Preparing your photo…')).toBeNull();
  });

  it('shows progress and ignores a second photo during an import', async () => {
    const { imageImport } = await renderLibrary();
    const importImage = jest
      .spyOn(imageImport, 'importImage')
      .mockReturnValue(new Promise(() => {}));

    await pressButton('Photo 1');
    await pressButton('Photo 2');

    expect(screen.getByText('Preparing your photo…')).toBeVisible();
    expect(importImage).toHaveBeenCalledTimes(1);
  });

  it('opens no editor when Back is pressed during the import', async () => {
    const services = await renderLibrary();

    fireEvent.press(getButton('Photo 1'));
    await pressButton('Back');

    expect(screen).toHavePathname('/');
    expect(getStoredProjects(services)).toHaveLength(1);
  });

  it.each([
    ['an empty file', new Uint8Array(), /This file is empty/],
    [
      'a text file',
      new TextEncoder().encode('Not an image'),
      /damaged or isn’t a photo/,
    ],
  ])(
    'rejects %s and creates no project',
    async (_name, bytes, expectedMessage) => {
      const services = await renderLibrary();
      services.filePicker.selectedFile = { name: 'photo.jpg', bytes };

      await pressButton('Browse files');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(getStoredProjects(services)).toEqual([]);
      expect(services.fileSystem.files.size).toBe(0);
    },
  );

  it.each([
    ['fileTooLarge', /over 100 MB/],
    ['imageTooLarge', /over 110 megapixels/],
    ['imageTooSmall', /under 100 pixels/],
    ['photoNotDownloaded', /couldn’t be downloaded from iCloud/],
    ['storageFull', /out of space/],
  ] as const)('shows the message for %s', async (code, expectedMessage) => {
    const { imageImport } = await renderLibrary();
    jest
      .spyOn(imageImport, 'importImage')
      .mockRejectedValue(new AppError(code, code));

    await pressButton('Photo 1');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('allows a retry after an error without a code', async () => {
    const { imageImport } = await renderLibrary();
    jest
      .spyOn(imageImport, 'importImage')
      .mockRejectedValueOnce(new Error('I/O error'));
    await pressButton('Photo 1');
    expect(screen.getByText(/Couldn’t import this photo/)).toBeOnTheScreen();

    await pressButton('Photo 1');

    expect(screen.getByText('Head size OK')).toBeVisible();
  });
});

describe('dates and albums', () => {
  const renderLargeLibrary = () =>
    renderLibrary(createTestServices({ librarySize: 400 }));

  it('starts the grid with the heading of the newest month', async () => {
    const { photoLibrary } = await renderLargeLibrary();
    const [{ takenAt }] = await photoLibrary.listPhotos({
      offset: 0,
      limit: 1,
    });

    expect(screen.getByText(format(takenAt, 'LLLL y'))).toBeVisible();
  });

  it('starts the grid at the end of the selected year', async () => {
    await renderLargeLibrary();

    await pressButton('Newest');
    await pressButton('2025');

    expect(screen.getByText('December 2025')).toBeVisible();
  });

  it('lists only the photos of the selected album', async () => {
    const { photoLibrary } = await renderLargeLibrary();
    const [album] = await photoLibrary.listAlbums();
    const photos = await photoLibrary.listPhotos({
      offset: 0,
      limit: 3,
      albumId: album.id,
    });

    await pressButton('All photos');
    await pressButton(album.title);

    expect(
      getCells()
        .slice(0, 3)
        .map(({ props }) => props.testID),
    ).toEqual(photos.map(({ id }) => `photo-${id}`));
  });
});
