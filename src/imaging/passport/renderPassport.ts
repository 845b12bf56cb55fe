import type { SkImage } from '@shopify/react-native-skia';

import type { Quad, Size } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';
import type { PassportAdjust } from '@/types/passport';

import { mapQuad, scaleToLongSide } from '../geometry';
import { createScaleMatrix, transformPoint } from '../matrix';
import { type Transform, transformImage, withDisposal } from '../raster';
import { getBrightnessMatrix } from './brightness';
import { getUprightCorners } from './corners';
import { createHomography } from './homography';
import { estimatePageAspect } from './pageAspect';
import { PASSPORT_OUTPUT_LONG_SIDE } from './passportTargets';
import { getSideLengths, getSizeCorners } from './quad';

interface Warp {
  /** The input points that become the output's corners. */
  corners: Quad;
  size: Size;
  brightness: number;
}

/** Skia's CPU backend ignores mipmaps under perspective, so a shrinking warp is supersampled. */
const SUPERSAMPLING_FACTOR = 2;

/** The most input pixels per output pixel that bilinear sampling handles without visible aliasing. */
const MAX_BILINEAR_REDUCTION = 1.5;

const getOutputSize = (
  corners: Quad,
  sourceSize: Size,
  longSide: number,
): Size =>
  scaleToLongSide(
    { width: estimatePageAspect(corners, sourceSize), height: 1 },
    longSide,
  );

/** Returns input pixels per output pixel along the side that shrinks most. */
const getMaxReduction = ({ corners, size }: Warp): number =>
  Math.max(
    ...getSideLengths(corners).map(
      (length, index) => length / (index % 2 === 0 ? size.width : size.height),
    ),
  );

/** At exactly half size, bilinear sampling averages each 2 × 2 block and needs no mipmaps. */
const halveImage = (graphics: Graphics, image: SkImage, size: Size): SkImage =>
  transformImage(graphics, image, {
    matrix: createScaleMatrix(
      1 / SUPERSAMPLING_FACTOR,
      1 / SUPERSAMPLING_FACTOR,
    ),
    size,
    mipmap: 'None',
  });

const warpImage = (
  graphics: Graphics,
  image: SkImage,
  { corners, size, brightness }: Warp,
): SkImage => {
  const transform: Transform = {
    matrix: createHomography(corners, getSizeCorners(size)),
    size,
    mipmap: 'None',
  };
  if (brightness === 0) return transformImage(graphics, image, transform);
  return withDisposal(
    graphics.Skia.ColorFilter.MakeMatrix(getBrightnessMatrix(brightness)),
    (colorFilter) =>
      transformImage(graphics, image, { ...transform, colorFilter }),
  );
};

/** Shrinks `image` with mipmaps first where the warp alone would skip pixels, as for a thumbnail. */
const warpWithPrefilter = (
  graphics: Graphics,
  image: SkImage,
  warp: Warp,
): SkImage => {
  const reduction = getMaxReduction(warp);
  if (reduction <= MAX_BILINEAR_REDUCTION) {
    return warpImage(graphics, image, warp);
  }
  const size = {
    width: Math.ceil(image.width() / reduction),
    height: Math.ceil(image.height() / reduction),
  };
  const matrix = createScaleMatrix(
    size.width / image.width(),
    size.height / image.height(),
  );
  const corners = mapQuad(warp.corners, (corner) =>
    transformPoint(matrix, corner),
  );
  return withDisposal(
    transformImage(graphics, image, { matrix, size, mipmap: 'Nearest' }),
    (reducedImage) => warpImage(graphics, reducedImage, { ...warp, corners }),
  );
};

/**
 * Warps the page to an upright rectangle with its true aspect. `adjust.corners` must have no
 * `CornerProblem`. The caller disposes the result.
 */
export const renderPassport = (
  graphics: Graphics,
  image: SkImage,
  adjust: PassportAdjust,
  longSide = PASSPORT_OUTPUT_LONG_SIDE,
): SkImage => {
  const corners = getUprightCorners(adjust);
  const sourceSize = { width: image.width(), height: image.height() };
  const size = getOutputSize(corners, sourceSize, longSide);
  const warp = { corners, size, brightness: adjust.brightness };
  if (getMaxReduction(warp) <= 1) return warpImage(graphics, image, warp);

  const supersampledSize = {
    width: size.width * SUPERSAMPLING_FACTOR,
    height: size.height * SUPERSAMPLING_FACTOR,
  };
  return withDisposal(
    warpWithPrefilter(graphics, image, { ...warp, size: supersampledSize }),
    (supersampledImage) => halveImage(graphics, supersampledImage, size),
  );
};
