/** expo-image 57.0.5 */
import type { ImageLoadOptions, ImageProps } from 'expo-image';
import { View } from 'react-native';

import { decodeBitmap, SharedObject } from './bitmap';
import { disk, getCacheUri, IS_IOS, readDiskFile } from './disk';

const getDiskCacheUri = (): string => `${getCacheUri()}image_cache/entry`;

export const Image = Object.assign(
  ({ accessibilityLabel, testID }: ImageProps) => (
    <View accessibilityLabel={accessibilityLabel} testID={testID} />
  ),
  {
    /** Only Android bounds the decode. Both platforms write to the disk cache. */
    loadAsync: async (uri: string, { maxWidth }: ImageLoadOptions) => {
      const file = readDiskFile(uri);
      const bitmap = decodeBitmap(file, IS_IOS ? Infinity : maxWidth);
      disk.files.set(getDiskCacheUri(), file);
      return Object.assign(new SharedObject(), bitmap);
    },
    clearDiskCache: async () => disk.files.delete(getDiskCacheUri()),
    clearMemoryCache: async () => true,
  },
);
