import type { Page } from '@playwright/test';

/** Runs in the page. Resolves after three consecutive frames with unchanged text bounds and opacities. */
const waitForStableFrames = async (): Promise<void> => {
  const STABLE_FRAME_COUNT = 3;
  const readLayout = (): string =>
    [...document.querySelectorAll('#root [dir="auto"], #root [role="heading"]')]
      .map((text) => JSON.stringify(text.getBoundingClientRect()))
      .concat(
        [...document.querySelectorAll<HTMLElement>('#root [style*="opacity"]')]
          .filter((element) => !element.closest('[role="progressbar"]'))
          .map(({ style }) => style.opacity),
      )
      .join();

  let previousLayout = '';
  for (let frameCount = 0; frameCount < STABLE_FRAME_COUNT;) {
    await new Promise(requestAnimationFrame);
    const layout = readLayout();
    frameCount = layout === previousLayout ? frameCount + 1 : 0;
    previousLayout = layout;
  }
};

/** Waits until transitions and measurements have finished. */
export const waitForLayout = (page: Page): Promise<void> =>
  page.evaluate(waitForStableFrames);
