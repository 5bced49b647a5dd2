import { expect, test } from '@playwright/test';
import { readPdfPages, receiveSharedPdf } from '../support/pdf';
import { createPreviewApp } from '../support/previewApp';
import { drawSignatureByTouch } from '../support/signature';

test.use({ locale: 'en-US' });

test('a purchase goes from onboarding to the ledger, and its quote PDF shows ¥7,500', async ({ page }) => {
  const { open, press, typeText, selectOption, getText, t } = createPreviewApp(page);

  await test.step('onboard as a parent', async () => {
    await open();
    await press(t('common.continue'));
    await typeText(t('shop.name'), 'さくら買取');
    await typeText(t('shop.licenseNo'), '第301234567890号');
    await typeText(t('shop.address'), '東京都中野区中野0-1-2');
    await press(t('onboarding.start'));
  });

  await test.step('appraise three items at ¥2,500', async () => {
    await press(t('appraisals.new'));
    await typeText(t('terms.field.itemName'), 'Silk scarf');
    await selectOption(t('terms.field.category'), t('terms.category.clothing'));
    await typeText(t('terms.field.quantity'), '3');
    await typeText(t('terms.field.unitPrice'), '2500');
    await expect(getText('¥7,500')).toBeVisible();
    await press(t('editor.issueQuote'));
  });

  await test.step('share the quote as a PDF', async () => {
    const pages = readPdfPages(await receiveSharedPdf(page, () => press(t('common.share'))));
    expect(pages).toHaveLength(1);
    expect(pages[0]).toMatch(/Silk scarf.*\s3\s+¥2,500\s+¥7,500/);
    expect(pages[0]).toMatch(/合計（税込）.*¥7,500/);
    await press(t('quote.proceed'));
  });

  await test.step('record and verify the seller', async () => {
    await getText(t('customerStep.choice.create')).click();
    await typeText(t('terms.field.name'), '山田 花子');
    await typeText(t('customerForm.year'), 'S60');
    await typeText(t('customerForm.month'), '4');
    await typeText(t('customerForm.day'), '12');
    await typeText(t('terms.field.address'), '東京都杉並区高円寺南0-4-5');
    await typeText(t('terms.field.occupation'), 'Florist');
    await press(t('common.save'));
    await typeText(t('customerStep.identity.number'), '0412');
    await typeText(t('terms.field.verifiedBy'), '佐藤');
    await press(t('common.continue'));
  });

  await test.step('sign and complete', async () => {
    await getText(t('consent.termsTitle')).waitFor();
    await drawSignatureByTouch(page, t('consent.signature.pad'));
    await press(t('consent.confirm'));
    await press(t('completion.submit'));
    await expect(getText(t('transactionDetail.completed'))).toBeVisible();
    await expect(page.locator('img[src^="data:image/png"]')).toBeAttached();
  });

  await test.step('read the ledger entry', async () => {
    await press(t('transactionDetail.viewLedger'));
    await expect(page.getByRole('tab', { name: t('common.tabs.ledger') })).toHaveAttribute(
      'aria-selected',
      'true',
    );
    for (const text of ['Silk scarf', '¥7,500', '山田 花子', 'Florist'])
      await expect(getText(text)).toBeVisible();
  });
});
