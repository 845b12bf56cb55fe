import { drawImage } from '@dev/testing/drawImage';
import { drawPortrait } from '@dev/testing/drawPortrait';
import { graphics } from '@dev/testing/graphics';

import { detectHead } from './detectHead';
import { measureFraming } from './visaFraming';
import { proposeVisaAdjust } from './visaProposal';

describe('detectHead', () => {
  const { image, size, face } = drawPortrait();
  const blankImage = drawImage(size, 'gray');
  const measureHead = (source, changes) =>
    detectHead(graphics, source, [{ ...face, ...changes }]).head;

  it('returns no head without faces', () => {
    expect(detectHead(graphics, image, [])).toEqual({
      head: null,
      faceCount: 0,
    });
  });

  it('measures the largest face and counts all', () => {
    const smallFace = {
      box: { left: 0, top: 0, width: 90, height: 90 },
      eyes: null,
      chin: null,
    };
    expect(
      detectHead(graphics, image, [smallFace, face, smallFace]),
    ).toMatchObject({
      head: { eyeCenter: { x: 450, y: 560 } },
      faceCount: 3,
    });
  });

  it('takes the roll from the eyes', () => {
    const tilted = drawPortrait({ rollDeg: -9 });
    expect(measureHead(tilted.image, tilted.face).rollDeg).toBeCloseTo(-9);
  });

  it('finds the same crown whatever the box', () => {
    const box = { left: 200, top: 300, width: 500, height: 500 };
    expect(measureHead(image, { box })).toEqual(measureHead(image, {}));
  });

  it('projects the chin of a turned head onto the axis', () => {
    expect(measureHead(image, { chin: { x: 490, y: 760 } }).chin).toEqual({
      x: 450,
      y: 760,
    });
  });

  it('takes the chin from the box when the detector reports none', () => {
    const box = { ...face.box, top: 450, height: 320 };
    expect(measureHead(image, { box, chin: null }).chin.y).toBe(770);
  });

  it('finds the crown from the box alone', () => {
    const { crown } = measureHead(image, { eyes: null, chin: null });
    expect(Math.abs(crown.y - 360)).toBeLessThan(10);
  });

  it('uses the box when the landmarks put the chin above the eyes', () => {
    expect(measureHead(image, { chin: { x: 450, y: 500 } }).chin.y).toBeCloseTo(
      760,
    );
  });

  it('uses 1.3 box heights when the crown is not found', () => {
    const { crown, chin } = measureHead(blankImage, {});
    expect(chin.y - crown.y).toBeCloseTo(1.3 * face.box.height);
  });

  it('keeps that estimate above the skull when the box is short', () => {
    const { crown } = measureHead(blankImage, {
      box: { ...face.box, height: 220 },
    });
    expect(crown.y).toBeCloseTo(560 - 0.75 * 200);
  });

  it.each([
    ['tall hair', { crownHeight: 1.45 }],
    ['a head covering', { crownHeight: 1.3, hairColor: '#7a2a55' }],
  ])('leads to a crop with a top margin above %s', (_, options) => {
    const portrait = drawPortrait(options);
    const head = measureHead(portrait.image, portrait.face);
    const adjust = proposeVisaAdjust(size, head, null);
    const { topMargin } = measureFraming(adjust, size, {
      ...head,
      crown: portrait.crown,
    });
    expect(topMargin).toBeGreaterThan(0.08);
    expect(topMargin).toBeLessThan(0.15);
  });
});
