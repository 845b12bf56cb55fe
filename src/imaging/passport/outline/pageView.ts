import type { Matrix } from '@/types/geometry';

import { getMidpoint } from '../../geometry';
import {
  composeMatrices,
  createTranslationMatrix,
  invertMatrix,
} from '../../matrix';
import type { PixelBuffer } from '../../raster';
import { type Mrz, ROW_SPAN_MM } from '../mrz/mrzGeometry';
import { PAGE_HEIGHT_MM, PAGE_WIDTH_MM } from '../passportTargets';
import type { PixelSource } from '../pixelSource';
import { MRZ_ORIGIN_MM } from './pagePrediction';

/** A small copy of the page and its surroundings. */
export interface PageView extends PixelBuffer {
  /** Maps source pixels to the view's. */
  fromSource: Matrix;
}

/** Locates an edge to about a third of a millimeter. */
const PIXELS_PER_MM = 1.5;

/** Covers the page's far corners under perspective, and the search around them. */
const MARGIN_MM = { side: 24, top: 28, bottom: 12 };

/** Samples the area where `mrz` predicts the page, upright and at a fixed scale. */
export const samplePageView = (source: PixelSource, mrz: Mrz): PageView => {
  const [topLeft, topRight, bottomRight, bottomLeft] = mrz.characterCenters;
  const start = getMidpoint(topLeft, bottomLeft);
  const end = getMidpoint(topRight, bottomRight);
  const x = (end.x - start.x) / ROW_SPAN_MM / PIXELS_PER_MM;
  const y = (end.y - start.y) / ROW_SPAN_MM / PIXELS_PER_MM;
  const toSource = composeMatrices(
    createTranslationMatrix(
      -(MARGIN_MM.side + MRZ_ORIGIN_MM.x) * PIXELS_PER_MM,
      -(MARGIN_MM.top + MRZ_ORIGIN_MM.y) * PIXELS_PER_MM,
    ),
    [x, -y, start.x, y, x, start.y, 0, 0, 1],
  );
  const fromSource = invertMatrix(toSource);
  const size = {
    width: Math.ceil((PAGE_WIDTH_MM + 2 * MARGIN_MM.side) * PIXELS_PER_MM),
    height: Math.ceil(
      (PAGE_HEIGHT_MM + MARGIN_MM.top + MARGIN_MM.bottom) * PIXELS_PER_MM,
    ),
  };
  return { ...source.samplePixels(fromSource, size), fromSource };
};
