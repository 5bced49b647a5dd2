import { captureScreens } from './captureScreens';

captureScreens('quote screen', async ({ open, press, getText, setFaults, capture, t }) => {
  await open('demo');
  await getText('山田 花子').click();
  await getText(t('quote.proceed')).waitFor();
  await capture('quote-preview');
  await setFaults({ isPrinterFailing: true });
  await press(t('common.print'));
  await capture('quote-print-failed');
  await press(t('common.back'));

  await getText('Nguyễn Thị Lan').click();
  await getText(t('quote.expired.notice')).waitFor();
  await capture('quote-expired');
  await press(t('quote.proceed'));
  await capture('quote-expired-confirmation');
  await press(t('common.cancel'));
  await getText(t('quote.expired.title')).waitFor({ state: 'hidden' });
  await press(t('quote.decline.action'));
  await capture('quote-decline-confirmation');
});
