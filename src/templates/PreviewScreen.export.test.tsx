import { renderPreview, renderVerdict } from '@dev/testing/appFlows';
import { createTestServices } from '@dev/testing/createTestServices';
import { getStoredVisa, seedSettings } from '@dev/testing/seedProjects';
import { seedVerdict } from '@dev/testing/seedVerdict';
import { getAnnouncements } from '@dev/testing/systemEvents';
import {
  advanceTime,
  flushPendingUpdates,
  getButton,
  pressButton,
  pressElement,
  queryButton,
} from '@dev/testing/userActions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

describe('Save JPG', () => {
  it('saves the bytes at outputPath', async () => {
    const services = await renderVerdict();

    await pressButton('Save JPG');

    const outputBytes = services.fileSystem.files.get(
      getStoredVisa(services).outputPath!,
    )!;
    expect(
      Buffer.compare(services.photoLibrary.savedPhotos[0]!.bytes, outputBytes),
    ).toBe(0);
  });

  it('announces the save', async () => {
    await renderVerdict();

    await pressButton('Save JPG');

    expect(getAnnouncements()).toContain('Saved to your photos');
  });

  it('returns Home on Done', async () => {
    await renderVerdict();
    await pressButton('Save JPG');

    await pressButton('Done');

    expect(screen).toHavePathname('/');
  });

  it('decrements the free-save count', async () => {
    await renderVerdict();
    expect(screen.getByText('2 free saves left')).toBeVisible();

    await pressButton('Save JPG');

    expect(screen.getByText('1 free save left')).toBeVisible();
  });

  it('saves once on a double tap', async () => {
    const { photoLibrary } = await renderVerdict();
    const saveButton = getButton('Save JPG');

    // Both taps arrive before React has rendered the busy state.
    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await flushPendingUpdates();

    expect(photoLibrary.savedPhotos).toHaveLength(1);
    expect(queryButton('Save JPG')).toBeNull();
  });

  it('is busy while the library writes', async () => {
    const { photoLibrary } = await renderVerdict();
    jest
      .spyOn(photoLibrary, 'savePhoto')
      .mockReturnValue(new Promise(() => {}));

    await pressButton('Save JPG');

    expect(getButton('Save JPG')).toBeBusy();
    expect(getButton('Share')).toBeDisabled();
  });

  it('saves an exported project again with no free saves left', async () => {
    const services = createTestServices();
    seedSettings(services, { freeExportsUsed: 2 });
    await renderVerdict(
      {},
      {
        services,
        fields: { firstExportedAt: '2026-03-05T12:00:00.000Z' },
      },
    );
    expect(
      screen.getByText(/again is free. A retake needs a new save/),
    ).toBeVisible();

    await pressButton('Save JPG');

    expect(services.photoLibrary.savedPhotos).toHaveLength(1);
  });
});

