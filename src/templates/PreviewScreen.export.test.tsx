import { renderPreview } from '@dev/testing/appFlows';
import { createTestServices } from '@dev/testing/createTestServices';
import { getStoredVisa, seedSettings } from '@dev/testing/seedProjects';
import { getAnnouncements } from '@dev/testing/systemEvents';
import {
  flushPendingUpdates,
  getButton,
  pressButton,
  pressElement,
  queryButton,
} from '@dev/testing/userActions';
import { act, fireEvent, screen } from '@testing-library/react-native';

describe('Save JPG', () => {
  it('saves the file that Preview shows', async () => {
    const services = await renderPreview();

    await pressButton('Save JPG');

    const shownBytes = services.fileSystem.files.get(
      getStoredVisa(services).outputPath!,
    )!;
    expect(
      Buffer.compare(services.photoLibrary.savedPhotos[0]!.bytes, shownBytes),
    ).toBe(0);
  });

  it('confirms the save and returns Home on Done', async () => {
    await renderPreview();

    await pressButton('Save JPG');
    expect(getAnnouncements()).toContain('Saved to your photos');

    await pressButton('Done');
    expect(screen).toHavePathname('/');
  });

  it('counts the free saves down', async () => {
    await renderPreview();
    expect(screen.getByText('2 free saves left')).toBeVisible();

    await pressButton('Save JPG');

    expect(screen.getByText('1 free save left')).toBeVisible();
  });

  it('saves once on a double tap', async () => {
    const { photoLibrary } = await renderPreview();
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
    const { photoLibrary } = await renderPreview();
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
    await renderPreview({
      services,
      fields: { firstExportedAt: '2026-03-05T12:00:00.000Z' },
    });
    expect(screen.getByText('Saving this one again is free')).toBeVisible();

    await pressButton('Save JPG');

    expect(services.photoLibrary.savedPhotos).toHaveLength(1);
  });

  it('uses the share sheet when add-only access is denied', async () => {
    const { sharing } = await renderPreview({
      services: createTestServices({ canAddPhotos: false }),
    });

    await pressButton('Save JPG');

    expect(sharing.sharedFiles).toMatchObject([{ mimeType: 'image/jpeg' }]);
    expect(screen.getByText(/the share sheet was used/)).toBeOnTheScreen();
  });

  it('deletes the temporary copy on return to Home', async () => {
    const { fileSystem } = await renderPreview();
    await pressButton('Save JPG');

    await pressButton('Done');

    expect(fileSystem.temporaryFiles.size).toBe(0);
  });
});

describe('failed save', () => {
  const renderFailedSave = async () => {
    const services = await renderPreview();
    jest
      .spyOn(services.photoLibrary, 'savePhoto')
      .mockRejectedValueOnce(new Error('I/O error'));
    await pressButton('Save JPG');
    return services;
  };

  it('shows a message and uses no free save', async () => {
    await renderFailedSave();

    expect(screen.getByText(/Couldn’t save to your photos/)).toBeOnTheScreen();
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

  it('names a full disk as the cause', async () => {
    const { fileSystem } = await renderPreview();
    fileSystem.isDiskFull = true;

    await pressButton('Save JPG');

    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  });

  it('says that the file was exported when only the record fails', async () => {
    const { storage } = await renderPreview();
    storage.isDiskFull = true;

    await pressButton('Save JPG');

    expect(screen.getByText(/Your file was exported, but/)).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('shares the JPG and closes the sheet', async () => {
    const { sharing } = await renderPreview();
    await pressButton('Share');

    await pressButton(/^Share JPG/);

    expect(sharing.sharedFiles).toMatchObject([
      {
        mimeType: 'image/jpeg',
        name: expect.stringMatching(/^visa-photo-.*\.jpg$/),
      },
    ]);
    expect(queryButton(/^Share JPG/)).toBeNull();
  });

  it('shares a capture of the print mock', async () => {
    const { sharing, viewCapture } = await renderPreview();
    await pressButton('Share');

    await pressButton(/^Share print preview/);

    expect(viewCapture.captureCount).toBe(1);
    expect(sharing.sharedFiles[0]?.name).toMatch(/^print-preview-/);
  });

  it('shares a passport page as a PDF', async () => {
    const { sharing } = await renderPreview({ kind: 'passport' });

    await pressButton(/^Share as PDF/);

    expect(sharing.sharedFiles[0]?.mimeType).toBe('application/pdf');
    expect(sharing.sharedFiles[0]?.name).toMatch(/^passport-page-.*\.pdf$/);
  });

  it('keeps Done on screen when a saved page is also shared', async () => {
    await renderPreview({ kind: 'passport' });
    await pressButton('Save JPG');

    await pressButton(/^Share as PDF/);

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  it('says beforehand that sharing uses a free save', async () => {
    await renderPreview();

    await pressButton('Share');

    expect(screen.getByText(/Sharing uses a free save/)).toBeVisible();
  });

  it('opens the paywall when no free save is left', async () => {
    const services = createTestServices();
    seedSettings(services, { freeExportsUsed: 2 });
    await renderPreview({ services });
    await pressButton('Share');

    await pressButton(/^Share JPG/);

    expect(screen).toHavePathname('/paywall');
    expect(services.sharing.sharedFiles).toEqual([]);
  });

  it('shows a message when sharing fails', async () => {
    const { sharing } = await renderPreview();
    jest
      .spyOn(sharing, 'shareFile')
      .mockRejectedValueOnce(new Error('No activity'));
    await pressButton('Share');

    await pressButton(/^Share JPG/);

    expect(screen.getByText(/Couldn’t share the file/)).toBeOnTheScreen();
  });
});
