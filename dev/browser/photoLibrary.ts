import type { FakeFileSystem } from '../fileSystem.fake';
import {
  createFakePhotoLibrary,
  type FakePhotoLibrary,
} from '../photoLibrary.fake';
import { database } from './database';
import { notifyPreviewChange } from './events';
import { getBlobUrl } from './files';

/** Writes the library's photo with this `id` to the database. */
export const persistPhoto = async (
  { storedPhotos, savedPhotos }: FakePhotoLibrary,
  id: string,
): Promise<void> => {
  const index = storedPhotos.findIndex((photo) => photo.id === id);
  const photo = storedPhotos[index];
  if (!photo) throw new Error(`The library has no stored photo with id ${id}`);
  await database.photos.setItem(index, {
    name: photo.name,
    bytes: photo.bytes,
    isSavedByApp: savedPhotos.includes(photo),
  });
  notifyPreviewChange();
};

/** Returns a library with the photos that were added or saved before the page loaded. */
export const loadPhotoLibrary = async (
  fileSystem: FakeFileSystem,
): Promise<FakePhotoLibrary> => {
  const library = createFakePhotoLibrary({
    fileSystem,
    photos: [],
    createUri: getBlobUrl,
  });
  for (const [, record] of await database.photos.readEntries()) {
    const photo = library.addPhoto({ name: record.name, bytes: record.bytes });
    if (record.isSavedByApp) library.savedPhotos.push(photo);
  }

  const { savePhoto } = library;
  library.savePhoto = async (uri) => {
    const id = await savePhoto(uri);
    await persistPhoto(library, id);
    return id;
  };
  return library;
};
