import { expect } from '@playwright/test';
import { captureScreens } from './captureScreens';

captureScreens('photo viewer', async ({ page, open, press, typeText, getText, capture, t }) => {
  await open('emptyShop');
  const firstImage = await page.screenshot();
  await press(t('appraisals.new'));
  await typeText(t('terms.field.itemName'), 'シルクスカーフ');
  const secondImage = await page.screenshot();
  for (const buffer of [firstImage, secondImage]) {
    await press(t('photos.add'));
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(t('photos.library'))]);
    await chooser.setFiles({ name: 'item.png', mimeType: 'image/png', buffer });
  }
  await press(t('photos.open', { number: 2 }));
  await capture('photo-viewer-second');

  await page.getByTestId('photo-pager').hover();
  await page.mouse.wheel(-1000, 0);
  await expect(getText(t('photos.position', { number: 1, total: 2 }))).toBeVisible();
  await capture('photo-viewer-first');
});
