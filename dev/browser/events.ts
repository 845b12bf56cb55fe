/** Setting `operationDelay` ends the delay of every operation that is waiting. */
export const RESUME_OPERATIONS_EVENT = 'resumeoperations';

export const PREVIEW_CHANGE_EVENT = 'previewchange';

/** Notifies the desktop page, if there is one, that the state of the fakes has changed. */
export const notifyPreviewChange = (): void => {
  window.parent.dispatchEvent(new Event(PREVIEW_CHANGE_EVENT));
};
