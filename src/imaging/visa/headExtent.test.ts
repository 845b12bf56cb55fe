import { createPaint, drawImage } from '@dev/testing/drawImage';
import { drawPortrait } from '@dev/testing/drawPortrait';
import { createRectDrawer } from '@dev/testing/drawVisaPhoto';
import { graphics } from '@dev/testing/graphics';

import { getDistance } from '../geometry';
import { getFaceAxis } from './faceAxis';
import { traceHeadExtent } from './headExtent';

/** As a fraction of head height. The default framing tolerates 0.034. */
const MAX_ERROR = 0.025;

const drawShelves = (canvas) => {
  const colors = ['#8a2f2f', '#d9d2c0', '#2d4a7a', '#5c7a45', '#c9a227'];
  for (let index = 0; index < 30; index += 1) {
    canvas.drawRect(
      { x: index * 30, y: 0, width: 30, height: 1200 },
      createPaint(colors[index % colors.length]),
    );
  }
  canvas.drawRect(
    { x: 0, y: 270, width: 900, height: 24 },
    createPaint('#4a3626'),
  );
};

const drawSpotlight = (canvas) => {
  for (let level = 120; level <= 245; level += 1) {
    canvas.drawCircle(
      450,
      500,
      (250 - level) * 7,
      createPaint(`rgb(${level}, ${level}, ${level})`),
    );
  }
};

const traceExtent = ({ image, face }) =>
  traceHeadExtent(graphics, image, getFaceAxis(face));

describe('traceHeadExtent', () => {
  it.each([
    ['short hair', { crownHeight: 0.9 }],
    ['tall hair', { crownHeight: 1.4 }],
    ['a bun', { hairstyle: 'bun', crownHeight: 1.55 }],
    ['a bald head', { hairstyle: 'bald', crownHeight: 0.82 }],
    ['a colored head covering', { hairColor: '#2a7f8f', crownHeight: 1.2 }],
    ['white hair on a light wall', { hairColor: '#d2d0cc' }],
    [
      'dark skin and hair on a dark wall',
      { skinColor: '#4a2f22', hairColor: '#141110', wallColor: '#2c3038' },
    ],
    [
      'a crown 0.72 above the eyes',
      { crownHeight: 0.72, hairlineHeight: 0.55 },
    ],
    ['very large hair', { crownHeight: 1.7, hairWidth: 3 }],
    ['a tilted head', { rollDeg: 14, crownHeight: 1.2 }],
    ['a head 60 px tall', { eyeToChin: 28, crownHeight: 1.15 }],
    [
      'a head near the top edge',
      { eyeCenter: { x: 450, y: 245 }, crownHeight: 1.1 },
    ],
    [
      'a head near the side edge',
      { eyeCenter: { x: 170, y: 560 }, crownHeight: 1.1 },
    ],
    [
      'a head in front of bookshelves',
      { drawBackground: drawShelves, crownHeight: 1.1 },
    ],
    [
      'a head in front of a spotlit wall',
      { drawBackground: drawSpotlight, crownHeight: 1.1 },
    ],
  ])('locates the crown of %s', (_, options) => {
    const portrait = drawPortrait(options);
    const { crown, chin } = portrait.head;
    const extent = traceExtent(portrait);
    expect(extent.crownStatus).toBe('traced');
    expect(
      getDistance(extent.crown, crown) / getDistance(crown, chin),
    ).toBeLessThan(MAX_ERROR);
  });

  it('locates the crown of hair that extends past the background samples', () => {
    const drawBackground = (canvas) =>
      canvas.drawCircle(545, 520, 330, createPaint('#3d2d27'));
    const portrait = drawPortrait({
      drawBackground,
      size: { width: 1100, height: 1200 },
    });
    expect(traceExtent(portrait).crown.y).toBeLessThan(210);
  });

  it('locates the sides of wide hair', () => {
    const { sides } = traceExtent(
      drawPortrait({ crownHeight: 1.7, hairWidth: 3 }),
    );
    expect(sides[1].x - sides[0].x).toBeGreaterThan(0.95 * 600);
  });

  it.each([
    ['the top edge', { eyeCenter: { x: 450, y: 200 }, crownHeight: 1.2 }],
    [
      'the top edge above a high hairline',
      {
        eyeCenter: { x: 450, y: 230 },
        crownHeight: 1.4,
        hairlineHeight: 0.78,
        hairWidth: 1.8,
      },
    ],
    [
      'a side edge',
      { eyeCenter: { x: 180, y: 560 }, crownHeight: 1.3, hairWidth: 2.2 },
    ],
  ])('returns cropped for hair that crosses %s', (_, options) => {
    expect(traceExtent(drawPortrait(options)).crownStatus).toBe('cropped');
  });

  it.each([
    [
      'the hairline under black hair on a black wall',
      { hairColor: 'black', wallColor: 'black' },
    ],
    [
      'hair that merges with a post of its color',
      { drawBackground: createRectDrawer('#33231d', 380, 0, 140, 500) },
    ],
    [
      'a cushion of the color of the hair behind the head',
      {
        drawBackground: (canvas) =>
          canvas.drawCircle(570, 410, 90, createPaint('#33231d')),
      },
    ],
    [
      'a square headrest of the color of the hair',
      { drawBackground: createRectDrawer('#33231d', 260, 330, 380, 330) },
    ],
    ['a faint outline', { hairColor: '#e0dfdb', hairlineHeight: 0.3 }],
  ])('returns guessed for %s', (_, options) => {
    expect(traceExtent(drawPortrait(options)).crownStatus).toBe('guessed');
  });

  it('returns null when the image shows no outline', () => {
    const { size, face } = drawPortrait();
    expect(traceExtent({ image: drawImage(size, 'gray'), face })).toBeNull();
  });

  it('returns cropped when the eyes lie above the image', () => {
    const portrait = drawPortrait({ eyeCenter: { x: 450, y: -50 } });
    expect(traceExtent(portrait).crownStatus).toBe('cropped');
  });
});
