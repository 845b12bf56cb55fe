import { toRadians } from '@/helpers/math';
import { mapQuad } from '@/imaging/geometry';
import { createRotationMatrix, transformPoint } from '@/imaging/matrix';
import { createHomography } from '@/imaging/passport/homography';
import {
  PAGE_HEIGHT_MM,
  PAGE_WIDTH_MM,
} from '@/imaging/passport/passportTargets';
import type { Quad, Size } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';
import type { MrzLines } from '@/types/mrz';

import { PAGE_CORNERS_MM } from '../scenes/projection';
import { type Capture, captureJpeg } from './capture';
import { createRandomStyle } from './drawMrz';
import { drawPassportPage } from './drawPage';
import { createRandomMrz } from './identities';
import { drawSpot, type Spot } from './paint';
import { createRandom, type Random } from './random';

export interface DegradedPage extends Size {
  jpeg: Uint8Array;
  mrz: MrzLines;
  /** In pixels, clockwise from the page's top-left. */
  corners: Quad;
  /** Whether glare or a thumb lies on or near the MRZ. */
  isObstructed: boolean;
}

/** The photo's extent at the page's scale. */
const SCENE_SIZE_MM = { width: 150, height: 120 };

/** Returns random blur, gain, noise and JPEG quality. The strongest make the MRZ illegible. */
export const createDegradations = (
  random: Random,
  pixelsPerMm: number,
  maxBlurMm: number,
): Omit<Capture, 'size' | 'matrix'> => {
  const sigma = pixelsPerMm * random.nextFloat(0, maxBlurMm);
  const gain = random.nextFloat(0.4, 1.15);
  return {
    background: `hsl(${random.nextInteger(0, 359)}, 25%, ${random.nextInteger(10, 65)}%)`,
    blur: {
      x: sigma * random.nextFloat(0.5, 1),
      y: sigma * random.nextFloat(0.5, 1),
    },
    gain,
    noise: gain * random.nextFloat(0, 16),
    jpegQuality: random.nextInteger(35, 95),
  };
};

/** Returns glare or a thumb near the MRZ. */
export const createObstruction = (random: Random): Spot => {
  const isGlare = random.nextBoolean(0.5);
  return {
    center: { x: random.nextFloat(0, 125), y: random.nextFloat(62, 92) },
    radiusX: random.nextFloat(3, 20),
    radiusY: random.nextFloat(5, 18),
    coreFraction: isGlare ? random.nextFloat(0.1, 0.7) : 0.96,
    color: isGlare ? 'white' : `hsl(22, 40%, ${random.nextInteger(20, 78)}%)`,
  };
};

export const createShadow = (random: Random): Spot => ({
  center: { x: random.nextFloat(0, 125), y: random.nextFloat(60, 110) },
  radiusX: random.nextFloat(15, 60),
  radiusY: random.nextFloat(15, 50),
  coreFraction: random.nextFloat(0.2, 0.95),
  color: `rgba(0, 0, 0, ${random.nextFloat(0, 0.5).toFixed(2)})`,
});

/** Returns the photo of a random identity's page, from 300 to 1,000 pixels wide, on a table. */
export const createDegradedPage = (
  graphics: Graphics,
  seed: number,
): DegradedPage => {
  const random = createRandom(seed);
  const mrz = createRandomMrz(random);
  const pixelsPerMm = random.nextFloat(2.4, 8);
  const size = {
    width: Math.round(SCENE_SIZE_MM.width * pixelsPerMm),
    height: Math.round(SCENE_SIZE_MM.height * pixelsPerMm),
  };
  const rotation = createRotationMatrix(toRadians(random.nextOffset(8)));
  const corners = mapQuad(PAGE_CORNERS_MM, (corner) => {
    const { x, y } = transformPoint(rotation, {
      x: corner.x - PAGE_WIDTH_MM / 2 + random.nextOffset(4),
      y: corner.y - PAGE_HEIGHT_MM / 2 + random.nextOffset(4),
    });
    return {
      x: size.width / 2 + pixelsPerMm * x,
      y: size.height / 2 + pixelsPerMm * y,
    };
  });
  const capture = {
    size,
    matrix: createHomography(PAGE_CORNERS_MM, corners),
    ...createDegradations(random, pixelsPerMm, 0.35),
  };
  const isObstructed = random.nextBoolean(0.25);
  const jpeg = captureJpeg(graphics, capture, random, (canvas) => {
    drawPassportPage(graphics, canvas, mrz, random, createRandomStyle(random));
    drawSpot(graphics, canvas, createShadow(random));
    if (isObstructed) drawSpot(graphics, canvas, createObstruction(random));
  });
  return { ...size, jpeg, mrz, corners, isObstructed };
};
