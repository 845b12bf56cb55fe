/** Lets queued touches, timers and React commits run before the next blocking step. */
export const yieldToEventLoop = (): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, 0));
