import { clampValue } from '@/helpers/math';
import type { Rect, Size } from '@/types/geometry';
import type { HeadGeometry, VisaAdjust } from '@/types/visa';

import { getDistance } from '../geometry';
import { transformPoint } from '../matrix';
import { getVisaMatrix } from './visaCrop';
import { VISA_OUTPUT_SIZE } from './visaTargets';

// Each function after `mapHeadToOutput` takes its result, and returns fractions of the output.

/** The face from the forehead to the chin, in face units. */
const FACE_EXTENT = { halfWidth: 0.6, aboveEyes: 0.5 };

/** The thickness of the band that marks an edge of the output. */
const EDGE_BAND = 0.12;

/** Returns `head` in the pixels of the output, with the roll that remains there. */
export const mapHeadToOutput = (
  adjust: VisaAdjust,
  sourceSize: Size,
  head: HeadGeometry,
): HeadGeometry => {
  const matrix = getVisaMatrix(adjust, sourceSize);
  return {
    ...head,
    crown: transformPoint(matrix, head.crown),
    eyeCenter: transformPoint(matrix, head.eyeCenter),
    chin: transformPoint(matrix, head.chin),
    sides: [
      transformPoint(matrix, head.sides[0]),
      transformPoint(matrix, head.sides[1]),
    ],
    rollDeg: head.rollDeg + adjust.rotationDeg,
  };
};

const getFaceRect = ({ eyeCenter, chin }: HeadGeometry): Rect => {
  const { width, height } = VISA_OUTPUT_SIZE;
  const { halfWidth, aboveEyes } = FACE_EXTENT;
  const eyeToChin = getDistance(eyeCenter, chin);
  return {
    left: (eyeCenter.x - halfWidth * eyeToChin) / width,
    top: (eyeCenter.y - aboveEyes * eyeToChin) / height,
    width: (2 * halfWidth * eyeToChin) / width,
    height: ((1 + aboveEyes) * eyeToChin) / height,
  };
};

const clipToOutput = (rect: Rect): Rect => {
  const left = clampValue(rect.left, 0, 1);
  const top = clampValue(rect.top, 0, 1);
  return {
    left,
    top,
    width: clampValue(rect.left + rect.width, 0, 1) - left,
    height: clampValue(rect.top + rect.height, 0, 1) - top,
  };
};

/** Returns the part of the face that is inside the output. */
export const getFaceRegion = (head: HeadGeometry): Rect =>
  clipToOutput(getFaceRect(head));

/** Returns the fraction of the face's area that is inside the output. */
export const getVisibleFaceFraction = (head: HeadGeometry): number => {
  const face = getFaceRect(head);
  const visible = clipToOutput(face);
  return (visible.width * visible.height) / (face.width * face.height);
};

/** Returns a band along the edge of the output that the head crosses farthest, or is nearest. */
export const getCutRegion = ({ crown, chin, sides }: HeadGeometry): Rect => {
  const { width, height } = VISA_OUTPUT_SIZE;
  const row = {
    left: sides[0].x / width,
    width: (sides[1].x - sides[0].x) / width,
    height: EDGE_BAND,
  };
  const column = {
    top: crown.y / height,
    height: (chin.y - crown.y) / height,
    width: EDGE_BAND,
  };
  const edges = [
    { gap: crown.y, band: { ...row, top: 0 } },
    { gap: height - chin.y, band: { ...row, top: 1 - EDGE_BAND } },
    { gap: sides[0].x, band: { ...column, left: 0 } },
    { gap: width - sides[1].x, band: { ...column, left: 1 - EDGE_BAND } },
  ];
  return clipToOutput(
    edges.reduce((nearest, edge) => (edge.gap < nearest.gap ? edge : nearest))
      .band,
  );
};

/** Returns the area between the top edge and the crown. */
export const getTopMarginRegion = ({ crown }: HeadGeometry): Rect =>
  clipToOutput({
    left: 0,
    top: 0,
    width: 1,
    height: Math.max(EDGE_BAND, crown.y / VISA_OUTPUT_SIZE.height),
  });
