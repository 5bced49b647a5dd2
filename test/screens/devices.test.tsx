import { fireEvent, screen } from '@testing-library/react-native';
import { seedAppraisal, seedShop } from '../../dev/sampleData/builders';
import { serverConnections } from '../../src/db/schema';
import { buildPairingLink } from '../../src/features/devices/rules/pairingLink';
import { createSyncEngine } from '../../src/features/sync/engine/createSyncEngine';
import { launchApp, launchShop, press, restartApp, typeText } from '../support/app';
import { startShopServer, type ShopServer } from '../support/shopServer';
import { createTestDevice, type TestDevice } from '../support/testDevice';

const CLOSED_ADDRESS = 'http://127.0.0.1:1';
const MINUTE_MS = 60_000;

let server: ShopServer;
let parent: TestDevice;
let setupCode: string;

const createDevice = () => createTestDevice({ now: new Date().toISOString() });

function advanceClock(device: TestDevice, durationMs: number) {
  device.state.now = new Date(Date.parse(device.state.now) + durationMs).toISOString();
}

/** Pairs and syncs `device` without rendering it, and returns its engine. */
async function pairDevice(device: TestDevice, role: 'parent' | 'child', code: string, deviceName = 'Owner') {
  const engine = await createSyncEngine(device);
  await engine.pair({ address: server.address, code, deviceName, role });
  await engine.syncNow();
  return engine;
}

/** Pairs the parent, and returns a code for a child. */
async function createChildCode() {
  const engine = await pairDevice(parent, 'parent', setupCode);
  const { code } = await engine.request((api) => api.createPairingCode());
  await engine.stop();
  return code;
}

async function pairChild(code: string, deviceName: string) {
  const child = await createDevice();
  await (await pairDevice(child, 'child', code, deviceName)).stop();
  return child;
}

async function openDevices(device: TestDevice) {
  await launchApp(device);
  await press('Settings', 'tab');
  await press('Devices');
}

async function openChildJoin() {
  const child = await createDevice();
  await launchApp(child);
  await press(/Child/, 'radio');
  await press('Continue');
  return child;
}

async function submitJoinForm(address: string, code: string) {
  await typeText('Server address', address);
  await typeText(/^(Pairing|Setup) code$/, code);
  await press('Connect');
}

async function readPairingCode() {
  return String((await screen.findByTestId('pairing-code')).props.children).replace(' ', '');
}

beforeAll(async () => {
  server = await startShopServer();
}, 120_000);
afterAll(() => server.stop());

beforeEach(async () => {
  await server.runCommand('flush', '--no-input');
  setupCode = (await server.createSetupCode())!;
  parent = await createDevice();
  await parent.database.write(async (context) => {
    await seedShop(context);
    await seedAppraisal(context);
  });
});

describe('Devices', () => {
  test('a parent without a server is told that several phones need a computer', async () => {
    await launchShop();
    await press('Settings', 'tab');
    await press('Devices');

    expect(await screen.findByText(/Several phones need a shop computer/)).toBeOnTheScreen();
  });

  test('a parent connects a server, and its code pairs a child', async () => {
    await openDevices(parent);
    await press('Connect a shop server');
    await submitJoinForm(server.address, setupCode);
    await screen.findByText('Connected to the shop server');
    await pairChild(await readPairingCode(), 'Counter 2');

    expect(await screen.findByText('Counter 2 has joined')).toBeOnTheScreen();
  });

  test('a code lasts 10 minutes on a phone whose clock is wrong, and can be renewed', async () => {
    await createChildCode();
    advanceClock(parent, -60 * MINUTE_MS);
    await openDevices(parent);
    await screen.findByText('Expires in 10:00');
    advanceClock(parent, 10 * MINUTE_MS);
    await screen.findByText('This code has expired');
    await press('New code');

    expect(await screen.findByText('Expires in 10:00')).toBeOnTheScreen();
  });

  test('a child is removed after a confirmation', async () => {
    await pairChild(await createChildCode(), 'Counter 2');
    await openDevices(parent);
    await press('Remove Counter 2');
    await screen.findByText(/It stops syncing/);
    await press('Remove');

    expect(await screen.findByText('No child devices yet')).toBeOnTheScreen();
  });

  test('an offline parent sees the cached children, and is warned about one that has not synced', async () => {
    await pairChild(await createChildCode(), 'Counter 2');
    await openDevices(parent);
    await screen.findByText('Counter 2');
    screen.unmount();
    await parent.database.write(({ db }) => db.update(serverConnections).set({ address: CLOSED_ADDRESS }));
    advanceClock(parent, 60 * MINUTE_MS);
    await openDevices(parent);
    await press('Remove Counter 2');

    expect(await screen.findByText(/may hold purchases that are missing/)).toBeOnTheScreen();
  });

  test('changing the address restores sync without pairing again', async () => {
    await createChildCode();
    await parent.database.write(({ db }) => db.update(serverConnections).set({ address: CLOSED_ADDRESS }));
    await openDevices(parent);
    await screen.findByText('Is local network access on?');
    await press('Change server address');
    await typeText('Server address', server.address);
    await press('Save');

    expect(await readPairingCode()).toMatch(/^\d{6}$/);
  });

  test('a child sees its connection and no parent actions', async () => {
    await openDevices(await pairChild(await createChildCode(), 'Counter 2'));
    await screen.findByText(/This phone is a child/);

    expect(screen.queryByText('Add a child device')).not.toBeOnTheScreen();
  });
});

