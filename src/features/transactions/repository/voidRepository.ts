import type { WriteContext } from '../../../db/database';
import { assertParent } from '../../../db/installation';
import { getPurchase, writeVoid } from '../../../db/purchases';
import type { MessageKey } from '../../../i18n/resources';
import { AppError } from '../../../utils/AppError';
import { voidFormSchema } from '../rules/voidForm';

export async function voidTransaction(
  context: WriteContext,
  transactionId: string,
  reason: string,
): Promise<void> {
  await assertParent(context.db);
  const form = voidFormSchema.safeParse({ reason });
  if (!form.success) {
    throw new AppError(
      `Invalid reason for voiding transaction ${transactionId}`,
      form.error.issues[0]?.message as MessageKey,
    );
  }
  const purchase = await getPurchase(context.db, transactionId);
  if (purchase.void)
    throw new AppError(`Transaction ${transactionId} is already voided`, 'errors.statusChanged');
  await writeVoid(context, transactionId, form.data.reason);
}
