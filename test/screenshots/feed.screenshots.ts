import { captureScreens } from './captureScreens';

captureScreens('feed', async ({ page, open, press, getControl, capture, t }) => {
  async function openFirstUnread() {
    await page
      .getByRole('img', { name: t('feed.unread') })
      .first()
      .click();
    await page.frameLocator('iframe').locator('h1').waitFor();
  }

  await open('freeLimit');
  await press(t('common.tabs.settings'), 'tab');
  await getControl(t('feed.title.related')).scrollIntoViewIfNeeded();
  await capture('feed-settings');

  await press(t('feed.title.update'));
  await capture('feed-notices');
  await openFirstUnread();
  await capture('feed-notice');
  await press(t('common.back'));
  await press(t('common.back'));

  await press(t('feed.title.related'));
  await openFirstUnread();
  await capture('feed-article');
  await press(t('common.back'));
  await capture('feed-related');
});
