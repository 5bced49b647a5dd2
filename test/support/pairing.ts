import { expect, type Browser } from '@playwright/test';
import { createPreviewApp, LOCALES, type PreviewApp } from './previewApp';
import type { ShopServer } from './shopServer';

/** Opens the preview in a browser context of its own, which stands for another phone. */
export async function createPreviewPhone(browser: Browser, language: PreviewApp['language'] = 'en') {
  const context = await browser.newContext({ locale: LOCALES[language] });
  return createPreviewApp(await context.newPage(), language);
}

export async function openDevices({ press, t }: PreviewApp) {
  await press(t('common.tabs.settings'), 'tab');
  await press(t('devices.title'));
}

export async function openChildJoin({ open, getText, press, t }: PreviewApp) {
  await open();
  await getText(t('onboarding.childHint')).click();
  await press(t('common.continue'));
}

export async function readPairingCode({ page }: PreviewApp) {
  return (await page.getByTestId('pairing-code').innerText()).replace(' ', '');
}

/** Starts and ends on the Devices screen. */
export async function pairParent(parent: PreviewApp, server: ShopServer) {
  const { press, typeText, page, t } = parent;
  await press(t('join.connectTitle'));
  await typeText(t('join.address'), server.address);
  await typeText(t('join.code.parent'), await server.createSetupCode());
  await press(t('join.connect'));
  await expect(page.getByTestId('pairing-code')).toBeVisible();
}

/** Starts on the Join screen and ends on the Appraisals tab. */
export async function pairChild(child: PreviewApp, address: string, code: string) {
  const { press, typeText, getControl, t } = child;
  await typeText(t('join.address'), address);
  await typeText(t('join.code.child'), code);
  await typeText(t('join.deviceName'), 'Counter 2');
  await press(t('join.connect'));
  await expect(getControl(t('common.tabs.appraisals'), 'tab')).toBeVisible();
}

/** Pairs a parent that holds `scenario` with `server`, then a new child. Both end on the Appraisals tab. */
export async function pairPhones(browser: Browser, server: ShopServer, scenario: string) {
  const [parent, child] = await Promise.all([createPreviewPhone(browser), createPreviewPhone(browser)]);
  await Promise.all([parent.open(scenario), openChildJoin(child)]);
  await openDevices(parent);
  await pairParent(parent, server);
  await pairChild(child, server.address, await readPairingCode(parent));
  await parent.press(parent.t('common.back'));
  await parent.press(parent.t('common.tabs.appraisals'), 'tab');
  return { parent, child };
}
