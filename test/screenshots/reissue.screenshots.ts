import { openPurchaseDetail } from '../support/purchaseDetail';
import { captureScreens } from './captureScreens';

captureScreens('void and reissue', async (app) => {
  const { press, capture, getText, t } = app;
  await openPurchaseDetail(app, 'voidedPurchase');
  await getText(t('transactionDetail.reissue.start')).waitFor();
  await capture('reissue-start');
  await press(t('transactionDetail.reissue.start'));
  await getText(t('editor.issueQuote')).waitFor();
  await press(t('common.back'));
  await getText(t('transactionDetail.reissue.resume')).waitFor();
  await capture('reissue-resume');
});

captureScreens('linked purchases', async ({ open, press, capture, getText, t }) => {
  await open('reissuedPurchase');
  await press(t('common.tabs.transactions'), 'tab');
  await press(/T-\d{8}-001/);
  await getText(t('transactionDetail.reissue.replacement')).waitFor();
  await capture('reissue-replaced');
});

captureScreens('partial deal', async ({ open, press, capture, getText, page, t }) => {
  await open('demo');
  await getText('山田 花子').click();
  await getText(t('quote.partialDeal.action')).waitFor();
  await capture('reissue-partial-quote');
  await press(t('quote.partialDeal.action'));
  await page.getByRole('checkbox').first().click();
  await getText(t('quote.partialDeal.withdrawn')).first().waitFor();
  await capture('reissue-partial-sheet');
});
