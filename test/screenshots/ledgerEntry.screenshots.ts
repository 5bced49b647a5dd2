import { captureScreens } from './captureScreens';

captureScreens('ledger entry', async ({ open, press, typeText, capture, getText, t }) => {
  await open('demo');
  await press(t('common.tabs.ledger'), 'tab');
  await press(t('ledger.undisposed.filter'), 'radio');
  await getText(t('ledger.allDates')).waitFor();
  await capture('entry-filter');
  await press(new RegExp(`${t('terms.category.watches_jewelry')}.*${t('ledger.counterparty')}`));
  await capture('entry-detail');
  await press(t('ledgerEntry.recordDisposal'));
  await press(t('ledgerEntry.kind.return'), 'radio');
  await capture('entry-disposal');
  await press(t('common.save'));
  await press(t('ledgerEntry.addCorrection'));
  await typeText(t('ledgerEntry.correction'), '製造番号 7K0421 は 7K0412 の誤り');
  await capture('entry-correction');
  await press(t('common.save'));
  await getText(t('ledgerEntry.correctionAdded')).waitFor();
  await capture('entry-recorded');
});
