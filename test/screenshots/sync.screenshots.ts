import { SAMPLE_SERVER_ADDRESS } from '../../dev/sampleData/syncConflicts';
import { SECURE_STORAGE_KEYS } from '../../src/constants/storageKeys';
import { captureScreens } from './captureScreens';

captureScreens('sync failures', async ({ open, page, press, getText, capture, t }) => {
  await page.route(`${SAMPLE_SERVER_ADDRESS}/**`, (route) => route.abort());
  await open('unregisteredDevice');
  await capture('sync-not-registered');
  await getText(t('sync.status.notRegistered')).click();
  await capture('sync-duplicates');
  await press(t('sync.erase.action'));
  await capture('sync-erase');
  await press(t('common.cancel'));
  await getText(t('sync.problems.retry')).scrollIntoViewIfNeeded();
  await capture('sync-problems');

  await page.evaluate((key) => localStorage.setItem(key, 'token'), SECURE_STORAGE_KEYS.deviceToken);
  await open();
  await getText(t('sync.status.unreachable')).waitFor();
  await capture('sync-unreachable');
  await press(t('common.tabs.transactions'), 'tab');
  await capture('sync-unreachable-transactions');
  await press(t('transactions.export'));
  await capture('sync-export-warning');
  await press(t('common.back'));
  await press(t('common.tabs.settings'), 'tab');
  await press(t('feed.title.related'));
  await getText(t('feed.offline')).waitFor();
  await capture('feed-offline');
});

captureScreens('sync in progress', async ({ open, page, press, capture, t }) => {
  // The request stays pending, so the status stays `syncing` until the timeout.
  await page.route(`${SAMPLE_SERVER_ADDRESS}/**`, () => undefined);
  await open('unregisteredDevice');
  await page.evaluate((key) => localStorage.setItem(key, 'token'), SECURE_STORAGE_KEYS.deviceToken);
  await open();
  await capture('sync-syncing');
  await press(t('common.tabs.transactions'), 'tab');
  await capture('sync-syncing-transactions');
});
