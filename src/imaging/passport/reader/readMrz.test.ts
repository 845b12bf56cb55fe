import { readFileSync } from 'node:fs';

import { graphics } from '@dev/testing/graphics';
import { captureJpeg } from '@dev/testing/passports/capture';
import { createDegradedPage } from '@dev/testing/passports/degradedPage';
import { STANDARD_STYLE } from '@dev/testing/passports/drawMrz';
import { drawPassportPage } from '@dev/testing/passports/drawPage';
import { createMrz } from '@dev/testing/passports/identities';
import { drawSpot } from '@dev/testing/passports/paint';
import { createRandom } from '@dev/testing/passports/random';

import { createRange } from '@/helpers/math';

import { decodeImage } from '../../decode';
import { composeMatrices, createScaleMatrix } from '../../matrix';
import { readMrz } from './readMrz';

const PIXELS_PER_MM = 6;
const LINES = createMrz({ documentNumber: 'L898902C3', optionalData: 'ZE184' });

/** Maps page millimeters to output millimeters. */
const createAffine = (a, b, x, c, d, y) => [a, b, x, c, d, y, 0, 0, 1];

const readJpeg = (jpeg) => {
  const image = decodeImage(graphics, jpeg, 'srgb');
  return readMrz(graphics, image).finally(() => image.dispose());
};

const readPage = ({
  lines = LINES,
  style = {},
  sizeMm = [125, 88],
  matrix = createAffine(1, 0, 0, 0, 1, 0),
  blurMm = 0,
  spot = null,
} = {}) => {
  const random = createRandom(1);
  const capture = {
    size: {
      width: sizeMm[0] * PIXELS_PER_MM,
      height: sizeMm[1] * PIXELS_PER_MM,
    },
    matrix: composeMatrices(
      matrix,
      createScaleMatrix(PIXELS_PER_MM, PIXELS_PER_MM),
    ),
    background: '#6b4a2f',
    blur: { x: blurMm * PIXELS_PER_MM, y: blurMm * PIXELS_PER_MM },
    gain: 1,
    noise: 4,
    jpegQuality: 90,
  };
  return readJpeg(
    captureJpeg(graphics, capture, random, (canvas) => {
      drawPassportPage(graphics, canvas, lines, random, {
        ...STANDARD_STYLE,
        ...style,
      });
      if (spot) drawSpot(graphics, canvas, spot);
    }),
  );
};

/** Hides the second row from 11 mm left of `x` to 11 mm right of it. */
const createSpot = (x, color) => ({
  center: { x, y: 84 },
  radiusX: 12,
  radiusY: 9,
  coreFraction: 0.9,
  color,
});

describe('readMrz on a legible passport', () => {
  it.each([
    ['a full page', {}],
    ['bowed rows', { style: { bowMm: 1 } }],
    ['thin strokes', { style: { strokeOffset: -0.025 } }],
    ['bold strokes', { style: { strokeOffset: 0.04 } }],
    ['a vertically scaled page', { matrix: createAffine(1, 0, 0, 0, 0.8, 10) }],
    ['a sheared page', { matrix: createAffine(1, 0.15, -11, 0, 1, 0) }],
    [
      'a small, tilted page on a table',
      { matrix: createAffine(0.6, -0.1, 30, 0.1, 0.6, 10) },
    ],
  ])('returns both lines of %s', async (_, options) => {
    expect(await readPage(options)).toMatchObject({ lines: LINES });
  });

  it('returns both lines when glare hides the bottom of six digits', async () => {
    const spot = {
      center: { x: 55, y: 81.7 },
      radiusX: 8,
      radiusY: 2,
      coreFraction: 0.95,
      color: 'white',
    };
    expect(await readPage({ spot })).toMatchObject({ lines: LINES });
  });

  it.each([
    ['passport-page.jpg', 'ALEX'],
    ['passport-booklet.jpg', 'ALEX'],
    ['passport-sam.jpg', 'SAM'],
    ['passport-robin.jpg', 'ROBIN'],
    ['passport-kim.jpg', 'KIM'],
    ['passport-expired.jpg', 'JAMIE'],
  ])('reads the name in the sample %s', async (file, name) => {
    const { lines } = await readJpeg(readFileSync(`dev/samples/${file}`));
    expect(lines[0]).toBe(`P<UTOSAMPLE<<${name}`.padEnd(44, '<'));
  });

  it('returns the outline of the characters as fractions', async () => {
    const { corners } = await readPage();
    const createPoint = (xMm, yMm) => ({
      x: expect.closeTo(xMm / 125, 2),
      y: expect.closeTo(yMm / 88, 2),
    });
    expect(corners).toEqual([
      createPoint(7, 71.5),
      createPoint(118, 71.5),
      createPoint(118, 80.6),
      createPoint(7, 80.6),
    ]);
  });
});

