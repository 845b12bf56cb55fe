import {
  FilterMode,
  Group,
  ImageShader,
  MipmapMode,
  Rect,
  type SkImage,
} from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import type { Matrix } from '@/types/geometry';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

interface SourceLayerProps {
  image: SkImage;
  /** Maps source pixels to canvas points. */
  matrix: DerivedValue<Matrix>;
  /** Skia color filters. */
  children?: ReactNode;
}

/** Uses a shader because Skia's `Image` draws with the strict constraint, which disables mipmaps. */
export const SourceLayer = ({
  image,
  matrix,
  children,
}: SourceLayerProps): ReactNode => (
  <Group matrix={matrix}>
    <Rect x={0} y={0} width={image.width()} height={image.height()}>
      <ImageShader image={image} tx="clamp" ty="clamp" sampling={SAMPLING} />
      {children}
    </Rect>
  </Group>
);
