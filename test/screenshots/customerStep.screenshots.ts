import { captureScreens } from './captureScreens';

captureScreens('customer step', async ({ open, press, typeText, getField, getText, capture, t }) => {
  await open('demo');
  await press(/山田 花子/);
  await press(t('quote.proceed'));
  await getText(t('customerStep.identity.title')).waitFor();
  await capture('customer-step-identity');
  await press(t('terms.documentType.passport'), 'radio');
  await typeText(t('customerStep.identity.number'), 'TK1234567');
  await press(t('common.continue'));
  await getField(t('terms.field.verifiedAt')).scrollIntoViewIfNeeded();
  await capture('customer-step-identity-errors');
  await press(t('terms.documentType.my_number'), 'radio');
  await capture('customer-step-my-number');

  await press(t('customerStep.change'));
  await getText(t('customerStep.choice.find')).waitFor();
  await capture('customer-step-choice');
  await press(new RegExp(t('customerStep.choice.find')));
  await capture('customer-step-picker');
  await typeText(t('customerForm.picker.search'), '鈴木 陽菜');
  await capture('customer-step-picker-no-results');
  await press(t('common.close'));

  await press(new RegExp(t('customerStep.choice.create')));
  await typeText(t('terms.field.name'), '鈴木 陽菜');
  await typeText(t('customerForm.year'), 'R1');
  await typeText(t('customerForm.month'), '7');
  await typeText(t('customerForm.day'), '15');
  await capture('customer-step-new');
  await press(t('common.save'));
  await getText(t('customerStep.identity.title')).waitFor();
  await capture('customer-step-warnings');
});
