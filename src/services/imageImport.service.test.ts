import '@dev/testing/native/install';

import { nativeMemory } from '@dev/testing/native/bitmap';
import {
  disk,
  getCacheUri,
  IS_IOS,
  listAppFiles,
} from '@dev/testing/native/disk';
import { filePicker } from '@dev/testing/native/fileSystem.mock';
import {
  addOrientation,
  createImageFile,
  createLargeJpeg,
} from '@dev/testing/native/imageFiles';
import { addAsset } from '@dev/testing/native/mediaLibrary.mock';

import { filePickerService } from './filePicker.service';
import { fileSystemService } from './fileSystem.service';
import { createImageImportService } from './imageImport.service';

const STEM = 'projects/source';
const SIZE = { width: 300, height: 200 };
const JPEG = createImageFile(SIZE);
const PNG = createImageFile(SIZE, 'png');
const SIZE_64_MP = { width: 9248, height: 6936 };
const SIZE_200_MP = { width: 16320, height: 12240 };

const { importImage } = createImageImportService();

const importFile = async (bytes: Uint8Array) => {
  filePicker.selection = bytes;
  return importImage((await filePickerService.pickImage())!, STEM);
};

const importAsset = (
  fields: Parameters<typeof addAsset>[0],
  size = SIZE,
  stem = STEM,
) => importImage({ uri: addAsset(fields).id, origin: 'library', size }, stem);

const importCapture = (bytes: Uint8Array) => {
  const uri = `${getCacheUri()}Camera/capture.jpg`;
  disk.files.set(uri, bytes);
  return importImage({ uri, origin: 'camera', size: SIZE }, STEM);
};

const padFile = (bytes: Uint8Array, byteCount: number) => {
  const file = new Uint8Array(byteCount);
  file.set(bytes);
  return file;
};

describe.each([
  ['a capture', importCapture],
  ['a picked file', importFile],
  ['a library photo', (bytes: Uint8Array) => importAsset({ bytes })],
])('%s', (_origin, importBytes) => {
  it('writes a JPEG at pathStem', async () => {
    expect(await importBytes(JPEG)).toEqual({
      ...SIZE,
      path: `${STEM}.jpg`,
      colorSpace: 'srgb',
    });
  });

  it('leaves only the copy in app storage', async () => {
    const { path } = await importBytes(JPEG);

    expect(listAppFiles()).toEqual([fileSystemService.getUri(path)]);
  });

  it('rejects with unreadableImage and leaves no file when it is not an image', async () => {
    await expect(
      importBytes(new TextEncoder().encode('Not an image')),
    ).rejects.toMatchObject({ code: 'unreadableImage' });
    expect(listAppFiles()).toEqual([]);
  });

  it('rejects with storageFull and leaves no file on a full disk', async () => {
    disk.writableBytes = 500;

    await expect(importBytes(JPEG)).rejects.toMatchObject({
      code: 'storageFull',
    });
    expect(listAppFiles()).toEqual([]);
  });
});

describe('the copy', () => {
  it('is re-encoded when the source needs no resize', async () => {
    const { path } = await importFile(addOrientation(JPEG, 1));

    const copy = Buffer.from(await fileSystemService.readFile(path));
    expect(copy.includes('Exif')).toBe(false);
  });

  it('is downscaled to integer sides of at most 4,000 px', async () => {
    const source = createImageFile({ width: 205, height: 4097 });

    expect(await importFile(source)).toMatchObject({
      width: 200,
      height: 4000,
    });
  });

  it('is a PNG for a picked PNG', async () => {
    expect((await importFile(PNG)).path).toBe(`${STEM}.png`);
  });

  it('is a PNG for a PNG in the library', async () => {
    const { path } = await importAsset({ bytes: PNG, filename: 'IMG_1.PNG' });

    expect(path).toBe(`${STEM}.png`);
  });
});

