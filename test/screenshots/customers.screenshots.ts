import { captureScreens } from './captureScreens';

captureScreens('customers', async ({ open, press, typeText, getText, capture, t }) => {
  await open('demo');
  await press(t('common.tabs.customers'), 'tab');
  await capture('customers-list');
  await typeText(t('customerForm.picker.search'), 'zzz');
  await capture('customers-no-results');
  await typeText(t('customerForm.picker.search'), '');
  await press(/王 小明/);
  await capture('customers-detail');
  await press(t('common.moreActions'));
  await press(t('customers.delete.action'));
  await getText(t('customers.delete.referencedByLedger')).waitFor();
  await capture('customers-delete-blocked');
});

captureScreens('new customer', async (app) => {
  const { open, press, typeText, getField, getText, setFaults, capture, t } = app;
  await open('emptyShop');
  await press(t('common.tabs.customers'), 'tab');
  await capture('customers-empty');
  await press(t('customers.new'));
  await press(t('common.save'));
  await capture('customers-edit-errors');
  await typeText(t('terms.field.name'), 'Nguyễn Thị Phương Thảo');
  await typeText(t('customers.edit.staffNote'), '製造番号を必ず確認すること');
  await getField(t('customers.edit.warning')).click();
  await capture('customers-edit-staff-fields');
  await press(t('common.save'));
  await getText(t('customers.detail.noPurchases')).waitFor();
  await capture('customers-detail-warning');
  await press(t('common.moreActions'));
  await press(t('customers.delete.action'));
  await capture('customers-delete-confirmation');
  await setFaults({ failingSqlPattern: 'order by "customers"' });
  await press(t('common.delete'));
  await getText(t('common.retry')).waitFor();
  await capture('customers-error');
});
