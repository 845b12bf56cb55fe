/** Starts no timer when `delayMs` is 0, so it also resolves under Jest's fake timers. */
export const waitForDelay = async (delayMs: number): Promise<void> => {
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
};
