import { captureJpeg } from '@dev/testing/passports/capture';
import {
  createDegradations,
  createObstruction,
  createShadow,
} from '@dev/testing/passports/degradedPage';
import {
  createRandomStyle,
  drawMrz,
  getCharacterCenter,
  getGlyphPolygons,
  type MrzStyle,
} from '@dev/testing/passports/drawMrz';
import { drawPaper } from '@dev/testing/passports/drawPage';
import {
  drawSpot,
  getSpotOpacity,
  type Spot,
} from '@dev/testing/passports/paint';
import { createRandom, type Random } from '@dev/testing/passports/random';

import { createRange } from '@/helpers/math';
import { decodeImage } from '@/imaging/decode';
import {
  composeMatrices,
  createScaleMatrix,
  createTranslationMatrix,
  transformPoint,
} from '@/imaging/matrix';
import type { GrayImage } from '@/imaging/passport/mrz/grayImage';
import { COLUMN_COUNT } from '@/imaging/passport/mrz/mrzGeometry';
import { PAGE_WIDTH_MM } from '@/imaging/passport/passportTargets';
import { createPixelSource } from '@/imaging/passport/pixelSource';
import { sampleBand } from '@/imaging/passport/reader/band';
import type { CellPose } from '@/imaging/passport/reader/cell';
import {
  CLASSES,
  NO_CHARACTER,
} from '@/imaging/passport/reader/networkOutputs';
import { withDisposal } from '@/imaging/raster';
import type { Point } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';

export interface TrainingBand {
  gray: GrayImage;
  cells: { label: string; pose: CellPose }[];
}

/** The part of the page that is drawn, in millimeters. */
const WINDOW = { top: 67, height: 20 };

/** Every class, with more of the frequent and the similar ones. */
const ALPHABET = `${CLASSES}<<<000OO8BDMNHW`;

/** Print under a more opaque spot is hidden. */
const MAX_VISIBLE_OPACITY = 0.93;

/** A character with less of its outline hidden keeps its label, so the classifier learns how ambiguous it is. */
const MIN_HIDDEN_FRACTION = 0.45;

/** Varies more than the generated pages do. Some specimens are not printed in OCR-B. */
const createTrainingStyle = (random: Random): MrzStyle => ({
  ...createRandomStyle(random),
  distortion: random.nextFloat(0, 0.033),
  strokeOffset: random.nextFloat(-0.035, 0.055),
  ...(random.nextBoolean(0.12) && {
    font: random.nextItem(['dejaVuSansMono', 'liberationSans'] as const),
  }),
});

/** Returns a wide obstruction whose edge runs along the top or the bottom of the rows. */
const createRowEdgeSpot = (random: Random, style: MrzStyle): Spot => {
  const row = random.nextInteger(0, 1);
  const { x, y } = getCharacterCenter(
    style,
    row,
    random.nextFloat(0, COLUMN_COUNT),
  );
  const distance = random.nextFloat(4, 5.3);
  return {
    ...createObstruction(random),
    center: { x, y: row === 0 ? y - distance : y + distance },
    radiusX: 60,
    radiusY: 4,
    coreFraction: random.nextFloat(0.8, 0.98),
  };
};

const isHidden = (outline: Point[], spots: Spot[]): boolean =>
  outline.filter((point) =>
    spots.some((spot) => getSpotOpacity(spot, point) > MAX_VISIBLE_OPACITY),
  ).length >=
  MIN_HIDDEN_FRACTION * outline.length;

/** Renders a capture of two rows of random characters and samples them as the reader does. */
export const createTrainingBand = (
  graphics: Graphics,
  seed: number,
): TrainingBand => {
  const random = createRandom(seed);
  const style = createTrainingStyle(random);
  const columns = createRange(COLUMN_COUNT);
  const lines = createRange(2).map(() =>
    columns.map(() => random.nextItem(ALPHABET)).join(''),
  );
  const centers = lines.map((_, row) =>
    columns.map((column) => getCharacterCenter(style, row, column)),
  );
  const spots = [
    ...(random.nextBoolean(0.6) ? [createObstruction(random)] : []),
    ...(random.nextBoolean(0.2) ? [createRowEdgeSpot(random, style)] : []),
  ];
  const pixelsPerMm = 2.1 * 3.5 ** random.nextFloat();
  const capture = {
    size: {
      width: Math.round(PAGE_WIDTH_MM * pixelsPerMm),
      height: Math.round(WINDOW.height * pixelsPerMm),
    },
    matrix: composeMatrices(
      createTranslationMatrix(0, -WINDOW.top),
      createScaleMatrix(pixelsPerMm, pixelsPerMm),
    ),
    ...createDegradations(random, pixelsPerMm, 0.5),
  };
  const jpeg = captureJpeg(graphics, capture, random, (canvas) => {
    drawPaper(graphics, canvas, random, WINDOW.top);
    drawMrz(graphics, canvas, lines, style);
    for (const spot of [createShadow(random), ...spots]) {
      drawSpot(graphics, canvas, spot);
    }
  });
  const band = withDisposal(decodeImage(graphics, jpeg, 'srgb'), (image) =>
    sampleBand(
      createPixelSource(graphics, image),
      centers.map((row) =>
        row.map((center) => transformPoint(capture.matrix, center)),
      ),
    ),
  );
  const { scaleX, scaleY } = style;
  const cells = lines.flatMap((line, row) =>
    [...line].map((character, column) => {
      const outline = getGlyphPolygons(
        style,
        character,
        centers[row]![column]!,
      );
      return {
        label: isHidden(outline.flat(), spots) ? NO_CHARACTER : character,
        pose: { ...band.centers[row]![column]!, scaleX, scaleY, shear: 0 },
      };
    }),
  );
  return { gray: band.gray, cells };
};
