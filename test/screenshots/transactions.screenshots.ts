import { captureScreens } from './captureScreens';

captureScreens('transaction history', async ({ open, press, typeText, capture, getText, setFaults, t }) => {
  await open('demo');
  await press(t('common.tabs.transactions'), 'tab');
  await getText(/^T-\d{8}/).waitFor();
  await capture('transactions-list');
  await press(t('transactions.range.custom'), 'radio');
  await capture('transactions-range');
  await press(t('common.close'));
  await typeText(t('transactions.search'), 'zzzz');
  await capture('transactions-no-results');
  await press(t('common.clearSearch'));
  await press(t('transactions.range.lastMonth'), 'radio');
  await capture('transactions-last-month');
  await press(new RegExp(`T-\\d{8}.*${t('terms.transactionStatus.completed')}`));
  await capture('transactions-detail');
  await press(t('transactionDetail.voidAction'));
  await capture('transactions-void');
  await press(t('common.close'));
  await press(t('common.back'));
  await setFaults({ failingSqlPattern: 'from "transactions"' });
  await press(t('transactions.range.today'), 'radio');
  await getText(t('common.retry')).waitFor();
  await capture('transactions-error');
});

captureScreens('empty transaction history', async ({ open, press, capture, t }) => {
  await open('emptyShop');
  await press(t('common.tabs.transactions'), 'tab');
  await capture('transactions-empty');
});
