import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createPaint, drawImage } from '@dev/testing/drawImage';
import { graphics } from '@dev/testing/graphics';
import { drawScene } from '@dev/testing/scenes/drawScene';
import {
  createPlaneHomography,
  createProjection,
  PAGE_CORNERS_MM,
} from '@dev/testing/scenes/projection';
import { trackGraphics } from '@dev/testing/trackGraphics';

import { getIou } from '../../../bench/passport/overlap';
import { decodeImage } from '../decode';
import { getDistance, getRectCorners } from '../geometry';
import { transformPoint } from '../matrix';
import { getUprightCorners } from './corners';
import { detectPassportPage } from './detectPassportPage';
import { getPageProblems } from './pageProblems';
import { proposePassportAdjust } from './passportProposal';
import { getSizeCorners } from './quad';

const { Skia, FilterMode, MipmapMode } = graphics;

const loadSample = (fileName) =>
  decodeImage(
    graphics,
    new Uint8Array(
      readFileSync(join(__dirname, '../../../dev/samples', fileName)),
    ),
    'srgb',
  );

/** 10 px per millimeter. */
const PAGE = loadSample('passport-page.jpg');
const PHOTO_SIZE = { width: 1200, height: 1600 };
const BACKGROUND_COLOR = '#6b4a2f';
const MRZ_PAPER_COLOR = '#f5f4ee';

const fillRect = (canvas, color, ...rect) =>
  canvas.drawRect(Skia.XYWHRect(...rect), createPaint(color));

/** Draws the sample page in `pose`. `drawBelow` and `drawAbove` draw in page millimeters. */
const createPhoto = ({
  size = PHOTO_SIZE,
  background = BACKGROUND_COLOR,
  drawBelow,
  drawAbove,
  ...pose
} = {}) => {
  const projection = createPlaneHomography(
    createProjection(size, {
      center: { x: size.width / 2, y: size.height / 2 },
      width: 900,
      ...pose,
    }),
  );
  const image = drawImage(size, background, (canvas) => {
    canvas.concat(projection);
    drawBelow?.(canvas);
    canvas.save();
    canvas.scale(0.1, 0.1);
    canvas.drawImageOptions(PAGE, 0, 0, FilterMode.Linear, MipmapMode.None);
    canvas.restore();
    drawAbove?.(canvas);
  });
  const projectPoints = (points) =>
    points.map((point) => transformPoint(projection, point));
  return { image, corners: projectPoints(PAGE_CORNERS_MM), projectPoints };
};

const detectPage = (image) => detectPassportPage(graphics, image);

/** Returns the largest distance between corresponding corners, as a fraction of the page's width. */
const measureCornerError = async ({ image, corners }) => {
  const detectedCorners = getUprightCorners(await detectPage(image));
  const distances = corners.map((corner, index) =>
    getDistance(corner, detectedCorners[index]),
  );
  return Math.max(...distances) / getDistance(corners[0], corners[1]);
};

const detectWarnings = async (image) => {
  const size = { width: image.width(), height: image.height() };
  const page = await detectPage(image);
  const adjust = proposePassportAdjust(size, page, null);
  return getPageProblems(adjust, size, page).map(({ warning }) => warning);
};

const drawFacingPage = (canvas) => {
  fillRect(canvas, '#1b2a49', -2, -90, 129, 180);
  fillRect(canvas, '#e4e8e0', 0, -88, 125, 88);
  fillRect(canvas, '#c4c6be', 0, -0.6, 125, 0.6);
};

/** Fills the MRZ with `300` repeated, copied from its lower row. A `3` has the same asymmetry as a `>`. */
const replaceMrzWithDigits = (canvas) => {
  const getCell = (column) =>
    Skia.XYWHRect(58 + column * 25.46, 765, 25.46, 50);
  for (const top of [70.2, 76.5]) {
    for (let column = 0; column < 44; column += 1) {
      const digit = getCell(column % 3 === 0 ? 21 : 23);
      const target = Skia.XYWHRect(5.8 + column * 2.546, top, 2.546, 5);
      canvas.drawImageRect(PAGE, digit, target, Skia.Paint());
    }
  }
};

