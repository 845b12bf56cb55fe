import type { Quad } from './geometry';

export type QuarterTurns = 0 | 1 | 2 | 3;

export interface PassportAdjust {
  /** Source pixels, clockwise from the corner nearest the source's top-left. */
  corners: Quad;
  /** Clockwise quarter turns applied after the warp. */
  quarterTurns: QuarterTurns;
  /** -30 to 30. */
  brightness: number;
}

export interface DetectedPage {
  corners: Quad;
  /** The turns that put the machine-readable zone (MRZ) at the bottom. */
  quarterTurns: QuarterTurns;
  /** Outline of the two MRZ lines, in source pixels. */
  mrzCorners: Quad;
}
