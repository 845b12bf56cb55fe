import type { HeadGeometry } from '@/types/visa';

import { MAX_POSE_DEG, MAX_ROTATION_DEG } from './visaTargets';

const QUARTER_TURN_DEG = 90;

/** An angle that the detector did not report raises no warning. */
export const isHeadTurned = ({ yawDeg, pitchDeg }: HeadGeometry): boolean => {
  'worklet';
  return (
    Math.abs(yawDeg ?? 0) > MAX_POSE_DEG.yaw ||
    Math.abs(pitchDeg ?? 0) > MAX_POSE_DEG.pitch
  );
};

/** Judges the roll that remains after the crop's `rotationDeg`. */
export const isHeadTilted = (
  { rollDeg }: HeadGeometry,
  rotationDeg: number,
): boolean => {
  'worklet';
  return Math.abs(rollDeg + rotationDeg) > MAX_POSE_DEG.roll;
};

/** Returns whether the editor's rotation range can bring `rollDeg` within the limit. */
export const canLevelRoll = (rollDeg: number): boolean => {
  'worklet';
  return Math.abs(rollDeg) <= MAX_ROTATION_DEG + MAX_POSE_DEG.roll;
};

/** Returns whether the head can be leveled only after quarter turns of the source. */
export const isHeadSideways = ({ rollDeg }: HeadGeometry): boolean => {
  'worklet';
  const turnCount = Math.round(rollDeg / QUARTER_TURN_DEG);
  return (
    turnCount !== 0 && canLevelRoll(rollDeg - turnCount * QUARTER_TURN_DEG)
  );
};
