import { receiveSharedPdf } from '../support/pdf';
import type { PreviewApp } from '../support/previewApp';
import { captureScreens } from './captureScreens';

async function openLedger({ open, press, t }: PreviewApp, scenario: string) {
  await open(scenario);
  await press(t('common.tabs.ledger'), 'tab');
}

captureScreens('ledger printing', async (app) => {
  const { press, capture, setFaults, t } = app;
  await openLedger(app, 'demo');
  await press(t('common.print'));
  await app.page.locator('iframe').waitFor();
  await capture('ledger-print');
  app.capturePdf('ledger-pdf', await receiveSharedPdf(app.page, () => press(t('ledgerPrint.sharePdf'))));
  await setFaults({ isPrinterFailing: true });
  await press(t('ledgerPrint.sharePdf'));
  await capture('ledger-print-failed');
});

captureScreens('ledger printing of several months', async (app) => {
  const { page, press, capture, t } = app;
  await openLedger(app, 'demo');
  await page.getByLabel(t('ledger.search')).fill('田');
  await page.getByText(t('ledger.allDates')).waitFor();
  await press(t('common.print'));
  await press(t('ledgerPrint.shareCsv'));
  await capture('ledger-print-months');
});

captureScreens('ledger printing without entries', async (app) => {
  await openLedger(app, 'emptyShop');
  await app.press(app.t('common.print'));
  await app.capture('ledger-print-empty');
});
