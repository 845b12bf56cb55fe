import type { ComponentType, Ref, RefObject } from 'react';
import type { View } from 'react-native';

import type { BillingService } from './billing';
import type { ColorSpace } from './color';
import type { Size } from './geometry';
import type { Graphics } from './graphics';
import type { DetectedFace } from './visa';

export type Unsubscribe = () => void;

/** Key-value storage. A write to a full disk rejects with the `storageFull` code. */
export interface StorageService {
  /** Reads every entry whose key starts with `prefix`. */
  readEntries(prefix: string): Promise<[key: string, value: string][]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** An Android share target may read its file after the share sheet has closed. */
export const TEMPORARY_FILE_LIFETIME_MS = 60 * 60 * 1000;

/**
 * App-private files. A `path` is relative to the document directory. A write to a full disk
 * rejects with the `storageFull` code and leaves no partial file.
 */
export interface FileSystemService {
  /** Returns a URI that an image view can display. */
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  readFile(path: string): Promise<Uint8Array>;
  /** Creates missing parent directories and replaces an existing file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves when the file is already absent. */
  deleteFile(path: string): Promise<void>;
  /** Returns the paths of the files in `directory`; an absent directory gives none. */
  listFiles(directory: string): Promise<string[]>;
  /** Writes a cache file for the photo library or the share sheet and returns its unique URI. */
  writeTemporaryFile(fileName: string, bytes: Uint8Array): Promise<string>;
  /** Deletes all temporary files and image caches, except the files of a running import. */
  clearTemporaryFiles(): Promise<void>;
  /** Like `clearTemporaryFiles`, but keeps files younger than `TEMPORARY_FILE_LIFETIME_MS`. */
  deleteExpiredTemporaryFiles(): Promise<void>;
}

export interface PhotoSource {
  uri: string;
  /** The importer deletes a capture and a picker's copy, which belong to the app. */
  origin: 'camera' | 'library' | 'file';
  /** The pixel size where the origin reports one. Width and height may be swapped. */
  size: Size | null;
}

export interface ImportedImage extends Size {
  path: string;
  colorSpace: ColorSpace;
}

export interface ImageImportService {
  /** The largest source, in pixels, that this platform decodes safely. */
  maxPixelCount: number;
  /**
   * Writes an upright copy of at most 4,000 px, without metadata, to `<pathStem>.jpg`, or to
   * `<pathStem>.png` when the source may be transparent. A rejection leaves no file, and is an
   * `AppError` where the cause is known.
   */
  importImage(source: PhotoSource, pathStem: string): Promise<ImportedImage>;
}

export interface FaceDetectionService {
  /** Finds the faces in the imported image at `path`. */
  detectFaces(path: string): Promise<DetectedFace[]>;
}

/** `denied` means that the user has refused; only the system settings can reliably change it. */
export type PermissionStatus =
  'undetermined' | 'granted' | 'limited' | 'denied';

export interface PermissionService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface LibraryPhoto extends PhotoSource {
  id: string;
  /** The sort key, in epoch milliseconds. On Android it is the file's modification time. */
  takenAt: number | null;
}

export interface LibraryAlbum {
  id: string;
  title: string;
}

export interface PhotoQuery {
  offset: number;
  limit: number;
  albumId?: string;
  /** Keeps the photos whose `takenAt` is less than this. */
  before?: number;
}

/** The inherited permission is read access. */
export interface PhotoLibraryService extends PermissionService {
  /** Lists one page of photos, newest first. */
  listPhotos(query: PhotoQuery): Promise<LibraryPhoto[]>;
  /** Lists the albums that contain a photo, by title. Limited access gives none. */
  listAlbums(): Promise<LibraryAlbum[]>;
  /** Opens the system's selection for limited access. */
  manageSelection(): Promise<void>;
  addChangeListener(listener: () => void): Unsubscribe;
  /** Requests add-only access and returns whether it is granted. */
  requestAddPermission(): Promise<boolean>;
  /** Adds the file's bytes unchanged and returns the asset id. */
  savePhoto(uri: string): Promise<string>;
}

export interface FilePickerService {
  /** Returns null when the user cancels. */
  pickImage(): Promise<PhotoSource | null>;
}

export type CameraFacing = 'front' | 'back';

export interface ViewfinderHandle {
  /** Captures an unmirrored full-resolution photo. Rejects on failure or timeout, with `storageFull` on a full disk. */
  capturePhoto(): Promise<PhotoSource>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: CameraFacing;
  isTorchOn: boolean;
  /** Called after mounting, and again after each change of `facing`. */
  onReady: () => void;
  onError: () => void;
}

export interface CameraService extends PermissionService {
  /** The live preview. It fills its parent and is mirrored for the front camera. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export type SharedMimeType =
  'image/jpeg' | 'application/pdf' | 'application/zip' | 'text/plain';

export interface SharingService {
  /** Resolves when the sheet closes, whether or not the user chose a target. */
  shareFile(uri: string, mimeType: SharedMimeType): Promise<void>;
}

export interface ViewCaptureService {
  /** Returns a JPEG of the view without writing a file. */
  captureView(view: RefObject<View | null>): Promise<Uint8Array>;
}

export interface LinkingService {
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export interface HapticsService {
  playFeedback(kind: 'shutter' | 'selection' | 'success'): void;
}

export type ThemePreference = 'system' | 'light' | 'dark';

export interface AppearanceService {
  /** Applies the preference to system-drawn views such as the keyboard and the share sheet. */
  setThemePreference(preference: ThemePreference): void;
  setWindowColor(color: string): void;
  hideSplashScreen(): void;
}

export interface DeviceService {
  appVersion: string;
  platform: 'ios' | 'android';
  /** The OS version and the model, such as "Android 15, Google Pixel 8". */
  description: string;
  createId(): string;
  /** A hook that returns the user's BCP 47 language tags, most preferred first. */
  useLanguageTags(): string[];
}

export interface ClipboardService {
  copyText(text: string): Promise<void>;
}

/** Has no message or stack, since those can contain a path, a name or MRZ text. */
export interface ErrorLogEntry {
  /** ISO 8601, in UTC. */
  time: string;
  operation: string;
  errorClass: string;
  code: string | null;
}

export interface ErrorLogService {
  /** `operation` is a constant identifier of letters and dots, such as `billing.restore`. */
  recordError(operation: string, error: unknown): void;
  /** Returns the latest entries, oldest first. */
  getEntries(): ErrorLogEntry[];
}

export interface Services {
  appearance: AppearanceService;
  billing: BillingService;
  camera: CameraService;
  clipboard: ClipboardService;
  device: DeviceService;
  errorLog: ErrorLogService;
  faceDetection: FaceDetectionService;
  filePicker: FilePickerService;
  fileSystem: FileSystemService;
  graphics: Graphics;
  haptics: HapticsService;
  imageImport: ImageImportService;
  linking: LinkingService;
  photoLibrary: PhotoLibraryService;
  sharing: SharingService;
  storage: StorageService;
  viewCapture: ViewCaptureService;
}
