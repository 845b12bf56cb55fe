import type { Rect, Size } from '@/types/geometry';
import type { HeadGeometry, VisaAdjust } from '@/types/visa';

import {
  CENTERED_ADJUST,
  frameHead,
  FRAMING_TOLERANCE,
  type FramingTarget,
  listCompliantCrops,
  measureCrop,
  type MeasuredCrop,
  SAFE_SLACK,
} from './compliantCrops';
import { clampVisaAdjust, getVisaEnlargement } from './visaCrop';
import { getHeadClearance, measureFraming } from './visaFraming';
import { VISA_OUTPUT_SIZE, VISA_TARGETS } from './visaTargets';

const DEFAULT_TARGET: FramingTarget = {
  headHeight: VISA_TARGETS.headHeight.default,
  topMargin: VISA_TARGETS.topMargin.default,
  centerOffset: 0,
};

/** A head nearer than this to the window's edge may be cut off, given the error in its crown. */
const MIN_HEAD_CLEARANCE = 0.02;

const getDistanceToDefault = ({ framing }: MeasuredCrop): number =>
  Math.hypot(
    framing.headHeight - DEFAULT_TARGET.headHeight,
    framing.topMargin - DEFAULT_TARGET.topMargin,
    framing.centerOffset,
  );

/**
 * Returns the compliant crop nearest the default among those with `SAFE_SLACK`, or with the most
 * slack that the source allows. Returns null when no crop is compliant.
 */
const findCompliantCrop = (
  sourceSize: Size,
  head: HeadGeometry,
): VisaAdjust | null => {
  const defaultCrop = measureCrop(sourceSize, head, DEFAULT_TARGET);
  if (
    getDistanceToDefault(defaultCrop) < FRAMING_TOLERANCE &&
    defaultCrop.framing.sideMargin >= SAFE_SLACK
  ) {
    return defaultCrop.adjust;
  }
  const crops = listCompliantCrops(sourceSize, head);
  const maxSlack = Math.max(...crops.map(({ slack }) => slack));
  const minSlack = Math.min(SAFE_SLACK, maxSlack) - FRAMING_TOLERANCE;
  const [nearestCrop] = crops
    .filter(({ slack }) => slack >= minSlack)
    .sort(
      (first, second) =>
        getDistanceToDefault(first) - getDistanceToDefault(second),
    );
  return nearestCrop?.adjust ?? null;
};

/** Returns the default framing, with less top margin when an oversized head needs the room. */
const frameWholeHead = (sourceSize: Size, head: HeadGeometry): VisaAdjust => {
  const { headHeight } = measureCrop(sourceSize, head, DEFAULT_TARGET).framing;
  return frameHead(sourceSize, head, {
    ...DEFAULT_TARGET,
    topMargin: Math.min(DEFAULT_TARGET.topMargin, (1 - headHeight) / 2),
  });
};

/** For a source without a compliant crop. Leveling costs margin, so it stops short of the head. */
export const findClosestCrop = (
  sourceSize: Size,
  head: HeadGeometry,
): VisaAdjust => {
  for (
    let rollDeg = head.rollDeg;
    Math.abs(rollDeg) >= 1;
    rollDeg -= Math.sign(rollDeg)
  ) {
    const crop = frameWholeHead(sourceSize, { ...head, rollDeg });
    const clearance = getHeadClearance(measureFraming(crop, sourceSize, head));
    if (clearance >= MIN_HEAD_CLEARANCE) return crop;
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
