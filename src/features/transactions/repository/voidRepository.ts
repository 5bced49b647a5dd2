import type { WriteContext } from '../../../db/database';
import { assertParent } from '../../../db/installation';
import { getPurchase, writeVoid } from '../../../db/purchases';
import { AppError } from '../../../utils/AppError';
import { parseForm } from '../../../utils/parseForm';
import { recordReturns } from '../../ledger/repository/disposalRepository';
import { voidFormSchema } from '../rules/voidForm';

export async function voidTransaction(
  context: WriteContext,
  transactionId: string,
  reason: string,
  { areGoodsReturned = false }: { areGoodsReturned?: boolean } = {},
): Promise<void> {
  await assertParent(context.db);
  const form = parseForm(voidFormSchema, { reason, areGoodsReturned });
  const purchase = await getPurchase(context.db, transactionId);
  if (purchase.void)
    throw new AppError(`Transaction ${transactionId} is already voided`, 'errors.statusChanged');
  await writeVoid(context, transactionId, form.reason);
  if (areGoodsReturned) await recordReturns(context, transactionId);
}
