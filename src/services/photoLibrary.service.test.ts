import '@dev/testing/native/install';

import { disk, IS_IOS } from '@dev/testing/native/disk';
import { addAsset, library } from '@dev/testing/native/mediaLibrary.mock';

import { createRange } from '@/helpers/math';

import { createErrorLogService } from './errorLog.service';
import { fileSystemService } from './fileSystem.service';
import { createPhotoLibraryService } from './photoLibrary.service';

const photoLibrary = createPhotoLibraryService(createErrorLogService());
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
  ] as const)(
    'maps the response %s to status %s',
    async (response, expected) => {
      library.promptResponse = response;

      expect(await photoLibrary.requestPermission()).toBe(expected);
    },
  );

  it('opens the selection picker with declared media types only', async () => {
    await expect(photoLibrary.manageSelection()).resolves.toBeUndefined();
  });
});

describe('listPhotos', () => {
  it('returns the requested page, newest first', async () => {
    const ids = createRange(5).map(() => addAsset({ bytes }).id);

    expect(await listIds({ offset: 1, limit: 2 })).toEqual([ids[3], ids[2]]);
  });

  it('omits videos', async () => {
    addAsset({ bytes, mediaType: 'video' });

    expect(await listIds()).toEqual([]);
  });

  it('sorts a new download first, which has no creation time on Android', async () => {
    addAsset({ bytes });
    const download = addAsset({ bytes, creationTime: IS_IOS ? 2 : null });

    expect((await listIds())[0]).toBe(download.id);
  });

  it('returns the id as the URI, with the pixel size', async () => {
    const { id } = addAsset({ bytes, width: 300, height: 400 });

    expect(await photoLibrary.listPhotos(FIRST_PAGE)).toEqual([
      {
        id,
        uri: id,
        origin: 'library',
        size: { width: 300, height: 400 },
        takenAt: 1,
      },
    ]);
  });

  it.each([null, 0])('returns no size for a width of %s', async (width) => {
    addAsset({ bytes, width, height: width });

    const [photo] = await photoLibrary.listPhotos(FIRST_PAGE);

    expect(photo?.size).toBeNull();
  });
});

describe('listPhotos with a filter', () => {
  it('returns the photos before a time', async () => {
    const ids = createRange(3).map(() => addAsset({ bytes }).id);

    expect(await listIds({ ...FIRST_PAGE, before: 3 })).toEqual([
      ids[1],
      ids[0],
    ]);
  });

  it('returns the photos of one album', async () => {
    const { id } = addAsset({ bytes, albumId: 'a' });
    addAsset({ bytes, albumId: 'b' });

    expect(await listIds({ ...FIRST_PAGE, albumId: 'a' })).toEqual([id]);
  });
});

describe('listAlbums', () => {
  beforeEach(() => {
    library.access.read = 'all';
    library.albums = { t: 'Trips', c: 'Camera' };
    addAsset({ bytes, albumId: 't' });
  });

  it('sorts the albums by title', async () => {
    addAsset({ bytes, albumId: 'c' });

    expect(await photoLibrary.listAlbums()).toEqual([
      { id: 'c', title: 'Camera' },
      { id: 't', title: 'Trips' },
    ]);
  });

  it('omits an album without photos', async () => {
    addAsset({ bytes, albumId: 'c', mediaType: 'video' });

    expect(await photoLibrary.listAlbums()).toMatchObject([{ id: 't' }]);
  });

  it('omits an album without a title', async () => {
    library.albums.c = null;
    addAsset({ bytes, albumId: 'c' });

    expect(await photoLibrary.listAlbums()).toMatchObject([{ id: 't' }]);
  });

  it('returns no albums with limited access', async () => {
    library.access.read = 'limited';

    expect(await photoLibrary.listAlbums()).toEqual([]);
  });
});

describe('addChangeListener', () => {
  it('calls listener until unsubscribe', () => {
    const listener = jest.fn();
    const unsubscribe = photoLibrary.addChangeListener(listener);

    addAsset({ bytes });
    unsubscribe();
    addAsset({ bytes });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('requestAddPermission and savePhoto', () => {
  it('does not request read access', async () => {
    await photoLibrary.requestAddPermission();

    expect(await photoLibrary.getPermission()).toBe('undetermined');
  });

  it('returns false for denied add-only access, on iOS only', async () => {
    library.promptResponse = 'none';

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
