import type { Services } from '@/types/services';

import { waitForDelay } from '../delay';
import type { Controls } from './controls';
import { RESUME_OPERATIONS_EVENT } from './events';

const waitForDelayOrResume = (delayMs: number): Promise<unknown> =>
  new Promise((resolve) => {
    window.addEventListener(RESUME_OPERATIONS_EVENT, resolve, { once: true });
    void waitForDelay(delayMs).then(resolve);
  });

/** Returns services whose long operations apply the `operationDelay` and `failure` controls. */
export const injectFaults = (
  services: Services,
  getControls: () => Controls,
): Services => {
  const wrapOperation =
    <Arguments extends unknown[], Result>(
      operation: (...args: Arguments) => Promise<Result>,
      failure?: Controls['failure'],
    ) =>
    async (...args: Arguments): Promise<Result> => {
      await waitForDelayOrResume(getControls().operationDelay);
      if (getControls().failure === failure) {
        throw new Error(`The failure control is set to ${failure}`);
      }
      return operation(...args);
    };

  const { faceDetection, fileSystem, imageImport, photoLibrary } = services;
  const { sharing, storage } = services;
  return {
    ...services,
    faceDetection: {
      detectFaces: wrapOperation(faceDetection.detectFaces, 'detection'),
    },
    fileSystem: {
      ...fileSystem,
      readFile: wrapOperation(fileSystem.readFile),
      writeFile: wrapOperation(fileSystem.writeFile, 'render'),
    },
    imageImport: {
      ...imageImport,
      importImage: wrapOperation(imageImport.importImage, 'import'),
    },
    photoLibrary: {
      ...photoLibrary,
      listPhotos: wrapOperation(photoLibrary.listPhotos, 'photoList'),
      listAlbums: wrapOperation(photoLibrary.listAlbums, 'photoList'),
      savePhoto: wrapOperation(photoLibrary.savePhoto, 'save'),
    },
    sharing: { shareFile: wrapOperation(sharing.shareFile, 'save') },
    storage: {
      ...storage,
      readEntries: wrapOperation(storage.readEntries, 'storageLoad'),
    },
  };
};
