import type { SkImage } from '@shopify/react-native-skia';
import { useCallback, useEffect } from 'react';

import type { ProjectSource } from '@/types/project';

import { useActionContext } from './useActionContext';
import { type AsyncValue, useAsyncValue } from './useAsyncValue';

/** Decodes the source and keeps it, for detection and rendering too, until the caller unmounts. */
export const useSourceImage = (source: ProjectSource): AsyncValue<SkImage> => {
  const { sourceImages } = useActionContext();
  useEffect(
    () => sourceImages.retainImage(source).release,
    [sourceImages, source],
  );
  return useAsyncValue(
    useCallback(
      () => sourceImages.withImage(source, (image) => image),
      [sourceImages, source],
    ),
  );
};