describe('detectPassportPage on a photographed page', () => {
  it.each([
    ['without tilt', {}],
    ['rotated by 37°', { rollDeg: 37, width: 750 }],
    ['upside down', { rollDeg: 183 }],
    ['tilted away', { pitchDeg: 30 }],
    ['tilted sideways', { yawDeg: 20, pitchDeg: -10 }],
    ['a third of the photo wide', { width: 400 }],
    ['nearly as wide as the photo', { width: 1120, pitchDeg: 8 }],
    ['in 12 MP', { size: { width: 4000, height: 3000 }, width: 2600 }],
    ['on a white table', { background: '#ffffff', pitchDeg: 15 }],
    ['in an open booklet', { drawBelow: drawFacingPage, pitchDeg: 15 }],
    [
      'half in shadow',
      {
        drawAbove: (canvas) =>
          fillRect(canvas, 'rgba(0, 0, 0, 0.45)', 50, -50, 150, 200),
      },
    ],
    [
      'with glare across the MRZ',
      { drawAbove: (canvas) => fillRect(canvas, '#ffffff', 50, 66, 14, 18) },
    ],
    [
      'under a thumb',
      {
        drawAbove: (canvas) =>
          canvas.drawCircle(125, 35, 13, createPaint('#c68e6a')),
      },
    ],
  ])('finds the corners of a page %s', async (_, options) => {
    expect(await measureCornerError(createPhoto(options))).toBeLessThan(0.015);
  });

  it.each([
    [0, 0],
    [90, 3],
    [180, 2],
    [270, 1],
  ])('for rollDeg %d returns quarterTurns %d', async (rollDeg, expected) => {
    const page = await detectPage(createPhoto({ rollDeg }).image);
    expect(page.quarterTurns).toBe(expected);
  });

  it.each([0, 180])(
    'finds the orientation of an MRZ without fillers at rollDeg %d',
    async (rollDeg) => {
      const photo = createPhoto({ rollDeg, drawAbove: replaceMrzWithDigits });
      expect(await measureCornerError(photo)).toBeLessThan(0.015);
    },
  );

  it('returns the predicted top edge when the fold is invisible', async () => {
    const photo = createPhoto({
      drawAbove: (canvas) => fillRect(canvas, '#e9ece5', 0, -88, 125, 104),
    });
    expect(await measureCornerError(photo)).toBeLessThan(0.03);
  });

  it('returns the outline of the MRZ as mrzCorners', async () => {
    const { image, projectPoints } = createPhoto({ rollDeg: 20, width: 800 });
    const expected = projectPoints(
      getRectCorners({ left: 6, top: 71.1, width: 111.8, height: 9.6 }),
    );
    const { mrzCorners } = await detectPage(image);
    expect(getIou(mrzCorners, expected)).toBeGreaterThan(0.85);
  });

  it('finds only the data page of the sample booklet', async () => {
    const corners = [
      { x: 121, y: 551 },
      { x: 1388, y: 529 },
      { x: 1421, y: 1447 },
      { x: 96, y: 1476 },
    ];
    const image = loadSample('passport-booklet.jpg');
    expect(await measureCornerError({ image, corners })).toBeLessThan(0.015);
  });
});

describe('detectPassportPage on an open booklet', () => {
  const booklet = {
    coverColor: '#1b2a49',
    coverMargin: 1,
    facingColor: '#ead9cf',
    facingAngleDeg: 25,
    foldOpacity: 0.15,
    bow: 0,
  };
  const scene = {
    size: PHOTO_SIZE,
    center: { x: 600, y: 950 },
    width: 900,
    backgroundColor: BACKGROUND_COLOR,
    booklet,
  };

  it.each([
    ['tilted by 40° at 3× zoom', { pitchDeg: 40, focalLengthRatio: 2.3 }],
    [
      'with pitch and yaw at 2× zoom',
      { pitchDeg: 32, yawDeg: -10, focalLengthRatio: 1.5 },
    ],
    ['bowed by 5 mm', { pitchDeg: 25, booklet: { ...booklet, bow: 5 } }],
    [
      'with a thumb on the first columns',
      { thumb: { x: 8, y: 74, color: '#c68e6a' } },
    ],
    [
      'with a thumb on the last columns',
      { thumb: { x: 116, y: 74, color: '#4e3022' } },
    ],
    [
      'with a thumb on the middle columns',
      { thumb: { x: 60, y: 72, color: '#8d5a3c' } },
    ],
  ])('finds the corners of a data page %s', async (_, changes) => {
    expect(
      await measureCornerError(
        drawScene(graphics, PAGE, { ...scene, ...changes }),
      ),
    ).toBeLessThan(0.025);
  });
});

