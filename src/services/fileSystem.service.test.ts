import '@dev/testing/native/install';

import {
  disk,
  getCacheUri,
  getDocumentUri,
  listAppFiles,
} from '@dev/testing/native/disk';
import { filePicker } from '@dev/testing/native/fileSystem.mock';
import { createImageFile } from '@dev/testing/native/imageFiles';
import { Image } from 'expo-image';

import { TEMPORARY_FILE_LIFETIME_MS } from '@/types/services';

import { filePickerService } from './filePicker.service';
import { fileSystemService as fileSystem } from './fileSystem.service';

const PATH = 'projects/a.jpg';
const BYTES = Uint8Array.of(1, 2, 3);

describe('writeFile', () => {
  it('creates the parent directory', async () => {
    await fileSystem.writeFile(PATH, BYTES);

    expect(await fileSystem.readFile(PATH)).toEqual(BYTES);
  });

  it('replaces an existing file', async () => {
    await fileSystem.writeFile(PATH, Uint8Array.of(9, 9, 9, 9));

    await fileSystem.writeFile(PATH, BYTES);

    expect(await fileSystem.readFile(PATH)).toEqual(BYTES);
  });

  it.each([0, 2])(
    'rejects with storageFull and leaves no file when %i of 3 bytes fit',
    async (writableBytes) => {
      disk.writableBytes = writableBytes;

      await expect(fileSystem.writeFile(PATH, BYTES)).rejects.toMatchObject({
        code: 'storageFull',
      });
      expect(listAppFiles()).toEqual([]);
    },
  );
});

describe('deleteFile', () => {
  it('deletes the file', async () => {
    await fileSystem.writeFile(PATH, BYTES);

    await fileSystem.deleteFile(PATH);

    expect(await fileSystem.hasFile(PATH)).toBe(false);
  });

  it('resolves for an absent file', async () => {
    await expect(fileSystem.deleteFile(PATH)).resolves.toBeUndefined();
  });
});

describe('listFiles', () => {
  it('returns paths relative to the document directory', async () => {
    await fileSystem.writeFile(PATH, BYTES);

    expect(await fileSystem.listFiles('projects')).toEqual([PATH]);
  });

  it('returns no paths for an absent directory', async () => {
    expect(await fileSystem.listFiles('projects')).toEqual([]);
  });
});

describe('getUri', () => {
  it('resolves against the current container URI', () => {
    fileSystem.getUri(PATH);

    disk.containerUri = 'file:///moved/';

    expect(fileSystem.getUri(PATH)).toBe(getDocumentUri() + PATH);
  });
});

describe('writeTemporaryFile', () => {
  it('writes a name in any script to the cache', async () => {
    const fileName = 'visa-José-山田-राम.jpg';

    const uri = await fileSystem.writeTemporaryFile(fileName, BYTES);

    expect(decodeURI(uri)).toMatch(
      new RegExp(`^${getCacheUri()}.*/${fileName}$`),
    );
  });

  it('does not overwrite a file with the same fileName', async () => {
    const uri = await fileSystem.writeTemporaryFile('visa.jpg', BYTES);

    await fileSystem.writeTemporaryFile('visa.jpg', Uint8Array.of(9));

    expect(disk.files.get(uri)).toEqual(BYTES);
  });
});

describe('deleteExpiredTemporaryFiles', () => {
  afterEach(() => jest.useRealTimers());

  it('deletes only the file that is older than its lifetime', async () => {
    jest.useFakeTimers();
    await fileSystem.writeTemporaryFile('old.jpg', BYTES);
    jest.advanceTimersByTime(TEMPORARY_FILE_LIFETIME_MS);
    const recentUri = await fileSystem.writeTemporaryFile('recent.jpg', BYTES);
    jest.advanceTimersByTime(1);

    await fileSystem.deleteExpiredTemporaryFiles();

    expect(listAppFiles()).toEqual([recentUri]);
  });

  it('keeps a capture whose import has not started', async () => {
    const uri = `${getCacheUri()}Camera/capture.jpg`;
    disk.files.set(uri, BYTES);
    disk.modificationTimes.set(uri, Date.now());

    await fileSystem.deleteExpiredTemporaryFiles();

    expect(listAppFiles()).toEqual([uri]);
  });
});

describe('clearTemporaryFiles', () => {
  it('leaves only the project files', async () => {
    const image = createImageFile({ width: 8, height: 8 });
    await fileSystem.writeFile(PATH, image);
    await fileSystem.writeTemporaryFile('shared.jpg', image);
    disk.files.set(`${getCacheUri()}Camera/capture.jpg`, image);
    disk.files.set(`${getCacheUri()}ImageManipulator/copy.jpg`, image);
    await Image.loadAsync(fileSystem.getUri(PATH), {});
    filePicker.selection = image;
    await filePickerService.pickImage();

    await fileSystem.clearTemporaryFiles();

    expect(listAppFiles()).toEqual([fileSystem.getUri(PATH)]);
  });

  it('resolves without temporary files', async () => {
    await expect(fileSystem.clearTemporaryFiles()).resolves.toBeUndefined();
  });
});
