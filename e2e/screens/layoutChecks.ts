import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

/** Returns the names of the displayed controls that are smaller than 44 dp. */
export function listSmallTargets(page: Page) {
  return page.locator('button, input, textarea, [role=radio], [role=switch], [role=tab]').evaluateAll(
    (elements, minSize) =>
      elements
        .filter((element) => element.checkVisibility())
        .filter((element) => {
          const { width, height } = element.getBoundingClientRect();
          return Math.round(Math.min(width, height)) < minSize;
        })
        .map((element) => element.ariaLabel ?? element.textContent),
    MIN_TARGET_SIZE,
  );
}

/** Returns the displayed texts that overflow their parent or the screen, outside a map or a sideways scroller. */
export function listOverflowingTexts(page: Page) {
  return page.locator('div[dir=auto], h1').evaluateAll((elements) => {
    const isInSidewaysScroller = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || isInSidewaysScroller(element.parentElement));
    return elements
      .filter(
        (element) =>
          element.checkVisibility() && !element.closest('[aria-hidden=true], [role=img], [data-testid=map]'),
      )
      .filter((element) => {
        const box = element.getBoundingClientRect();
        const parentBox = element.parentElement!.getBoundingClientRect();
        const isOutsideParent =
          box.left < parentBox.left - 1 ||
          box.right > parentBox.right + 1 ||
          box.bottom > parentBox.bottom + 1;
        const isOutsideScreen = box.left < -1 || box.right > window.innerWidth + 1;
        return isOutsideParent || (isOutsideScreen && !isInSidewaysScroller(element));
      })
      .map((element) => element.textContent);
  });
}
