import { drawPortrait } from '@dev/testing/drawPortrait';
import { graphics } from '@dev/testing/graphics';

import { CENTERED_ADJUST } from './compliantCrops';
import { detectHeads } from './detectHeads';
import { inspectVisa } from './inspectVisa';
import { renderVisa } from './renderVisa';
import { measureFraming } from './visaFraming';
import { proposeVisaAdjust } from './visaProposal';

const FACE_TOPICS = ['pose', 'eyes', 'sharpness', 'exposure'];

const inspectCrop = ({ image, size }, adjust, heads) =>
  inspectVisa(graphics, renderVisa(graphics, image, adjust), {
    adjust,
    sourceSize: size,
    heads,
  });

/** Runs detection, proposal and inspection on a drawn portrait. */
const inspectPortrait = async (options, changeAdjust = (adjust) => adjust) => {
  const portrait = drawPortrait(options);
  const heads = await detectHeads(graphics, portrait.image, [portrait.face]);
  const adjust = changeAdjust(proposeVisaAdjust(portrait.size, heads[0], null));
  return {
    ...(await inspectCrop(portrait, adjust, heads)),
    drawnFraming: measureFraming(adjust, portrait.size, portrait.head),
  };
};

const zoomBy = (factor) => (adjust) => ({
  ...adjust,
  scale: factor * adjust.scale,
});

const findResults = ({ checks }, ...topics) =>
  checks.filter(({ topic }) => topics.includes(topic));

const findProblem = ({ checks }, expected) =>
  checks.find(({ warning }) => warning === expected);

describe('with a head in the window', () => {
  it('returns no warning for a good portrait', async () => {
    const { checks } = await inspectPortrait();
    expect(checks.filter(({ status }) => status === 'warning')).toEqual([]);
  });

  it.each([
    ['tall hair', { crownHeight: 1.45 }],
    ['a head covering', { crownHeight: 1.3, hairColor: '#7a2a55' }],
    ['a low crown', { crownHeight: 0.72, hairlineHeight: 0.55 }],
    ['wide hair', { crownHeight: 1.5, hairWidth: 2.5 }],
  ])(
    'passes the framing of %s with a true top margin in range',
    async (_, options) => {
      const inspection = await inspectPortrait(options);
      expect(findResults(inspection, 'framing')).toMatchObject([
        { status: 'passed' },
      ]);
      expect(inspection.drawnFraming.topMargin).toBeGreaterThan(0.08);
      expect(inspection.drawnFraming.topMargin).toBeLessThan(0.15);
    },
  );

  it.each([
    [
      'headCropped',
      'hair above the top edge',
      { eyeCenter: { x: 450, y: 230 }, crownHeight: 1.4, hairlineHeight: 0.78 },
    ],
    [
      'headCropped',
      'hair wider than the window',
      { crownHeight: 1.3, hairWidth: 3.3 },
    ],
    ['headTilted', 'a roll of 28°', { rollDeg: 28 }],
  ])('returns %s with retake for %s', async (warning, _, options) => {
    expect(findProblem(await inspectPortrait(options), warning)).toMatchObject({
      remedy: 'retake',
    });
  });

  it('skips the framing of black hair on a black wall', async () => {
    const inspection = await inspectPortrait({
      hairColor: 'black',
      wallColor: 'black',
    });
    expect(findResults(inspection, 'framing')).toMatchObject([
      { status: 'skipped' },
    ]);
  });

  it.each([
    [1.07, true],
    [1.3, false],
  ])(
    'after a zoom by %d sets suggestsSmallerHead to %s',
    async (factor, expected) => {
      const { suggestsSmallerHead } = await inspectPortrait({}, zoomBy(factor));
      expect(suggestsSmallerHead).toBe(expected);
    },
  );

  it.each([
    ['adjust', 'a zoom', {}, zoomBy(1.6)],
    ['retake', 'a small head', { eyeToChin: 100 }, zoomBy(1)],
  ])(
    'returns lowResolution with %s for %s',
    async (remedy, _, options, changeAdjust) => {
      expect(
        findProblem(
          await inspectPortrait(options, changeAdjust),
          'lowResolution',
        ),
      ).toMatchObject({ remedy });
    },
  );
});

describe.each([
  ['a failed detection', null, { status: 'skipped' }],
  ['no face', [], { warning: 'faceNotFound', remedy: 'retake' }],
  [
    'a face outside the window',
    [drawPortrait().head],
    { warning: 'faceNotFound', remedy: 'adjust' },
  ],
])('with %s', (_, heads, expected) => {
  const adjust = { ...CENTERED_ADJUST, scale: 3, offsetY: 400 };
  let inspection;

  beforeAll(async () => {
    inspection = await inspectCrop(drawPortrait(), adjust, heads);
  });

  it(`returns the framing result ${JSON.stringify(expected)}`, () => {
    expect(findResults(inspection, 'framing')).toMatchObject([expected]);
  });

  it('skips the topics that need a face', () => {
    const statuses = findResults(inspection, ...FACE_TOPICS).map(
      ({ status }) => status,
    );
    expect(new Set(statuses)).toEqual(new Set(['skipped']));
  });
});
