/** Reads the `code` of an `Error` instance or of a native module's plain error event. */
export const getErrorCode = (error: unknown): unknown =>
  typeof error === 'object' && error !== null && 'code' in error
    ? error.code
    : undefined;
