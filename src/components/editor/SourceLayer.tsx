import {
  createPicture,
  FilterMode,
  Group,
  MipmapMode,
  Picture,
  type SkImage,
} from '@shopify/react-native-skia';
import { type ReactNode, useEffect, useMemo } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import type { Matrix } from '@/types/geometry';

interface SourceLayerProps {
  image: SkImage;
  /** Maps source pixels to canvas points. */
  matrix: DerivedValue<Matrix>;
}

/**
 * Draws `image` with mipmaps, through a recorded picture. Skia's `Image` element disables them with
 * the strict constraint, and its `ImageShader` element takes them for cubic weights on CanvasKit.
 */
export const SourceLayer = ({ image, matrix }: SourceLayerProps): ReactNode => {
  const picture = useMemo(
    () =>
      createPicture(
        (canvas) =>
          canvas.drawImageOptions(
            image,
            0,
            0,
            FilterMode.Linear,
            MipmapMode.Linear,
          ),
        { width: image.width(), height: image.height() },
      ),
    [image],
  );
  useEffect(() => () => picture.dispose(), [picture]);

  return (
    <Group matrix={matrix}>
      <Picture picture={picture} />
    </Group>
  );
};
