import { expect, test, type Page } from '@playwright/test';
import { createPreviewApp } from '../support/previewApp';
import { drawSignatureByTouch } from '../support/signature';

test.use({ hasTouch: true, locale: 'en-US' });

async function openConsentStep(page: Page) {
  const app = createPreviewApp(page);
  await app.open('demo');
  await app.getText('Consent due').click();
  await page.getByTestId('signature-pad').scrollIntoViewIfNeeded();
  return app;
}

/** Counts the runs of opaque black pixels in row `y` of the PNG. */
function countInkRuns(page: Page, dataUri: string, y: number) {
  return page.evaluate(
    async ([source, rowIndex]) => {
      const image = Object.assign(new Image(), { src: source });
      await image.decode();
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const pixels = new Uint32Array(context.getImageData(0, rowIndex, image.width, 1).data.buffer);
      return pixels.filter((pixel, index) => pixel === 0xff000000 && pixels[index - 1] !== pixel).length;
    },
    [dataUri, y] as const,
  );
}

test('signing 川 draws three strokes and does not scroll the page', async ({ page }) => {
  await openConsentStep(page);
  const pad = page.getByTestId('signature-pad');
  const initialBox = await pad.boundingBox();
  await drawSignatureByTouch(page, 'Signature pad');

  await expect(page.getByTestId('stroke')).toHaveCount(3);
  expect(await pad.boundingBox()).toEqual(initialBox);
});

test('the PNG of a completed purchase holds the three strokes in black', async ({ page }) => {
  const { press } = await openConsentStep(page);
  await drawSignatureByTouch(page, 'Signature pad');
  await press('Agree and continue');
  await press('Complete');
  const image = page.locator('img[src^="data:image/png"]').last();

  expect(await countInkRuns(page, (await image.getAttribute('src'))!, 80)).toBe(3);
});
