import { createPaint, drawImage, readRgb } from '@dev/testing/drawImage';
import { graphics } from '@dev/testing/graphics';

import { decodeImage } from './decode';

const SIZE = { width: 8, height: 4 };

const ADOBE_RGB = {
  transfer: { g: 563 / 256, a: 1, b: 0, c: 0, d: 0, e: 0, f: 0 },
  toSrgb: [1.39835, -0.39835, 0, 0, 1, 0, 0, -0.04293, 1.04293],
};

const decodeColor = (color, colorSpace) => {
  const png = drawImage(SIZE, color).encodeToBytes();
  return readRgb(decodeImage(graphics, png, colorSpace), 0, 0);
};

/** Matches a level within 1.5, which allows for 8-bit rounding. */
const createLevelMatchers = (levels) =>
  levels.map((level) => expect.closeTo(level, -0.5));

describe('decodeImage', () => {
  it('keeps the size and position of the pixels', () => {
    const png = drawImage(SIZE, 'blue', (canvas) =>
      canvas.drawRect({ x: 7, y: 0, width: 1, height: 1 }, createPaint('red')),
    ).encodeToBytes();
    const image = decodeImage(graphics, png, 'srgb');
    expect([image.width(), image.height()]).toEqual([8, 4]);
    expect(readRgb(image, 7, 0)).toEqual([255, 0, 0]);
  });

  it('leaves sRGB values unchanged', () => {
    expect(decodeColor('rgb(219, 163, 126)', 'srgb')).toEqual([219, 163, 126]);
  });

  it.each(['srgb', 'display-p3', ADOBE_RGB])(
    'renders a transparent PNG as white in color space %#',
    (colorSpace) => {
      expect(decodeColor('transparent', colorSpace)).toEqual([255, 255, 255]);
    },
  );

  it.each([
    {
      name: 'a skin tone',
      p3: 'rgb(210, 165, 131)',
      expected: [219, 163, 126],
    },
    { name: 'pure sRGB red', p3: 'rgb(234, 51, 35)', expected: [255, 0, 0] },
    { name: 'gray', p3: 'rgb(128, 128, 128)', expected: [128, 128, 128] },
  ])('converts $name from Display P3 to sRGB', ({ p3, expected }) => {
    expect(decodeColor(p3, 'display-p3')).toEqual(
      createLevelMatchers(expected),
    );
  });

  it('converts Adobe RGB to sRGB', () => {
    expect(decodeColor('rgb(219, 0, 0)', ADOBE_RGB)).toEqual(
      createLevelMatchers([255, 0, 0]),
    );
  });

  it('throws unreadableImage for bytes that are not an image', () => {
    expect(() => decodeImage(graphics, new Uint8Array(64), 'srgb')).toThrow(
      expect.objectContaining({ code: 'unreadableImage' }),
    );
  });
});
