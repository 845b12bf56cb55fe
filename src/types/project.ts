import type { Verdict } from './checks';
import type { ColorSpace } from './color';
import type { Rect } from './geometry';
import type { PassportHolder } from './mrz';
import type { DetectedPage, PassportAdjust } from './passport';
import type { HeadGeometry, VisaAdjust } from './visa';

export const PROJECT_KINDS = ['visa', 'passport'] as const;

export type ProjectKind = (typeof PROJECT_KINDS)[number];

/** `saved`: the current JPG is in the photo library. `shared`: it was only passed to the share sheet. */
export type ProjectStatus = 'draft' | 'shared' | 'saved';

/** `failed` means that the detector threw, not that the photo lacks a subject. */
export type Detection<Result> =
  { status: 'pending' | 'failed' } | ({ status: 'done' } & Result);

/** `heads` has one entry per face, largest first. */
export type VisaDetection = Detection<{ heads: HeadGeometry[] }>;

export type PassportDetection = Detection<{ page: DetectedPage | null }>;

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
  travelerId: string;
  createdAt: string;
  updatedAt: string;
  status: ProjectStatus;
  /** Increments when the source, `adjust` or `byteLimit` changes. File names include it. */
  revision: number;
  /** `small` is the user's "Smaller file". */
  byteLimit: 'default' | 'small';
  thumbnailPath: string | null;
  outputPath: string | null;
  outputWidth: number | null;
  outputHeight: number | null;
  outputBytes: number | null;
  /** Read it with `getCurrentVerdict`, which rejects one from an older version of the checks. */
  verdict: Verdict | null;
  savedAssetId: string | null;
  /** Set by the first export and never cleared, so a project uses at most one free export. */
  firstExportedAt: string | null;
  /**
   * The 1-based number of the free export that the project used. It is stored in the same write as
   * `firstExportedAt`, so the count in the settings can be recovered from it.
   */
  freeExportNumber: number | null;
}

export interface VisaProject extends ProjectBase {
  kind: 'visa';
  adjust: VisaAdjust;
  detection: VisaDetection;
}

export interface PassportProject extends ProjectBase {
  kind: 'passport';
  adjust: PassportAdjust;
  detection: PassportDetection;
  /** The last holder that was read and accepted as this project's traveler. Edits preserve it. */
  holder: PassportHolder | null;
}

export type Project = VisaProject | PassportProject;
