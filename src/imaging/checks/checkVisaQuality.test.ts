import { blurImage, changeExposure } from '@dev/testing/degradeImage';
import { createPaint, drawImage } from '@dev/testing/drawImage';
import { drawPortrait } from '@dev/testing/drawPortrait';
import { graphics } from '@dev/testing/graphics';
import { readSample } from '@dev/testing/sampleFiles';
import { trackGraphics } from '@dev/testing/trackGraphics';

import { decodeImage } from '../decode';
import { transformImage } from '../raster';
import { VISA_OUTPUT_SIZE } from '../visa/visaTargets';
import { checkVisaQuality } from './checkVisaQuality';

const LIGHT_SKIN = '#ecc0a4';
const DARK_SKIN = '#292420';
const SKIN_COLORS = [LIGHT_SKIN, '#a07050', '#604134', DARK_SKIN];

const drawEyes = (canvas) => {
  for (const x of [155, 245]) {
    canvas.drawOval(
      { x: x - 18, y: 240, width: 36, height: 16 },
      createPaint('#d2cdc8'),
    );
    canvas.drawCircle(x, 248, 7, createPaint('#20140c'));
  }
};

/** Draws a head at the default framing, with eye whites unless `hasOpenEyes` is false. */
const drawPhoto = ({ hasOpenEyes = true, ...options } = {}) => {
  const { image } = drawPortrait({
    size: VISA_OUTPUT_SIZE,
    eyeCenter: { x: 200, y: 248 },
    eyeToChin: 174,
    ...options,
  });
  return drawImage(VISA_OUTPUT_SIZE, 'white', (canvas) => {
    canvas.drawImage(image, 0, 0);
    if (hasOpenEyes) drawEyes(canvas);
  });
};

const createRectDrawer = (color, rect) => (canvas) =>
  canvas.drawRect(rect, createPaint(color));

const checkPhoto = (image, enlargement = 0.5) =>
  Object.fromEntries(
    checkVisaQuality(graphics, image, enlargement).map(({ id, status }) => [
      id,
      status,
    ]),
  );

const ALL_PASSED = {
  lowResolution: 'passed',
  blur: 'passed',
  underexposed: 'passed',
  overexposed: 'passed',
  backgroundNotPlain: 'passed',
};

