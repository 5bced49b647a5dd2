import { captureScreens } from './captureScreens';

captureScreens('paywall', async ({ open, press, capture, getText, setFaults, t }) => {
  await open('freeLimit', { storeFailure: 'unreachable', purchaseStatus: 'pending' });
  await getText('10/10').waitFor();
  await press(t('appraisals.new'));
  await getText(t('billing.storeUnreachable')).waitFor();
  await capture('paywall-unreachable');
  await setFaults({ storeFailure: undefined });
  await press(t('common.retry'));
  await getText(t('billing.oneTime')).waitFor();
  await capture('paywall-price');
  await press(t('billing.buy'));
  await getText(t('billing.pending')).waitFor();
  await capture('paywall-pending');
  await setFaults({ purchaseStatus: undefined });
  await press(t('billing.buy'));
  await getText(t('billing.proHeadline')).waitFor();
  await capture('paywall-pro');
});
