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
