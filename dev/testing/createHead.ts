import { getFacePoint } from '@/imaging/visa/faceAxis';
import type { HeadGeometry } from '@/types/visa';

interface HeadOptions extends Partial<HeadGeometry> {
  /** Of the eyes. All lengths are in source pixels. */
  x?: number;
  /** Before `rollDeg` is applied about the eyes. */
  crownY?: number;
  height?: number;
  width?: number;
}

/** Returns a frontal, traced head with its eyes at half its height. */
export const createHead = ({
  x = 1500,
  crownY = 800,
  height = 1200,
  width = 0.7 * height,
  rollDeg = 0,
  ...overrides
}: HeadOptions = {}): HeadGeometry => {
  const eyeCenter = { x, y: crownY + height / 2 };
  const axis = { eyeCenter, rollDeg, eyeToChin: height / 2 };
  return {
    crown: getFacePoint(axis, 1),
    crownStatus: 'traced',
    eyeCenter,
    chin: getFacePoint(axis, -1),
    sides: [
      getFacePoint(axis, 0, -width / height),
      getFacePoint(axis, 0, width / height),
    ],
    rollDeg,
    yawDeg: 0,
    pitchDeg: 0,
    ...overrides,
  };
};
