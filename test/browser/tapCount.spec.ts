/** Counts the page's pointer events. A tap that focuses a field is counted; typing and the signature are not. */
import { expect, test, type Page } from '@playwright/test';
import { createPreviewApp, type PreviewApp } from '../support/previewApp';
import { drawSignatureByTouch } from '../support/signature';

test.use({ locale: 'en-US' });

const getTapCount = (page: Page) => page.evaluate(() => (window as any).tapCount as number);

async function enterText({ page, getField }: PreviewApp, label: string, text: string) {
  const field = getField(label);
  if (!(await field.evaluate((element) => element === document.activeElement))) await field.click();
  await page.keyboard.insertText(text);
}

/** Completes the purchase of a previously bought item, and returns its number of taps. */
async function countPurchaseTaps(page: Page, selectSeller: (app: PreviewApp) => Promise<void>) {
  const app = createPreviewApp(page);
  const { open, press, getText, t } = app;
  await page.addInitScript(() => {
    (window as any).tapCount = 0;
    window.addEventListener('pointerdown', () => (window as any).tapCount++, { capture: true });
  });
  await open('returningSeller');

  await press(t('appraisals.new'));
  await enterText(app, t('terms.field.itemName'), 'シルク');
  await press(t('editor.useSuggestion', { name: 'シルクスカーフ', price: '¥2,500' }));
  await press(t('editor.lastPaid', { price: '¥2,500' }));
  await press(t('editor.issueQuote'));
  await press(t('quote.proceed'));
  await selectSeller(app);
  await enterText(app, t('customerStep.identity.number'), '0412');
  await press('佐藤', 'radio');
  await press(t('common.continue'));

  await getText(t('consent.termsTitle')).waitFor();
  const countBeforeSignature = await getTapCount(page);
  await drawSignatureByTouch(page, t('consent.signature.pad'));
  const strokeCount = (await getTapCount(page)) - countBeforeSignature;
  await press(t('consent.confirm'));
  await press(t('completion.submit'));
  await expect(getText(t('transactionDetail.completed'))).toBeVisible();

  const tapCount = (await getTapCount(page)) - strokeCount;
  console.log(`${test.info().title}: ${tapCount} counted`);
  return tapCount;
}

test('a returning seller takes at most 12 taps', async ({ page }) => {
  const tapCount = await countPurchaseTaps(page, ({ press }) => press(/山田 花子.*Last visit/));
  expect(tapCount).toBeLessThanOrEqual(12);
});

test('a new seller takes at most 19 taps', async ({ page }) => {
  const tapCount = await countPurchaseTaps(page, async (app) => {
    const { press, t } = app;
    await press(new RegExp(t('customerStep.choice.create')));
    await enterText(app, t('terms.field.name'), '鈴木 陽菜');
    await enterText(app, t('customerForm.year'), '1990');
    await enterText(app, t('customerForm.month'), '7');
    await enterText(app, t('customerForm.day'), '15');
    await enterText(app, t('terms.field.address'), '東京都中野区本町0-1-2');
    await press(t('terms.occupation.company_employee'), 'radio');
    await press(t('common.save'));
  });
  expect(tapCount).toBeLessThanOrEqual(19);
});
