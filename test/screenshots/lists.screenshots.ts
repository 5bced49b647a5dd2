import { captureScreens } from './captureScreens';

captureScreens('appraisal list and ledger', async ({ open, press, typeText, getControl, capture, t }) => {
  await open('demo');
  await getControl(/山田 花子/).waitFor();
  await capture('appraisals-list');
  await getControl(/山田 花子/).click({ delay: 800 });
  await capture('appraisals-delete');
  await press(t('common.cancel'));
  await press(t('common.edit'));
  await capture('appraisals-edit');
  await typeText(t('appraisals.search'), 'zzz');
  await capture('appraisals-no-results');
  await press(t('common.tabs.ledger'), 'tab');
  await capture('ledger-month');
  await typeText(t('ledger.search'), 'Carter');
  await capture('ledger-search');
});

captureScreens('empty and failed lists', async ({ open, press, setFaults, getText, capture, t }) => {
  await open('emptyShop');
  await getText(t('appraisals.empty.title')).waitFor();
  await capture('appraisals-empty');
  await press(t('terms.appraisalStatus.declined'), 'radio');
  await getText(t('appraisals.emptyFilter.title')).waitFor();
  await capture('appraisals-empty-filter');
  await press(t('common.tabs.ledger'), 'tab');
  await capture('ledger-empty');
  await setFaults({ failingSqlPattern: 'ledger_entries' });
  await press(t('ledger.previousMonth'));
  await getText(t('common.retry')).waitFor();
  await capture('ledger-error');
});

captureScreens('free limit', async ({ open, press, getText, capture, t }) => {
  await open('freeLimit');
  await getText('10/10').waitFor();
  await capture('appraisals-limit');
  await press(t('appraisals.new'));
  await capture('paywall');
});
