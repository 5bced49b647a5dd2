import { drawSignatureByTouch } from '../support/signature';
import { captureScreens } from './captureScreens';

captureScreens('signed transaction', async ({ open, press, capture, getText, page, t }) => {
  await open('demo');
  await press(/王 小明/);
  await drawSignatureByTouch(page, t('consent.signature.pad'));
  await press(t('consent.confirm'));
  await press(t('completion.submit'));
  await getText(t('transactionDetail.completed')).waitFor();
  await page
    .getByRole('img', { name: t('terms.field.signature') })
    .first()
    .scrollIntoViewIfNeeded();
  await capture('transaction-signed');
});

captureScreens('voided transaction', async ({ open, press, capture, getText, t }) => {
  await open('voidedPurchase');
  await press(t('common.tabs.ledger'), 'tab');
  await press(/シルクスカーフ/);
  await press(t('ledgerEntry.viewTransaction'));
  await getText(t('transactionDetail.verification')).waitFor();
  await capture('transaction-voided');
});
