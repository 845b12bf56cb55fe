import type {
  LibraryPhoto,
  PermissionStatus,
  PhotoLibraryService,
} from '@/types/services';

import type { FakeFileSystem, NamedFile } from './fileSystem.fake';
import { createFakePermission, type FakePermission } from './permission.fake';

interface StoredPhoto extends LibraryPhoto, NamedFile {}

interface FakePhotoLibraryOptions {
  fileSystem: FakeFileSystem;
  /** Newest first. */
  photos: LibraryPhoto[];
  permissionStatus?: PermissionStatus;
  canAddPhotos?: boolean;
  /** Returns a displayable URI for `bytes`. Without it, URIs are `file:` strings. */
  createUri?: (bytes: Uint8Array) => string;
}

export interface FakePhotoLibrary extends PhotoLibraryService, FakePermission {
  /** The result of `requestAddPermission`. */
  canAddPhotos: boolean;
  /** The number of photos listed under `limited` access, newest first. `manageSelection` adds one. */
  selectedPhotoCount: number;
  /** Every photo that has its own bytes, saved or added, oldest first. */
  readonly storedPhotos: StoredPhoto[];
  /** The photos that the app saved, oldest first. */
  readonly savedPhotos: StoredPhoto[];
  /** Adds the newest photo, as another app would. */
  addPhoto(file: NamedFile): StoredPhoto;
  /** Replaces the `photos` option; `storedPhotos` is unchanged. */
  setPhotos(photos: LibraryPhoto[]): void;
}

/** Each album lists the photos whose id matches `idPattern`. */
const ALBUMS = [
  { id: 'documents', title: 'Documents', idPattern: /^passport/ },
  { id: 'family', title: 'Family', idPattern: /^(portrait|group)/ },
  { id: 'holidays', title: 'Holidays', idPattern: /^(landscape|group)/ },
];

const isInAlbum = (photo: LibraryPhoto, albumId: string): boolean =>
  ALBUMS.some(
    ({ id, idPattern }) => id === albumId && idPattern.test(photo.id),
  );

const INITIAL_SELECTED_PHOTO_COUNT = 2;

export const createFakePhotoLibrary = ({
  fileSystem,
  photos: initialPhotos,
  permissionStatus,
  canAddPhotos = true,
  createUri,
}: FakePhotoLibraryOptions): FakePhotoLibrary => {
  let photos = initialPhotos;
  const listeners = new Set<() => void>();
  const notifyListeners = (): void =>
    listeners.forEach((listener) => listener());

  const getReadablePhotos = (): LibraryPhoto[] => {
    const { status } = library.permission;
    if (status !== 'granted' && status !== 'limited') {
      throw new Error(`Cannot list photos with permission status ${status}`);
    }
    const allPhotos = library.storedPhotos
      .map(({ id, uri, origin, size, takenAt }) => ({
        id,
        uri,
        origin,
        size,
        takenAt,
      }))
      .reverse()
      .concat(photos);
    return status === 'limited'
      ? allPhotos.slice(0, library.selectedPhotoCount)
      : allPhotos;
  };

  const library: FakePhotoLibrary = {
    ...createFakePermission(permissionStatus),
    canAddPhotos,
    selectedPhotoCount: INITIAL_SELECTED_PHOTO_COUNT,
    storedPhotos: [],
    savedPhotos: [],
    addPhoto: (file) => {
      const id = `asset-${library.storedPhotos.length + 1}`;
      const uri = createUri?.(file.bytes) ?? `file:///library/${id}`;
      const photo: StoredPhoto = {
        ...file,
        id,
        uri,
        origin: 'library',
        size: null,
        takenAt: Date.now(),
      };
      library.storedPhotos.push(photo);
      notifyListeners();
      return photo;
    },
    setPhotos: (nextPhotos) => {
      photos = nextPhotos;
      notifyListeners();
    },
    listPhotos: async ({ offset, limit, albumId, before = Infinity }) =>
      getReadablePhotos()
        .filter((photo) => albumId === undefined || isInAlbum(photo, albumId))
        .filter(({ takenAt }) => (takenAt ?? 0) < before)
        .slice(offset, offset + limit),
    listAlbums: async () =>
      library.permission.status === 'granted'
        ? ALBUMS.filter(({ id }) =>
            photos.some((photo) => isInAlbum(photo, id)),
          ).map(({ id, title }) => ({ id, title }))
        : [],
    manageSelection: async () => {
      library.selectedPhotoCount += 1;
      notifyListeners();
    },
    addChangeListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    requestAddPermission: async () => library.canAddPhotos,
    savePhoto: async (uri) => {
      if (!library.canAddPhotos) {
        throw new Error(`Cannot save ${uri} without add-only permission`);
      }
      const photo = library.addPhoto(fileSystem.getTemporaryFile(uri));
      library.savedPhotos.push(photo);
      return photo.id;
    },
  };
  return library;
};
