import type { PreviewApp } from '../support/previewApp';
import { captureScreens } from './captureScreens';
import { pauseFileAccess } from './pauseFileAccess';

async function openExports({ open, press, t }: PreviewApp, scenario: string) {
  await open(scenario);
  await press(t('common.tabs.transactions'), 'tab');
  await press(t('transactions.export'));
}

captureScreens('exports', async (app) => {
  const { page, press, capture, setFaults, t } = app;
  await openExports(app, 'demo');
  await page.getByTestId('export-total').waitFor();
  await capture('exports');
  await press(t('exports.types.daily.title'), 'radio');
  const resumeFileAccess = await pauseFileAccess(page);
  await press(t('exports.share'));
  await capture('exports-progress');
  await setFaults({ isFileWriteFailing: true });
  await resumeFileAccess();
  await app.getText(t('exports.failed')).waitFor();
  await capture('exports-failed');
});

captureScreens('exports without purchases', async (app) => {
  await openExports(app, 'voidedPurchase');
  await app.capture('exports-empty');
});

captureScreens('exports of journal entries', async (app) => {
  const { press, capture, t } = app;
  await openExports(app, 'demo');
  await press(t('exports.types.journal.title'), 'radio');
  await press(t('exports.products.freee'), 'radio');
  await app.page.getByTestId('export-total').waitFor();
  await capture('exports-journal');
  await press(t('exports.accounts.title'));
  await capture('exports-journal-accounts');
});
