import type { CameraFacing } from '@/types/services';

import type { PurchaseState } from '../billing.fake';
import type { NamedFile } from '../fileSystem.fake';
import { createSamplePhotos } from '../samples';
import type { SharedFile } from '../sharing.fake';
import type { Controls } from './controls';
import type { BrowserFakes } from './createBrowserFakes';
import { database } from './database';
import { notifyPreviewChange, RESUME_OPERATIONS_EVENT } from './events';
import { getBlobUrl, SAMPLES_URL } from './files';
import { applyFontScale } from './fontScale';
import { storeControls } from './launchOptions';
import { persistPhoto } from './photoLibrary';

/** The app's external effects. Lists are oldest first. */
export interface PreviewState {
  savedFiles: NamedFile[];
  sharedFiles: SharedFile[];
  copiedTexts: string[];
  openedUrls: string[];
  openSettingsCount: number;
  purchaseState: PurchaseState;
}

/** The control panel and the browser tests access the fakes through `window.preview`. */
export interface PreviewApi {
  getState(): PreviewState;
  getControls(): Controls;
  /** Takes effect at once, except for `os`, which needs a reload. */
  setControls(changes: Partial<Controls>): void;
  addPhoto(file: NamedFile): Promise<void>;
  setCameraPicture(facing: CameraFacing, bytes: Uint8Array): Promise<void>;
  approvePendingPurchase(): Promise<void>;
  /** From the next launch on, every image is missing and one more project record is damaged. */
  damageStoredData(): Promise<void>;
}

/** Applies only the given controls, so that an answered permission prompt keeps its status. */
const applyControls = (
  { billing, camera, fileSystem, photoLibrary, storage }: BrowserFakes,
  changes: Partial<Controls>,
): void => {
  if (changes.camera) camera.permission.status = changes.camera;
  if (changes.cameraError) camera.error = changes.cameraError;
  if (changes.library) photoLibrary.permission.status = changes.library;
  if (changes.addOnly) photoLibrary.canAddPhotos = changes.addOnly !== 'denied';
  if (changes.librarySize !== undefined) {
    photoLibrary.setPhotos(
      createSamplePhotos(SAMPLES_URL, changes.librarySize),
    );
  }
  if (changes.fontScale) applyFontScale(changes.fontScale);
  if (changes.store) billing.behavior = changes.store;
  if (changes.storeDelay !== undefined) billing.delayMs = changes.storeDelay;
  if (changes.priorPurchase) billing.purchaseState = changes.priorPurchase;
  if (changes.failure) {
    fileSystem.isDiskFull = changes.failure === 'diskFull';
    storage.isDiskFull = fileSystem.isDiskFull;
  }
};

export const createPreviewApi = async (
  fakes: BrowserFakes,
  initialControls: Controls,
): Promise<PreviewApi> => {
  const { billing, camera, clipboard, linking, photoLibrary, sharing } = fakes;
  let controls = initialControls;

  // A blob URL is valid only while its bytes are referenced.
  const cameraPictures = new Map(await database.cameraPictures.readEntries());
  const applyCameraPictures = (): void =>
    cameraPictures.forEach((bytes, facing) => {
      camera.pictures[facing] = { uri: getBlobUrl(bytes), size: null };
    });

  applyCameraPictures();
  applyControls(fakes, {
    ...controls,
    // A purchase made in an earlier page load takes precedence.
    priorPurchase:
      billing.purchaseState === 'none' ? controls.priorPurchase : undefined,
  });

  return {
    getState: () => ({
      savedFiles: [...photoLibrary.savedPhotos],
      sharedFiles: [...sharing.sharedFiles],
      copiedTexts: [...clipboard.copiedTexts],
      openedUrls: [...linking.openedUrls],
      openSettingsCount: linking.openSettingsCount,
      purchaseState: billing.purchaseState,
    }),
    getControls: () => controls,
    setControls: (changes) => {
      controls = { ...controls, ...changes };
      storeControls(controls);
      applyControls(fakes, changes);
      if (changes.operationDelay !== undefined)
        window.dispatchEvent(new Event(RESUME_OPERATIONS_EVENT));
      if (changes.camera || changes.library) {
        // AppState reports `active`, as it does on a return from the system settings.
        document.dispatchEvent(new Event('visibilitychange'));
      }
      notifyPreviewChange();
    },
    addPhoto: (file) =>
      persistPhoto(photoLibrary, photoLibrary.addPhoto(file).id),
    setCameraPicture: async (facing, bytes) => {
      await database.cameraPictures.setItem(facing, bytes);
      cameraPictures.set(facing, bytes);
      applyCameraPictures();
    },
    approvePendingPurchase: billing.approvePendingPurchase,
    damageStoredData: async () => {
      await database.files.clearItems();
      await database.storage.setItem('projects/damaged', '{');
    },
  };
};