describe('Save JPG without add-only access', () => {
  const renderDeniedSave = async () => {
    const services = createTestServices({ canAddPhotos: false });
    await renderVerdict({}, { services });
    await pressButton('Save JPG');
    return services;
  };

  it('shares the file and stores the status shared', async () => {
    const services = await renderDeniedSave();

    expect(services.sharing.sharedFiles).toMatchObject([
      { mimeType: 'image/jpeg' },
    ]);
    expect(getStoredVisa(services).status).toBe('shared');
  });

  it('keeps Save JPG', async () => {
    await renderDeniedSave();

    expect(getButton('Save JPG')).toBeEnabled();
  });

  it('calls openSettings on Open Settings', async () => {
    const { linking } = await renderDeniedSave();
    const openSettings = jest.spyOn(linking, 'openSettings');

    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('Back during a delayed save', () => {
  const pressBackDuringSave = async (finishSave) => {
    const { photoLibrary } = await renderVerdict();
    jest
      .spyOn(photoLibrary, 'savePhoto')
      .mockImplementation(() =>
        new Promise((resolve) => setTimeout(resolve, 3000)).then(finishSave),
      );
    await pressButton('Save JPG');
    await pressButton('Back');
    await advanceTime(3000);
    await flushPendingUpdates();
  };

  it('reports the save on Home', async () => {
    await pressBackDuringSave(() => 'asset-1');

    expect(screen).toHavePathname('/');
    expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
  });

  it('hides the success toast after 6 s in total, across screens', async () => {
    await pressBackDuringSave(() => 'asset-1');
    await advanceTime(3000);
    await pressButton('Settings');

    await advanceTime(3000);

    expect(screen.queryByText('Saved to your photos')).toBeNull();
  });

  it('reports the failure on Home', async () => {
    await pressBackDuringSave(() => Promise.reject(new Error('I/O error')));

    expect(screen.getByText(/Couldn’t save to your photos/)).toBeOnTheScreen();
  });
});

describe('next step', () => {
  const saveVisaWithPassportStatus = async (status) => {
    const services = createTestServices();
    const passport = await seedVerdict(
      services,
      {},
      { kind: 'passport', fields: { status } },
    );
    await renderPreview({ services });
    await pressButton('Save JPG');
    return passport;
  };

  it('opens the source picker for the traveler’s missing file', async () => {
    await renderVerdict();
    await pressButton('Save JPG');

    await pressButton('Next: passport page');

    expect(screen).toHavePathnameWithParams(
      '/source?kind=passport&travelerId=traveler-1',
    );
  });

  it('opens the editor of the other file when that is a draft', async () => {
    const { id } = await saveVisaWithPassportStatus('draft');

    await pressButton('Next: passport page');

    expect(screen).toHavePathname(`/editor/${id}`);
  });

  it('opens the form guide of a complete traveler', async () => {
    await saveVisaWithPassportStatus('saved');

    await pressButton('Next: the visa form');

    expect(screen).toHavePathname('/guide/traveler-1');
  });

  it('opens the source picker without travelerId for a new traveler', async () => {
    await saveVisaWithPassportStatus('saved');

    await pressButton('Add another traveler');

    expect(screen).toHavePathnameWithParams('/source?kind=visa');
  });

  it('pops the stack to Home before it navigates', async () => {
    await saveVisaWithPassportStatus('saved');
    await pressButton('Next: the visa form');

    await pressButton('Back');

    expect(screen).toHavePathname('/');
    expect(router.canGoBack()).toBe(false);
  });
});

describe('failed save', () => {
  const renderFailedSave = async () => {
    const services = await renderVerdict();
    jest
      .spyOn(services.photoLibrary, 'savePhoto')
      .mockRejectedValueOnce(new Error('I/O error'));
    await pressButton('Save JPG');
    return services;
  };

  it('shows an error toast', async () => {
    await renderFailedSave();

    expect(screen.getByText(/Couldn’t save to your photos/)).toBeOnTheScreen();
  });

  it('uses no free save', async () => {
    await renderFailedSave();

    expect(screen.getByText('2 free saves left')).toBeVisible();
  });

  it('succeeds on a second attempt', async () => {
    await renderFailedSave();

    await pressButton('Save JPG');

    expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
  });

  it('shares the file from the toast', async () => {
    const { sharing } = await renderFailedSave();

    await pressElement(screen.getByText('Share'));

    expect(sharing.sharedFiles).toHaveLength(1);
  });

  it('shows storageFull when the disk is full', async () => {
    const { fileSystem } = await renderVerdict();
    fileSystem.isDiskFull = true;

    await pressButton('Save JPG');

    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  });

  it('shows notRecorded when only the storage write fails', async () => {
    const { storage } = await renderVerdict();
    storage.isDiskFull = true;

    await pressButton('Save JPG');

    expect(screen.getByText(/Your file was exported, but/)).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('shares the JPG', async () => {
    const { sharing } = await renderVerdict();

    await pressButton('Share');
    await pressButton(/^Share JPG/);

    expect(sharing.sharedFiles).toMatchObject([
      {
        mimeType: 'image/jpeg',
        name: expect.stringMatching(/^visa-photo-.*\.jpg$/),
      },
    ]);
  });

  it('closes the sheet when an option is pressed', async () => {
    await renderVerdict();

    await pressButton('Share');
    await pressButton(/^Share JPG/);

    expect(queryButton(/^Share JPG/)).toBeNull();
  });

  it('does not count the print preview as an export', async () => {
    const services = createTestServices();
    seedSettings(services, { freeExportsUsed: 2 });
    await renderVerdict({}, { services });
    await pressButton('Share');

    await pressButton(/^Share print preview/);

    expect(services.sharing.sharedFiles[0]?.name).toMatch(/^print-preview-/);
    expect(getStoredVisa(services).status).toBe('draft');
  });

  it('shares a passport page as a PDF', async () => {
    const { sharing } = await renderVerdict({}, { kind: 'passport' });

    await pressButton(/^Share as PDF/);

    expect(sharing.sharedFiles[0]?.mimeType).toBe('application/pdf');
    expect(sharing.sharedFiles[0]?.name).toMatch(/^passport-page-.*\.pdf$/);
  });

  it('keeps the save’s toast when a saved page is also shared', async () => {
    await renderVerdict({}, { kind: 'passport' });
    await pressButton('Save JPG');

    await pressButton(/^Share as PDF/);

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  it('shows the free-save cost in the share sheet', async () => {
    await renderVerdict();

    await pressButton('Share');

    expect(
      screen.getByText(/Sharing this file uses a free save/),
    ).toBeVisible();
  });

  it('opens the paywall when no free save is left', async () => {
    const services = createTestServices();
    seedSettings(services, { freeExportsUsed: 2 });
    await renderVerdict({}, { services });
    await pressButton('Share');

    await pressButton(/^Share JPG/);

    expect(screen).toHavePathname('/paywall');
    expect(services.sharing.sharedFiles).toEqual([]);
  });

  it('shows a message when sharing fails', async () => {
    const { sharing } = await renderVerdict();
    jest
      .spyOn(sharing, 'shareFile')
      .mockRejectedValueOnce(new Error('No activity'));
    await pressButton('Share');

    await pressButton(/^Share JPG/);

    expect(screen.getByText(/Couldn’t share the file/)).toBeOnTheScreen();
  });
});
