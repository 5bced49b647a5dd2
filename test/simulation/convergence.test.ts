import { copyFileSync } from 'node:fs';
import { startShopServer, type ShopServer } from '../support/shopServer';
import { createServerBackup, runSimulation } from './runSimulation';

/** `SIMULATION_SEEDS=1-200` runs another range. */
const [firstSeed, lastSeed = firstSeed] = (process.env.SIMULATION_SEEDS ?? '1-4').split('-').map(Number);
const seeds = Array.from({ length: lastSeed - firstSeed + 1 }, (_value, index) => firstSeed + index);

let server: ShopServer;
let emptyBackupPath: string;

beforeAll(async () => {
  server = await startShopServer();
  const backupPath = await createServerBackup(server);
  // Under another name, the retention of later backups leaves it alone.
  emptyBackupPath = `${backupPath}.empty`;
  copyFileSync(backupPath, emptyBackupPath);
});
afterAll(() => server.stop());

describe.each(seeds)('seed %i', (seed) => {
  let result: Awaited<ReturnType<typeof runSimulation>>;
  beforeAll(async () => {
    result = await runSimulation(server, emptyBackupPath, seed);
  }, 180_000);

  test('every device converges on the copy of the server', () => {
    const [{ records }] = result.copies;

    for (const copy of result.copies)
      expect(copy).toEqual({ status: 'synced', pendingCount: 0, refusals: [], records });
  });

  test('every completed purchase exists once, unchanged', () => {
    const withoutVoid = (purchase) => ({ ...purchase, void: null });
    const expectedPurchases = result.completedPurchases.sort((a, b) => a.id.localeCompare(b.id));

    expect(result.copies[0].records.purchases.map(withoutVoid)).toEqual(expectedPurchases);
  });

  test('every replacement refers to a voided purchase', () => {
    const { purchases } = result.copies[0].records;
    const voidedIds = purchases.filter((purchase) => purchase.void).map(({ id }) => id);
    const replacedIds = purchases.flatMap((purchase) => purchase.replacesTransactionId ?? []);

    expect(voidedIds).toEqual(expect.arrayContaining(replacedIds));
  });
});
