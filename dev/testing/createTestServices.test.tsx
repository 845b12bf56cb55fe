import { render } from '@testing-library/react-native';
import { createRef } from 'react';

import type { ViewfinderHandle } from '@/types/services';

import {
  createTestServices,
  getSamplePhoto,
  type TestServices,
} from './createTestServices';
import { SAMPLE_FACES } from './sampleFaces';
import { readSample } from './sampleFiles';

const importBytes = async (services: TestServices, bytes: Uint8Array) =>
  services.imageImport.importImage(
    services.photoLibrary.addPhoto({ name: 'photo.jpg', bytes }),
    'sources/photo',
  );

const importCapture = async ({ camera, imageImport }: TestServices) => {
  const ref = createRef<ViewfinderHandle>();
  render(
    <camera.Viewfinder
      ref={ref}
      facing="front"
      isTorchOn={false}
      onReady={jest.fn()}
      onError={jest.fn()}
    />,
  );
  return imageImport.importImage(await ref.current!.capturePhoto(), 'capture');
};

beforeAll(() => jest.useFakeTimers());

describe('createTestServices', () => {
  it.each(['portrait', 'passport', 'landscape', 'group'] as const)(
    'imports the %s sample at its declared size',
    async (id) => {
      const photo = getSamplePhoto(id);
      const image = await createTestServices().imageImport.importImage(
        photo,
        id,
      );
      expect(image).toMatchObject(photo.size!);
    },
  );

  it.each([
    ['emptyFile', new Uint8Array()],
    ['unreadableImage', new Uint8Array(100).fill(7)],
  ])('rejects an import with %s', async (code, bytes) => {
    await expect(
      importBytes(createTestServices(), bytes),
    ).rejects.toMatchObject({ code });
  });

  it('rejects an oversized image from its header', async () => {
    const bytes = Buffer.from(readSample('portrait'));
    const frameHeaderOffset = bytes.indexOf('ffc0', 0, 'hex');
    // The height and the width follow the marker, the segment length and the bit depth.
    bytes.writeUInt16BE(60_000, frameHeaderOffset + 5);
    bytes.writeUInt16BE(60_000, frameHeaderOffset + 7);
    await expect(
      importBytes(createTestServices(), bytes),
    ).rejects.toMatchObject({ code: 'imageTooLarge' });
  });

  it('finds the portrait face in a capture of the front camera', async () => {
    const services = createTestServices();
    const { path } = await importCapture(services);
    expect(await services.faceDetection.detectFaces(path)).toEqual(
      SAMPLE_FACES.portrait,
    );
  });

  it('deletes a capture after importing it', async () => {
    const services = createTestServices();
    await importCapture(services);
    expect(services.fileSystem.temporaryFiles.size).toBe(0);
  });

  it('pages a library of 50,000 photos', async () => {
    const { photoLibrary } = createTestServices({ librarySize: 50_000 });
    const page = await photoLibrary.listPhotos({ offset: 49_999, limit: 60 });
    expect(page.map(({ id }) => id)).toEqual(['group-12499']);
  });
});
