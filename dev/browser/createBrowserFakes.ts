import * as graphics from '@shopify/react-native-skia';
import { captureRef } from 'react-native-view-shot';

import { createErrorLogService } from '@/services/errorLog.service';
import type {
  DeviceService,
  Services,
  ViewCaptureService,
} from '@/types/services';

import { createFakeAppearance } from '../appearance.fake';
import { createFakeBilling, STORE_PRODUCT } from '../billing.fake';
import { createFakeCamera } from '../camera.fake';
import { createFakeClipboard } from '../clipboard.fake';
import { createFakeDevice } from '../device.fake';
import { createFakeFilePicker } from '../filePicker.fake';
import { createFakeFileSystem } from '../fileSystem.fake';
import { createFakeHaptics } from '../haptics.fake';
import { createFakeImageImport } from '../imageImport.fake';
import { createFakeLinking } from '../linking.fake';
import { createSamplePhoto } from '../samples';
import { createFakeSharing } from '../sharing.fake';
import { createFakeStorage } from '../storage.fake';
import { database } from './database';
import { notifyPreviewChange } from './events';
import { createLazyFaceDetection } from './faceDetection';
import {
  downloadFile,
  fetchBytes,
  getBlobUrl,
  pickImageFiles,
  SAMPLES_URL,
} from './files';
import { loadPhotoLibrary } from './photoLibrary';

export type BrowserFakes = Awaited<ReturnType<typeof createBrowserFakes>>;

const viewCapture: ViewCaptureService = {
  captureView: async (view) =>
    fetchBytes(await captureRef(view, { format: 'jpg', result: 'data-uri' })),
};

/** Builds the fakes with the state that earlier page loads stored. */
export const createBrowserFakes = async (
  platform: DeviceService['platform'],
) => {
  const fileSystem = createFakeFileSystem({
    initialFiles: await database.files.readEntries(),
    persistence: {
      saveFile: database.files.setItem,
      deleteFile: database.files.removeItem,
    },
    createUri: getBlobUrl,
  });
  const purchases = new Map(await database.purchases.readEntries());
  const readUri = fetchBytes;

  return {
    appearance: createFakeAppearance(),
    billing: createFakeBilling({
      purchaseState: purchases.get(STORE_PRODUCT.id),
      onPurchaseStateChange: (state) => {
        void database.purchases.setItem(STORE_PRODUCT.id, state);
        notifyPreviewChange();
      },
    }),
    camera: createFakeCamera({
      fileSystem,
      readUri,
      pictures: {
        front: createSamplePhoto(SAMPLES_URL, 'portrait'),
        // The booklet at the distance at which its data page fills the guide frame.
        back: { uri: `${SAMPLES_URL}/passport-camera.jpg`, size: null },
      },
    }),
    clipboard: createFakeClipboard(notifyPreviewChange),
    device: createFakeDevice({
      platform,
      languageTags: [...navigator.languages],
      createId: () => crypto.randomUUID(),
    }),
    errorLog: createErrorLogService(),
    faceDetection: createLazyFaceDetection({ graphics, fileSystem }),
    filePicker: createFakeFilePicker(fileSystem, () =>
      pickImageFiles({ multiple: false }),
    ),
    fileSystem,
    graphics,
    haptics: createFakeHaptics(),
    imageImport: createFakeImageImport({ graphics, fileSystem, readUri }),
    linking: createFakeLinking(notifyPreviewChange),
    photoLibrary: await loadPhotoLibrary(fileSystem),
    sharing: createFakeSharing({
      fileSystem,
      onShare: (file) => {
        downloadFile(file);
        notifyPreviewChange();
      },
    }),
    storage: createFakeStorage({
      initialEntries: await database.storage.readEntries(),
      persistence: database.storage,
    }),
    viewCapture,
  } satisfies Services;
};
