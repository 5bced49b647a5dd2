import type { Page } from '@playwright/test';

/** Blocks the preview's file storage until the returned function runs, which keeps a progress view on screen. */
export async function pauseFileAccess(page: Page) {
  const control = await page.evaluateHandle(() => {
    const { storage } = navigator;
    const getDirectory = storage.getDirectory.bind(storage);
    let resume = () => {};
    const resumed = new Promise<void>((resolve) => (resume = resolve));
    storage.getDirectory = () => resumed.then(getDirectory);
    return { resume };
  });
  return () => control.evaluate(({ resume }) => resume());
}
