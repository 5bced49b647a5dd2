import type { Page } from '@playwright/test';

/** Lists visible text that is an untranslated key, or that runs past the side of the screen or of its own box. */
export function findLayoutDefects(page: Page) {
  return page.evaluate(() => {
    const rawKeyPattern = /^[a-z][A-Za-z]+(\.[a-z][A-Za-z_-]+)+$|{{\w+}}/;
    const isInHorizontalScroller = (element: Element | null): boolean =>
      element !== null &&
      (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
        isInHorizontalScroller(element.parentElement));

    return [...document.querySelectorAll<HTMLElement>('div[dir], h1[dir]')].flatMap((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      const text = element.innerText;
      if (width === 0 || element.closest('[aria-hidden="true"]')) return [];
      if (rawKeyPattern.test(text)) return [`Untranslated: ${text}`];
      const isOffScreen = (left < -1 || right > window.innerWidth + 1) && !isInHorizontalScroller(element);
      const isCut =
        element.scrollWidth > element.clientWidth + 1 &&
        getComputedStyle(element).textOverflow !== 'ellipsis';
      return isOffScreen || isCut ? [`Clipped: ${text}`] : [];
    });
  });
}
