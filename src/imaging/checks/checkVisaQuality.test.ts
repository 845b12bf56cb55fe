import {
  blurImage,
  changeExposure,
  drawOverImage,
  fillRects,
  removeColor,
  tintImage,
} from '@dev/testing/degradeImage';
import { createPaint } from '@dev/testing/drawImage';
import {
  createRectDrawer,
  drawVisaPhoto,
  EYE_CENTERS,
  getOutcomes,
  SKIN_COLORS,
} from '@dev/testing/drawVisaPhoto';
import { graphics } from '@dev/testing/graphics';
import { readSample } from '@dev/testing/sampleFiles';
import { trackGraphics } from '@dev/testing/trackGraphics';

import { decodeImage } from '../decode';
import { transformImage } from '../raster';
import { VISA_OUTPUT_SIZE } from '../visa/visaTargets';
import { checkVisaQuality } from './checkVisaQuality';

const ALL_PASSED = {
  resolution: 'passed',
  eyes: 'passed',
  sharpness: 'passed',
  exposure: 'passed',
  color: 'passed',
  background: 'passed',
};
const HEAD_TOPICS_SKIPPED = {
  resolution: 'passed',
  eyes: 'skipped',
  sharpness: 'skipped',
  exposure: 'skipped',
  color: 'skipped',
  background: 'skipped',
};

const LAMPLIGHT = [1, 0.87, 0.62];

const checkDegraded = (applyDegradation, options) => {
  const { image, head } = drawVisaPhoto(options);
  return getOutcomes(applyDegradation(image), head);
};

const checkOriginal = (options) => checkDegraded((image) => image, options);

/** Draws one rectangle per eye, `top` pixels below the eye's center. */
const coverEyes = (image, color, top, height) =>
  fillRects(
    image,
    color,
    EYE_CENTERS.map(({ x, y }) => ({
      left: x - 38,
      top: y + top,
      width: 76,
      height,
    })),
  );

const drawLenses = (image, color = '#101014') =>
  coverEyes(image, color, -26, 62);

const drawGlasses = (image) => {
  const paint = createPaint('black');
  paint.setStyle(graphics.PaintStyle.Stroke);
  paint.setStrokeWidth(5);
  return drawOverImage(image, (canvas) =>
    EYE_CENTERS.forEach(({ x, y }) =>
      canvas.drawRect({ x: x - 36, y: y - 20, width: 72, height: 44 }, paint),
    ),
  );
};

const LENS_RECT = { left: 113, top: 224, width: 174, height: 64 };
const FACE_RECT = { left: 91, top: 180, width: 218, height: 244 };

