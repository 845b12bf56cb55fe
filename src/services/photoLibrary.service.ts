import * as MediaLibrary from 'expo-media-library';
import { Platform } from 'react-native';

import type {
  ErrorLogService,
  LibraryAlbum,
  LibraryPhoto,
  PermissionStatus,
  PhotoLibraryService,
  PhotoQuery,
} from '@/types/services';

import { toWriteError } from './files/writeErrors';

const { Album, Asset, AssetField, MediaType, Query } = MediaLibrary;

/** Android throws when a call names a media type that the manifest does not declare. */
const MEDIA_TYPES: ['photo'] = ['photo'];

/** On Android, downloaded and messaged images often have no creation time. */
const SORT_FIELD =
  Platform.OS === 'android'
    ? AssetField.MODIFICATION_TIME
    : AssetField.CREATION_TIME;

const toPermissionStatus = ({
  status,
  accessPrivileges,
}: MediaLibrary.PermissionResponse): PermissionStatus =>
  accessPrivileges === 'limited' ? 'limited' : status;

const toLibraryPhoto = (asset: MediaLibrary.AssetMetadata): LibraryPhoto => {
  const { id, width, height } = asset;
  return {
    id,
    // An id is a `ph://` or `content://` URI. `getUri` would download iCloud originals.
    uri: id,
    origin: 'library',
    size: width && height ? { width, height } : null,
    takenAt: asset[SORT_FIELD],
  };
};

const getPermission = async (): Promise<PermissionStatus> =>
  toPermissionStatus(
    await MediaLibrary.getPermissionsAsync(false, MEDIA_TYPES),
  );

const listPhotos = async ({
  offset,
  limit,
  albumId,
  before,
}: PhotoQuery): Promise<LibraryPhoto[]> => {
  const query = new Query()
    .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
    .orderBy({ key: SORT_FIELD, ascending: false })
    .limit(limit)
    .offset(offset);
  if (albumId !== undefined) query.album(new Album(albumId));
  if (before !== undefined) query.lt(SORT_FIELD, before);
  return (await query.exeForMetadata()).map(toLibraryPhoto);
};

const listAlbums = async (
  errorLog: ErrorLogService,
): Promise<LibraryAlbum[]> => {
  // On iOS, `Album.getAll` rejects without full access.
  if ((await getPermission()) !== 'granted') return [];
  const albums: LibraryAlbum[] = [];
  for (const album of await Album.getAll()) {
    const { id } = album;
    const [photo] = await listPhotos({ offset: 0, limit: 1, albumId: id });
    if (!photo) continue;
    try {
      albums.push({ id, title: await album.getTitle() });
    } catch (error) {
      // On Android, the album of the storage's root directory has no title.
      errorLog.recordError('photoLibrary.getTitle', error);
    }
  }
  return albums.sort((first, second) =>
    first.title.localeCompare(second.title),
  );
};

export const createPhotoLibraryService = (
  errorLog: ErrorLogService,
): PhotoLibraryService => ({
  getPermission,

  requestPermission: async () =>
    toPermissionStatus(
      await MediaLibrary.requestPermissionsAsync(false, MEDIA_TYPES),
    ),

  listPhotos,

  listAlbums: () => listAlbums(errorLog),

  manageSelection: () => MediaLibrary.presentPermissionsPicker(MEDIA_TYPES),

  addChangeListener: (listener) => {
    const subscription = MediaLibrary.addListener(() => listener());
    return () => subscription.remove();
  },

  requestAddPermission: async () => {
    const { granted } = await MediaLibrary.requestPermissionsAsync(
      true,
      MEDIA_TYPES,
    );
    return granted;
  },

  savePhoto: async (uri) => {
    try {
      const asset = await Asset.create(uri);
      return asset.id;
    } catch (error) {
      throw toWriteError(error);
    }
  },
});
