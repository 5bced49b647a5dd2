import { captureScreens } from './captureScreens';

captureScreens('settings', async ({ open, press, typeText, getControl, getField, getText, capture, t }) => {
  await open('freeLimit');
  await press(t('common.tabs.settings'), 'tab');
  await capture('settings');
  await press(t('terms.field.documentLanguage'));
  await capture('settings-language');
  await press('Tiếng Việt', 'radio');

  await press(t('shop.title'));
  await capture('settings-shop-profile');
  await press(t('common.back'));

  await getControl(t('settings.about.title')).scrollIntoViewIfNeeded();
  await capture('settings-plan');
  await press(t('settings.about.title'));
  await capture('settings-about');
  await press(t('settings.licenses.title'));
  await capture('settings-licenses');
  await getText('@expo-google-fonts/montserrat').click();
  await capture('settings-license-text');
  await press(t('common.close'));
  await press(t('common.back'));
  await press(t('common.back'));

  await press(t('pin.label'));
  await getField(t('pin.setup.newPin')).waitFor();
  await capture('settings-pin-setup');
  await typeText(t('pin.setup.newPin'), '2580');
  await typeText(t('pin.setup.repeatPin'), '2580');
  await press(t('pin.label'));
  await capture('settings-pin-change');
});
