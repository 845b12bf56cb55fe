import {
  FilterMode,
  Group,
  Image,
  MipmapMode,
  type SkImage,
} from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import type { Matrix } from '@/types/geometry';

interface SourceLayerProps {
  image: SkImage;
  /** Maps source pixels to canvas points. */
  matrix: DerivedValue<Matrix>;
  /** Skia color filters. */
  children?: ReactNode;
}

export const SourceLayer = ({
  image,
  matrix,
  children,
}: SourceLayerProps): ReactNode => (
  <Group matrix={matrix}>
    <Image
      image={image}
      x={0}
      y={0}
      width={image.width()}
      height={image.height()}
      sampling={{ filter: FilterMode.Linear, mipmap: MipmapMode.Linear }}
    >
      {children}
    </Image>
  </Group>
);
