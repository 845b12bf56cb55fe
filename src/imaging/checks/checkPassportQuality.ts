import type { SkImage } from '@shopify/react-native-skia';

import type { QualityCheck } from '@/types/checks';
import type { Graphics } from '@/types/graphics';

import { measureEdgeWidth } from './edgeWidth';
import { getPercentile, toLumaImage } from './luma';
import { sampleRegion, WHOLE_IMAGE } from './sampleRegion';
import { checkUpperLimit } from './status';

export const checkPassportQuality = (
  graphics: Graphics,
  outputImage: SkImage,
  enlargement: number,
): QualityCheck[] => {
  const page = toLumaImage(
    sampleRegion(graphics, outputImage, WHOLE_IMAGE, 0.25),
  );
  const paperLevel = getPercentile(page.data, 0.75);
  return [
    { id: 'lowResolution', status: checkUpperLimit(enlargement, 2.5) },
    { id: 'blur', status: checkUpperLimit(measureEdgeWidth(page), 2) },
    { id: 'underexposed', status: paperLevel < 100 ? 'warning' : 'passed' },
    {
      id: 'glare',
      status: checkUpperLimit(getPercentile(page.data, 0.99) - paperLevel, 45),
    },
  ];
};
