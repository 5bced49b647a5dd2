import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { seedShop } from '../../dev/sampleData/builders';
import { downloadFeed } from '../../src/features/feed/repository/feedDownload';
import {
  listFeedItems,
  markItemsRead,
  replaceCachedItems,
} from '../../src/features/feed/repository/feedRepository';
import { getImagePath, type FeedContent } from '../../src/features/feed/rules/feedItem';
import { createSyncEngine } from '../../src/features/sync/engine/createSyncEngine';
import { startFakeServer, type FakeServer } from '../fakeServer';
import { launchApp, launchShop, press, restartApp } from '../support/app';
import { createTestDevice } from '../support/testDevice';

const OFFLINE_MESSAGE = 'Offline – showing saved items';
const BUNDLED_TITLE = 'Four things to verify before you buy';
const SERVER_ITEM: FeedContent = {
  id: 'gold-prices',
  kind: 'related',
  title: 'Gold prices',
  body: 'Check the rate each morning.',
  imageUrl: '/feed/images/gold.png',
  publishedAt: '2027-01-10T00:00:00.000Z',
};

const countDots = () => screen.queryAllByLabelText('Unread').length;
const pullToRefresh = () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

async function openFeed(title = 'Related info') {
  await press('Settings', 'tab');
  await press(title);
  await screen.findByText('Mark all read');
}

describe('without a server', () => {
  test('acceptance 11: Mark all read removes three dots, also after a restart', async () => {
    const device = await launchShop((context) =>
      markItemsRead(context, ['ledger-keeping', 'precious-metals', 'age-and-eras']),
    );
    await openFeed();
    await waitFor(() => expect(countDots()).toBe(3));
    await press('Mark all read');
    await waitFor(() => expect(countDots()).toBe(0));

    await restartApp(device);
    await openFeed();
    await screen.findByText(BUNDLED_TITLE);
    expect(countDots()).toBe(0);
    expect(screen.queryByText(OFFLINE_MESSAGE)).not.toBeOnTheScreen();
  });

  test('Mark all read leaves the other list unread', async () => {
    await launchShop();
    await openFeed('Update notices');
    await press('Mark all read');
    await press('Back');
    await screen.findByRole('button', { name: 'Update notices', value: { text: 'All read' } });
    await screen.findByRole('button', { name: 'Related info', value: { text: '6 unread' } });
  });

  test('opening an article shows its text and marks it read in every language', async () => {
    await launchShop();
    await openFeed();
    fireEvent.press(await screen.findByText(BUNDLED_TITLE));
    expect((await screen.findByTestId('html-viewer')).props.html).toContain('<h2>At the counter</h2>');
    await press('Back');
    await waitFor(() => expect(countDots()).toBe(5));

    await press('Back');
    await press('Interface language');
    await press('日本語', 'radio');
    await press('関連情報');
    await screen.findByText('買取前に確認する4つの事項');
    expect(screen.getAllByLabelText('未読').length).toBe(5);
  });
});

describe('with a server', () => {
  let server: FakeServer;
  beforeEach(async () => {
    server = await startFakeServer();
  });
  afterEach(() => server.stop());

  async function launchPairedShop() {
    const device = await createTestDevice();
    await device.database.write((context) => seedShop(context));
    const engine = await createSyncEngine(device);
    const code = await server.createSetupCode();
    await engine.pair({ address: server.address, code, deviceName: 'Counter', role: 'parent' });
    await engine.stop();
    await launchApp(device);
    return device;
  }

  test('pulling down adds and removes the server’s articles', async () => {
    server.state.feedItems = [SERVER_ITEM];
    await launchPairedShop();
    await openFeed();
    await screen.findByText('Gold prices');
    server.state.feedItems = [{ ...SERVER_ITEM, id: 'silver-prices', title: 'Silver prices' }];
    pullToRefresh();
    await screen.findByText('Silver prices');
    expect(screen.queryByText('Gold prices')).not.toBeOnTheScreen();
    expect(screen.getByText(BUNDLED_TITLE)).toBeOnTheScreen();
  });

  test('offline, the cached items show with a banner until a refresh succeeds', async () => {
    server.state.feedItems = [SERVER_ITEM];
    const device = await launchPairedShop();
    await openFeed();
    await screen.findByText('Gold prices');

    server.state.isOffline = true;
    await restartApp(device);
    await openFeed();
    await screen.findByText(OFFLINE_MESSAGE);
    await screen.findByText('Gold prices');

    server.state.isOffline = false;
    pullToRefresh();
    await waitFor(() => expect(screen.queryAllByText(OFFLINE_MESSAGE).length).toBe(0));
  });
});

describe('cache', () => {
  test('a server item replaces the bundled one in its language, and stands in for a missing translation', async () => {
    const { database } = await createTestDevice();
    const editedItem = { ...SERVER_ITEM, id: 'identity-checks', title: 'Edited' };
    await database.write((context) =>
      replaceCachedItems(context, 'related', 'en', [SERVER_ITEM, editedItem]),
    );
    const listTitles = async (language: 'en' | 'ja') =>
      (await listFeedItems(database.reader, language)).map((item) => item.title);
    expect(await listTitles('en')).toContain('Edited');
    expect(await listTitles('en')).not.toContain(BUNDLED_TITLE);
    expect(await listTitles('ja')).toEqual(
      expect.arrayContaining(['Gold prices', '買取前に確認する4つの事項']),
    );
  });

  test('a server image is downloaded once, and a bundled image never', async () => {
    const { files } = (await createTestDevice()).services;
    const items = [SERVER_ITEM, { ...SERVER_ITEM, imageUrl: '/feed/images/identity-checks.png' }];
    const api = { getFeed: async () => items, getFeedImage: jest.fn(async () => Uint8Array.of(1, 2)) };
    await downloadFeed(api, files, 'related', 'en');
    await downloadFeed(api, files, 'related', 'en');
    expect(api.getFeedImage.mock.calls).toEqual([[SERVER_ITEM.imageUrl]]);
    expect([...(await files.read(getImagePath(SERVER_ITEM.imageUrl!)))]).toEqual([1, 2]);
  });
});
