import type { Executor, WriteContext } from '../../../db/database';
import type { RecordFields } from '../../../db/editableEntities';
import { assertParent } from '../../../db/installation';
import { shops } from '../../../db/schema';
import { writeRecord } from '../../../db/writeRecord';
import type { Shop } from '../../../types/records';

export async function getShop(db: Executor): Promise<Shop> {
  const shop = await db.select().from(shops).get();
  if (!shop) throw new Error('Table shops has no row; onboarding has not finished');
  return shop;
}

export async function updateShop(
  context: WriteContext,
  update: Partial<RecordFields<'shop'>>,
): Promise<void> {
  await assertParent(context.db);
  await writeRecord(context, 'shop', { id: (await getShop(context.db)).id, update });
}
