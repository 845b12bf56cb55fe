import type { Page } from '@playwright/test';

/** Runs in the page. Returns one line for each visible text or control that is cut off. */
const collectLayoutFaults = (): string[] => {
  const TOLERANCE = 1.5;
  const faults: string[] = [];

  const findClipping = (
    element: Element,
    initialBox: DOMRect,
  ): string | null => {
    let { left, right, top, bottom } = initialBox;
    for (
      let parent: Element | null = element;
      parent;
      parent = parent.parentElement
    ) {
      const style = getComputedStyle(parent);
      // A traveler's name is shortened on purpose.
      if (style.textOverflow === 'ellipsis') return null;
      // A swiped row leaves its card on purpose.
      const isSwiped =
        parent.matches(':has(> [data-testid="project-row"])') &&
        new DOMMatrix(style.transform).e < 0;
      if (isSwiped) return null;
      if (style.overflowX === 'visible') continue;
      const bounds = parent.getBoundingClientRect();
      // Horizontal scrolling reveals it, so from here on the scroll view itself must be in view.
      if (['auto', 'scroll'].includes(style.overflowX))
        ({ left, right } = bounds);
      if (left < bounds.left - TOLERANCE || right > bounds.right + TOLERANCE) {
        return 'is clipped horizontally';
      }
      if (['auto', 'scroll'].includes(style.overflowY)) {
        // Scrolling reveals it, so from here on the scroll view itself must be in view.
        if (top < bounds.top - parent.scrollTop - TOLERANCE)
          return 'is above the scrollable area';
        if (bounds.height < 48) return 'is in a scroll view under 48 px high';
        ({ top, bottom } = bounds);
      } else if (
        top < bounds.top - TOLERANCE ||
        bottom > bounds.bottom + TOLERANCE
      ) {
        return 'is clipped vertically';
      }
    }
    const isOnScreen =
      left >= -TOLERANCE &&
      right <= innerWidth + TOLERANCE &&
      bottom <= innerHeight + TOLERANCE;
    return isOnScreen ? null : 'is off the screen';
  };

  const isExposed = (element: Element): boolean =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');

  const textNodes = document.createTreeWalker(
    document.querySelector('#root')!,
    NodeFilter.SHOW_TEXT,
  );
  while (textNodes.nextNode()) {
    const { parentElement, textContent } = textNodes.currentNode;
    if (!parentElement || !textContent?.trim() || !isExposed(parentElement))
      continue;
    const range = document.createRange();
    range.selectNodeContents(textNodes.currentNode);
    const clipping = findClipping(parentElement, range.getBoundingClientRect());
    if (clipping) faults.push(`"${textContent}" ${clipping}`);
  }

  for (const control of document.querySelectorAll(
    '[role="button"], [role="radio"], [role="slider"], input',
  )) {
    if (!isExposed(control)) continue;
    const clipping = findClipping(
      control.parentElement!,
      control.getBoundingClientRect(),
    );
    if (clipping) faults.push(`Control "${control.ariaLabel}" ${clipping}`);
  }
  return faults;
};

export const findLayoutFaults = (page: Page): Promise<string[]> =>
  page.evaluate(collectLayoutFaults);
