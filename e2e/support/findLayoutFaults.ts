import type { Page } from '@playwright/test';

/** Runs in the page. Returns one line for each visible text or control that is clipped. */
const collectLayoutFaults = (): string[] => {
  const TOLERANCE_PX = 1.5;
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
      // A traveler's name is truncated by design.
      if (style.textOverflow === 'ellipsis') return null;
      // A swiped row overflows its card by design.
      const isSwiped =
        parent.matches(':has(> [data-testid="project-row"])') &&
        new DOMMatrix(style.transform).e < 0;
      if (isSwiped) return null;
      if (style.overflowX === 'visible') continue;
      const bounds = parent.getBoundingClientRect();
      // Scrolling reveals the element, so the ancestors are checked against the scroll view's bounds.
      if (['auto', 'scroll'].includes(style.overflowX))
        ({ left, right } = bounds);
      if (
        left < bounds.left - TOLERANCE_PX ||
        right > bounds.right + TOLERANCE_PX
      ) {
        return 'is clipped horizontally';
      }
      if (['auto', 'scroll'].includes(style.overflowY)) {
        // The same applies vertically.
        if (top < bounds.top - parent.scrollTop - TOLERANCE_PX)
          return 'is above the scrollable area';
        if (bounds.height < 48) return 'is in a scroll view under 48 px high';
        ({ top, bottom } = bounds);
      } else if (
        top < bounds.top - TOLERANCE_PX ||
        bottom > bounds.bottom + TOLERANCE_PX
      ) {
        return 'is clipped vertically';
      }
    }
    const isOnScreen =
      left >= -TOLERANCE_PX &&
      right <= innerWidth + TOLERANCE_PX &&
      bottom <= innerHeight + TOLERANCE_PX;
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
