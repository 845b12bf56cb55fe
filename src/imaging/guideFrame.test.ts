import { fitRect, getCaptureFrame, getViewfinderFrame } from './guideFrame';

describe('fitRect', () => {
  const container = { width: 200, height: 100 };

  it.each([
    [1, { left: 50, top: 0, width: 100, height: 100 }],
    [4, { left: 0, top: 25, width: 200, height: 50 }],
  ])('centers the largest rectangle of aspect %d', (aspect, expected) => {
    expect(fitRect(aspect, container)).toEqual(expected);
  });

  it('shrinks about the center by fill', () => {
    expect(fitRect(1, container, 0.5)).toEqual({
      left: 75,
      top: 25,
      width: 50,
      height: 50,
    });
  });
});

describe.each([
  ['visa', 2 / 3],
  ['passport', 1.42],
] as const)('the %s frame', (kind, expectedAspect) => {
  const viewfinderSize = { width: 300, height: 400 };
  const frame = getViewfinderFrame(kind, viewfinderSize);

  it('has the aspect of its output', () => {
    expect(frame.width / frame.height).toBeCloseTo(expectedAspect, 2);
  });

  it('leaves a margin inside the viewfinder', () => {
    expect(Math.min(frame.left, frame.top)).toBeGreaterThan(0);
  });

  // The preview shows the central 3,000 × 4,000 px of each capture, at a tenth of its size.
  it.each([
    ['3:4', { width: 3000, height: 4000 }, { x: 0, y: 0 }],
    ['taller', { width: 3000, height: 5400 }, { x: 0, y: 700 }],
    ['square', { width: 4000, height: 4000 }, { x: 500, y: 0 }],
  ])(
    'is mapped to the visible area of a %s capture',
    (_shape, captureSize, hiddenMargin) => {
      expect(getCaptureFrame(kind, captureSize)).toEqual({
        left: expect.closeTo(hiddenMargin.x + 10 * frame.left),
        top: expect.closeTo(hiddenMargin.y + 10 * frame.top),
        width: expect.closeTo(10 * frame.width),
        height: expect.closeTo(10 * frame.height),
      });
    },
  );

  it('is null in a landscape capture', () => {
    expect(getCaptureFrame(kind, { width: 4000, height: 3000 })).toBeNull();
  });
});

describe('getCaptureFrame for a 12 MP capture', () => {
  const captureSize = { width: 3024, height: 4032 };

  it('returns a passport frame that needs over 20 cm of distance with a 24 mm lens', () => {
    // A 24 mm equivalent lens on a 4:3 sensor, whose equivalent long side is 34.6 mm.
    const focalLengthPx = (24 / 34.6) * captureSize.height;
    const { width } = getCaptureFrame('passport', captureSize);

    expect((focalLengthPx * 12.5) / width).toBeGreaterThan(20);
  });

  it('returns a passport frame over 1,600 px wide', () => {
    expect(getCaptureFrame('passport', captureSize).width).toBeGreaterThan(
      1600,
    );
  });

  it('returns a visa frame that fits the capture after a 15° rotation', () => {
    const { left, top, width, height } = getCaptureFrame('visa', captureSize);
    const [sine, cosine] = [Math.sin(Math.PI / 12), Math.cos(Math.PI / 12)];

    expect((width * cosine + height * sine) / 2).toBeLessThan(left + width / 2);
    expect((width * sine + height * cosine) / 2).toBeLessThan(top + height / 2);
  });
});
