/** Setting `operationDelay` ends the delay of every operation that is waiting. */
export const RELEASE_OPERATIONS_EVENT = 'releaseoperations';

export const PREVIEW_CHANGE_EVENT = 'previewchange';

/** Tells the desktop page, if there is one, to read the state of the fakes again. */
export const notifyPreviewChange = (): void => {
  window.parent.dispatchEvent(new Event(PREVIEW_CHANGE_EVENT));
};
