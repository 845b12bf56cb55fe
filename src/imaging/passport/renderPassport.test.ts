import { drawImage } from '@dev/testing/drawImage';
import { graphics } from '@dev/testing/graphics';
import { createImage } from '@dev/testing/passports/paint';
import {
  createPlaneHomography,
  createProjection,
  PAGE_CORNERS_MM,
} from '@dev/testing/scenes/projection';
import { trackGraphics } from '@dev/testing/trackGraphics';

import { getRectCorners } from '../geometry';
import { transformPoint } from '../matrix';
import { readPixels } from '../raster';
import { getSizeCorners } from './quad';
import { renderPassport } from './renderPassport';

const { Skia } = graphics;

const createGrayImage = (size, createLevel) => {
  const pixels = new Uint8Array(size.width * size.height * 4).fill(255);
  for (let index = 0; index < size.width * size.height; index += 1) {
    const value = createLevel(
      index % size.width,
      Math.floor(index / size.width),
    );
    pixels.fill(value, index * 4, index * 4 + 3);
  }
  return createImage(graphics, { ...size, data: pixels });
};

const renderPixels = (image, adjust, longSide) =>
  readPixels(
    graphics,
    renderPassport(
      graphics,
      image,
      { quarterTurns: 0, brightness: 0, ...adjust },
      longSide,
    ),
  );

const getLevel = ({ data, width }, x, y) =>
  data[(Math.floor(y) * width + Math.floor(x)) * 4];

const getLevelRange = ({ data }) => {
  let [min, max] = [255, 0];
  for (let index = 0; index < data.length; index += 4) {
    min = Math.min(min, data[index]);
    max = Math.max(max, data[index]);
  }
  return { min, max };
};

const projectPage = (size, pose) => {
  const projection = createPlaneHomography(
    createProjection(size, {
      center: { x: size.width / 2, y: size.height / 2 },
      ...pose,
    }),
  );
  const corners = PAGE_CORNERS_MM.map((corner) =>
    transformPoint(projection, corner),
  );
  return { projection, corners };
};

describe('renderPassport on a tilted checkerboard', () => {
  const [COLUMN_COUNT, ROW_COUNT] = [10, 8];
  const size = { width: 1500, height: 2000 };
  const pose = { width: 1100, rollDeg: 12, pitchDeg: 35, yawDeg: -15 };
  const { projection, corners } = projectPage(size, pose);
  const cells = Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) => {
    const [column, row] = [
      index % COLUMN_COUNT,
      Math.floor(index / COLUMN_COUNT),
    ];
    return { column, row, isBlack: (column + row) % 2 === 0 };
  });

  const checkerboard = drawImage(size, 'white', (canvas) => {
    canvas.concat(projection);
    canvas.scale(125 / COLUMN_COUNT, 88 / ROW_COUNT);
    for (const { column, row } of cells.filter(({ isBlack }) => isBlack)) {
      canvas.drawRect(Skia.XYWHRect(column, row, 1, 1), Skia.Paint());
    }
  });
  const output = renderPixels(checkerboard, { corners });

  it('has a long side of 1,600 px and the true aspect', () => {
    expect([output.width, output.height]).toEqual([1600, 1126]);
  });

  it('maps the corners of every cell within 3 px of a straight grid', () => {
    const width = output.width / COLUMN_COUNT;
    const height = output.height / ROW_COUNT;
    const misplacedCells = cells.filter(({ column, row, isBlack }) =>
      getRectCorners({
        left: column * width + 3,
        top: row * height + 3,
        width: width - 6,
        height: height - 6,
      }).some(({ x, y }) => getLevel(output, x, y) < 128 !== isBlack),
    );
    expect(misplacedCells).toEqual([]);
  });
});

describe('renderPassport orientation', () => {
  const size = { width: 300, height: 200 };
  const [topLeft, topRight, bottomRight, bottomLeft] = getSizeCorners(size);
  const image = createGrayImage(size, (x, y) =>
    y < 100 ? [10, 20][Math.floor(x / 150)] : [40, 30][Math.floor(x / 150)],
  );
  const getCornerLevels = (pixels) =>
    getSizeCorners({ width: pixels.width - 1, height: pixels.height - 1 }).map(
      ({ x, y }) => getLevel(pixels, x, y),
    );

  it.each([
    [0, [10, 20, 30, 40]],
    [1, [40, 10, 20, 30]],
    [2, [30, 40, 10, 20]],
    [3, [20, 30, 40, 10]],
  ])('rotates clockwise for quarterTurns %d', (quarterTurns, expected) => {
    const corners = getSizeCorners(size);
    const output = renderPixels(image, { corners, quarterTurns }, 300);
    expect(getCornerLevels(output)).toEqual(expected);
  });

  it('swaps width and height on a quarter turn', () => {
    const corners = getSizeCorners(size);
    const output = renderPixels(image, { corners, quarterTurns: 1 });
    expect([output.width, output.height]).toEqual([1067, 1600]);
  });

  it.each([
    ['left and right', [topRight, topLeft, bottomLeft, bottomRight]],
    ['top and bottom', [bottomLeft, bottomRight, topRight, topLeft]],
    ['two opposite', [topLeft, bottomLeft, bottomRight, topRight]],
  ])('does not mirror when %s corners are swapped', (_, corners) => {
    const output = renderPixels(image, { corners }, 300);
    expect(getCornerLevels(output)).toEqual([10, 20, 30, 40]);
  });
});

describe('renderPassport on a uniform source', () => {
  const size = { width: 1037, height: 713 };
  const image = createGrayImage(size, () => 100);
  const corners = getSizeCorners(size);

  it.each([
    [0, 1600],
    [1, 1600],
    [2, 800],
    [3, 160],
  ])(
    'draws no border at quarterTurns %d and longSide %d',
    (quarterTurns, longSide) => {
      const output = renderPixels(image, { corners, quarterTurns }, longSide);
      expect(getLevelRange(output)).toEqual({ min: 100, max: 100 });
    },
  );

  it('leaves only its result undisposed', () => {
    const tracker = trackGraphics(graphics);
    const adjust = { corners, quarterTurns: 0, brightness: 0 };
    renderPassport(tracker.graphics, image, adjust, 160);
    expect(tracker.getLiveObjects()).toEqual(['Image']);
  });

  it.each([
    [30, 130],
    [-30, 70],
  ])('at brightness %d maps level 100 to %d', (brightness, expected) => {
    const output = renderPixels(image, { corners, brightness }, 200);
    expect(getLevel(output, 100, 70)).toBe(expected);
  });

  it.each([1600, 200])(
    'keeps the gap outside the source white when darkening, at longSide %d',
    (longSide) => {
      const shiftedCorners = corners.map(({ x, y }) => ({ x: x - 50, y }));
      const adjust = { corners: shiftedCorners, brightness: -30 };
      expect(getLevel(renderPixels(image, adjust, longSide), 2, 50)).toBe(255);
    },
  );
});

describe('renderPassport on 1 px stripes in a 4,000 px source', () => {
  const size = { width: 4000, height: 3000 };
  const image = createGrayImage(size, (x) => (x % 2) * 255);
  const { corners } = projectPage(size, { width: 3700, pitchDeg: 5 });

  // A direct bilinear warp spans the full range of 255.
  it.each([
    [1600, 128],
    [320, 16],
  ])('at longSide %d spans under %d gray levels', (longSide, maxRange) => {
    const output = renderPixels(image, { corners }, longSide);
    const { min, max } = getLevelRange(output);
    expect(max - min).toBeLessThan(maxRange);
  });
});
