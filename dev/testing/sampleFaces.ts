import type { Point } from '@/types/geometry';
import type { DetectedFace } from '@/types/visa';

import type { SampleId } from '../samples';

/** Every sample shows the same drawn face, scaled by `scale` and then moved by `offset`. */
const createFace = (scale: number, offset: Point): DetectedFace => {
  const createPoint = (x: number, y: number): Point => ({
    x: x * scale + offset.x,
    y: y * scale + offset.y,
  });
  // Coordinates in portrait.jpg, where the crown is at y = 330. The box spans forehead to chin.
  const { x: left, y: top } = createPoint(418, 473);
  return {
    box: { left, top, width: 364 * scale, height: 477 * scale },
    eyes: [createPoint(520, 648), createPoint(680, 648)],
    chin: createPoint(600, 950),
    yawDeg: 0,
    pitchDeg: 0,
  };
};

/** The largest face of the group is not its first. */
export const SAMPLE_FACES: Record<SampleId, DetectedFace[]> = {
  portrait: [createFace(1, { x: 0, y: 0 })],
  passport: [createFace(0.465, { x: 65, y: 622 })],
  landscape: [],
  group: [
    createFace(0.52, { x: 110, y: 400 }),
    createFace(0.8, { x: 520, y: 220 }),
    createFace(0.55, { x: 1270, y: 350 }),
  ],
};
