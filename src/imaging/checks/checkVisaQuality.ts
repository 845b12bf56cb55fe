import type { SkImage } from '@shopify/react-native-skia';

import type { QualityCheck } from '@/types/checks';
import type { Graphics } from '@/types/graphics';

import { measureEdgeWidth } from './edgeWidth';
import { getPercentile, toLumaImage } from './luma';
import { sampleRegion, WHOLE_IMAGE } from './sampleRegion';
import { checkUpperLimit } from './status';

const FACE_REGION = { left: 0.3, top: 0.32, width: 0.4, height: 0.36 };
const TOP_REGION = { left: 0, top: 0, width: 1, height: 0.06 };

export const checkVisaQuality = (
  graphics: Graphics,
  outputImage: SkImage,
  enlargement: number,
): QualityCheck[] => {
  const face = toLumaImage(sampleRegion(graphics, outputImage, FACE_REGION, 1));
  const top = toLumaImage(
    sampleRegion(graphics, outputImage, TOP_REGION, 0.25),
  );
  const frame = toLumaImage(
    sampleRegion(graphics, outputImage, WHOLE_IMAGE, 0.25),
  );
  return [
    { id: 'lowResolution', status: checkUpperLimit(enlargement, 1.2) },
    { id: 'blur', status: checkUpperLimit(measureEdgeWidth(face), 3.4) },
    {
      id: 'underexposed',
      status: getPercentile(frame.data, 0.995) < 130 ? 'warning' : 'passed',
    },
    {
      id: 'overexposed',
      status: checkUpperLimit(getPercentile(face.data, 0.6), 240),
    },
    {
      id: 'backgroundNotPlain',
      status: getPercentile(top.data, 0.1) < 160 ? 'warning' : 'passed',
    },
  ];
};
