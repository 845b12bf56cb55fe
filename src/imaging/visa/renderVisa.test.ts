import {
  createPaint,
  drawImage,
  getLevelRange,
  getRgb,
  readRgb,
} from '@dev/testing/drawImage';
import { graphics } from '@dev/testing/graphics';
import { load as loadMetadata } from 'exifreader';

import { createRange } from '@/helpers/math';

import { decodeImage } from '../decode';
import { encodeJpeg } from '../encode';
import { transformPoint } from '../matrix';
import { readPixels } from '../raster';
import { renderVisa } from './renderVisa';
import { clampVisaAdjust, getVisaMatrix } from './visaCrop';

const CENTERED = {
  scale: 1,
  offsetX: 0,
  offsetY: 0,
  rotationDeg: 0,
  faceFound: false,
};

/** Inserts an APP1 segment whose only EXIF tag is `orientation`. */
const addOrientation = (jpeg, orientation) => {
  const header = Buffer.from('\xff\xe1\0\x22Exif\0\0MM\0*\0\0\0\x08', 'latin1');
  const directory = Buffer.from(
    `00010112000300000001000${orientation}000000000000`,
    'hex',
  );
  return Uint8Array.from([
    ...jpeg.subarray(0, 2),
    ...header,
    ...directory,
    ...jpeg.subarray(2),
  ]);
};

/** Returns the distinct channel values in the outermost pixels of `image`. */
const listBorderLevels = (image) => {
  const pixels = readPixels(graphics, image);
  const { width, height } = pixels;
  const border = [
    ...createRange(width).flatMap((x) => [
      [x, 0],
      [x, height - 1],
    ]),
    ...createRange(height).flatMap((y) => [
      [0, y],
      [width - 1, y],
    ]),
  ];
  return [...new Set(border.flatMap(([x, y]) => getRgb(pixels, x, y)))];
};

const renderFile = (bytes) =>
  encodeJpeg(
    graphics,
    renderVisa(graphics, decodeImage(graphics, bytes, 'srgb'), CENTERED),
  );

describe('renderVisa', () => {
  const square = drawImage({ width: 900, height: 900 }, 'gray');

  it('renders 400 × 600 px', () => {
    const output = renderVisa(graphics, square, CENTERED);
    expect([output.width(), output.height()]).toEqual([400, 600]);
  });

  it('renders a thumbnail at longSide', () => {
    const output = renderVisa(graphics, square, CENTERED, 160);
    expect([output.width(), output.height()]).toEqual([107, 160]);
  });

  it('draws a source point where getVisaMatrix maps it', () => {
    const size = { width: 1200, height: 1600 };
    const image = drawImage(size, 'blue', (canvas) =>
      canvas.drawCircle(520, 610, 6, createPaint('red')),
    );
    const adjust = {
      ...CENTERED,
      scale: 2,
      offsetX: 40,
      offsetY: -90,
      rotationDeg: 9,
    };
    const { x, y } = transformPoint(getVisaMatrix(adjust, size), {
      x: 520,
      y: 610,
    });
    expect(readRgb(renderVisa(graphics, image, adjust), x, y)).toEqual([
      255, 0, 0,
    ]);
  });

  it.each([
    [100, 100],
    [400, 600],
    [1001, 1499],
    [2999, 777],
  ])(
    'draws no background pixel at any crop limit of a %d × %d source',
    (width, height) => {
      const image = drawImage({ width, height }, '#808080');
      for (const rotationDeg of [-15, 0, 0.1, 7]) {
        for (const [scale, offset, longSide] of [
          [1, 0, 600],
          [1, 1e4, 160],
          [2.3, 1e4, 600],
          [6, -1e4, 600],
        ]) {
          const adjust = clampVisaAdjust(
            {
              ...CENTERED,
              scale,
              offsetX: offset,
              offsetY: offset,
              rotationDeg,
            },
            { width, height },
          );
          const output = renderVisa(graphics, image, adjust, longSide);
          expect(listBorderLevels(output)).toEqual([128]);
        }
      }
    },
  );

  it('clamps an adjust that leaves the source', () => {
    const output = renderVisa(graphics, square, {
      ...CENTERED,
      offsetX: 800,
      rotationDeg: 15,
    });
    expect(listBorderLevels(output)).toEqual([128]);
  });

  it.each([0, 8])(
    'averages the fine stripes of a 4,000 px source at %d°',
    (rotationDeg) => {
      const image = drawImage(
        { width: 3000, height: 4000 },
        'white',
        (canvas) => {
          const paint = createPaint('black');
          for (let x = 0; x < 3000; x += 4)
            canvas.drawRect({ x, y: 0, width: 2, height: 4000 }, paint);
        },
      );
      const { min, max } = getLevelRange(
        renderVisa(graphics, image, { ...CENTERED, rotationDeg }),
      );
      expect(max - min).toBeLessThan(40);
    },
  );
});

describe('the rendered JPG', () => {
  /** Stored pixels with a red square in the corner that `orientation` displays at the top-left. */
  const createOrientedJpeg = (orientation, markerCorner) => {
    const size =
      orientation <= 4
        ? { width: 200, height: 300 }
        : { width: 300, height: 200 };
    const x = markerCorner.includes('right') ? size.width - 50 : 0;
    const y = markerCorner.includes('bottom') ? size.height - 50 : 0;
    const image = drawImage(size, 'black', (canvas) =>
      canvas.drawRect({ x, y, width: 50, height: 50 }, createPaint('red')),
    );
    return addOrientation(encodeJpeg(graphics, image), orientation);
  };

  it.each([
    [1, 'top-left'],
    [2, 'top-right'],
    [3, 'bottom-right'],
    [4, 'bottom-left'],
    [5, 'top-left'],
    [6, 'bottom-left'],
    [7, 'bottom-right'],
    [8, 'top-right'],
  ])(
    'is upright and unmirrored for EXIF orientation %d',
    (orientation, markerCorner) => {
      const jpeg = renderFile(createOrientedJpeg(orientation, markerCorner));
      const [red] = readRgb(decodeImage(graphics, jpeg, 'srgb'), 50, 50);
      expect(red).toBeGreaterThan(240);
    },
  );

  it('carries none of the EXIF data of its source', () => {
    const source = createOrientedJpeg(6, 'bottom-left');
    const readExif = (bytes) =>
      loadMetadata(Buffer.from(bytes), { expanded: true }).exif;
    expect(readExif(source).Orientation.value).toBe(6);
    expect(readExif(renderFile(source))).toBeUndefined();
  });

  it('is white where the source is transparent', () => {
    const png = drawImage(
      { width: 200, height: 300 },
      'transparent',
    ).encodeToBytes();
    expect(
      getLevelRange(decodeImage(graphics, renderFile(png), 'srgb')),
    ).toEqual({ min: 255, max: 255 });
  });
});
