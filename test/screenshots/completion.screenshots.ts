import { captureScreens } from './captureScreens';

captureScreens('completion', async ({ open, press, capture, getText, getField, setFaults, t }) => {
  await open('demo');
  await press(/渡邊 健一/);
  await capture('completion');
  await press(t('common.moreActions'));
  await capture('completion-menu');
  await press(t('completion.menu.cancel'));
  await getText(t('completion.menu.cancelTitle')).waitFor();
  await capture('completion-cancel');
  await press(t('completion.menu.keep'));

  await press(t('terms.paymentMethod.transfer'), 'radio');
  await getField(t('common.optional', { label: t('terms.field.bankAccount') })).fill(
    'さくら銀行 普通 1234567',
  );
  await getText(t('completion.lockNotice')).scrollIntoViewIfNeeded();
  await capture('completion-transfer');

  await setFaults({ failingSqlPattern: 'insert into "ledger_entries"' });
  await press(t('completion.submit'));
  await capture('completion-storage-full');
});

captureScreens('completion success', async ({ open, press, capture, getText, t }) => {
  await open('demo');
  await press(/渡邊 健一/);
  await press(t('completion.submit'));
  await getText(t('transactionDetail.completed')).waitFor();
  await capture('completion-success');
  await getText(t('transactionDetail.consentedAt')).scrollIntoViewIfNeeded();
  await capture('completion-success-end');
});

captureScreens('completion checks', async ({ open, press, capture, typeText, getText, t }) => {
  await open('incompleteSeller');
  await press(/山田 花子/);
  await press(t('completion.submit'));
  await capture('completion-missing-field');
  await press(t('terms.occupation.student'), 'radio');
  await typeText(t('customerForm.year'), String(new Date().getFullYear() - 16));
  await press(t('completion.submit'));
  await getText(t('completion.correctBirthDate')).waitFor();
  await capture('completion-under-age');
});
