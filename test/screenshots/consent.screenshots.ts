import { drawSignatureByTouch } from '../support/signature';
import { captureScreens } from './captureScreens';

captureScreens('consent', async ({ page, open, press, typeText, getText, capture, t }) => {
  await open('demo');
  await getText(t('terms.transactionStatus.consenting')).click();
  await getText(t('consent.termsTitle')).waitFor();
  await capture('consent-terms');
  await press(t('consent.confirm'));
  await capture('consent-signature-missing');
  await drawSignatureByTouch(page, t('consent.signature.pad'));
  await capture('consent-signed');
  await press(t('consent.invoice.yes'), 'radio');
  await press(t('consent.confirm'));
  await capture('consent-invoice-missing');
  await typeText(t('terms.field.invoiceNumber'), 'T1234567890123');
  await capture('consent-invoice-warning');
  await press(t('consent.skip'));
  await capture('consent-skip');
});
