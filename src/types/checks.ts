export type FramingWarning =
  | 'faceNotFound'
  | 'multipleFaces'
  | 'headTooSmall'
  | 'headTooLarge'
  | 'offCenter'
  | 'topMarginOutOfRange';

export type PageWarning = 'pageNotFound' | 'pageCropped' | 'mrzCropped';

export type QualityWarning =
  | 'lowResolution'
  | 'blur'
  | 'underexposed'
  | 'overexposed'
  | 'backgroundNotPlain'
  | 'glare';

export type Warning = FramingWarning | PageWarning | QualityWarning;

/** `skipped` means that the check could not run; it is never shown as passed. */
export type CheckStatus = 'passed' | 'warning' | 'skipped';

export interface QualityCheck {
  id: QualityWarning;
  status: CheckStatus;
}

/** Why no crop of a portrait meets the framing targets. */
export type SourceProblem = 'sourceTooTight' | 'sourceTooDistant';

/** What a row of Preview's checks is about. `quality` stands for all checks that read pixels. */
export type CheckTopic =
  | 'framing'
  | 'page'
  | 'mrz'
  | 'resolution'
  | 'sharpness'
  | 'exposure'
  | 'background'
  | 'glare'
  | 'quality';

export type CheckResult =
  | { topic: CheckTopic; status: 'passed' | 'skipped' }
  | { topic: CheckTopic; status: 'warning'; warning: Warning | SourceProblem };
