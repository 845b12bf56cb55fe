import { randomUUID } from 'node:crypto';

import { createErrorLogService } from '@/services/errorLog.service';
import type {
  DeviceService,
  ImageImportService,
  LibraryPhoto,
  PermissionStatus,
  Services,
} from '@/types/services';

import { createFakeAppearance } from '../appearance.fake';
import { createFakeBilling, type FakeBillingOptions } from '../billing.fake';
import { type CameraError, createFakeCamera } from '../camera.fake';
import { createFakeClipboard } from '../clipboard.fake';
import { createFakeDevice } from '../device.fake';
import { createFakeFilePicker } from '../filePicker.fake';
import { createFakeFileSystem } from '../fileSystem.fake';
import { createFakeHaptics } from '../haptics.fake';
import { createFakeImageImport } from '../imageImport.fake';
import { createFakeLinking } from '../linking.fake';
import { createFakePhotoLibrary } from '../photoLibrary.fake';
import {
  createSamplePhoto,
  createSamplePhotos,
  SAMPLE_IDS,
  type SampleId,
} from '../samples';
import { createFakeSharing } from '../sharing.fake';
import { createFakeStorage } from '../storage.fake';
import { createFakeViewCapture } from '../viewCapture.fake';
import { graphics } from './graphics';
import { SAMPLE_FACES } from './sampleFaces';
import { readSample, SAMPLE_BASE_URI } from './sampleFiles';
import { createScriptedFaceDetection } from './scriptedFaceDetection';

export interface TestServicesOptions {
  cameraPermission?: PermissionStatus;
  cameraError?: CameraError;
  libraryPermission?: PermissionStatus;
  canAddPhotos?: boolean;
  /** The samples repeat up to this count; 0 is an empty library. */
  librarySize?: number;
  billing?: FakeBillingOptions;
  storageEntries?: Record<string, string>;
  languageTags?: string[];
  platform?: DeviceService['platform'];
}

export type TestServices = ReturnType<typeof createTestServices>;

/** Returns the library's entry for a sample, which is also a valid import source. */
export const getSamplePhoto = (id: SampleId): LibraryPhoto =>
  createSamplePhoto(SAMPLE_BASE_URI, id);

const samples = SAMPLE_IDS.map((id) => ({
  uri: getSamplePhoto(id).uri,
  bytes: readSample(id),
  faces: SAMPLE_FACES[id],
}));

/** Returns a full set of fakes. Use `jest.spyOn` to make a single call reject or never settle. */
export const createTestServices = (options: TestServicesOptions = {}) => {
  const fileSystem = createFakeFileSystem();
  const faceDetection = createScriptedFaceDetection(fileSystem);
  const photoLibrary = createFakePhotoLibrary({
    fileSystem,
    photos: createSamplePhotos(SAMPLE_BASE_URI, options.librarySize),
    permissionStatus: options.libraryPermission,
    canAddPhotos: options.canAddPhotos,
  });

  const readUri = async (uri: string): Promise<Uint8Array> => {
    const photos = [...samples, ...photoLibrary.storedPhotos];
    const photo = photos.find((candidate) => candidate.uri === uri);
    return (photo ?? fileSystem.getTemporaryFile(uri)).bytes;
  };

  const importer = createFakeImageImport({ graphics, fileSystem, readUri });
  const imageImport: ImageImportService = {
    ...importer,
    // Scripts the detector with the faces of the sample that the copy came from.
    importImage: async (source, pathStem) => {
      const sourceBytes = await readUri(source.uri);
      const image = await importer.importImage(source, pathStem);
      const sample = samples.find(
        ({ bytes }) => Buffer.compare(bytes, sourceBytes) === 0,
      );
      faceDetection.facesByPath.set(image.path, sample?.faces ?? []);
      return image;
    },
  };

  return {
    appearance: createFakeAppearance(),
    billing: createFakeBilling(options.billing),
    camera: createFakeCamera({
      fileSystem,
      readUri,
      pictures: {
        front: getSamplePhoto('portrait'),
        back: getSamplePhoto('passport'),
      },
      permissionStatus: options.cameraPermission,
      error: options.cameraError,
    }),
    clipboard: createFakeClipboard(),
    device: createFakeDevice({
      platform: options.platform ?? 'ios',
      languageTags: options.languageTags ?? ['en-US'],
      createId: () => randomUUID(),
    }),
    errorLog: createErrorLogService(),
    faceDetection,
    filePicker: createFakeFilePicker(fileSystem),
    fileSystem,
    graphics,
    haptics: createFakeHaptics(),
    imageImport,
    linking: createFakeLinking(),
    photoLibrary,
    sharing: createFakeSharing({ fileSystem }),
    storage: createFakeStorage({
      initialEntries: Object.entries(options.storageEntries ?? {}),
    }),
    viewCapture: createFakeViewCapture(readSample('portrait')),
  } satisfies Services;
};
