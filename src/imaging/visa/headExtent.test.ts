import { createPaint, drawImage } from '@dev/testing/drawImage';
import { drawPortrait } from '@dev/testing/drawPortrait';
import { graphics } from '@dev/testing/graphics';

import { getDistance } from '../geometry';
import { estimateCrown } from './estimateCrown';
import { getFaceAxis } from './faceAxis';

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

describe('estimateCrown', () => {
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
      'a head before bookshelves',
      { drawBackground: drawShelves, crownHeight: 1.1 },
    ],
    [
      'a head before a spotlit wall',
      { drawBackground: drawSpotlight, crownHeight: 1.1 },
    ],
  ])('finds the top of %s', (_, options) => {
    const { image, face, crown } = drawPortrait(options);
    const estimate = estimateCrown(graphics, image, getFaceAxis(face));
    expect(
      getDistance(estimate, crown) / getDistance(crown, face.chin),
    ).toBeLessThan(MAX_ERROR);
  });

  it('puts the crown at the top edge when the source cuts off the hair', () => {
    const { image, face } = drawPortrait({
      eyeCenter: { x: 450, y: 200 },
      crownHeight: 1.2,
    });
    expect(estimateCrown(graphics, image, getFaceAxis(face)).y).toBeLessThan(
      10,
    );
  });

  it('returns null when the image shows no outline', () => {
    const { size, face } = drawPortrait();
    expect(
      estimateCrown(graphics, drawImage(size, 'gray'), getFaceAxis(face)),
    ).toBeNull();
  });

  it('returns null when only the hairline is visible', () => {
    const { image, face } = drawPortrait({
      hairColor: 'black',
      wallColor: 'black',
    });
    expect(estimateCrown(graphics, image, getFaceAxis(face))).toBeNull();
  });

  it('returns null when the eyes lie outside the image', () => {
    const { image, face } = drawPortrait({ eyeCenter: { x: 450, y: -50 } });
    expect(estimateCrown(graphics, image, getFaceAxis(face))).toBeNull();
  });
});
