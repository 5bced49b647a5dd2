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
    await press(t('common.retry'));
    await openDevices(child);
    await capture('devices-child');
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
