import { blurImage, drawOverImage } from '@dev/testing/degradeImage';
import { createPaint, drawImage } from '@dev/testing/drawImage';
import {
  createRectDrawer,
  drawVisaPhoto,
  getOutcomes,
} from '@dev/testing/drawVisaPhoto';
import { graphics } from '@dev/testing/graphics';
import { createRandom } from '@dev/testing/passports/random';

import { VISA_OUTPUT_SIZE } from '../../visa/visaTargets';
import { checkVisaQuality } from '../checkVisaQuality';

const DARK_HAIR = '#1c1410';
const CLOTHES_COLOR = '#2f5563';

const getOutcome = async (options) => {
  const { image, head } = drawVisaPhoto(options);
  return (await getOutcomes(image, head)).background;
};

const createOvalDrawer = (color, x, y, width, height) => (canvas) =>
  canvas.drawOval({ x, y, width, height }, createPaint(color));

/** A disc around the skull with an irregular outline. */
const drawCurls = (canvas) => {
  const { nextFloat } = createRandom(1);
  const paint = createPaint(DARK_HAIR);
  canvas.drawCircle(200, 215, 165, paint);
  for (let angle = 0; angle < 2 * Math.PI; angle += 0.07) {
    const radius = nextFloat(160, 172);
    canvas.drawCircle(
      200 + radius * Math.cos(angle),
      215 + radius * Math.sin(angle),
      7,
      paint,
    );
  }
};