describe('detectPassportPage on a cropped scan', () => {
  it.each([0, 90, 180, 270])(
    'returns the whole image at %d°',
    async (rollDeg) => {
      const size =
        rollDeg % 180 === 0
          ? { width: 1250, height: 880 }
          : { width: 880, height: 1250 };
      const { image } = createPhoto({ size, rollDeg, width: 1250 });
      expect((await detectPage(image)).corners).toEqual(getSizeCorners(size));
    },
  );

  it('returns the whole image without most of the bottom margin', async () => {
    const size = { width: 1250, height: 825 };
    const { image } = createPhoto({
      size,
      center: { x: 625, y: 440 },
      width: 1250,
    });
    expect((await detectPage(image)).corners).toEqual(getSizeCorners(size));
  });

  it('returns the lower half of an open booklet', async () => {
    const photo = createPhoto({
      size: { width: 1250, height: 1760 },
      center: { x: 625, y: 1320 },
      width: 1250,
      drawBelow: drawFacingPage,
    });
    expect(await measureCornerError(photo)).toBeLessThan(0.015);
  });

  it('causes no warning', async () => {
    expect(await detectWarnings(PAGE)).toEqual([]);
  });
});

describe('detectPassportPage on a page that the photo cuts off', () => {
  it.each([
    ['the first five columns', { x: 320, y: 800 }],
    ['the last five columns', { x: 890, y: 800 }],
    ['the lower row', { x: 600, y: 1370 }],
  ])('causes mrzCropped without %s', async (_, center) => {
    const { image } = createPhoto({ center });
    expect(await detectWarnings(image)).toEqual(['mrzCropped']);
  });

  it('causes pageCropped without the top 12 mm', async () => {
    const { image } = createPhoto({ center: { x: 600, y: 230 } });
    expect(await detectWarnings(image)).toEqual(['pageCropped']);
  });
});

describe('detectPassportPage without a passport', () => {
  const eraseMrz = (canvas) =>
    fillRect(canvas, MRZ_PAPER_COLOR, 0, 66, 125, 22);

  it.each([
    ['a page without an MRZ', eraseMrz],
    [
      'rows of 30 characters',
      (canvas) => fillRect(canvas, MRZ_PAPER_COLOR, 82.2, 66, 42.8, 22),
    ],
    [
      'rows of 36 characters that end before the table',
      (canvas) => {
        fillRect(canvas, MRZ_PAPER_COLOR, 97.5, 66, 5, 22);
        fillRect(canvas, BACKGROUND_COLOR, 102.5, -1, 24, 90);
      },
    ],
    [
      'two solid lines',
      (canvas) => {
        eraseMrz(canvas);
        fillRect(canvas, '#444444', 6, 71.4, 112, 2.7);
        fillRect(canvas, '#444444', 6, 77.7, 112, 2.7);
      },
    ],
  ])('returns null for %s', async (_, drawAbove) => {
    expect(await detectPage(createPhoto({ drawAbove }).image)).toBeNull();
  });

  it.each(['portrait.jpg', 'landscape.jpg'])(
    'returns null for %s',
    async (fileName) => {
      expect(await detectPage(loadSample(fileName))).toBeNull();
    },
  );

  it.each([
    [100, 100],
    [4000, 100],
  ])('returns null for a black image of %d × %d px', async (width, height) => {
    expect(await detectPage(drawImage({ width, height }, 'black'))).toBeNull();
  });
});

describe('detectPassportPage as a background task', () => {
  it('disposes every Skia object that it creates', async () => {
    const tracker = trackGraphics(graphics);
    await detectPassportPage(tracker.graphics, createPhoto().image);
    expect(tracker.getLiveObjects()).toEqual([]);
  });

  it('yields to the event loop between any two samples', async () => {
    const tracker = trackGraphics(graphics);
    const observedCounts = new Set();
    const recordCount = () =>
      observedCounts.add(tracker.getCallCount('makeImageSnapshot'));
    const timer = setInterval(recordCount, 0);
    await detectPassportPage(tracker.graphics, createPhoto().image);
    clearInterval(timer);
    recordCount();
    expect(observedCounts.size).toBeGreaterThanOrEqual(
      tracker.getCallCount('makeImageSnapshot'),
    );
  });
});
