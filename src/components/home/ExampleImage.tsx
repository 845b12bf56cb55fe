import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { fitRect, FRAME_ASPECTS } from '@/imaging/guideFrame';
import type { Size } from '@/types/geometry';
import type { ProjectKind } from '@/types/project';

export const EXAMPLE_ASSETS: Record<ProjectKind, number> = {
  visa: require('../../../assets/examples/visa.png'),
  passport: require('../../../assets/examples/passport.png'),
};

interface ExampleImageProps {
  kind: ProjectKind;
  maxSize: Size;
}

/** A drawing of a finished file of `kind`. */
export const ExampleImage = ({
  kind,
  maxSize,
}: ExampleImageProps): ReactNode => {
  const { width, height } = fitRect(FRAME_ASPECTS[kind], maxSize);
  return (
    <Image
      source={EXAMPLE_ASSETS[kind]}
      style={{ width, height, borderRadius: 6 }}
    />
  );
};
