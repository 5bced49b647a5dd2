import { z } from 'zod';
import { shortTextSchema, toIssueMessage } from '../../../utils/fieldSchemas';

export const voidFormSchema = z.object({
  reason: shortTextSchema.min(1, toIssueMessage('transactionDetail.reasonRequired')),
  areGoodsReturned: z.boolean(),
});
export type VoidForm = z.infer<typeof voidFormSchema>;
