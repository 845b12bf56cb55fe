import * as fc from 'fast-check';

import { getRectCorners } from '../geometry';
import { getCornerProblem } from './corners';
import { proposePassportAdjust } from './passportProposal';

const SOURCE_SIZE = { width: 1000, height: 2000 };
const GUIDE_FRAME = { left: 50, top: 600, width: 900, height: 634 };

const createPage = (rect) => ({
  corners: getRectCorners(rect),
  mrzCorners: getRectCorners(rect),
  quarterTurns: 2,
});

describe('proposePassportAdjust', () => {
  it('prefers the detected page', () => {
    const page = createPage({ left: 100, top: 100, width: 710, height: 500 });
    expect(proposePassportAdjust(SOURCE_SIZE, page, GUIDE_FRAME)).toEqual({
      corners: page.corners,
      quarterTurns: 2,
      brightness: 0,
    });
  });

  it('clamps a detected corner to the margin around the source', () => {
    const page = createPage({ left: -300, top: 100, width: 900, height: 630 });
    const { corners } = proposePassportAdjust(SOURCE_SIZE, page, null);
    expect(corners[0]).toEqual({ x: -100, y: 100 });
  });

  it('uses the guide frame without a page', () => {
    const { corners } = proposePassportAdjust(SOURCE_SIZE, null, GUIDE_FRAME);
    expect(corners).toEqual(getRectCorners(GUIDE_FRAME));
  });

  it('uses a centered rectangle of passport aspect without a page or a guide frame', () => {
    const { corners } = proposePassportAdjust(SOURCE_SIZE, null, null);
    expect(corners).toEqual(
      getRectCorners({ left: 70, top: 697.5, width: 860, height: 605 }),
    );
  });

  it('returns valid corners for any input', () => {
    const side = fc.integer({ min: 100, max: 4000 });
    const rect = fc.record({
      left: fc.integer({ min: -500, max: 4000 }),
      top: fc.integer({ min: -500, max: 4000 }),
      width: fc.nat(4000),
      height: fc.nat(4000),
    });
    fc.assert(
      fc.property(
        fc.record({ width: side, height: side }),
        fc.option(rect.map(createPage)),
        fc.option(rect),
        (sourceSize, page, frame) => {
          const { corners } = proposePassportAdjust(sourceSize, page, frame);
          expect(getCornerProblem(corners)).toBeNull();
        },
      ),
      { seed: 9303, examples: [[{ width: 100, height: 100 }, null, null]] },
    );
  });
});