describe('readMrz on an illegible passport', () => {
  it.each([
    ['covered', { spot: createSpot(50, '#a9705a') }],
    ['covered', { spot: createSpot(118, '#a9705a') }],
    ['glare', { spot: createSpot(50, 'white') }],
    ['blur', { blurMm: 0.6 }],
    ['cutOff', { sizeMm: [125, 79] }],
    ['cutOff', { sizeMm: [112, 88] }],
    ['cutOff', { matrix: createAffine(1, 0, -27, 0, 1, 0) }],
    ['mirrored', { matrix: createAffine(-1, 0, 125, 0, 1, 0) }],
    ['mirrored', { matrix: createAffine(1, 0, 0, 0, -1, 88) }],
  ])('returns the cause %s for %j', async (cause, options) => {
    expect(await readPage(options)).toMatchObject({
      status: 'unreadable',
      cause,
    });
  });

  it('limits the region to the covered characters', async () => {
    const { region } = await readPage({ spot: createSpot(50, '#a9705a') });
    expect(region.left * 125).toBeGreaterThan(35);
    expect((region.left + region.width) * 125).toBeLessThan(65);
  });

  it('returns no lines when a wrong digit is printed', async () => {
    const lines = [LINES[0], LINES[1].replace('L8', 'L3')];
    expect(await readPage({ lines })).toEqual({
      status: 'unreadable',
      cause: 'checkDigits',
      region: expect.any(Object),
    });
  });

  it('returns no lines when one letter of the name is covered', async () => {
    const spot = {
      ...createSpot(0, '#a9705a'),
      center: { x: 33.3, y: 74.6 },
      radiusX: 1.6,
      radiusY: 1.4,
    };
    expect((await readPage({ spot })).status).toBe('unreadable');
  });
});

describe('readMrz on other images', () => {
  it.each([
    [90, [88, 125], createAffine(0, -1, 88, 1, 0, 0)],
    [180, [125, 88], createAffine(-1, 0, 125, 0, -1, 88)],
    [270, [88, 125], createAffine(0, 1, 0, -1, 0, 125)],
  ])('returns notUpright at %d°', async (_, sizeMm, matrix) => {
    expect(await readPage({ sizeMm, matrix })).toEqual({
      status: 'notUpright',
    });
  });

  it.each([
    ['a visa of format A', createMrz({ documentCode: 'V' })],
    [
      'a visa of format B',
      [
        'V<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<',
        'L8988901C4XXX4009078F9612109<<<<<<<<',
      ],
    ],
    [
      'a TD2 card',
      [
        'I<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<',
        'D231458907UTO7408122F1204159<<<<<<<6',
      ],
    ],
    [
      'a TD1 card',
      [
        'I<UTOD231458907<<<<<<<<<<<<<<<',
        '7408122F1204159UTO<<<<<<<<<<<6',
        'ERIKSSON<<ANNA<MARIA<<<<<<<<<<',
      ],
      { rowSpacingMm: 4.23 },
    ],
  ])('returns notPassport for %s', async (...[, lines, style]) => {
    expect(await readPage({ lines, style })).toEqual({ status: 'notPassport' });
  });

  it('returns absent for a page without its MRZ', async () => {
    expect(await readPage({ sizeMm: [125, 65] })).toEqual({ status: 'absent' });
  });
});

describe('readMrz on generated pages', () => {
  it.each(createRange(8))('returns no wrong line for seed %i', async (seed) => {
    const { jpeg, mrz } = createDegradedPage(graphics, seed);
    expect([mrz, undefined]).toContainEqual((await readJpeg(jpeg)).lines);
  });
});