describe.each(SKIN_COLORS)('checkVisaQuality with skin %s', (skinColor) => {
  it('passes a good photo', async () => {
    expect(await checkOriginal({ skinColor })).toEqual(ALL_PASSED);
  });

  it('passes narrow eyes', async () => {
    const narrowEyes = (image) =>
      coverEyes(coverEyes(image, skinColor, -10, 8), skinColor, 2, 8);
    expect(await checkDegraded(narrowEyes, { skinColor })).toEqual(ALL_PASSED);
  });

  it('passes clear glasses with a thick frame', async () => {
    expect(await checkDegraded(drawGlasses, { skinColor })).toEqual(ALL_PASSED);
  });

  it('returns blur for a blurred face with thick glasses', async () => {
    expect(
      await checkDegraded((image) => blurImage(drawGlasses(image), 3, 3), {
        skinColor,
      }),
    ).toMatchObject({ sharpness: 'blur' });
  });

  it('does not warn about the exposure when the eyes are closed', async () => {
    const { exposure } = await checkDegraded(
      (image) => coverEyes(image, skinColor, -10, 20),
      { skinColor },
    );
    expect(['passed', 'skipped']).toContain(exposure);
  });

  it('passes the exposure in front of a black wall', async () => {
    expect(
      await checkOriginal({ skinColor, wallColor: '#101010' }),
    ).toMatchObject({ exposure: 'passed' });
  });

  it('returns underexposed for a dim face in front of a bright wall', async () => {
    const dimFace = (image) => changeExposure(image, -3, FACE_RECT);
    expect(await checkDegraded(dimFace, { skinColor })).toMatchObject({
      exposure: 'underexposed',
    });
  });

  it('returns only unevenLighting when half of the face is in shadow', async () => {
    const shadeHalf = (image) =>
      changeExposure(image, -3, { ...FACE_RECT, left: 200, width: 109 });
    expect(await checkDegraded(shadeHalf, { skinColor })).toEqual({
      ...ALL_PASSED,
      exposure: 'unevenLighting',
      eyes: expect.stringMatching(/passed|skipped/),
    });
  });

  it('returns only eyesHidden for dark lenses', async () => {
    const outcomes = await checkDegraded(drawLenses, { skinColor });
    expect(outcomes).toEqual({
      ...ALL_PASSED,
      eyes: 'eyesHidden',
      exposure: expect.stringMatching(/passed|skipped/),
    });
  });

  it('skips the eyes behind light gray lenses', async () => {
    expect(
      await checkDegraded((image) => changeExposure(image, -1.4, LENS_RECT), {
        skinColor,
      }),
    ).toMatchObject({ eyes: 'skipped' });
  });

  it('skips the eyes when no pupil shows', async () => {
    expect(
      await checkDegraded((image) => coverEyes(image, skinColor, -10, 20), {
        skinColor,
      }),
    ).toMatchObject({ eyes: 'skipped' });
  });

  it('returns only notColor for a monochrome photo', async () => {
    expect(await checkDegraded(removeColor, { skinColor })).toEqual({
      ...ALL_PASSED,
      color: 'notColor',
    });
  });

  it('returns colorCast and skips the background in lamplight', async () => {
    expect(
      await checkDegraded((image) => tintImage(image, LAMPLIGHT), {
        skinColor,
      }),
    ).toEqual({ ...ALL_PASSED, color: 'colorCast', background: 'skipped' });
  });

  it('passes the color in front of a yellow wall', async () => {
    expect(await checkOriginal({ skinColor, wallColor: '#f0dc8c' })).toEqual({
      ...ALL_PASSED,
      background: 'backgroundNotPlain',
    });
  });
});

