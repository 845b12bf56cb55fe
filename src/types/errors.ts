/** Failure causes that have their own message for the user. */
export type ErrorCode =
  | 'storageFull'
  | 'emptyFile'
  | 'unreadableImage'
  | 'fileTooLarge'
  | 'imageTooLarge'
  | 'imageTooSmall'
  | 'photoNotDownloaded'
  | 'sourceMissing';

export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}
