import type { WriteContext } from '../../src/db/database';
import { getPurchase, writePurchase } from '../../src/db/purchases';
import { devices, syncProblems } from '../../src/db/schema';
import { saveConnection } from '../../src/features/sync/repository/connectionRepository';
import { getShop } from '../../src/features/settings/repository/shopRepository';
import { SAMPLE_LINE, seedAppraisal, seedPurchase, seedShop } from './builders';

export const SAMPLE_SERVER_ADDRESS = 'http://127.0.0.1:8000';

/** Completes one appraisal twice, as two offline devices would. Returns the second purchase's number. */
export async function seedDuplicatePurchases(context: WriteContext): Promise<string> {
  const { generateId } = context;
  const { void: _void, ...purchase } = await getPurchase(context.db, await seedPurchase(context));
  const number = purchase.number.replace(/\w+$/, 'M4D');
  const lines = purchase.snapshot.lines.map((line) => ({ ...line, ledgerEntryId: generateId() }));
  await writePurchase(context, {
    ...purchase,
    id: generateId(),
    number,
    verification: { ...purchase.verification, id: generateId() },
    snapshot: { ...purchase.snapshot, lines },
  });
  return number;
}

export async function seedSyncProblem({ db, now, generateId }: WriteContext): Promise<void> {
  await db.insert(syncProblems).values({
    id: generateId(),
    entity: 'itemLine',
    recordId: generateId(),
    code: 'invalid_change',
    message: 'fields.appraisalId is required',
    change: { fields: { ...SAMPLE_LINE } },
    refusedAt: now.toISOString(),
  });
}

export async function seedDevice(
  { db, now, generateId }: WriteContext,
  fields: Partial<typeof devices.$inferInsert>,
): Promise<void> {
  await db.insert(devices).values({
    id: generateId(),
    name: 'Counter 2',
    role: 'child',
    pairedAt: now.toISOString(),
    active: true,
    ...fields,
  });
}

/** A parent with a server connection but no token, so it contacts no server. */
export async function seedUnregisteredDevice(context: WriteContext): Promise<void> {
  await seedShop(context);
  await seedAppraisal(context);
  await seedDuplicatePurchases(context);
  await seedSyncProblem(context);
  await seedDevice(context, { lastSyncAt: '2027-01-08T09:04:00.000Z' });
  await saveConnection(context, {
    address: SAMPLE_SERVER_ADDRESS,
    deviceId: context.generateId(),
    role: 'parent',
    shopId: (await getShop(context.db)).id,
  });
}
