import type { Point, Quad, Rect } from './geometry';

export type ProjectKind = 'visa' | 'passport';

export type ColorSpace = 'srgb' | 'display-p3';

export interface VisaAdjust {
  /** 1 to 6. At 1 the window is the largest unrotated 2:3 rectangle inside the source. */
  scale: number;
  /** Window center minus source center, in source pixels. */
  offsetX: number;
  offsetY: number;
  /** Rotation of the image inside the window, -15 to 15; positive is clockwise. */
  rotationDeg: number;
  faceFound: boolean;
}

export type QuarterTurns = 0 | 1 | 2 | 3;

export interface PassportAdjust {
  /** Source pixels, clockwise from the corner nearest the source's top-left. */
  corners: Quad;
  /** Clockwise quarter turns applied after the warp. */
  quarterTurns: QuarterTurns;
  /** -30 to 30. */
  brightness: number;
}

/** One result of the face detector, in source pixels. */
export interface DetectedFace {
  box: Rect;
  /** The eye with the smaller x first. */
  eyes: [Point, Point] | null;
  chin: Point | null;
}

/** Landmarks on the head's vertical axis, in source pixels. */
export interface HeadGeometry {
  crown: Point;
  eyeCenter: Point;
  chin: Point;
  /** Angle of the line through the eyes; positive is clockwise. */
  rollDeg: number;
}

export interface VisaDetection {
  /** The largest face's head, or null when `faceCount` is 0. */
  head: HeadGeometry | null;
  faceCount: number;
}

export interface DetectedPage {
  corners: Quad;
  /** The turns that put the machine-readable zone (MRZ) at the bottom. */
  quarterTurns: QuarterTurns;
  /** Outline of the two MRZ lines, in source pixels. */
  mrzCorners: Quad;
}

export interface PassportDetection {
  page: DetectedPage | null;
}

/** The upright private copy of the user's photo. Paths are relative to the document directory. */
export interface ProjectSource {
  sourcePath: string;
  sourceWidth: number;
  sourceHeight: number;
  sourceColorSpace: ColorSpace;
  /** The camera's guide frame in source pixels; null for an imported photo. */
  guideFrame: Rect | null;
}

interface ProjectBase extends ProjectSource {
  id: string;
  createdAt: string;
  updatedAt: string;
  status: 'draft' | 'saved';
  /** Increments when the source or `adjust` changes. Rendered files carry it in their names. */
  revision: number;
  thumbnailPath: string | null;
  outputPath: string | null;
  outputWidth: number | null;
  outputHeight: number | null;
  outputBytes: number | null;
  savedAssetId: string | null;
  travelerName: string | null;
  /** Set by the first export and never cleared, so a project uses at most one free save. */
  firstExportedAt: string | null;
  /**
   * Which free export the project used: 1 for the first. It is stored in the same write as
   * `firstExportedAt`, so the count in the settings can be recovered from it.
   */
  freeExportNumber: number | null;
}

export interface VisaProject extends ProjectBase {
  kind: 'visa';
  adjust: VisaAdjust;
  /** Null until detection has run. */
  detection: VisaDetection | null;
}

export interface PassportProject extends ProjectBase {
  kind: 'passport';
  adjust: PassportAdjust;
  /** Null until detection has run. */
  detection: PassportDetection | null;
}

export type Project = VisaProject | PassportProject;