describe('checkVisaQuality', () => {
  it('passes the sample portrait', async () => {
    // This crop puts the sample's head where drawVisaPhoto draws one.
    const output = transformImage(
      graphics,
      decodeImage(graphics, readSample('portrait'), 'srgb'),
      {
        matrix: [0.56, 0, -136, 0, 0.56, -113, 0, 0, 1],
        size: VISA_OUTPUT_SIZE,
      },
    );
    expect(await getOutcomes(output, drawVisaPhoto().head)).toEqual(ALL_PASSED);
  });

  it('disposes every Skia object that it creates', async () => {
    const tracker = trackGraphics(graphics);
    const { image, head } = drawVisaPhoto();
    await checkVisaQuality(tracker.graphics, image, { head, enlargement: 1 });
    expect(tracker.getLiveObjects()).toEqual([]);
  });

  it('skips the topics that need a head when head is null', async () => {
    expect(await getOutcomes(drawVisaPhoto().image, null)).toEqual(
      HEAD_TOPICS_SKIPPED,
    );
  });

  it('skips the topics that need a head when the frame cuts the face', async () => {
    expect(await checkOriginal({ eyeCenter: { x: 40, y: 250 } })).toEqual(
      HEAD_TOPICS_SKIPPED,
    );
  });

  it.each([
    ['small', { eyeToChin: 90 }],
    ['off center', { eyeCenter: { x: 140, y: 300 } }],
    ['tilted', { rollDeg: 14 }],
  ])('passes a head that is %s', async (_, options) => {
    expect(await checkOriginal(options)).toEqual(ALL_PASSED);
  });

  it('marks the eyes as the region of eyesHidden', async () => {
    const { image, head } = drawVisaPhoto();
    const results = await checkVisaQuality(graphics, drawLenses(image), {
      head,
      enlargement: 1,
    });
    const { region, remedy } = results.find(({ topic }) => topic === 'eyes');
    expect({
      remedy,
      centerX: region.left + region.width / 2,
      centerY: region.top + region.height / 2,
    }).toEqual({
      remedy: 'retake',
      centerX: expect.closeTo(200 / 400),
      centerY: expect.closeTo(250 / 600),
    });
  });

  it.each(SKIN_COLORS.slice(0, 3))(
    'returns eyesHidden for amber lenses on skin %s',
    async (skinColor) => {
      expect(
        await checkDegraded(
          (image) => tintImage(image, [0.95, 0.75, 0.4], LENS_RECT),
          { skinColor },
        ),
      ).toMatchObject({ eyes: 'eyesHidden' });
    },
  );

  it('returns eyesHidden for blue mirrored lenses', async () => {
    expect(
      await checkDegraded((image) => drawLenses(image, '#a0c8f0')),
    ).toMatchObject({ eyes: 'eyesHidden' });
  });

  it.each([
    [1, 'passed'],
    [1.4, 'lowResolution'],
    [NaN, 'skipped'],
  ])('at enlargement %d returns %s', async (enlargement, resolution) => {
    const { image, head } = drawVisaPhoto();
    expect(await getOutcomes(image, head, enlargement)).toMatchObject({
      resolution,
    });
  });

  it('skips the sharpness of an enlarged photo', async () => {
    const { image, head } = drawVisaPhoto();
    expect(await getOutcomes(blurImage(image, 3, 3), head, 3)).toMatchObject({
      sharpness: 'skipped',
    });
  });

  it.each([
    [3, 3, 'blur'],
    [4, 0, 'blur'],
    [0, 4, 'blur'],
    [0.7, 0.7, 'passed'],
  ])(
    'at a blur of sigma %d by %d returns %s',
    async (sigmaX, sigmaY, sharpness) => {
      expect(
        await checkDegraded((image) => blurImage(image, sigmaX, sigmaY)),
      ).toMatchObject({ sharpness });
    },
  );

  it('returns only underexposed and skips the background at -3 EV', async () => {
    expect(await checkDegraded((image) => changeExposure(image, -3))).toEqual({
      ...ALL_PASSED,
      exposure: 'underexposed',
      background: 'skipped',
    });
  });

  it('returns underexposed for flare from a light behind the head', async () => {
    const addBacklight = (image) =>
      drawOverImage(
        changeExposure(image, -2.2, FACE_RECT),
        createRectDrawer('#ffffff20', 0, 0, 400, 600),
      );
    expect(
      await checkDegraded(addBacklight, { wallColor: 'white' }),
    ).toMatchObject({ exposure: 'underexposed' });
  });

  it('does not warn about dark skin whose sclera is in the shadow of the brows', async () => {
    const shadeEyes = (image) =>
      changeExposure(image, -2.3, {
        left: 120,
        top: 238,
        width: 160,
        height: 22,
      });
    expect(
      await checkDegraded(shadeEyes, { skinColor: '#604134' }),
    ).toMatchObject({ exposure: 'skipped' });
  });

  it('returns overexposed when the skin is clipped', async () => {
    expect(
      await checkDegraded((image) => changeExposure(image, 1.5)),
    ).toMatchObject({ exposure: 'overexposed' });
  });

  it.each([
    [1, 'passed'],
    [1.8, 'overexposed'],
  ])(
    'for dark skin with a clipped sclera at %d EV returns %s',
    async (stops, exposure) => {
      expect(
        await checkDegraded((image) => changeExposure(image, stops), {
          skinColor: '#a07050',
        }),
      ).toMatchObject({ exposure });
    },
  );

  it('skips the exposure when only one sclera is lit', async () => {
    const shadeEye = (image) =>
      changeExposure(image, -3.5, {
        left: 200,
        top: 238,
        width: 80,
        height: 22,
      });
    expect(
      await checkDegraded(shadeEye, { skinColor: '#604134' }),
    ).toMatchObject({ exposure: 'skipped' });
  });

  it('returns colorCast in strong lamplight in front of a dark blue wall', async () => {
    expect(
      await checkDegraded((image) => tintImage(image, [1, 0.85, 0.55]), {
        wallColor: '#1464a0',
      }),
    ).toMatchObject({ color: 'colorCast' });
  });

  it('passes skin that clips in red alone', async () => {
    expect(await checkOriginal({ skinColor: '#ffbe96' })).toEqual(ALL_PASSED);
  });

  it.each([
    ['blue', [0.78, 0.9, 1]],
    ['green', [0.72, 1, 0.72]],
    ['magenta', [1, 0.7, 1]],
  ])('returns colorCast in %s light', async (_, gains) => {
    expect(
      await checkDegraded((image) => tintImage(image, gains)),
    ).toMatchObject({ color: 'colorCast', background: 'skipped' });
  });
});
