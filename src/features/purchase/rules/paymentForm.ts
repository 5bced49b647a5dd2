import { z } from 'zod';
import type { PaymentMethod } from '../../../constants/enums';
import type { LineContent } from '../../../types/purchase';
import { shortTextSchema, toIssueMessage } from '../../../utils/fieldSchemas';
import {
  requiresPreciousMetalsRecord,
  resolveVerificationInstant,
  type PreciousMetalsInput,
} from './preciousMetals';

export interface Payment extends PreciousMetalsInput {
  paymentMethod: PaymentMethod;
  /** Used for a transfer only. */
  bankAccount: string | null;
}

export interface PaymentFormValues extends Required<PreciousMetalsInput> {
  paymentMethod: PaymentMethod;
  bankAccount: string;
}

/** Validates only the fields that are visible for `lines` and the selected payment method. */
export function createPaymentSchema(
  lines: readonly LineContent[],
  verifiedAt: string,
): z.ZodType<Payment, PaymentFormValues> {
  const hiddenFields = { transactionPurpose: z.string(), verificationTime: z.string() };
  const preciousMetalsFields = {
    transactionPurpose: shortTextSchema.min(1, toIssueMessage('completion.preciousMetals.purposeRequired')),
    verificationTime: z
      .string()
      .refine(
        (text) => resolveVerificationInstant(verifiedAt, text) !== null,
        toIssueMessage('completion.preciousMetals.timeRequired'),
      ),
  };
  return z.discriminatedUnion('paymentMethod', [
    z.object({
      paymentMethod: z.literal('cash'),
      bankAccount: z.string().transform(() => null),
      ...(requiresPreciousMetalsRecord(lines, 'cash') ? preciousMetalsFields : hiddenFields),
    }),
    z.object({
      paymentMethod: z.literal('transfer'),
      bankAccount: shortTextSchema.transform((bankAccount) => bankAccount || null),
      ...hiddenFields,
    }),
  ]);
}
