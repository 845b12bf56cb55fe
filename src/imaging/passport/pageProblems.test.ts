import { getRectCorners } from '../geometry';
import { getPageProblems } from './pageProblems';

const SOURCE_SIZE = { width: 2000, height: 1500 };

const createCorners = (left, top, right, bottom) =>
  getRectCorners({ left, top, width: right - left, height: bottom - top });

/** A page at 10 px per millimeter. */
const createPage = (left, top) => ({
  corners: createCorners(left, top, left + 1250, top + 880),
  mrzCorners: createCorners(left + 60, top + 705, left + 1169, top + 795),
  quarterTurns: 0,
});

const page = createPage(100, 100);

const getProblems = (changes, detectedPage = page, sourceSize = SOURCE_SIZE) =>
  getPageProblems(
    {
      corners: detectedPage.corners,
      quarterTurns: 0,
      brightness: 0,
      ...changes,
    },
    sourceSize,
    detectedPage,
  );

describe('getPageProblems', () => {
  it.each([
    ['the detected corners', page.corners],
    ['counter-clockwise corners', [...page.corners].reverse()],
    ['a correction of 3 mm', createCorners(130, 130, 1320, 950)],
    ['a margin of 8 mm', createCorners(20, 20, 1430, 1060)],
  ])('returns no problem for %s', (_, corners) => {
    expect(getProblems({ corners })).toEqual([]);
  });

  it('returns no problem for a cropped scan', () => {
    expect(
      getProblems({}, createPage(0, 0), { width: 1250, height: 880 }),
    ).toEqual([]);
  });

  it('returns only pageNotFound without a page', () => {
    const adjust = {
      corners: createCorners(-50, 100, 1200, 980),
      quarterTurns: 0,
      brightness: 0,
    };
    expect(getPageProblems(adjust, SOURCE_SIZE, null)).toMatchObject([
      { warning: 'pageNotFound' },
    ]);
  });

  it.each([1, 2, 3])(
    'returns pageNotUpright after %d quarter turns',
    (quarterTurns) => {
      expect(getProblems({ quarterTurns })).toEqual([
        { warning: 'pageNotUpright', remedy: 'adjust' },
      ]);
    },
  );

  it.each([
    [
      'excessBackground',
      "at the photo's edges",
      createCorners(0, 0, 2000, 1500),
    ],
    ['pageCropped', '10 mm below the top', createCorners(100, 200, 1350, 980)],
    [
      'pageCropped',
      'with one 20 mm inside',
      [{ x: 300, y: 100 }, ...page.corners.slice(1)],
    ],
    ['pageCropped', 'beyond the photo', createCorners(-40, 100, 1350, 980)],
    [
      'mrzCropped',
      'through the lower MRZ line',
      createCorners(100, 100, 1350, 880),
    ],
  ])('returns %s with remedy adjust for corners %s', (warning, _, corners) => {
    expect(getProblems({ corners })).toMatchObject([
      { warning, remedy: 'adjust' },
    ]);
  });

  it.each([
    ['pageCropped', 'heading', createPage(100, -120)],
    ['mrzCropped', 'MRZ', createPage(-90, 100)],
  ])(
    'returns %s with remedy retake when the photo cuts the %s',
    (warning, _, cutPage) => {
      expect(getProblems({}, cutPage)).toMatchObject([
        { warning, remedy: 'retake' },
      ]);
    },
  );

  it('returns pageCropped when the detected outline itself cuts the heading', () => {
    const shortPage = { ...page, corners: createCorners(100, 220, 1350, 980) };
    expect(getProblems({}, shortPage)).toMatchObject([
      { warning: 'pageCropped', region: { top: 0, width: 1 } },
    ]);
  });

  it('returns no problem for the true corners when the detection includes the facing page', () => {
    const truePage = createPage(100, 400);
    const tallPage = {
      ...truePage,
      corners: createCorners(100, 220, 1350, 1280),
    };
    expect(getProblems({ corners: truePage.corners }, tallPage)).toEqual([]);
  });
});
