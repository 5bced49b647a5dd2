import { expect, test } from '@playwright/test';
import { pairPhones } from '../support/pairing';
import type { PreviewApp } from '../support/previewApp';
import { startShopServer, type ShopServer } from '../support/shopServer';

let server: ShopServer;
let parent: PreviewApp;
let child: PreviewApp;

test.beforeEach(async ({ browser }) => {
  server = await startShopServer();
  ({ parent, child } = await pairPhones(browser, server, 'emptyShop'));
});

test.afterEach(async () => {
  await Promise.all([parent, child].map((phone) => phone?.page.context().close()));
  await server.stop();
});

async function createDraft({ press, typeText, t }: PreviewApp, itemName: string) {
  await press(t('appraisals.new'));
  await typeText(t('terms.field.itemName'), itemName);
  await press(t('editor.saveDraft'));
}

test('an appraisal created on the child appears on the parent within 10 seconds', async () => {
  await createDraft(child, 'Silk scarf');

  await expect(parent.getText('Silk scarf')).toBeVisible({ timeout: 10_000 });
});

test('a draft created on an offline child syncs after it reconnects', async () => {
  await child.page.context().setOffline(true);
  await createDraft(child, 'Film camera');
  await expect(child.getText('Not synced – parent unreachable')).toBeVisible();
  await expect(parent.getText('Film camera')).toBeHidden();

  await child.page.context().setOffline(false);

  await expect(child.getText(/^Synced$/)).toBeVisible({ timeout: 40_000 });
  await expect(parent.getText('Film camera')).toBeVisible();
});