describe('checkBackground', () => {
  it.each(['white', '#b9b9b9', '#ebe0c8', '#d0e0f0'])(
    'passes wall %s',
    async (wallColor) => {
      expect(await getOutcome({ wallColor })).toBe('passed');
    },
  );

  it.each(['#181818', '#787878', '#c82828', '#f0dc64', '#82bef0'])(
    'warns about wall %s',
    async (wallColor) => {
      expect(await getOutcome({ wallColor })).toBe('backgroundNotPlain');
    },
  );

  it('is skipped for a wall that can be gray or white in weak light', async () => {
    expect(await getOutcome({ wallColor: '#acacac' })).toBe('skipped');
  });

  it.each([
    ['a red cushion', createOvalDrawer('#c03028', 230, 70, 150, 150)],
    ['a brown box', createRectDrawer('#8c6e28', 200, 150, 180, 130)],
    ['a blue headrest', createOvalDrawer('#284678', 18, 130, 364, 230)],
  ])(
    'warns about %s that touches the head inside the frame',
    async (_, drawBackground) => {
      expect(await getOutcome({ drawBackground })).toBe('backgroundNotPlain');
    },
  );

  it.each([
    ['a cushion', createOvalDrawer(DARK_HAIR, 230, 70, 150, 150)],
    ['a box', createRectDrawer(DARK_HAIR, 200, 150, 180, 130)],
    ['a ledge', createRectDrawer(DARK_HAIR, 200, 200, 180, 400)],
    ['a headrest', createOvalDrawer(DARK_HAIR, 18, 130, 364, 230)],
  ])(
    'is skipped for %s in the color of the hair that touches the head',
    async (_, drawBackground) => {
      expect(await getOutcome({ hairColor: DARK_HAIR, drawBackground })).toBe(
        'skipped',
      );
    },
  );

  it('is skipped for a light cushion that touches white hair', async () => {
    const drawBackground = createOvalDrawer('#bebebb', 255, 170, 120, 130);
    expect(await getOutcome({ hairColor: '#bebebb', drawBackground })).toBe(
      'skipped',
    );
  });

  it('is skipped for a white pillow behind gray hair', async () => {
    const drawBackground = createOvalDrawer('white', 25, 140, 350, 210);
    expect(
      await getOutcome({
        wallColor: '#c8c8c8',
        hairColor: '#909090',
        drawBackground,
      }),
    ).toBe('skipped');
  });

  it('is skipped for a hue that the person lacks, close beside the head', async () => {
    const drawBackground = createOvalDrawer('#28783c', 52, 130, 296, 250);
    expect(await getOutcome({ hairstyle: 'bald', drawBackground })).toBe(
      'skipped',
    );
  });

  it('is skipped for a curved headboard in the color of short hair', async () => {
    const drawBackground = createOvalDrawer(DARK_HAIR, -150, 400, 700, 400);
    expect(
      await getOutcome({
        hairColor: DARK_HAIR,
        hairWidth: 1.3,
        drawBackground,
      }),
    ).toBe('skipped');
  });

  it('is skipped, not warned, for a wide turban', async () => {
    expect(
      await getOutcome({
        hairColor: '#e07020',
        hairWidth: 2.2,
        crownHeight: 1.3,
      }),
    ).toBe('skipped');
  });

  it.each([
    [
      'a sofa of the color of the hair',
      createRectDrawer('#33231d', 0, 250, 400, 350),
    ],
    ['a sofa beside the jaw', createRectDrawer('#8c3c3c', 0, 340, 400, 260)],
    ['a shelf behind the head', createRectDrawer('#5a4030', 0, 140, 400, 40)],
    ['a light headboard', createRectDrawer('#c8c4bc', 0, 180, 400, 420)],
    [
      'a cabinet of the color of the hair',
      createRectDrawer('#33231d', 0, 0, 90, 600),
    ],
    ['a door frame', createRectDrawer('#785032', 350, 0, 50, 600)],
    ['a post above the head', createRectDrawer('#505050', 160, 0, 80, 200)],
    ['a picture on the left', createRectDrawer('#46645a', 0, 40, 50, 110)],
    ['a picture on the right', createRectDrawer('#46645a', 350, 40, 50, 110)],
    ['a socket', createRectDrawer('#bcbcb8', 8, 270, 34, 60)],
    ['a faint joint between tiles', createRectDrawer('#d8d7d3', 0, 40, 400, 4)],
    [
      'a hard shadow beside the head',
      createOvalDrawer('#8a8986', 105, 90, 270, 340),
    ],
    ['a shadow over one side', createRectDrawer('#9c9c9c', 200, 0, 200, 600)],
  ])('warns about %s', async (_, drawBackground) => {
    expect(await getOutcome({ drawBackground })).toBe('backgroundNotPlain');
  });

  it.each([
    ['a sofa below the chin', createRectDrawer('#8c3c3c', 0, 430, 400, 170)],
    ['a light headboard', createRectDrawer('#c8c4bc', 0, 390, 400, 210)],
    [
      'a sofa of the color of the clothes',
      createRectDrawer(CLOTHES_COLOR, 0, 390, 400, 210),
    ],
    ['a light socket', createRectDrawer('#bcbcb8', 12, 370, 44, 50)],
    ['a red bag', createOvalDrawer('#c03028', 330, 390, 120, 200)],
  ])('warns about %s beside the neck', async (_, drawBackground) => {
    expect(await getOutcome({ drawBackground })).toBe('backgroundNotPlain');
  });

  it.each([
    ['a hood', createOvalDrawer(CLOTHES_COLOR, 30, 350, 340, 300)],
    ['a hood in another color', createOvalDrawer('#909090', 50, 360, 300, 200)],
    ['a high collar', createRectDrawer('white', 95, 380, 210, 120)],
    ['high shoulders', createOvalDrawer(CLOTHES_COLOR, -100, 350, 600, 400)],
  ])('passes %s beside the neck', async (_, drawBackground) => {
    expect(await getOutcome({ drawBackground })).toBe('passed');
  });

  it.each([
    ['one level edge above the chin', [0, 390, 200, 210]],
    ['one level edge below the chin', [0, 440, 200, 160]],
    ['two level edges below the chin', [0, 440, 400, 160]],
  ])('is skipped for %s in the color of the clothes', async (_, bounds) => {
    const drawBackground = createRectDrawer(CLOTHES_COLOR, ...bounds);
    expect(await getOutcome({ drawBackground })).toBe('skipped');
  });

  it('is skipped when a shape of the color of the hair slopes off one side', async () => {
    const drawBackground = createOvalDrawer(DARK_HAIR, -40, 130, 300, 700);
    expect(await getOutcome({ hairColor: DARK_HAIR, drawBackground })).toBe(
      'skipped',
    );
  });

  it('is skipped when shelves are far out of focus', async () => {
    const shelves = drawImage(VISA_OUTPUT_SIZE, '#e8e7e3', (canvas) => {
      for (const y of [30, 150, 270])
        createRectDrawer('#b4b0a8', 0, y, 400, 50)(canvas);
    });
    const drawBackground = (canvas) =>
      canvas.drawImage(blurImage(shelves, 14, 14), 0, 0);
    expect(await getOutcome({ drawBackground })).toBe('skipped');
  });

  it('returns the bounds of the object as the region', async () => {
    const { image, head } = drawVisaPhoto({
      drawBackground: createRectDrawer('#46645a', 340, 30, 40, 60),
    });
    const results = await checkVisaQuality(graphics, image, {
      head,
      enlargement: 1,
    });
    expect(results.find(({ topic }) => topic === 'background').region).toEqual({
      left: expect.closeTo(340 / 400, 1),
      top: expect.closeTo(30 / 600, 1),
      width: expect.closeTo(0.14, 1),
      height: expect.closeTo(0.13, 1),
    });
  });

  it.each([
    ['a shaved head', { hairstyle: 'bald' }],
    ['a bun', { hairstyle: 'bun', crownHeight: 1.3 }],
    ['white hair', { hairColor: '#d8d8d4', hairWidth: 1.8 }],
    [
      'curls nearly as wide as the frame',
      { hairColor: DARK_HAIR, crownHeight: 1.2, drawBackground: drawCurls },
    ],
    [
      'long hair',
      {
        hairColor: DARK_HAIR,
        drawBackground: createOvalDrawer(DARK_HAIR, 20, 80, 360, 700),
      },
    ],
  ])('passes %s', async (_, options) => {
    expect(await getOutcome(options)).toBe('passed');
  });

  it.each(['#b02060', '#101010', '#8c8c8c', '#d2c3aa', 'white'])(
    'passes a head covering in %s',
    async (hairColor) => {
      const drawBackground = createOvalDrawer(hairColor, 25, 76, 350, 760);
      expect(await getOutcome({ hairColor, drawBackground })).toBe('passed');
    },
  );

  it('is skipped, not warned, for a light veil over dark hair', async () => {
    const drawBackground = createOvalDrawer('#c4c0bc', 22, 70, 356, 700);
    expect(await getOutcome({ hairColor: DARK_HAIR, drawBackground })).toBe(
      'skipped',
    );
  });

  it('passes a loose strand of hair', async () => {
    const { image, head } = drawVisaPhoto();
    const strand = drawOverImage(
      image,
      createRectDrawer(DARK_HAIR, 36, 220, 2, 130),
    );
    expect((await getOutcomes(strand, head)).background).toBe('passed');
  });

  it('passes the falloff of a flash on a white wall', async () => {
    const drawBackground = (canvas) => {
      for (let level = 180; level <= 255; level++)
        canvas.drawCircle(
          260,
          250,
          (256 - level) * 5,
          createPaint(`rgb(${level}, ${level}, ${level})`),
        );
    };
    expect(await getOutcome({ drawBackground })).toBe('passed');
  });

  it('passes a crease in a sheet', async () => {
    expect(
      await getOutcome({
        drawBackground: createRectDrawer('#dcdbd7', 20, 40, 90, 4),
      }),
    ).toBe('passed');
  });

  it('is skipped when a sofa of the color of the clothes cannot be told from shoulders', async () => {
    expect(
      await getOutcome({
        drawBackground: createOvalDrawer(CLOTHES_COLOR, -200, 300, 800, 600),
      }),
    ).toBe('skipped');
  });

  it('is skipped when the hair is wider than the frame', async () => {
    expect(await getOutcome({ hairWidth: 2.5, crownHeight: 1.2 })).toBe(
      'skipped',
    );
  });

  it('is skipped when the head fills the frame', async () => {
    expect(
      await getOutcome({
        eyeToChin: 330,
        eyeCenter: { x: 200, y: 260 },
        hairstyle: 'bald',
      }),
    ).toBe('skipped');
  });
});
