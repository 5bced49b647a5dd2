import { captureScreens } from './captureScreens';

captureScreens('returning sellers', async ({ open, press, typeText, selectOption, getText, capture, t }) => {
  await open('returningSeller');
  await press(t('appraisals.new'));
  await typeText(t('terms.field.itemName'), '革の財布');
  await selectOption(t('terms.field.category'), t('terms.category.clothing'));
  await typeText(t('terms.field.unitPrice'), '2500');
  await press(t('editor.issueQuote'));
  await press(t('quote.proceed'));
  await getText(t('customerStep.recentSellers')).waitFor();
  await capture('returning-recent');
  await press(/山田 花子/);
  await getText(t('customerStep.identity.title')).waitFor();
  await capture('returning-warning');

  await press(t('customerStep.change'));
  await press(new RegExp(t('customerStep.choice.create')));
  await typeText(t('terms.field.name'), '山田花子');
  await typeText(t('customerForm.year'), '1985');
  await typeText(t('customerForm.month'), '4');
  await typeText(t('customerForm.day'), '12');
  await press(t('common.save'));
  await getText(t('customers.duplicate.message', { name: '山田 花子' })).waitFor();
  await capture('returning-duplicate');
});
