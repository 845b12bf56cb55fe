import { getRectCorners } from '../geometry';
import { getPageWarnings } from './pageWarnings';

const SOURCE_SIZE = { width: 2000, height: 1500 };

const createCorners = (left, top, right, bottom) =>
  getRectCorners({ left, top, width: right - left, height: bottom - top });

/** A page at 10 px per millimeter. */
const createPage = (left, top) => ({
  corners: createCorners(left, top, left + 1250, top + 880),
  mrzCorners: createCorners(left + 60, top + 705, left + 1178, top + 805),
  quarterTurns: 0,
});

const page = createPage(100, 100);

describe('getPageWarnings', () => {
  it('returns nothing for the detected corners', () => {
    expect(getPageWarnings(page.corners, SOURCE_SIZE, page)).toEqual([]);
  });

  it('returns nothing for the same corners in counter-clockwise order', () => {
    const corners = [...page.corners].reverse();
    expect(getPageWarnings(corners, SOURCE_SIZE, page)).toEqual([]);
  });

  it('returns nothing for a cropped scan', () => {
    const scan = createPage(0, 0);
    expect(
      getPageWarnings(scan.corners, { width: 1250, height: 880 }, scan),
    ).toEqual([]);
  });

  it('returns nothing for a correction of 3 mm', () => {
    const corners = createCorners(130, 130, 1320, 950);
    expect(getPageWarnings(corners, SOURCE_SIZE, page)).toEqual([]);
  });

  it('reports pageNotFound without a page', () => {
    expect(getPageWarnings(page.corners, SOURCE_SIZE, null)).toEqual([
      'pageNotFound',
    ]);
  });

  it('reports a corner outside the source without a page', () => {
    const corners = createCorners(-50, 100, 1200, 980);
    expect(getPageWarnings(corners, SOURCE_SIZE, null)).toContain(
      'pageCropped',
    );
  });

  it('reports only pageCropped when the margin runs off the source', () => {
    const cutPage = createPage(-40, 100);
    expect(getPageWarnings(cutPage.corners, SOURCE_SIZE, cutPage)).toEqual([
      'pageCropped',
    ]);
  });

  it('reports mrzCropped when the MRZ runs off the source', () => {
    const cutPage = createPage(-90, 100);
    expect(getPageWarnings(cutPage.corners, SOURCE_SIZE, cutPage)).toContain(
      'mrzCropped',
    );
  });

  it('reports only pageCropped when the corners cut 10 mm off the top', () => {
    const corners = createCorners(100, 200, 1350, 980);
    expect(getPageWarnings(corners, SOURCE_SIZE, page)).toEqual([
      'pageCropped',
    ]);
  });

  it('reports mrzCropped when the corners cut the lower MRZ line', () => {
    const corners = createCorners(100, 100, 1350, 885);
    expect(getPageWarnings(corners, SOURCE_SIZE, page)).toContain('mrzCropped');
  });
});
