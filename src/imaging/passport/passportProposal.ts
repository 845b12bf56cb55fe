import type { Quad, Rect, Size } from '@/types/geometry';
import type { DetectedPage, PassportAdjust } from '@/types/passport';

import { getRectCorners, mapQuad } from '../geometry';
import { clampCorner, getCornerProblem } from './corners';
import { MIN_SIDE_LENGTH, PASSPORT_ASPECT } from './passportTargets';

/** The fraction of the source that the fallback rectangle spans, so that its handles are on screen. */
const INSET_RECT_COVERAGE = 0.86;

const getInsetRect = (sourceSize: Size): Rect => {
  const pageWidth =
    INSET_RECT_COVERAGE *
    Math.min(sourceSize.width, sourceSize.height * PASSPORT_ASPECT);
  const width = Math.max(MIN_SIDE_LENGTH, Math.round(pageWidth));
  const height = Math.max(
    MIN_SIDE_LENGTH,
    Math.round(pageWidth / PASSPORT_ASPECT),
  );
  return {
    left: (sourceSize.width - width) / 2,
    top: (sourceSize.height - height) / 2,
    width,
    height,
  };
};

const getValidCorners = (corners: Quad, sourceSize: Size): Quad | null => {
  const clampedCorners = mapQuad(corners, (corner) =>
    clampCorner(corner, sourceSize),
  );
  return getCornerProblem(clampedCorners) ? null : clampedCorners;
};

/** Proposes the first valid outline of: `page`, `guideFrame`, a centered rectangle. */
export const proposePassportAdjust = (
  sourceSize: Size,
  page: DetectedPage | null,
  guideFrame: Rect | null,
): PassportAdjust => {
  const pageCorners = page && getValidCorners(page.corners, sourceSize);
  const frameCorners =
    guideFrame && getValidCorners(getRectCorners(guideFrame), sourceSize);
  return {
    corners:
      pageCorners ?? frameCorners ?? getRectCorners(getInsetRect(sourceSize)),
    quarterTurns: pageCorners ? page.quarterTurns : 0,
    brightness: 0,
  };
};
