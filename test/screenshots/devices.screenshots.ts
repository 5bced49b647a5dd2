import type { Page } from '@playwright/test';
import {
  createPreviewPhone,
  openChildJoin,
  openDevices,
  pairChild,
  pairParent,
  readPairingCode,
} from '../support/pairing';
import { startShopServer } from '../support/shopServer';
import { captureScreens } from './captureScreens';

const PAST_CODE_EXPIRY_MS = 11 * 60_000;

/** Reports more records after the first sync page, and holds later requests until the returned function runs. */
async function pauseAfterFirstSyncPage(page: Page) {
  let requestCount = 0;
  let resumeSync = () => {};
  const resumed = new Promise<void>((resolve) => (resumeSync = resolve));
  await page.route('**/sync', async (route) => {
    if (requestCount++ > 0) return resumed.then(() => route.continue());
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), hasMore: true, remainingCount: 4 } });
  });
  return resumeSync;
}

captureScreens('devices of a parent', async (parent) => {
  const { page, open, press, getText, capture, language, t } = parent;
  const server = await startShopServer();
  const child = await createPreviewPhone(page.context().browser()!, language);
  try {
    await Promise.all([open('emptyShop'), openChildJoin(child)]);
    await openDevices(parent);
    await capture('devices-standalone');
    await pairParent(parent, server);
    await pairChild(child, server.address, await readPairingCode(parent));
    await getText(t('devices.code.used', { name: 'Counter 2' })).waitFor();
    await capture('devices-joined');
    await press(t('devices.code.renew'));
    await readPairingCode(parent);
    await capture('devices-code');
    await press(t('devices.remove.label', { name: 'Counter 2' }));
    await capture('devices-remove');
    await press(t('common.cancel'));
    await page.clock.setSystemTime(Date.now() + PAST_CODE_EXPIRY_MS);
    await getText(t('devices.code.expired')).scrollIntoViewIfNeeded();
    await capture('devices-code-expired');
    await page.clock.setSystemTime(Date.now());
  } finally {
    await child.page.context().close();
    await server.stop();
  }
  await getText(t('devices.localNetwork.title')).scrollIntoViewIfNeeded();
  await capture('devices-unreachable');
  await press(t('devices.editAddress'));
  await capture('devices-address');
});

captureScreens('devices of a child', async (child) => {
  const { page, press, capture, language, t } = child;
  const server = await startShopServer();
  const parent = await createPreviewPhone(page.context().browser()!, language);
  try {
    await Promise.all([parent.open('emptyShop'), openChildJoin(child)]);
    await capture('devices-join');
    await press(t('join.connect'));
    await capture('devices-join-errors');
    await openDevices(parent);
    await pairParent(parent, server);
    await child.setFaults({ failingSqlPattern: 'into "shops"' });
    await child.typeText(t('join.address'), server.address);
    await child.typeText(t('join.code.child'), await readPairingCode(parent));
    await press(t('join.connect'));
    await child.getText(t('join.progress.paused')).waitFor();
    await capture('devices-join-paused');
    await child.setFaults({ failingSqlPattern: '' });
    const resumeSync = await pauseAfterFirstSyncPage(page);
    await press(t('common.retry'));
    await page.getByRole('progressbar', { name: /\d/ }).waitFor();
    await capture('devices-join-progress');
    resumeSync();
    await child.getControl(t('sync.status.synced')).waitFor();
    await capture('sync-synced');
    await openDevices(child);
    await capture('devices-child');
    await child.getText(t('devices.syncStatus')).click();
    await capture('sync-synced-status');
  } finally {
    await parent.page.context().close();
    await server.stop();
  }
});

captureScreens('restore from shop server', async ({ open, press, capture, t }) => {
  await open();
  await capture('devices-welcome');
  await press(t('join.title.parent'));
  await capture('devices-restore');
});
