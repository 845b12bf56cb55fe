import { getRectCorners, mapQuad } from '@/imaging/geometry';
import { invertMatrix, transformPoint } from '@/imaging/matrix';
import { getVisaMatrix } from '@/imaging/visa/visaCrop';
import { VISA_OUTPUT_SIZE } from '@/imaging/visa/visaTargets';
import type { Quad, Size } from '@/types/geometry';
import type { VisaAdjust } from '@/types/visa';

/** Returns the window's corners in source pixels, clockwise from the output's top-left. */
export const getCropCorners = (adjust: VisaAdjust, sourceSize: Size): Quad => {
  const outputToSource = invertMatrix(getVisaMatrix(adjust, sourceSize));
  return mapQuad(
    getRectCorners({ left: 0, top: 0, ...VISA_OUTPUT_SIZE }),
    (corner) => transformPoint(outputToSource, corner),
  );
};
