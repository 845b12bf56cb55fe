import type { CheckStatus } from '@/types/checks';

import type { PixelBuffer } from '../raster';
import { getPercentile, toLumaImage } from './luma';

export const checkGlare = (page: PixelBuffer): CheckStatus => {
  const { data } = toLumaImage(page);
  return getPercentile(data, 0.995) - getPercentile(data, 0.75) > 45
    ? 'warning'
    : 'passed';
};
