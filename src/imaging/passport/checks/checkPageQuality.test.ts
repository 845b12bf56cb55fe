import { blurImage, changeExposure } from '@dev/testing/degradeImage';
import { createPaint, drawImage } from '@dev/testing/drawImage';
import { graphics } from '@dev/testing/graphics';
import { trackGraphics } from '@dev/testing/trackGraphics';

import { checkPassportQuality } from './checkPassportQuality';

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

const checkPage = (image, enlargement = 1) =>
  Object.fromEntries(
    checkPassportQuality(graphics, image, enlargement).map(({ id, status }) => [
      id,
      status,
    ]),
  );

describe('checkPassportQuality', () => {
  const page = drawPage();

  it.each([
    PAGE_SIZE,
    { width: 1126, height: 1600 },
    { width: 1600, height: 1600 },
  ])('passes a good page of %j', (size) => {
    expect(checkPage(drawPage({ size }))).toEqual({
      lowResolution: 'passed',
      blur: 'passed',
      underexposed: 'passed',
      glare: 'passed',
    });
  });

  it('skips blur and glare on a strip too narrow to measure', () => {
    expect(
      checkPage(drawPage({ size: { width: 1600, height: 4 } })),
    ).toMatchObject({
      blur: 'skipped',
      glare: 'skipped',
    });
  });

  it('disposes every Skia object that it creates', () => {
    const tracker = trackGraphics(graphics);
    checkPassportQuality(tracker.graphics, page, 1);
    expect(tracker.getLiveObjects()).toEqual([]);
  });

  describe('lowResolution', () => {
    it.each([
      [2, 'passed'],
      [3, 'warning'],
    ])('gives enlargement %d the status %s', (enlargement, expected) => {
      expect(checkPage(page, enlargement).lowResolution).toBe(expected);
    });
  });

  describe('blur', () => {
    it.each([
      ['in both directions', 5, 5],
      ['horizontally', 7, 0],
      ['vertically', 0, 7],
    ])('warns about a page blurred %s', (_, sigmaX, sigmaY) => {
      expect(checkPage(blurImage(page, sigmaX, sigmaY)).blur).toBe('warning');
    });

    it('passes a slightly soft page', () => {
      expect(checkPage(blurImage(page, 1.5, 1.5)).blur).toBe('passed');
    });

    it('is skipped on a blank sheet', () => {
      expect(checkPage(drawImage(PAGE_SIZE, '#d2d0c4')).blur).toBe('skipped');
    });
  });

  describe('underexposed', () => {
    it.each([
      [-1, 'passed'],
      [-2.5, 'warning'],
    ])('gives %d EV the status %s', (stops, expected) => {
      expect(checkPage(changeExposure(page, stops)).underexposed).toBe(
        expected,
      );
    });
  });

  describe('glare', () => {
    it.each([
      ['the data fields', 900, 400],
      ['the portrait', 290, 480],
      ['the MRZ', 700, 965],
    ])('warns about a white spot on %s', (_, x, y) => {
      expect(checkPage(addSpot(page, { x, y, radius: 64 })).glare).toBe(
        'warning',
      );
    });

    it('warns about an unclipped spot on a dim page', () => {
      const spot = { x: 900, y: 400, radius: 64, color: '#dcdcdc' };
      expect(checkPage(addSpot(changeExposure(page, -1), spot)).glare).toBe(
        'warning',
      );
    });

    it('passes a speck smaller than a character', () => {
      expect(
        checkPage(addSpot(page, { x: 900, y: 400, radius: 14 })).glare,
      ).toBe('passed');
    });

    it('passes a reflection in the margin below the MRZ', () => {
      expect(
        checkPage(addSpot(page, { x: 700, y: 1126, radius: 85 })).glare,
      ).toBe('passed');
    });

    it('passes a white page', () => {
      expect(checkPage(drawPage({ paperColor: '#f4f4f4' })).glare).toBe(
        'passed',
      );
    });

    it('is skipped when the paper itself is clipped', () => {
      expect(checkPage(drawPage({ paperColor: 'white' })).glare).toBe(
        'skipped',
      );
    });
  });
});
