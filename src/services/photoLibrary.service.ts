import * as MediaLibrary from 'expo-media-library';
import { Platform } from 'react-native';

import type {
  LibraryPhoto,
  PermissionStatus,
  PhotoLibraryService,
} from '@/types/services';

import { toWriteError } from './files/writeErrors';

const { Asset, AssetField, MediaType, Query } = MediaLibrary;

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

const toLibraryPhoto = ({
  id,
  width,
  height,
}: MediaLibrary.AssetMetadata): LibraryPhoto => ({
  id,
  // An id is a `ph://` or `content://` URI. `getUri` would download iCloud originals.
  uri: id,
  origin: 'library',
  size: width && height ? { width, height } : null,
});

export const photoLibraryService: PhotoLibraryService = {
  getPermission: async () =>
    toPermissionStatus(
      await MediaLibrary.getPermissionsAsync(false, MEDIA_TYPES),
    ),

  requestPermission: async () =>
    toPermissionStatus(
      await MediaLibrary.requestPermissionsAsync(false, MEDIA_TYPES),
    ),

  listPhotos: async ({ offset, limit }) => {
    const assets = await new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
      .orderBy({ key: SORT_FIELD, ascending: false })
      .limit(limit)
      .offset(offset)
      .exeForMetadata();
    return assets.map(toLibraryPhoto);
  },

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
};