describe('Join', () => {
  test('a child scans the QR code and receives the shop’s records', async () => {
    const code = await createChildCode();
    await openChildJoin();
    await press('Scan QR code');
    fireEvent(
      await screen.findByTestId('code-scanner'),
      'scan',
      buildPairingLink({ address: server.address, code }),
    );
    await press('Connect');

    expect(await screen.findByText(/シルクスカーフ/)).toBeOnTheScreen();
  });

  test('another kind of QR code is refused', async () => {
    await openChildJoin();
    await press('Scan QR code');
    fireEvent(await screen.findByTestId('code-scanner'), 'scan', '4901234567894');

    expect(await screen.findByText('That isn’t a Mekiki pairing code.')).toBeOnTheScreen();
  });

  test('a wrong code is refused, and the right one then works', async () => {
    const code = await createChildCode();
    await openChildJoin();
    await submitJoinForm(server.address, code === '000000' ? '111111' : '000000');
    expect(await screen.findByRole('alert')).toHaveTextContent(/code/);
    await submitJoinForm(server.address, code);

    expect(await screen.findByRole('tab', { name: 'Appraisals' })).toBeSelected();
  });

  test('an unreachable server explains the local network permission, and the retry works', async () => {
    const code = await createChildCode();
    const child = await openChildJoin();
    await submitJoinForm(CLOSED_ADDRESS, code);
    await press('Enable in Settings');
    expect(child.services.system.openSettings).toHaveBeenCalled();
    await submitJoinForm(server.address, code);

    expect(await screen.findByRole('tab', { name: 'Appraisals' })).toBeSelected();
  });

  test('a replacement parent is warned, and restores the shop’s records', async () => {
    await createChildCode();
    await launchApp(await createDevice());
    await press('Restore from shop server');
    await screen.findByText(/previous parent phone is deactivated/);
    await submitJoinForm(server.address, (await server.createSetupCode())!);

    expect(await screen.findByText(/シルクスカーフ/)).toBeOnTheScreen();
  });

  describe('after the first download fails', () => {
    let child: TestDevice;

    beforeEach(async () => {
      const code = await createChildCode();
      child = await openChildJoin();
      child.faults.failingSqlPattern = 'into "appraisals"';
      await submitJoinForm(server.address, code);
      await screen.findByText('Sync is paused');
    });

    test('a restart returns to the progress, and Retry finishes it', async () => {
      await restartApp(child);
      await screen.findByText('Sync is paused');
      child.faults.failingSqlPattern = undefined;
      await press('Retry');

      expect(await screen.findByText(/シルクスカーフ/)).toBeOnTheScreen();
    });

    test('going back erases the pairing and returns to Welcome', async () => {
      await press('Back');
      await press('Start over');

      expect(await screen.findByRole('button', { name: 'Restore from shop server' })).toBeOnTheScreen();
    });
  });
});
