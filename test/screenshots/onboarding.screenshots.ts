import { captureScreens } from './captureScreens';

captureScreens('onboarding', async ({ open, press, capture, t }) => {
  await open();
  await capture('onboarding-welcome');
  await press(t('common.continue'));
  await capture('onboarding-shop');
  await press(t('onboarding.start'));
  await capture('onboarding-shop-errors');
});

captureScreens('startup failure', async ({ open, capture }) => {
  await open('', { failingSqlPattern: 'user_version' });
  await capture('startup-error');
});
