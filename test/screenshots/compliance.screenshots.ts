import { LANGUAGE_NAMES } from '../../src/constants/languages';
import { captureScreens } from './captureScreens';

captureScreens('precious metals', async ({ open, press, capture, getText, t }) => {
  await open('preciousMetals');
  await press(/山田 花子/);
  await press(t('completion.submit'));
  await getText(t('completion.preciousMetals.purposeRequired')).waitFor();
  await capture('compliance-purpose-required');
  await press(t('completion.preciousMetals.presets.inheritance'), 'radio');
  await getText(t('completion.lockNotice')).scrollIntoViewIfNeeded();
  await capture('compliance-duties');
  await press(t('completion.submit'));
  await getText(t('transactionDetail.completed')).waitFor();
  await getText(t('completion.preciousMetals.purpose')).scrollIntoViewIfNeeded();
  await capture('compliance-detail');
});

captureScreens('additional terms', async ({ open, press, typeText, capture, t }) => {
  await open('emptyShop');
  await press(t('common.tabs.settings'), 'tab');
  await press(t('additionalTerms.title'));
  await press(LANGUAGE_NAMES.ja, 'radio');
  await typeText(t('additionalTerms.label'), '箱・保証書などの付属品は返却いたしません。');
  await capture('compliance-terms');
});
