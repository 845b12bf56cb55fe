import type { Rect, Size } from '@/types/geometry';
import type { HeadGeometry, VisaAdjust } from '@/types/visa';

import { getDistance } from '../geometry';
import {
  anchorVisaAdjust,
  clampVisaAdjust,
  getVisaEnlargement,
} from './visaCrop';
import { type Framing, measureFraming } from './visaFraming';
import { VISA_OUTPUT_SIZE, VISA_TARGETS } from './visaTargets';

type FramingTarget = Pick<Framing, 'headHeight' | 'topMargin'>;

const CENTERED_ADJUST: VisaAdjust = {
  scale: 1,
  offsetX: 0,
  offsetY: 0,
  rotationDeg: 0,
  faceFound: false,
};

const DEFAULT_TARGET: FramingTarget = {
  headHeight: VISA_TARGETS.headHeight.default,
  topMargin: VISA_TARGETS.topMargin.default,
};

/** Spacing of the searched targets: 3 output pixels. */
const SEARCH_STEP = 0.005;

/** Framing differences below this are less than one output pixel. */
const FRAMING_TOLERANCE = 0.001;

/** A head nearer than this to the window's edge may be cut off, given the error in its crown. */
const MIN_HEAD_CLEARANCE = 0.02;

const listSteps = ({ min, max }: { min: number; max: number }): number[] =>
  Array.from(
    { length: Math.round((max - min) / SEARCH_STEP) + 1 },
    (_, index) => min + index * SEARCH_STEP,
  );

/** Returns the crop nearest to `target` with the eyes level and the head on the center axis. */
const frameHead = (
  sourceSize: Size,
  head: HeadGeometry,
  { headHeight, topMargin }: FramingTarget,
): VisaAdjust => {
  const { width, height } = VISA_OUTPUT_SIZE;
  const enlargement =
    (headHeight * height) / getDistance(head.crown, head.chin);
  const adjust = {
    ...CENTERED_ADJUST,
    scale: enlargement / getVisaEnlargement(CENTERED_ADJUST, sourceSize),
    rotationDeg: -head.rollDeg,
    faceFound: true,
  };
  // The eyes are the anchor, so they stay centered when the roll exceeds the rotation limit.
  const unanchored = clampVisaAdjust(adjust, sourceSize);
  const crownToEyes =
    getDistance(head.crown, head.eyeCenter) *
    getVisaEnlargement(unanchored, sourceSize);
  return anchorVisaAdjust(unanchored, sourceSize, {
    sourcePoint: head.eyeCenter,
    outputPoint: { x: width / 2, y: topMargin * height + crownToEyes },
  });
};

/** Returns the distance to the nearest limit of the targets; negative outside them. */
const getSlack = ({ headHeight, topMargin, centerOffset }: Framing): number =>
  Math.min(
    headHeight - VISA_TARGETS.headHeight.min,
    VISA_TARGETS.headHeight.max - headHeight,
    topMargin - VISA_TARGETS.topMargin.min,
    VISA_TARGETS.topMargin.max - topMargin,
    VISA_TARGETS.maxCenterOffset - Math.abs(centerOffset),
  );

const isDefaultFraming = (framing: Framing): boolean =>
  Math.max(
    Math.abs(framing.headHeight - DEFAULT_TARGET.headHeight),
    Math.abs(framing.topMargin - DEFAULT_TARGET.topMargin),
    Math.abs(framing.centerOffset),
  ) < FRAMING_TOLERANCE;

/**
 * Returns the default framing where it fits, otherwise the compliant crop that tolerates the
 * largest error in `head`, or null. Among equal crops the smallest head wins.
 */
const findCompliantCrop = (
  sourceSize: Size,
  head: HeadGeometry,
): VisaAdjust | null => {
  const defaultCrop = frameHead(sourceSize, head, DEFAULT_TARGET);
  if (isDefaultFraming(measureFraming(defaultCrop, sourceSize, head))) {
    return defaultCrop;
  }
  let bestCrop: VisaAdjust | null = null;
  let requiredSlack = 0;
  for (const headHeight of listSteps(VISA_TARGETS.headHeight)) {
    for (const topMargin of listSteps(VISA_TARGETS.topMargin)) {
      const crop = frameHead(sourceSize, head, { headHeight, topMargin });
      const slack = getSlack(measureFraming(crop, sourceSize, head));
      if (slack >= requiredSlack) {
        bestCrop = crop;
        requiredSlack = slack + FRAMING_TOLERANCE;
      }
    }
  }
  return bestCrop;
};

/** Returns the default framing, with less top margin when an oversized head needs the room. */
const frameWholeHead = (sourceSize: Size, head: HeadGeometry): VisaAdjust => {
  const defaultCrop = frameHead(sourceSize, head, DEFAULT_TARGET);
  const { headHeight } = measureFraming(defaultCrop, sourceSize, head);
  return frameHead(sourceSize, head, {
    ...DEFAULT_TARGET,
    topMargin: Math.min(DEFAULT_TARGET.topMargin, (1 - headHeight) / 2),
  });
};

/** For a source without a compliant crop. Leveling costs margin, so it stops short of the head. */
const findClosestCrop = (sourceSize: Size, head: HeadGeometry): VisaAdjust => {
  for (
    let rollDeg = head.rollDeg;
    Math.abs(rollDeg) >= 1;
    rollDeg -= Math.sign(rollDeg)
  ) {
    const crop = frameWholeHead(sourceSize, { ...head, rollDeg });
    const { headHeight, topMargin } = measureFraming(crop, sourceSize, head);
    const chinMargin = 1 - topMargin - headHeight;
    if (Math.min(topMargin, chinMargin) >= MIN_HEAD_CLEARANCE) return crop;
  }
  return frameWholeHead(sourceSize, { ...head, rollDeg: 0 });
};

const containGuideFrame = (sourceSize: Size, frame: Rect): VisaAdjust => {
  const enlargement = Math.min(
    VISA_OUTPUT_SIZE.width / frame.width,
    VISA_OUTPUT_SIZE.height / frame.height,
  );
  return clampVisaAdjust(
    {
      ...CENTERED_ADJUST,
      scale: enlargement / getVisaEnlargement(CENTERED_ADJUST, sourceSize),
      offsetX: frame.left + (frame.width - sourceSize.width) / 2,
      offsetY: frame.top + (frame.height - sourceSize.height) / 2,
    },
    sourceSize,
  );
};

/** Returns the initial crop. `guideFrame` is used only when there is no `head`. */
export const proposeVisaAdjust = (
  sourceSize: Size,
  head: HeadGeometry | null,
  guideFrame: Rect | null,
): VisaAdjust => {
  if (head) {
    return (
      findCompliantCrop(sourceSize, head) ?? findClosestCrop(sourceSize, head)
    );
  }
  return guideFrame
    ? containGuideFrame(sourceSize, guideFrame)
    : CENTERED_ADJUST;
};

/** Returns whether a crop inside the source, with the eyes level, meets all three targets. */
export const hasCompliantCrop = (
  sourceSize: Size,
  head: HeadGeometry,
): boolean => findCompliantCrop(sourceSize, head) !== null;
