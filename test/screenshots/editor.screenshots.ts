import { captureScreens } from './captureScreens';

captureScreens('editor', async (app) => {
  const { page, open, press, typeText, selectOption, getField, getText, setFaults, capture, t } = app;
  await open('emptyShop');
  await press(t('appraisals.new'));
  await capture('editor-new');
  await typeText(t('terms.field.itemName'), 'ダイバーズ腕時計');
  await typeText(t('terms.field.unitPrice'), '48000');
  await getField(t('terms.field.category')).click();
  await capture('editor-categories');
  await page.getByTestId(t('terms.category.watches_jewelry')).click();

  await press(t('editor.addItem'));
  await typeText(t('terms.field.itemName'), 'シルクスカーフ');
  await selectOption(t('terms.field.category'), t('terms.category.clothing'));
  await typeText(t('terms.field.features'), '90cm、紺、小さな引きつれ');
  await typeText(t('terms.field.quantity'), '3');
  await typeText(t('terms.field.unitPrice'), '2500');
  await getText('ダイバーズ腕時計').scrollIntoViewIfNeeded();
  await capture('editor-lines');

  const buffer = await page.screenshot();
  await press(t('photos.add'));
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(t('photos.library'))]);
  await chooser.setFiles({ name: 'item.png', mimeType: 'image/png', buffer });
  await press(t('photos.open', { number: 1 }));
  await capture('editor-photo-viewer');
  await press(t('common.close'));
  await getField(t('editor.note')).scrollIntoViewIfNeeded();
  await capture('editor-note');

  await setFaults({ isPhotoAccessDenied: true, failingSqlPattern: 'update "item_lines"' });
  await press(t('photos.add'));
  await press(t('photos.camera'));
  await getText(t('photos.denied')).waitFor();
  await typeText(t('terms.field.unitPrice'), '12abc');
  await typeText(t('terms.field.serialNumber'), 'S-1');
  await getText(t('editor.saveFailed')).waitFor();
  await getText(t('photos.denied')).scrollIntoViewIfNeeded();
  await capture('editor-errors');

  await setFaults({ failingSqlPattern: '' });
  await typeText(t('terms.field.unitPrice'), '2500');
  await press(t('common.moreActions'));
  await press(t('terms.appraisalStatus.declined'));
  await getText(t('editor.declined')).scrollIntoViewIfNeeded();
  await capture('editor-declined');
});

captureScreens('editor history', async ({ page, open, press, typeText, capture, t }) => {
  await open('purchasedSerialNumber');
  await press(t('appraisals.new'));
  await typeText(t('terms.field.itemName'), 'ー');
  const suggestion = page.getByRole('button', { name: /ー.*\d/ }).last();
  await suggestion.waitFor();
  await capture('editor-suggestions');
  await suggestion.click();
  const lastPrice = page.getByRole('button', { name: t('editor.lastPaid', { price: '' }).trim() });
  await lastPrice.click();
  await typeText(t('terms.field.serialNumber'), '7K0412');
  await page
    .getByText(/T-\d{8}/)
    .last()
    .waitFor();
  await lastPrice.scrollIntoViewIfNeeded();
  await capture('editor-price-history');

  await press(t('editor.duplicateItem'));
  await press(t('editor.withdraw'));
  await capture('editor-withdrawn');
  await press(t('editor.duplicateItem'));
  await press(t('editor.removeItem'));
  await capture('editor-undo');
});
