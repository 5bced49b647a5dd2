import { expect, test } from '@playwright/test';
import { toPrintableHtml } from '../../dev/standIns/printableHtml';
import { renderRecoveryKeyDocument } from '../../src/features/backup/rules/recoveryKeyDocument';
import { downloadBackup, openKeySetup, submitRecoveryKey, submitRestore } from '../support/backupFlow';
import { createPreviewPhone } from '../support/pairing';
import { printToPdf, readPdfPages } from '../support/pdf';

test('the printed recovery key is complete on one page', async ({ browser }) => {
  const recoveryKey = 'WMWM-EFGH-JKMN-PQRS-TVWX-YZ01-2345';
  const html = toPrintableHtml(renderRecoveryKeyDocument(recoveryKey, 'ja'));
  const pages = readPdfPages(await printToPdf(browser, html));

  expect(pages.map((text) => text.replace(/\s/g, ''))).toEqual([expect.stringContaining(recoveryKey)]);
});

test('a backup from one phone restores the shop on another', async ({ browser }) => {
  const source = await createPreviewPhone(browser);
  const { t } = source;
  await source.open('vietnamesePurchase');
  await source.press(t('common.tabs.transactions'), 'tab');
  const transactionNumber = await source.getText(/T-\d{8}-/).innerText();
  const recoveryKey = await openKeySetup(source);
  await source.press(t('backup.key.recorded'));
  await submitRecoveryKey(source, recoveryKey);
  const file = await downloadBackup(source);
  await source.press(t('backup.question.yes'));
  await expect(source.getText(t('backup.saved'))).toBeVisible();

  const target = await createPreviewPhone(browser);
  await target.open();
  await target.press(t('backup.restore.title'));
  await submitRestore(target, file, recoveryKey);
  await target.press(t('common.tabs.transactions'), 'tab');

  await expect(target.getText(transactionNumber)).toBeVisible();
});
