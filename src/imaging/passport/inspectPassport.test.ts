import { blurImage } from '@dev/testing/degradeImage';
import { drawImage } from '@dev/testing/drawImage';
import { graphics } from '@dev/testing/graphics';
import { drawPassportPage } from '@dev/testing/passports/drawPage';
import { createMrz } from '@dev/testing/passports/identities';
import { drawSpot } from '@dev/testing/passports/paint';
import { createRandom } from '@dev/testing/passports/random';
import { drawFlatPage } from '@dev/testing/scenes/drawFlatPage';
import { drawScene } from '@dev/testing/scenes/drawScene';
import { trackGraphics } from '@dev/testing/trackGraphics';

import { transformImage } from '../raster';
import { detectPassportPage } from './detectPassportPage';
import { inspectPassport } from './inspectPassport';
import { proposePassportAdjust } from './passportProposal';
import { getSizeCorners } from './quad';
import { renderPassport } from './renderPassport';

const MRZ = createMrz();
const SIZE = { width: 1400, height: 1050 };
const SCENE = {
  size: SIZE,
  center: { x: 700, y: 525 },
  width: 900,
  backgroundColor: '#6b4a2f',
};

const drawPage = ({ lines = MRZ, glareCenter } = {}) =>
  drawFlatPage(graphics, (canvas) => {
    drawPassportPage(graphics, canvas, lines, createRandom(1));
    // Paper is exposed below white, as in a photo.
    canvas.drawColor(graphics.Skia.Color('#00000018'));
    if (glareCenter) {
      drawSpot(graphics, canvas, {
        center: glareCenter,
        radiusX: 9,
        radiusY: 9,
        coreFraction: 0.7,
        color: 'white',
      });
    }
  });

const PAGE = drawPage();

const drawPhoto = (changes, page = PAGE) =>
  drawScene(graphics, page, { ...SCENE, ...changes });

const PHOTO = drawPhoto();

/** `isDetected: false` simulates a detection that found no page. */
const inspectPhoto = async (
  { image },
  { isDetected = true, inspectionGraphics = graphics, ...changes } = {},
) => {
  const page = isDetected ? await detectPassportPage(graphics, image) : null;
  const adjust = { ...proposePassportAdjust(SIZE, page, null), ...changes };
  const output = renderPassport(graphics, image, adjust);
  return inspectPassport(inspectionGraphics, output, {
    adjust,
    sourceSize: SIZE,
    page,
  });
};

const findProblems = async (photo, options) =>
  (await inspectPhoto(photo, options)).checks.filter(
    ({ status }) => status === 'warning',
  );

describe('inspectPassport on a readable page', () => {
  it.each([
    ['detected corners', {}],
    ['manually set corners', { isDetected: false, corners: PHOTO.corners }],
  ])('returns the MRZ and passes every topic with %s', async (_, options) => {
    expect(await inspectPhoto(PHOTO, options)).toEqual({
      mrz: MRZ,
      checks: [
        'page',
        'mrz',
        'resolution',
        'sharpness',
        'exposure',
        'glare',
      ].map((topic) => ({ topic, status: 'passed' })),
    });
  });

  it('returns no problem for a page of 500 px', async () => {
    expect(await findProblems(drawPhoto({ width: 500 }))).toEqual([]);
  });

  it('disposes every Skia object that it creates', async () => {
    const tracker = trackGraphics(graphics);
    await inspectPhoto(PHOTO, { inspectionGraphics: tracker.graphics });
    expect(tracker.getLiveObjects()).toEqual([]);
  });
});

describe('inspectPassport with an incorrect adjust', () => {
  it.each([
    ['pageNotUpright', { quarterTurns: 2 }],
    [
      'pageNotUpright',
      { quarterTurns: 1, isDetected: false, corners: PHOTO.corners },
    ],
    ['excessBackground', { corners: getSizeCorners(SIZE) }],
    ['excessBackground', { corners: getSizeCorners(SIZE), isDetected: false }],
    ['overexposed', { brightness: 30 }],
  ])(
    'returns only %s, with remedy adjust (case %#)',
    async (warning, options) => {
      expect(await findProblems(PHOTO, options)).toMatchObject([
        { warning, remedy: 'adjust' },
      ]);
    },
  );
});

describe('inspectPassport with a defective photo', () => {
  const mirrorImage = (image) =>
    transformImage(graphics, image, {
      matrix: [-1, 0, SIZE.width, 0, 1, 0, 0, 0, 1],
      size: SIZE,
    });

  it.each([
    [
      { warning: 'mrzUnreadable', cause: 'covered' },
      () => drawPhoto({ thumb: { x: 116, y: 74, color: '#a06a4a' } }),
    ],
    [
      { warning: 'mrzUnreadable', cause: 'glare' },
      () => drawPhoto({}, drawPage({ glareCenter: { x: 50, y: 76 } })),
    ],
    [
      { warning: 'mrzUnreadable', cause: 'mirrored' },
      () => ({ image: mirrorImage(PHOTO.image) }),
    ],
    [
      { warning: 'glare' },
      () => drawPhoto({}, drawPage({ glareCenter: { x: 80, y: 35 } })),
    ],
    [
      { warning: 'pageCropped' },
      () => drawPhoto({ center: { x: 700, y: 220 } }),
    ],
    [
      { warning: 'mrzCropped' },
      () => drawPhoto({ center: { x: 700, y: 805 } }),
    ],
  ])(
    'returns only %j, with remedy retake and a region',
    async (problem, createPhoto) => {
      expect(await findProblems(createPhoto())).toMatchObject([
        { ...problem, remedy: 'retake', region: expect.anything() },
      ]);
    },
  );

  it('returns one problem for a blurred photo', async () => {
    const photo = { image: blurImage(PHOTO.image, 3.5, 3.5) };
    expect(await findProblems(photo)).toHaveLength(1);
  });

  it('returns only pageNotFound without a document', async () => {
    expect(await inspectPhoto({ image: drawImage(SIZE, 'white') })).toEqual({
      checks: [
        {
          topic: 'page',
          status: 'warning',
          warning: 'pageNotFound',
          remedy: 'retake',
        },
      ],
    });
  });

  it('returns only notPassport for a visa', async () => {
    const visa = drawPage({ lines: createMrz({ documentCode: 'V<' }) });
    expect(await inspectPhoto(drawPhoto({}, visa))).toEqual({
      checks: [
        {
          topic: 'page',
          status: 'warning',
          warning: 'notPassport',
          remedy: 'retake',
        },
      ],
    });
  });
});