describe('temporary files', () => {
  it('keeps the capture of a running import during clearTemporaryFiles', async () => {
    const result = importCapture(JPEG);

    await fileSystemService.clearTemporaryFiles();

    expect(await result).toMatchObject(SIZE);
  });

  it('leaves no cached copy of a source above 4,000 px', async () => {
    const { path } = await importFile(
      createImageFile({ width: 200, height: 4100 }),
    );

    expect(listAppFiles()).toEqual([fileSystemService.getUri(path)]);
  });
});

describe('limits', () => {
  it.each([
    ['emptyFile', new Uint8Array(0)],
    ['fileTooLarge', padFile(JPEG, 100e6 + 1)],
    ['imageTooSmall', createImageFile({ width: 99, height: 300 })],
    [
      'imageTooLarge',
      createLargeJpeg(IS_IOS ? SIZE_200_MP : { width: 20000, height: 15000 }),
    ],
  ])('rejects with %s before any decode', async (code, bytes) => {
    await expect(importFile(bytes)).rejects.toMatchObject({ code });
    expect(nativeMemory.largestDecodedPixelCount).toBe(0);
  });

  it('rejects an oversized library photo before any decode', async () => {
    const size = { width: 20000, height: 15000 };

    await expect(
      importAsset({ bytes: createLargeJpeg(size) }, size),
    ).rejects.toMatchObject({ code: 'imageTooLarge' });
    expect(nativeMemory.largestDecodedPixelCount).toBe(0);
  });

  it('rejects with imageTooSmall after decoding a format with an unknown header', async () => {
    const onePixelBmp = Buffer.from(
      'Qk06AAAAAAAAADYAAAAoAAAAAQAAAAEAAAABABgAAAAAAAQAAAAAAAAAAAAAAAAAAAAAAAAA////AA==',
      'base64',
    );

    await expect(importFile(new Uint8Array(onePixelBmp))).rejects.toMatchObject(
      { code: 'imageTooSmall' },
    );
  });

  it.each([1, 3, 12, 30, 100])(
    'rejects a file truncated after %i bytes with unreadableImage',
    async (byteCount) => {
      await expect(importFile(JPEG.slice(0, byteCount))).rejects.toMatchObject({
        code: 'unreadableImage',
      });
    },
  );
});

describe('memory', () => {
  it('reads only the header of a large file into JavaScript', async () => {
    await importFile(padFile(JPEG, 30e6));

    expect(disk.largestReadBytes).toBeLessThanOrEqual(4e6);
  });

  it('releases every native object after a success', async () => {
    await importFile(createImageFile({ width: 200, height: 4100 }));

    expect(nativeMemory.unreleasedObjects.size).toBe(0);
  });

  it('releases every native object after a failure', async () => {
    await Promise.allSettled([importFile(JPEG.slice(0, 100))]);

    expect(nativeMemory.unreleasedObjects.size).toBe(0);
  });

  it('decodes one image at a time', async () => {
    await importAsset({ bytes: JPEG });
    const objectCountOfOneImport = nativeMemory.peakObjectCount;

    await Promise.all([
      importAsset({ bytes: JPEG }, SIZE, 'projects/a'),
      importAsset({ bytes: JPEG }, SIZE, 'projects/b'),
    ]);

    expect(nativeMemory.peakObjectCount).toBe(objectCountOfOneImport);
  });
});

if (IS_IOS) {
  it('imports 64 MP', async () => {
    expect(await importFile(createLargeJpeg(SIZE_64_MP))).toMatchObject({
      width: 4000,
      height: 3000,
    });
  });

  it('rejects with photoNotDownloaded when the original is only in iCloud', async () => {
    await expect(
      importAsset({ bytes: JPEG, isInCloud: true }),
    ).rejects.toMatchObject({ code: 'photoNotDownloaded' });
  });
} else {
  it('imports 200 MP with a decode of 12 MP', async () => {
    await importFile(createLargeJpeg(SIZE_200_MP));

    expect(nativeMemory.largestDecodedPixelCount).toBe(4000 * 3000);
  });

  it('does not delete a content:// source', async () => {
    await importFile(JPEG);

    expect([...disk.files.keys()]).toContainEqual(
      expect.stringMatching(/^content:/),
    );
  });
}