describe('checkVisaQuality', () => {
  it('passes the sample portrait', () => {
    const crop = transformImage(
      graphics,
      decodeImage(graphics, readSample('portrait'), 'srgb'),
      {
        matrix: [0.56, 0, -136, 0, 0.56, -107, 0, 0, 1],
        size: VISA_OUTPUT_SIZE,
      },
    );
    expect(checkPhoto(crop)).toEqual(ALL_PASSED);
  });

  it.each(SKIN_COLORS)('passes a good photo with skin %s', (skinColor) => {
    expect(checkPhoto(drawPhoto({ skinColor }))).toEqual(ALL_PASSED);
  });

  it('disposes every Skia object that it creates', () => {
    const tracker = trackGraphics(graphics);
    checkVisaQuality(tracker.graphics, drawPhoto(), 1);
    expect(tracker.getLiveObjects()).toEqual([]);
  });

  describe('lowResolution', () => {
    it.each([
      [1, 'passed'],
      [1.4, 'warning'],
      [NaN, 'skipped'],
    ])('gives enlargement %d the status %s', (enlargement, expected) => {
      expect(checkPhoto(drawPhoto(), enlargement).lowResolution).toBe(expected);
    });
  });

  describe('blur', () => {
    it.each([
      ['in both directions', 3, 3],
      ['horizontally', 4, 0],
      ['vertically', 0, 4],
    ])('warns about a photo blurred %s', (_, sigmaX, sigmaY) => {
      expect(checkPhoto(blurImage(drawPhoto(), sigmaX, sigmaY)).blur).toBe(
        'warning',
      );
    });

    it('passes a slightly soft photo', () => {
      expect(checkPhoto(blurImage(drawPhoto(), 0.7, 0.7)).blur).toBe('passed');
    });

    it('passes a sharp photo with low contrast', () => {
      expect(checkPhoto(changeExposure(drawPhoto(), -3)).blur).toBe('passed');
    });

    it('is skipped on a black frame', () => {
      expect(checkPhoto(drawImage(VISA_OUTPUT_SIZE, 'black')).blur).toBe(
        'skipped',
      );
    });
  });

  describe('underexposed', () => {
    it.each(SKIN_COLORS)('warns at -2 EV with skin %s', (skinColor) => {
      expect(
        checkPhoto(changeExposure(drawPhoto({ skinColor }), -2)).underexposed,
      ).toBe('warning');
    });

    it('warns about a black frame', () => {
      expect(
        checkPhoto(drawImage(VISA_OUTPUT_SIZE, 'black')).underexposed,
      ).toBe('warning');
    });

    it.each(['#101010', '#707070'])(
      'passes dark skin and dark clothes on wall %s',
      (wallColor) => {
        expect(
          checkPhoto(drawPhoto({ skinColor: DARK_SKIN, wallColor }))
            .underexposed,
        ).toBe('passed');
      },
    );

    it('is skipped for dark skin with closed eyes on a light wall', () => {
      expect(
        checkPhoto(drawPhoto({ skinColor: DARK_SKIN, hasOpenEyes: false }))
          .underexposed,
      ).toBe('skipped');
    });

    it('is skipped when dim eyes are the only white in the frame', () => {
      const photo = drawPhoto({ skinColor: DARK_SKIN, wallColor: '#101010' });
      expect(checkPhoto(changeExposure(photo, -1.3)).underexposed).toBe(
        'skipped',
      );
    });
  });

  describe('overexposed', () => {
    it('warns when the skin is washed out', () => {
      expect(
        checkPhoto(changeExposure(drawPhoto({ skinColor: LIGHT_SKIN }), 1))
          .overexposed,
      ).toBe('warning');
    });

    it('passes skin in warm light that clips red alone', () => {
      expect(checkPhoto(drawPhoto({ skinColor: '#ffbe96' })).overexposed).toBe(
        'passed',
      );
    });

    it('passes a small head on a white wall', () => {
      const photo = drawPhoto({
        wallColor: 'white',
        eyeToChin: 50,
        hasOpenEyes: false,
      });
      expect(checkPhoto(photo).overexposed).toBe('passed');
    });

    it('is skipped on a white frame', () => {
      expect(checkPhoto(drawImage(VISA_OUTPUT_SIZE, 'white')).overexposed).toBe(
        'skipped',
      );
    });
  });

  describe('backgroundNotPlain', () => {
    const checkWall = (options) =>
      checkPhoto(drawPhoto(options)).backgroundNotPlain;

    it.each(['white', '#b9b9b9', '#ebe0c8', '#d0e0f0'])(
      'passes wall %s',
      (wallColor) => {
        expect(checkWall({ wallColor })).toBe('passed');
      },
    );

    it.each(['#181818', '#787878', '#c82828', '#f0dc64', '#82bef0'])(
      'warns about wall %s',
      (wallColor) => {
        expect(checkWall({ wallColor })).toBe('warning');
      },
    );

    it.each([
      ['a tile joint', '#c0c0c0', { x: 0, y: 40, width: 400, height: 4 }],
      [
        'a shadow over one side',
        '#9c9c9c',
        { x: 200, y: 0, width: 200, height: 600 },
      ],
      [
        'a picture on the left',
        '#46645a',
        { x: 0, y: 130, width: 40, height: 150 },
      ],
      [
        'a picture on the right',
        '#46645a',
        { x: 360, y: 130, width: 40, height: 150 },
      ],
    ])('warns about %s', (_, color, rect) => {
      expect(checkWall({ drawBackground: createRectDrawer(color, rect) })).toBe(
        'warning',
      );
    });

    it('passes hair that is as wide as the frame', () => {
      const drawBackground = (canvas) =>
        canvas.drawCircle(200, 258, 210, createPaint('#1c1410'));
      expect(checkWall({ drawBackground })).toBe('passed');
    });

    it('passes a bun that reaches the top edge', () => {
      const drawBackground = (canvas) =>
        canvas.drawCircle(240, 90, 90, createPaint('#1c1410'));
      expect(checkWall({ drawBackground })).toBe('passed');
    });

    it('passes a colored head covering that falls to the shoulders', () => {
      const drawBackground = (canvas) =>
        canvas.drawOval(
          { x: -20, y: 60, width: 440, height: 800 },
          createPaint('#b02060'),
        );
      expect(checkWall({ drawBackground, hairColor: '#b02060' })).toBe(
        'passed',
      );
    });

    it('is skipped when the photo is too dark to show the color of the wall', () => {
      expect(
        checkPhoto(changeExposure(drawPhoto(), -3)).backgroundNotPlain,
      ).toBe('skipped');
    });

    it('is skipped when one light surface fills the frame', () => {
      expect(
        checkPhoto(drawImage(VISA_OUTPUT_SIZE, '#e6d2c4')).backgroundNotPlain,
      ).toBe('skipped');
    });
  });
});
