import { blurImage, changeExposure } from '@dev/testing/degradeImage';
import { createPaint, drawImage } from '@dev/testing/drawImage';
import { graphics } from '@dev/testing/graphics';

import { getSizeCorners } from '../quad';
import { renderPassport } from '../renderPassport';
import { checkPageQuality } from './checkPageQuality';

const PAGE_SIZE = { width: 1600, height: 1126 };

/** Draws a portrait and rows of rings with the pitch and stroke width of MRZ characters. */
const drawPage = ({ paperColor = '#d2d0c4', size = PAGE_SIZE } = {}) =>
  drawImage(size, paperColor, (canvas) => {
    const ink = createPaint('#202020');
    ink.setStyle(graphics.PaintStyle.Stroke);
    ink.setStrokeWidth(4);
    for (const y of [200, 330, 460, 590, 925, 1005]) {
      for (let x = y > 800 ? 90 : 560; x < 1300; x += 32)
        canvas.drawCircle(x, y, 11, ink);
    }
    canvas.drawRect(
      { x: 90, y: 220, width: 400, height: 520 },
      createPaint('#3a312a'),
    );
  });

const addSpot = (page, { x, y, radius, color = 'white' }) =>
  drawImage(PAGE_SIZE, 'white', (canvas) => {
    canvas.drawImage(page, 0, 0);
    canvas.drawCircle(x, y, radius, createPaint(color));
  });

const checkPage = (image) => checkPageQuality(graphics, image, 0);

const checkAtBrightness = (image, brightness) =>
  checkPageQuality(
    graphics,
    renderPassport(graphics, image, {
      corners: getSizeCorners(PAGE_SIZE),
      quarterTurns: 0,
      brightness,
    }),
    brightness,
  );

const page = drawPage();
const glarePage = addSpot(page, { x: 900, y: 400, radius: 64 });

describe('checkPageQuality', () => {
  it.each([PAGE_SIZE, { width: 1126, height: 1600 }])(
    'passes a well-lit, sharp page of %j',
    (size) => {
      expect(
        Object.values(checkPage(drawPage({ size }))).map(
          ({ status }) => status,
        ),
      ).toEqual(['passed', 'passed', 'passed']);
    },
  );

  it.each(['sharpness', 'glare'])('skips %s on an image of 4 rows', (topic) => {
    expect(
      checkPage(drawPage({ size: { width: 1600, height: 4 } }))[topic].status,
    ).toBe('skipped');
  });
});

describe('checkPageQuality sharpness', () => {
  it.each([
    [5, 5, 'warning'],
    [7, 0, 'warning'],
    [0, 7, 'warning'],
    [1.5, 1.5, 'passed'],
  ])('for sigmas %d and %d returns status %s', (sigmaX, sigmaY, expected) => {
    expect(checkPage(blurImage(page, sigmaX, sigmaY)).sharpness.status).toBe(
      expected,
    );
  });

  it('is skipped on a blank sheet', () => {
    expect(checkPage(drawImage(PAGE_SIZE, '#d2d0c4')).sharpness.status).toBe(
      'skipped',
    );
  });
});

describe('checkPageQuality exposure', () => {
  it.each([
    [-1, 0, { status: 'passed' }],
    [-2.2, 0, { warning: 'underexposed', remedy: 'adjust' }],
    [-2.2, 30, { status: 'passed' }],
    [-4, 0, { warning: 'underexposed', remedy: 'retake' }],
    [0, 30, { warning: 'overexposed', remedy: 'adjust' }],
  ])('for %d EV at brightness %d returns %j', (stops, brightness, expected) => {
    expect(
      checkAtBrightness(changeExposure(page, stops), brightness).exposure,
    ).toMatchObject(expected);
  });

  it('passes a white scan with black print', () => {
    expect(checkPage(drawPage({ paperColor: 'white' })).exposure.status).toBe(
      'passed',
    );
  });

  it.each([0, -30])(
    'returns overexposed with remedy retake for pale print on clipped paper at brightness %d',
    (brightness) => {
      const paleSpot = { x: 800, y: 563, radius: 2000, color: '#ffffffb0' };
      const palePage = addSpot(drawPage({ paperColor: 'white' }), paleSpot);
      expect(checkAtBrightness(palePage, brightness).exposure).toMatchObject({
        warning: 'overexposed',
        remedy: 'retake',
      });
    },
  );

  it.each(['#d4d4d4', '#e6e6e6'])(
    'returns overexposed when the gain clips a reflection on %s paper',
    (paperColor) => {
      expect(
        checkAtBrightness(
          addSpot(drawPage({ paperColor }), {
            x: 900,
            y: 400,
            radius: 64,
          }),
          12,
        ).exposure.warning,
      ).toBe('overexposed');
    },
  );
});

describe('checkPageQuality glare', () => {
  it.each([
    ['the data fields', 900, 400],
    ['the portrait', 290, 480],
    ['the MRZ', 700, 965],
  ])('returns the region of a white spot on %s', (_, x, y) => {
    const { left, top, width, height } = checkPage(
      addSpot(page, { x, y, radius: 64 }),
    ).glare.region;
    expect({ x: left + width / 2, y: top + height / 2 }).toEqual({
      x: expect.closeTo(x / PAGE_SIZE.width, 1),
      y: expect.closeTo(y / PAGE_SIZE.height, 1),
    });
  });

  it.each([-10, -30])('returns glare at brightness %d', (brightness) => {
    expect(checkAtBrightness(glarePage, brightness).glare.warning).toBe(
      'glare',
    );
  });

  it('returns glare for an unclipped spot on a dim page', () => {
    const spot = { x: 900, y: 400, radius: 64, color: '#dcdcdc' };
    expect(
      checkPage(addSpot(changeExposure(page, -1), spot)).glare.warning,
    ).toBe('glare');
  });

  it.each([
    ['smaller than a character', { x: 900, y: 400, radius: 14 }],
    ['in the margin below the MRZ', { x: 700, y: 1126, radius: 85 }],
  ])('passes a spot %s', (_, spot) => {
    expect(checkPage(addSpot(page, spot)).glare.status).toBe('passed');
  });

  it.each([
    ['#f4f4f4', 'passed'],
    ['#ffffff', 'skipped'],
  ])('for paperColor %s returns status %s', (paperColor, expected) => {
    expect(checkPage(drawPage({ paperColor })).glare.status).toBe(expected);
  });
});
