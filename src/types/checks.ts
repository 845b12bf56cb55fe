import type { Rect } from './geometry';
import type { MrzFailureCause, MrzLines } from './mrz';

/** Every warning, worst first. The editors and Preview both list problems in this order. */
export const WARNINGS = [
  'passportExpired',
  'passportExpiring',
  'notPassport',
  'faceNotFound',
  'pageNotFound',
  'headCropped',
  'sourceTooTight',
  'sourceTooDistant',
  'pageNotUpright',
  'mrzCropped',
  'mrzUnreadable',
  'pageCropped',
  'multipleFaces',
  'eyesHidden',
  'headTurned',
  'headTilted',
  'headTooSmall',
  'headTooLarge',
  'offCenter',
  'topMarginOutOfRange',
  'excessBackground',
  'notColor',
  'underexposed',
  'overexposed',
  'glare',
  'blur',
  'lowResolution',
  'backgroundNotPlain',
  'unevenLighting',
  'colorCast',
] as const;

export type Warning = (typeof WARNINGS)[number];

/** The topics of Preview's check rows. */
export const CHECK_TOPICS = [
  'framing',
  'pose',
  'eyes',
  'page',
  'mrz',
  'resolution',
  'sharpness',
  'exposure',
  'color',
  'background',
  'glare',
] as const;

export type CheckTopic = (typeof CHECK_TOPICS)[number];

/** The user action that resolves a problem. */
export const REMEDIES = ['adjust', 'retake', 'renewPassport'] as const;

export type Remedy = (typeof REMEDIES)[number];

/** `skipped` means that the input was insufficient for the check; it is never shown as passed. */
export type CheckStatus = 'passed' | 'warning' | 'skipped';

export interface Problem {
  warning: Warning;
  remedy: Remedy;
  /** The problem's bounds, in fractions of the output's width and height. */
  region?: Rect;
  /** The likely cause of `mrzUnreadable`. */
  cause?: MrzFailureCause;
}

/** A topic may have several results. It counts as passed only when all of them are. */
export type CheckResult =
  | { topic: CheckTopic; status: 'passed' | 'skipped' }
  | ({ topic: CheckTopic; status: 'warning' } & Problem);

/** The check results of one rendered JPG. They do not depend on the current date. */
export interface Inspection {
  checks: CheckResult[];
  /** A passport's machine-readable zone, present only when `readMrz` accepted it. */
  mrz?: MrzLines;
  /** The head exceeds the portal's 60%, and a crop with a smaller head meets every target. */
  suggestsSmallerHead?: boolean;
}

export interface Verdict extends Inspection {
  /** The project revision whose JPG was inspected. */
  revision: number;
  checksVersion: number;
}
