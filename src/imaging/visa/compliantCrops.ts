import type { Size } from '@/types/geometry';
import type { HeadGeometry, VisaAdjust } from '@/types/visa';

import { getDistance } from '../geometry';
import { getRange } from '../statistics';
import {
  anchorVisaAdjust,
  clampVisaAdjust,
  getVisaEnlargement,
} from './visaCrop';
import { type Framing, measureFraming } from './visaFraming';
import { VISA_OUTPUT_SIZE, VISA_TARGETS } from './visaTargets';

export type FramingTarget = Omit<Framing, 'sideMargin'>;

export interface MeasuredCrop {
  adjust: VisaAdjust;
  framing: Framing;
  /** The distance to the nearest limit of the targets; negative outside them. */
  slack: number;
}

/** Slack that absorbs the usual error in the crown, and that a user can hit by hand. */
export const SAFE_SLACK = 0.02;

/** Framing differences below this are less than one output pixel. */
export const FRAMING_TOLERANCE = 0.001;

export const CENTERED_ADJUST: VisaAdjust = {
  scale: 1,
  offsetX: 0,
  offsetY: 0,
  rotationDeg: 0,
  faceFound: false,
};

/** Spacing of the searched targets: 3 and 6 output pixels. */
const SEARCH_STEP = { headHeight: 0.005, topMargin: 0.01 };

/** An off-center crop can make room for uneven hair, or exclude another person. */
const CENTER_OFFSETS = [0, -0.04, 0.04];

const listSteps = (
  { min, max }: { min: number; max: number },
  step: number,
): number[] => getRange(min, max, step);

const SEARCH_TARGETS: FramingTarget[] = CENTER_OFFSETS.flatMap((centerOffset) =>
  listSteps(VISA_TARGETS.headHeight, SEARCH_STEP.headHeight).flatMap(
    (headHeight) =>
      listSteps(VISA_TARGETS.topMargin, SEARCH_STEP.topMargin).map(
        (topMargin) => ({ headHeight, topMargin, centerOffset }),
      ),
  ),
);

/** Returns the crop nearest to `target` with the eyes level. */
export const frameHead = (
  sourceSize: Size,
  head: HeadGeometry,
  { headHeight, topMargin, centerOffset }: FramingTarget,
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
  // The eyes are the anchor, so they stay at `centerOffset` when the roll exceeds the rotation limit.
  const unanchored = clampVisaAdjust(adjust, sourceSize);
  const crownToEyes =
    getDistance(head.crown, head.eyeCenter) *
    getVisaEnlargement(unanchored, sourceSize);
  return anchorVisaAdjust(unanchored, sourceSize, {
    sourcePoint: head.eyeCenter,
    outputPoint: {
      x: (0.5 + centerOffset) * width,
      y: topMargin * height + crownToEyes,
    },
  });
};

const getSlack = ({
  headHeight,
  topMargin,
  sideMargin,
  centerOffset,
}: Framing): number =>
  Math.min(
    headHeight - VISA_TARGETS.headHeight.min,
    VISA_TARGETS.headHeight.max - headHeight,
    topMargin - VISA_TARGETS.topMargin.min,
    VISA_TARGETS.topMargin.max - topMargin,
    VISA_TARGETS.maxCenterOffset - Math.abs(centerOffset),
    sideMargin,
  );

export const measureCrop = (
  sourceSize: Size,
  head: HeadGeometry,
  target: FramingTarget,
): MeasuredCrop => {
  const adjust = frameHead(sourceSize, head, target);
  const framing = measureFraming(adjust, sourceSize, head);
  return { adjust, framing, slack: getSlack(framing) };
};

/** Samples the crops inside the source that level the eyes and meet every target. */
export const listCompliantCrops = (
  sourceSize: Size,
  head: HeadGeometry,
): MeasuredCrop[] =>
  head.crownStatus === 'cropped'
    ? []
    : SEARCH_TARGETS.map((target) =>
        measureCrop(sourceSize, head, target),
      ).filter(({ slack }) => slack >= 0);
