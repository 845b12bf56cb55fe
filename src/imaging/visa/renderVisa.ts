import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/types/graphics';
import type { VisaAdjust } from '@/types/visa';

import { scaleToLongSide } from '../geometry';
import { composeMatrices, createScaleMatrix } from '../matrix';
import { transformImage } from '../raster';
import { clampVisaAdjust, getVisaMatrix } from './visaCrop';
import { VISA_OUTPUT_SIZE } from './visaTargets';

/** Renders the crop; a smaller `longSide` gives a thumbnail. The caller disposes the result. */
export const renderVisa = (
  graphics: Graphics,
  image: SkImage,
  adjust: VisaAdjust,
  longSide = VISA_OUTPUT_SIZE.height,
): SkImage => {
  const sourceSize = { width: image.width(), height: image.height() };
  const size = scaleToLongSide(VISA_OUTPUT_SIZE, longSide);
  const matrix = composeMatrices(
    getVisaMatrix(clampVisaAdjust(adjust, sourceSize), sourceSize),
    createScaleMatrix(
      size.width / VISA_OUTPUT_SIZE.width,
      size.height / VISA_OUTPUT_SIZE.height,
    ),
  );
  return transformImage(graphics, image, { matrix, size });
};
