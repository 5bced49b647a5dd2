import { FREE_APPRAISAL_LIMIT } from '../../src/constants/limits';
import type { WriteContext } from '../../src/db/database';
import { getInstallation } from '../../src/db/installation';
import { openDatabase } from '../../src/db/openDatabase';
import { getPurchase } from '../../src/db/purchases';
import { prepareInstallation } from '../../src/providers/runtime';
import type { Services } from '../../src/services/types';
import { seedAppraisal, seedPurchase, seedShop, seedUnfinishedPurchase } from './builders';
import { seedDemoShop } from './demoShop';
import { seedUnregisteredDevice } from './syncConflicts';

async function seedShopAtFreeLimit(context: WriteContext): Promise<void> {
  await seedShop(context);
  for (let index = 0; index < FREE_APPRAISAL_LIMIT; index++) await seedAppraisal(context);
}

async function seedShopWithIncompleteSeller(context: WriteContext): Promise<void> {
  await seedShop(context);
  await seedUnfinishedPurchase(context, 'consented', { customer: { occupation: '' } });
}

async function seedShopWithVoidedPurchase(context: WriteContext): Promise<void> {
  await seedShop(context);
  await seedPurchase(context, { voidReason: '金額の入力誤り' });
}

async function seedShopWithReissuedPurchase(context: WriteContext): Promise<void> {
  await seedShop(context);
  const { id, customerId } = await getPurchase(
    context.db,
    await seedPurchase(context, { voidReason: '金額の入力誤り' }),
  );
  await seedPurchase(context, { customerId, replacesTransactionId: id, lines: [{ unitPrice: 3500 }] });
}

async function seedShopWithVietnamesePurchase(context: WriteContext): Promise<void> {
  await seedShop(context, { docLang: 'vi' });
  await seedPurchase(context);
}

async function seedShopWithPreciousMetals(context: WriteContext): Promise<void> {
  await seedShop(context);
  await seedUnfinishedPurchase(context, 'consented', {
    lines: [
      {
        category: 'watches_jewelry',
        name: '金無垢の腕時計',
        features: 'K18、箱付き',
        quantity: 1,
        unitPrice: 2_400_000,
      },
    ],
  });
}

async function seedShopWithReturningSeller(context: WriteContext): Promise<void> {
  await seedShop(context);
  await seedPurchase(context, {
    customer: { hasStaffWarning: true, staffNote: '前回、付属品の有無で行き違いあり' },
    verification: { docType: 'residence_card' },
  });
}

async function seedShopWithPurchasedSerialNumber(context: WriteContext): Promise<void> {
  await seedShop(context);
  await seedPurchase(context, { lines: [{ unitPrice: 1800 }, { unitPrice: 3000, serialNumber: '7K0412' }] });
}

const SCENARIOS: Record<string, (context: WriteContext) => Promise<void>> = {
  demo: seedDemoShop,
  emptyShop: seedShop,
  freeLimit: seedShopAtFreeLimit,
  incompleteSeller: seedShopWithIncompleteSeller,
  preciousMetals: seedShopWithPreciousMetals,
  purchasedSerialNumber: seedShopWithPurchasedSerialNumber,
  reissuedPurchase: seedShopWithReissuedPurchase,
  returningSeller: seedShopWithReturningSeller,
  unregisteredDevice: seedUnregisteredDevice,
  vietnamesePurchase: seedShopWithVietnamesePurchase,
  voidedPurchase: seedShopWithVoidedPurchase,
};

/** Fills a device that has not been onboarded. Any other device is left as it is. */
export async function seedScenario(services: Services, scenarioName: string): Promise<void> {
  const seed = SCENARIOS[scenarioName];
  if (!seed)
    throw new Error(
      `Unknown scenario "${scenarioName}"; expected one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  const database = await openDatabase(services);
  await prepareInstallation(database, services);
  if ((await getInstallation(database.reader)).deviceRole === null) await database.write(seed);
  await database.close();
}
