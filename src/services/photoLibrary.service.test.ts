import '@dev/testing/native/install';

import { disk, IS_IOS } from '@dev/testing/native/disk';
import { addAsset, library } from '@dev/testing/native/mediaLibrary.mock';

import { fileSystemService } from './fileSystem.service';
import { photoLibraryService as photoLibrary } from './photoLibrary.service';

const bytes = Uint8Array.of(1, 2, 3);
const FIRST_PAGE = { offset: 0, limit: 10 };

const listIds = async (page = FIRST_PAGE) =>
  (await photoLibrary.listPhotos(page)).map((photo) => photo.id);

describe('read permission', () => {
  it('stays undetermined until it is requested', async () => {
    expect(await photoLibrary.getPermission()).toBe('undetermined');
  });

  it.each([
    ['all', 'granted'],
    ['limited', 'limited'],
    ['none', 'denied'],
  ] as const)('reports the answer %s as %s', async (answer, expected) => {
    library.promptAnswer = answer;

    expect(await photoLibrary.requestPermission()).toBe(expected);
  });

  it('opens the selection picker', async () => {
    await photoLibrary.manageSelection();

    expect(library.selectionPickerCount).toBe(1);
  });
});

describe('listPhotos', () => {
  it('returns the requested page, newest first', async () => {
    const ids = Array.from({ length: 5 }, () => addAsset({ bytes }).id);

    expect(await listIds({ offset: 1, limit: 2 })).toEqual([ids[3], ids[2]]);
  });

  it('omits videos', async () => {
    addAsset({ bytes, mediaType: 'video' });

    expect(await listIds()).toEqual([]);
  });

  it('puts a new download first, although Android gives it no creation time', async () => {
    addAsset({ bytes });
    const download = addAsset({ bytes, creationTime: IS_IOS ? 2 : null });

    expect((await listIds())[0]).toBe(download.id);
  });

  it('returns the id as the URI, with the pixel size', async () => {
    const { id } = addAsset({ bytes, width: 300, height: 400 });

    expect(await photoLibrary.listPhotos(FIRST_PAGE)).toEqual([
      { id, uri: id, origin: 'library', size: { width: 300, height: 400 } },
    ]);
  });

  it.each([null, 0])('returns no size for a width of %s', async (width) => {
    addAsset({ bytes, width, height: width });

    const [photo] = await photoLibrary.listPhotos(FIRST_PAGE);

    expect(photo?.size).toBeNull();
  });
});

describe('addChangeListener', () => {
  it('reports changes until it is unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = photoLibrary.addChangeListener(listener);

    addAsset({ bytes });
    unsubscribe();
    addAsset({ bytes });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('saving', () => {
  it('does not ask for read access', async () => {
    await photoLibrary.requestAddPermission();

    expect(await photoLibrary.getPermission()).toBe('undetermined');
  });

  it('can be refused on iOS only', async () => {
    library.promptAnswer = 'none';

    expect(await photoLibrary.requestAddPermission()).toBe(!IS_IOS);
  });

  it('adds the bytes unchanged and returns the asset id', async () => {
    const uri = await fileSystemService.writeTemporaryFile('visa.jpg', bytes);
    await photoLibrary.requestAddPermission();

    const id = await photoLibrary.savePhoto(uri);

    expect(library.assets).toMatchObject([{ id, bytes, filename: 'visa.jpg' }]);
  });

  it('rejects with storageFull on a full disk', async () => {
    const uri = await fileSystemService.writeTemporaryFile('visa.jpg', bytes);
    await photoLibrary.requestAddPermission();
    disk.writableBytes = 0;

    await expect(photoLibrary.savePhoto(uri)).rejects.toMatchObject({
      code: 'storageFull',
    });
  });
});
